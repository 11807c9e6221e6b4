import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeLocationState } from '../../../dev/fakes/FakeLocationService';
import {
  countRows,
  getState,
  START_TIME_MS,
  startIdlePhone,
} from '../../../dev/testing/recordingFixtures';
import { addCar, addDrive, PRO_SUBSCRIPTION } from '../../../dev/testing/factories';
import { startPhone } from '../../../dev/testing/testPhone';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

async function openRecord(location: Partial<FakeLocationState> = {}) {
  const phone = await startIdlePhone();
  phone.device.location.updateState(location);
  renderApp(phone);
  return phone;
}

describe('location access', () => {
  test('Start with location denied explains why, links to settings and creates no drive', async () => {
    const { device } = await openRecord({ permission: 'denied' });

    await pressControl('Start recording');
    await pressControl('Open Settings');

    expect(screen.getByText('Location is turned off')).toBeOnTheScreen();
    expect(device.links.openedSettings).toEqual(['app']);
    expect(await countRows(device, 'recordings')).toBe(0);
    expect(await countRows(device, 'drives')).toBe(0);
  });

  test('Start with approximate location asks for precise location', async () => {
    await openRecord({ permission: 'approximate' });

    await pressControl('Start recording');

    expect(await screen.findByText('Turn on precise location')).toBeOnTheScreen();
  });

  test('Start with location services off links to the system switch', async () => {
    const { device } = await openRecord({ areServicesEnabled: false });

    await pressControl('Start recording');
    await pressControl('Open Settings');

    expect(device.links.openedSettings).toEqual(['location']);
  });

  test('Start asks for a permission that was never requested, then records', async () => {
    await openRecord({ permission: 'undetermined', hasBackgroundPermission: false });

    await pressControl('Start recording');

    expect(await screen.findByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
  });

  test('a double tap on Start opens one permission dialog', async () => {
    const { device } = await openRecord({ permission: 'undetermined' });
    const requestPermission = jest.spyOn(device.location, 'requestForegroundPermission');
    const startButton = await screen.findByRole('button', { name: 'Start recording' });

    fireEvent.press(startButton);
    fireEvent.press(startButton);

    await screen.findByRole('button', { name: 'Stop recording' });
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('the explanation closes when the user returns with access granted', async () => {
    const { device } = await openRecord({ permission: 'denied' });
    await pressControl('Location off');
    await screen.findByText('Location is turned off');

    device.lifecycle.setForeground(false);
    device.location.updateState({ permission: 'precise' });
    device.lifecycle.setForeground(true);

    expect(await screen.findByText('GPS ready')).toBeOnTheScreen();
  });

  test('shows that GPS is not ready once fixes stop arriving', async () => {
    const { device } = await openRecord({ hasSignal: true });
    await screen.findByText('GPS ready');

    device.location.updateState({ hasSignal: false });

    expect(await screen.findByText('Finding GPS')).toBeOnTheScreen();
  });

  test('shows that GPS is not ready until a fix arrives', async () => {
    const { device } = await openRecord({ hasSignal: false });
    await screen.findByText('Finding GPS');

    device.location.updateState({ hasSignal: true });

    expect(await screen.findByText('GPS ready')).toBeOnTheScreen();
  });
});

describe('the car picker', () => {
  test('starts the recording with the chosen car', async () => {
    const phone = await startPhone(PRO_SUBSCRIPTION);
    await addCar(phone.account, { make: 'Lexus', model: 'RC 300' });
    const carId = await addCar(phone.account, { make: 'Volvo', model: 'V60' });
    renderApp(phone);

    await pressControl(/Change car/);
    await pressControl(/Volvo V60/, 'radio');
    await pressControl('Start recording');

    await waitFor(() => expect(getState(phone).recording?.carId).toBe(carId));
  });

  test('offers Pro for a car that the free plan cannot use', async () => {
    const phone = await startPhone();
    await addCar(phone.account);
    await addCar(phone.account);
    renderApp(phone);

    await pressControl(/Change car/);
    await pressControl(/Pro/, 'radio');

    expect(await screen.findByText('Unlimited cars')).toBeOnTheScreen();
  });

  test('offers to add a car to an empty garage', async () => {
    await openRecord();

    expect(await screen.findByRole('button', { name: 'Add your car' })).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  test('invites a first drive', async () => {
    await openRecord();

    expect(await screen.findByText('Record your first drive')).toBeOnTheScreen();
  });

  test('totals the drives of this week only', async () => {
    const phone = await startIdlePhone();
    for (const daysAgo of [0, 6, 7]) {
      const startedAt = new Date(START_TIME_MS - daysAgo * 24 * 3600_000).toISOString();
      await addDrive(phone.account, { summary: { startedAt, distanceM: 20_000 } });
    }

    renderApp(phone);

    expect(await screen.findByLabelText(/This week, 40[.,]0 km in 2 drives/)).toBeOnTheScreen();
  });

  test('opens the last drive', async () => {
    const phone = await startIdlePhone();
    await addDrive(phone.account, { title: 'Coast road' });
    renderApp(phone);

    await pressControl(/Coast road/);

    expect(await screen.findByText('Moving time')).toBeOnTheScreen();
  });
});

test('Start on a full disk says what to do', async () => {
  const { device } = await openRecord();
  device.disk.isFull = true;

  await pressControl('Start recording');

  expect(await screen.findByText('Free up some storage, then try again.')).toBeOnTheScreen();
});
