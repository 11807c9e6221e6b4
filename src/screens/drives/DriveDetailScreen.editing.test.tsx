import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addCar, addDrive } from '../../../dev/testing/factories';
import { editOffline, startPhone, type TestPhone } from '../../../dev/testing/testPhone';
import { enterText, pressControl, renderApp } from '../../../dev/testing/renderApp';

async function openDrive(phone: TestPhone, overrides: Parameters<typeof addDrive>[1] = {}) {
  const driveId = await addDrive(phone.account, overrides);
  await phone.account.sync.synchronize();
  renderApp(phone, 'DriveDetail', { driveId });
  await screen.findByText('Moving time');
  return driveId;
}

async function startEditingTitle(title: string) {
  await pressControl('More options');
  await pressControl('Edit title');
  await enterText('Title', title);
}

describe('the title', () => {
  test('is saved without surrounding spaces', async () => {
    await openDrive(await startPhone());
    await startEditingTitle('  Larch Pass ');

    await pressControl('Save');

    expect(await screen.findByText('Larch Pass', { normalizer: (text) => text })).toBeOnTheScreen();
  });

  test('returns to the day and time when it is cleared', async () => {
    await openDrive(await startPhone(), { title: 'Larch Pass' });
    await startEditingTitle('');

    await pressControl('Save');

    expect(await screen.findByRole('button', { name: /Saturday morning drive/ })).toBeOnTheScreen();
  });

  test('is not discarded without a question', async () => {
    await openDrive(await startPhone());
    await startEditingTitle('Larch Pass');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(await screen.findByDisplayValue('Larch Pass')).toBeOnTheScreen();
  });

  test('stays in its field when the save fails', async () => {
    const phone = await startPhone();
    await openDrive(phone);
    await startEditingTitle('Larch Pass');
    phone.device.disk.isFull = true;

    await pressControl('Save');

    expect(await screen.findByText(/wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Larch Pass')).toBeOnTheScreen();
  });
});

test('choosing an audience saves it', async () => {
  await openDrive(await startPhone());

  await pressControl('Who can see it, Followers');
  await pressControl(/Only me/, 'radio');

  expect(await screen.findByRole('button', { name: 'Who can see it, Only me' })).toBeOnTheScreen();
});

test('choosing a car saves it', async () => {
  const phone = await startPhone();
  await addCar(phone.account);
  await openDrive(phone);

  await pressControl('Car, No car');
  await pressControl(/Mazda MX-5/, 'radio');

  expect(await screen.findByRole('button', { name: 'Car, Mazda MX-5' })).toBeOnTheScreen();
});

test('the switch shows the start and end to others', async () => {
  await openDrive(await startPhone());

  fireEvent(screen.getByLabelText('Show start and end'), 'valueChange', true);

  expect(await screen.findByText('On. Others see the whole route.')).toBeOnTheScreen();
});

test('a change that cannot be stored is reported', async () => {
  const phone = await startPhone();
  await openDrive(phone);
  phone.device.disk.isFull = true;

  fireEvent(screen.getByLabelText('Show start and end'), 'valueChange', true);

  expect(await screen.findByText(/wasn’t saved/)).toBeOnTheScreen();
});

test('a confirmed deletion removes the drive and leaves the screen', async () => {
  const phone = await startPhone();
  const driveId = await openDrive(phone);

  await pressControl('More options');
  await pressControl('Delete drive');
  await pressControl('Delete');

  await screen.findByText('Drive deleted');
  await waitFor(async () => expect(await phone.account.drives.getDrive(driveId)).toBeNull());
  expect(screen.queryByText('This drive is gone')).not.toBeOnTheScreen();
});

test('a private drive has no link to its post', async () => {
  await openDrive(await startPhone(), { audience: 'private' });

  expect(screen.queryByText('Likes and comments')).not.toBeOnTheScreen();
});

describe('the upload status', () => {
  test('says that a drive saved offline is on the phone', async () => {
    const phone = await startPhone();
    const driveId = await editOffline(phone, () => addDrive(phone.account));

    renderApp(phone, 'DriveDetail', { driveId });

    expect(await screen.findByText(/It uploads when you’re online/)).toBeOnTheScreen();
  });

  test('shows a refusal until a retry succeeds', async () => {
    const phone = await startPhone();
    const stopFailing = phone.server.failRequests('putDrive', {
      status: 413,
      code: 'payload_too_large',
    });
    await openDrive(phone);
    await screen.findByText(/larger than the server accepts/);
    stopFailing();

    await pressControl('Retry');

    expect(await screen.findByText('Likes and comments')).toBeOnTheScreen();
    expect(screen.queryByText('Not uploaded')).not.toBeOnTheScreen();
  });
});
