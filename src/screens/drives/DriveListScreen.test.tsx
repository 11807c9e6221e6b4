import { screen } from '@testing-library/react-native';

import { DRIVE_PAGE_SIZE } from '../../services/drives/driveService';
import { addDrive, PRO_SUBSCRIPTION } from '../../../dev/testing/factories';
import { editOffline, startPhone, type TestPhone } from '../../../dev/testing/testPhone';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

/** Adds "Drive 1", the oldest, to "Drive N", on consecutive days. */
async function addHistory({ account }: TestPhone, driveCount: number) {
  for (let day = 1; day <= driveCount; day++) {
    const startedAt = new Date(Date.UTC(2025, 4, day, 9)).toISOString();
    await addDrive(account, { title: `Drive ${day}`, summary: { startedAt, distanceM: 10_000 } });
  }
  await account.sync.synchronize();
}

test('an empty history invites the first drive', async () => {
  renderApp(await startPhone(), 'DriveList');

  expect(await screen.findByText('Record your first drive')).toBeOnTheScreen();
});

test('the header shows the totals', async () => {
  const phone = await startPhone();
  await addHistory(phone, 2);

  renderApp(phone, 'DriveList');

  expect(await screen.findByText('2 drives · 20 km')).toBeOnTheScreen();
});

test('a row opens its drive', async () => {
  const phone = await startPhone();
  await addHistory(phone, 1);
  renderApp(phone, 'DriveList');

  await pressControl(/Drive 1/);

  expect(await screen.findByText('Moving time')).toBeOnTheScreen();
});

test('a drive saved offline is marked as waiting', async () => {
  const phone = await startPhone();
  await editOffline(phone, () => addDrive(phone.account));

  renderApp(phone, 'DriveList');

  expect(await screen.findByText('Waiting to upload')).toBeOnTheScreen();
});

describe('with 16 drives', () => {
  test('a free account has only the oldest locked', async () => {
    const phone = await startPhone();
    await addHistory(phone, 16);

    renderApp(phone, 'DriveList');

    expect(await screen.findByText('1 older drive is safe')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /locked$/ })).toHaveTextContent(
      /Drive 11 May/,
    );
  });

  test('a Pro account has none locked', async () => {
    const phone = await startPhone(PRO_SUBSCRIPTION);
    await addHistory(phone, 16);

    renderApp(phone, 'DriveList');

    await screen.findByText('Drive 1');
    expect(screen.queryByRole('button', { name: /locked$/ })).not.toBeOnTheScreen();
  });
});

describe('a locked drive', () => {
  async function openLockedDrive() {
    const phone = await startPhone();
    await addHistory(phone, 16);
    renderApp(phone, 'DriveList');
    await pressControl(/locked$/);
    await screen.findByText('This drive is safe');
  }

  test('shows no statistics', async () => {
    await openLockedDrive();

    expect(screen.queryByText('Moving time')).not.toBeOnTheScreen();
  });

  test('can be made private', async () => {
    await openLockedDrive();

    await pressControl(/Make private/);

    expect(await screen.findByText('Only you can see this drive.')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await openLockedDrive();

    await pressControl('Delete drive');
    await pressControl('Delete');

    expect(await screen.findByText('15 drives · 150 km')).toBeOnTheScreen();
  });
});

test('a history longer than one page loads the rest at the end of the list', async () => {
  const phone = await startPhone(PRO_SUBSCRIPTION);
  await addHistory(phone, DRIVE_PAGE_SIZE + 1);

  renderApp(phone, 'DriveList');

  expect(await screen.findByText('Drive 1')).toBeOnTheScreen();
});

test('a restore shows its progress', async () => {
  const phone = await startPhone();
  phone.account.sync.store.setState({ restoreProgress: { restoredCount: 50, totalCount: 200 } });

  renderApp(phone, 'DriveList');

  expect(await screen.findByLabelText('Restoring your drives')).toHaveAccessibilityValue({
    now: 25,
  });
});
