import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  simulateCruise,
  simulateHardStop,
  simulateManoeuvres,
} from '../../../dev/simulator/scenarios';
import { analyzeDrive } from '../../analysis/analyzeDrive';
import type { Recording } from '../../analysis/samples';
import type { Me } from '../../api/types';
import { addDrive, PRO_SUBSCRIPTION } from '../../../dev/testing/factories';
import { startPhone, startSecondPhone } from '../../../dev/testing/testPhone';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

async function openDrive(overrides: Parameters<typeof addDrive>[1] = {}, me: Partial<Me> = {}) {
  const phone = await startPhone(me);
  const driveId = await addDrive(phone.account, overrides);
  await phone.account.sync.synchronize();
  renderApp(phone, 'DriveDetail', { driveId });
  await screen.findByText('Moving time');
}

async function openRecording(recording: Recording) {
  await openDrive({ analysis: await analyzeDrive(recording) });
}

describe('the summary', () => {
  test('shows the statistics and the score', async () => {
    await openDrive({
      summary: {
        movingTimeS: 3134,
        avgSpeedKmh: 55.3,
        topSpeedKmh: 88,
        elevGainM: 914,
        cornerCount: 63,
        twistIndex: 212,
        flowScore: 92,
      },
    });

    const expectedLabels = [
      'Moving time, 52:14',
      'Avg speed, 55 km/h',
      'Top speed, 88 km/h',
      'Elev gain, 914 m',
      'Corners, 63',
      'Twist index, 212 °/km',
      'Smoothness 92 out of 100, Silky',
    ];
    for (const label of expectedLabels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('shows the points lost per hour', async () => {
    await openDrive({ summary: { brakePointsLost: 3.5, movingTimeS: 1800 } });

    expect(screen.getByText('−7 pts/h')).toBeOnTheScreen();
  });

  test('labels a drive without motion samples as braking only', async () => {
    await openRecording(simulateHardStop({ hasMotion: false }));

    expect(screen.getByText('Braking only')).toBeOnTheScreen();
    expect(screen.getAllByText('Not measured')).toHaveLength(2);
  });

  test('gives the reason in place of a score for a short drive', async () => {
    await openRecording(simulateCruise({ durationS: 20 }));

    expect(screen.getByText('Too short to score')).toBeOnTheScreen();
    expect(screen.queryByText('Cost points')).not.toBeOnTheScreen();
  });

  test('explains the dashed line of a GPS gap', async () => {
    const recording = simulateCruise({ durationS: 200 });

    await openRecording({
      ...recording,
      fixes: recording.fixes.filter((_, index) => index < 60 || index > 120),
    });

    expect(screen.getByText(/GPS signal was lost/)).toBeOnTheScreen();
  });

  test('marks an imported drive', async () => {
    await openDrive({ source: 'imported', importHash: 'a'.repeat(64) });

    expect(screen.getByText('Imported')).toBeOnTheScreen();
  });
});

describe('cost points', () => {
  test('list a 0.5 g stop with the points that it lost', async () => {
    await openRecording(simulateHardStop({ decelerationG: 0.5 }));

    expect(screen.getByRole('button', { name: /Hard braking/ })).toHaveTextContent(/−3/);
  });

  test('say so when nothing cost points', async () => {
    await openRecording(simulateCruise());

    expect(screen.getByText('Nothing cost points')).toBeOnTheScreen();
  });

  test('show three penalties until the user asks for all', async () => {
    const brakings = [20, 50, 80, 110].map((startS) => ({
      startS,
      durationS: 2,
      rampS: 0.5,
      forwardG: -0.45,
    }));
    await openRecording(simulateManoeuvres(brakings, { speedKmh: 130, durationS: 140 }));
    expect(screen.getAllByText('Hard braking')).toHaveLength(3);

    await pressControl('Show all 4');

    expect(screen.getAllByText('Hard braking')).toHaveLength(4);
  });
});

describe('the moment sheet', () => {
  test('opens from a marker with the speeds, the force trace and advice', async () => {
    await openDrive();

    await pressControl('Brake');

    expect(await screen.findByText('Hardest braking')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Before, \d+ km\/h/)).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Braking force around this moment/)).toBeOnTheScreen();
    expect(screen.getByText(/Lift off earlier/)).toBeOnTheScreen();
  });

  test('says that speed does not affect the score', async () => {
    await openDrive();

    await pressControl('Speed');

    expect(await screen.findByText(/Speed never affects your score/)).toBeOnTheScreen();
  });

  test('steps back through the moments', async () => {
    const recording = simulateManoeuvres([
      { startS: 20, durationS: 6, leftG: 0.2 },
      { startS: 90, durationS: 3, rampS: 0.5, forwardG: -0.5 },
    ]);
    await openRecording(recording);
    await pressControl('Brake');
    await screen.findByText('Moment 3 of 3');

    await pressControl('Previous moment');

    expect(await screen.findByText('Moment 2 of 3')).toBeOnTheScreen();
  });
});

describe('the performance panel', () => {
  test('is an upgrade prompt on the free tier', async () => {
    await openDrive();

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    expect(screen.queryByText('G-force peaks')).not.toBeOnTheScreen();
  });

  test('moves a map marker with the position on the charts', async () => {
    await openDrive({}, PRO_SUBSCRIPTION);
    const scrubber = await screen.findByLabelText('Position along the drive');

    fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(screen.getByText(/^km 0.1 · .* km\/h/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Selected position')).toBeOnTheScreen();
  });

  test('downloads the track of a drive from another phone after a retry', async () => {
    const firstPhone = await startPhone(PRO_SUBSCRIPTION);
    const driveId = await addDrive(firstPhone.account);
    await firstPhone.account.sync.synchronize();
    const phone = await startSecondPhone(firstPhone);
    const stopFailing = phone.server.failRequests('getDriveTrack', {
      status: 404,
      code: 'not_found',
    });
    renderApp(phone, 'DriveDetail', { driveId });
    await screen.findByText('The recording didn’t download.');
    stopFailing();

    await pressControl('Try again');

    expect(await screen.findByText('G-force peaks')).toBeOnTheScreen();
  });
});

test('a drive that was just saved plays the success haptic', async () => {
  const phone = await startPhone();
  const driveId = await addDrive(phone.account);
  await phone.account.sync.synchronize();

  renderApp(phone, 'DriveDetail', { driveId, isNew: true });

  await waitFor(() => expect(phone.device.haptics.playedKinds).toContain('success'));
});

test('a drive that no longer exists says that it was deleted', async () => {
  renderApp(await startPhone(), 'DriveDetail', { driveId: 'deleted-drive' });

  expect(await screen.findByText('This drive is gone')).toBeOnTheScreen();
});

test('the owner sees that a moderator hid the drive', async () => {
  const firstPhone = await startPhone();
  const driveId = await addDrive(firstPhone.account);
  await firstPhone.account.sync.synchronize();
  firstPhone.user.drives.get(driveId)!.isHiddenByModerator = true;

  renderApp(await startSecondPhone(firstPhone), 'DriveDetail', { driveId });

  expect(await screen.findByText('Hidden by a moderator')).toBeOnTheScreen();
});
