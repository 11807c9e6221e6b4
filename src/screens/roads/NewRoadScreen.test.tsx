import { act, fireEvent, screen } from '@testing-library/react-native';

import { simulateCruise } from '../../../dev/simulator/scenarios';
import {
  followWaypoints,
  offsetCoordinate,
  removeFixes,
} from '../../../dev/testing/analysisFixtures';
import { addRecording, addSmoothDrive } from '../../../dev/testing/roadFixtures';
import type { Recording } from '../../analysis/samples';
import { PRO_SUBSCRIPTION } from '../../../dev/testing/factories';
import { startPhone, startSecondPhone } from '../../../dev/testing/testPhone';
import { enterText, pressControl, renderApp } from '../../../dev/testing/renderApp';

/** 5 km due east. With no bends, its first 2 km are preselected. */
const STRAIGHT_DRIVE = followWaypoints([
  [0, 0],
  [5000, 0],
]);

async function openEditor(recording: Recording = STRAIGHT_DRIVE) {
  const phone = await startPhone(PRO_SUBSCRIPTION);
  renderApp(phone, 'NewRoad', { driveId: await addRecording(phone.account, recording) });
  return phone;
}

async function dragMapHandle(label: string, eastM: number) {
  fireEvent(await screen.findByLabelText(label), 'drag', offsetCoordinate([eastM, 30]));
}

function findSliderHandle(name: string, text: string | RegExp) {
  return screen.findByRole('adjustable', { name, value: { text } });
}

it('saves a road from a picked drive and opens it with two pins and one run', async () => {
  const phone = await startPhone(PRO_SUBSCRIPTION);
  await addSmoothDrive(phone.account);
  renderApp(phone, 'RoadsTab');
  await pressControl('New from drive');
  await pressControl(/Sunday morning drive/);

  await enterText('Name', 'Larch Pass');
  await pressControl('Save road');

  expect(await screen.findAllByLabelText(/^Rank/)).toHaveLength(1);
  expect(screen.getAllByLabelText(/^(Start|End) of the road/)).toHaveLength(2);
});

it('opens from Drive Detail and returns to the drive, which shows the run', async () => {
  const phone = await startPhone(PRO_SUBSCRIPTION);
  renderApp(phone, 'DriveDetail', { driveId: await addSmoothDrive(phone.account) });
  await pressControl('Make road');
  await enterText('Name', 'Larch Pass');
  await pressControl('Save road');
  await screen.findByText('Your runs');

  await pressControl('Back');

  expect(await screen.findByText('Your first run')).toBeOnTheScreen();
});

it('preselects the twistiest stretch', async () => {
  const bends = [5200, 5400, 5600, 5800].map((eastM, index): [number, number] => [
    eastM,
    index % 2 === 0 ? 200 : 0,
  ]);

  await openEditor(followWaypoints([[0, 0], [5000, 0], ...bends]));

  expect(await findSliderHandle('Start position', /km 3,\d/)).toBeOnTheScreen();
});

it('moves the slider’s handle with the map’s', async () => {
  await openEditor();

  await dragMapHandle('End of the road', 3400);

  expect(await findSliderHandle('End position', 'km 3,4')).toBeOnTheScreen();
});

it.each([
  ['increment', 'km 2,2'],
  ['decrement', 'km 1,8'],
])('moves a handle on a screen reader’s %s', async (actionName, expectedText) => {
  await openEditor();
  const handle = await findSliderHandle('End position', 'km 2,0');

  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });

  expect(await findSliderHandle('End position', expectedText)).toBeOnTheScreen();
});

it('saves the trimmed stretch', async () => {
  await openEditor();
  await dragMapHandle('End of the road', 3400);
  await dragMapHandle('Start of the road', 1000);

  await enterText('Name', 'Larch Pass');
  await pressControl('Save road');

  expect(await screen.findByText(/^2,4 km · 0 corners/)).toBeOnTheScreen();
});

it('refuses a stretch that is too short', async () => {
  await openEditor();

  await dragMapHandle('End of the road', 300);

  expect(await screen.findByText('Move the ends at least 0,5 km apart.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save road' })).toBeDisabled();
});

it('refuses a stretch across a GPS gap', async () => {
  await openEditor(removeFixes(STRAIGHT_DRIVE, [150, 200]));

  await dragMapHandle('End of the road', 4800);

  expect(await screen.findByText('GPS was lost in this stretch')).toBeOnTheScreen();
});

it('asks for a name that is not blank', async () => {
  await openEditor();

  await enterText('Name', '   ');
  await pressControl('Save road');

  expect(await screen.findByText('Give this road a name.')).toBeOnTheScreen();
});

it('keeps the name when saving fails', async () => {
  const { device, account } = await openEditor();
  await enterText('Name', 'Larch Pass');
  await account.sync.synchronize();
  device.disk.isFull = true;

  await pressControl('Save road');

  expect(await screen.findByText('That didn’t save. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Larch Pass');
});

it('asks before discarding a typed name', async () => {
  await openEditor();
  await enterText('Name', 'Larch');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('explains a drive that is too short for a road', async () => {
  await openEditor(simulateCruise({ durationS: 20 }));

  expect(await screen.findByText('Too short for a road')).toBeOnTheScreen();
});

it('explains a track that needs a connection, and loads it on reconnect', async () => {
  const first = await startPhone(PRO_SUBSCRIPTION);
  const driveId = await addSmoothDrive(first.account);
  await first.account.sync.synchronize();
  const phone = await startSecondPhone(first);
  phone.device.network.setOnline(false);
  renderApp(phone, 'NewRoad', { driveId });
  expect(await screen.findByText(/isn’t on this phone yet/)).toBeOnTheScreen();

  act(() => phone.device.network.setOnline(true));

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});
