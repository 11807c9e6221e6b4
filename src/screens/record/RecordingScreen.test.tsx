import { screen } from '@testing-library/react-native';

import { replayRecording } from '../../../dev/fakes/replayRecording';
import { simulateCruise, simulateHardStop } from '../../../dev/simulator/scenarios';
import type { Recording } from '../../analysis/samples';
import * as appTextModule from '../../components/common/AppText';
import {
  countRows,
  createFixes,
  deliverBatch,
  getState,
  killAndRelaunch,
  startIdlePhone,
  startRecordingPhone,
} from '../../../dev/testing/recordingFixtures';
import type { TestPhone } from '../../../dev/testing/testPhone';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

const findStopButton = () => screen.findByRole('button', { name: 'Stop recording' });

async function recordDrive({ device }: TestPhone, recording: Recording) {
  await pressControl('Start recording');
  await findStopButton();
  await replayRecording(device, recording);
  await pressControl('Stop recording');
  await screen.findByText('Save your drive');
}

async function openSaveSheet(recording = simulateCruise()) {
  const phone = await startIdlePhone();
  renderApp(phone);
  await recordDrive(phone, recording);
  return phone;
}

async function openActiveRecording() {
  const phone = await startRecordingPhone();
  renderApp(phone);
  await findStopButton();
  return phone;
}

async function saveDrive() {
  await pressControl('Save drive');
  await screen.findByText('Moving time');
}

describe('while recording', () => {
  test('shows the time since Start, without counting timer ticks', async () => {
    const { device } = await openActiveRecording();

    device.clock.advanceTimeMs((42 * 60 + 17) * 1000);

    expect(await screen.findByText('42:17')).toBeOnTheScreen();
  });

  test('a tick of the timer re-renders only the timer', async () => {
    const renderText = jest.spyOn(appTextModule, 'AppText');
    const { device } = await openActiveRecording();
    device.clock.advanceTimeMs(1000);
    await screen.findByText('00:01');
    renderText.mockClear();

    device.clock.advanceTimeMs(1000);
    await screen.findByText('00:02');

    expect(renderText.mock.calls.map(([{ children }]) => children)).toEqual(['Recording']);
    renderText.mockRestore();
  });

  test('shows a banner after 30 s without GPS, and keeps recording', async () => {
    const phone = await openActiveRecording();

    phone.device.clock.advanceTimeMs(31_000);

    expect(await screen.findByText('GPS signal lost')).toBeOnTheScreen();
    expect(getState(phone).phase).toBe('recording');
  });

  test('keeps Stop on the screen when the account is suspended', async () => {
    const { account, device, user } = await openActiveRecording();
    user.me.suspensionReason = 'Spam';

    await account.profile.refresh();
    device.clock.advanceTimeMs(5000);

    await screen.findByText('00:05');
    expect(await findStopButton()).toBeOnTheScreen();
  });

  test('reports a full disk', async () => {
    const { device } = await openActiveRecording();
    device.disk.isFull = true;

    await deliverBatch(device, createFixes(10));

    expect(await screen.findByText('Your phone is out of space')).toBeOnTheScreen();
  });
});

describe('the save sheet', () => {
  test('shows the distance before saving', async () => {
    await openSaveSheet();

    expect(await screen.findByText(/^2[.,]0 km · 07:42 to 07:44$/)).toBeOnTheScreen();
  });

  test('says that a short drive gets no score', async () => {
    await openSaveSheet(simulateCruise({ durationS: 20 }));

    expect(await screen.findByText(/Too short to score/)).toBeOnTheScreen();
  });

  test('offers the default audience, not the one used last', async () => {
    const phone = await openSaveSheet();
    await pressControl(/Everyone/, 'radio');
    await saveDrive();
    await pressControl('Back');

    await recordDrive(phone, simulateCruise());
    await saveDrive();

    const drives = await phone.account.drives.listDrives({ limit: 2 });
    expect(drives.map(({ audience }) => audience)).toEqual(['followers', 'everyone']);
  });

  test('returns to recording with Keep recording', async () => {
    const { device } = await openSaveSheet();

    await pressControl('Keep recording');

    expect(await findStopButton()).toBeOnTheScreen();
    expect(device.location.getState().isTaskRegistered).toBe(true);
  });

  test('discards the drive only after a confirmation', async () => {
    const { device } = await openSaveSheet();
    await pressControl('Discard');
    expect(await countRows(device, 'recordings')).toBe(1);

    await pressControl('Discard drive');

    await screen.findByRole('button', { name: 'Start recording' });
    expect(await countRows(device, 'recordings')).toBe(0);
  });
});

test('a 0.5 g stop is listed under Cost points', async () => {
  const phone = await openSaveSheet(simulateHardStop({ decelerationG: 0.5 }));

  await saveDrive();

  expect(await screen.findByRole('button', { name: /Hard braking/ })).toBeOnTheScreen();
  const moments = await phone.account.drives.listMoments(getState(phone).savedDriveId!);
  expect(moments.find(({ kind }) => kind === 'hardBrake')?.pointsLost).toBeGreaterThan(0);
});

test('shows progress while the drive is scored', async () => {
  const { account } = await openSaveSheet();
  jest.spyOn(account.drives, 'saveDrive').mockReturnValue(new Promise(() => {}));

  await pressControl('Save drive');

  expect(await screen.findByRole('progressbar', { name: 'Scoring your drive' })).toBeOnTheScreen();
});

test('failed processing can be retried', async () => {
  const { account } = await openSaveSheet();
  jest.spyOn(account.drives, 'saveDrive').mockRejectedValueOnce(new Error('I/O error'));
  await pressControl('Save drive');
  await screen.findByText('Couldn’t score your drive');

  await pressControl('Try again');

  expect(await screen.findByText('Moving time')).toBeOnTheScreen();
});

describe('after a kill', () => {
  async function openRecovery() {
    const phone = await killAndRelaunch(await startRecordingPhone(simulateCruise()));
    renderApp(phone);
    await screen.findByText('We kept your drive');
    return phone;
  }

  test('the drive can be saved', async () => {
    await openRecovery();

    await pressControl('Review and save');
    await pressControl('Save drive');

    expect(await screen.findByText('Moving time')).toBeOnTheScreen();
  });

  test('the drive can be resumed', async () => {
    await openRecovery();

    await pressControl('Resume');

    expect(await findStopButton()).toBeOnTheScreen();
  });

  test('Resume with location denied explains why', async () => {
    const { device } = await openRecovery();
    device.location.updateState({ permission: 'denied' });

    await pressControl('Resume');

    expect(await screen.findByText('Location is turned off')).toBeOnTheScreen();
  });

  test('closing the offer keeps the drive, and Start opens it again', async () => {
    await openRecovery();
    await pressControl('Close');
    await screen.findByText('You have an unsaved drive');

    await pressControl('Start recording');

    expect(await screen.findByText('We kept your drive')).toBeOnTheScreen();
  });
});
