import { replayRecording } from '../../../dev/fakes/replayRecording';
import { simulateCruise, simulateHardStop } from '../../../dev/simulator/scenarios';
import { simulateDrive } from '../../../dev/simulator/simulateDrive';
import { analyzeDrive } from '../../analysis/analyzeDrive';
import { addCar } from '../../../dev/testing/factories';
import { waitUntil } from '../../../dev/testing/testPhone';
import {
  countRows,
  createFixes,
  deliverBatch,
  getState,
  SAVE_CHOICES,
  START_TIME_MS,
  startIdlePhone,
  startRecordingPhone,
  stopAndSave,
} from '../../../dev/testing/recordingFixtures';

describe('start', () => {
  test('starts location updates and the motion sensors', async () => {
    const { device } = await startRecordingPhone();

    expect(device.location.getState().isTaskRegistered).toBe(true);
    expect(device.motion.getListenerCount()).toBe(1);
  });

  test('creates one recording on a double tap', async () => {
    const phone = await startIdlePhone();

    await Promise.all([phone.account.recording.start(null), phone.account.recording.start(null)]);

    expect(getState(phone)).toMatchObject({ phase: 'recording', failure: null });
    expect(phone.device.location.startCount).toBe(1);
  });

  test('leaves no recording behind when the system refuses location updates', async () => {
    const phone = await startIdlePhone();
    phone.device.location.updateState({ permission: 'denied' });

    await phone.account.recording.start(null);

    expect(getState(phone)).toMatchObject({ phase: 'idle', failure: { phase: 'starting' } });
    expect(await countRows(phone.device, 'recordings')).toBe(0);
  });

  test('starts location updates again on each return to the foreground', async () => {
    const { device } = await startRecordingPhone();

    device.lifecycle.setForeground(false);
    device.lifecycle.setForeground(true);

    expect(device.location.startCount).toBe(2);
  });
});

describe('stop', () => {
  test('stops location updates and the motion sensors', async () => {
    const { account, device } = await startRecordingPhone();

    await account.recording.stop();

    expect(device.location.getState().isTaskRegistered).toBe(false);
    expect(device.motion.getListenerCount()).toBe(0);
  });

  test('keeps the first stop time on a double tap', async () => {
    const phone = await startRecordingPhone();

    const firstStop = phone.account.recording.stop();
    phone.device.clock.advanceTimeMs(300);
    await Promise.all([firstStop, phone.account.recording.stop()]);

    expect(getState(phone).recording?.stoppedAtMs).toBe(START_TIME_MS);
  });

  test('waits for the fixes that the system has not delivered yet', async () => {
    const { account, device } = await startRecordingPhone();
    const lateFixes = createFixes(90);
    device.clock.setTimeMs(lateFixes[89].t);

    const stopping = account.recording.stop();
    await deliverBatch(device, lateFixes);
    await stopping;

    expect(await countRows(device, 'recording_fixes')).toBe(90);
  });

  test('finishes without a GPS signal', async () => {
    const phone = await startRecordingPhone();
    phone.device.clock.advanceTimeMs(60_000);

    await phone.account.recording.stop();

    expect(getState(phone).phase).toBe('stopped');
  });
});

describe('resume', () => {
  test('adds the later samples to the same drive', async () => {
    const phone = await startRecordingPhone();
    const fixes = createFixes(121);
    await deliverBatch(phone.device, fixes.slice(0, 60));
    await phone.account.recording.stop();

    await phone.account.recording.resume();
    await deliverBatch(phone.device, fixes.slice(60));

    expect((await stopAndSave(phone)).distanceM).toBeCloseTo(2000, -2);
  });

  test('stays stopped when the system refuses location updates', async () => {
    const phone = await startRecordingPhone();
    await phone.account.recording.stop();
    phone.device.location.updateState({ permission: 'denied' });

    await phone.account.recording.resume();

    expect(getState(phone)).toMatchObject({
      phase: 'stopped',
      recording: { stoppedAtMs: START_TIME_MS },
      failure: { phase: 'resuming' },
    });
  });
});

describe('save', () => {
  test('stores the summary that analysing the samples directly gives', async () => {
    const recording = simulateDrive({ style: 'rough', durationS: 1200, startedAt: START_TIME_MS });
    const phone = await startRecordingPhone(recording);

    const drive = await stopAndSave(phone);

    expect(drive).toMatchObject({ ...(await analyzeDrive(recording)).summary });
  });

  test('stores the chosen car and audience', async () => {
    const phone = await startRecordingPhone(simulateCruise());
    const carId = await addCar(phone.account);
    await phone.account.recording.stop();

    await phone.account.recording.save({ carId, audience: 'private' });

    const drive = await phone.account.drives.getDrive(getState(phone).savedDriveId!);
    expect(drive).toMatchObject({ carId, audience: 'private', source: 'recorded' });
  });

  test('deletes the raw samples', async () => {
    const phone = await startRecordingPhone(simulateCruise());

    await stopAndSave(phone);

    expect(await countRows(phone.device, 'recording_fixes')).toBe(0);
    expect(await countRows(phone.device, 'recording_motion_blocks')).toBe(0);
  });

  test('reports progress that only grows', async () => {
    const { account } = await startRecordingPhone(simulateHardStop());
    await account.recording.stop();
    const progressValues: number[] = [];
    account.recording.store.subscribe(({ phase, progress }) => {
      if (phase === 'processing') progressValues.push(progress);
    });

    await account.recording.save(SAVE_CHOICES);

    expect(new Set(progressValues).size).toBeGreaterThan(3);
    expect(progressValues).toEqual([...progressValues].sort((a, b) => a - b));
  });

  test('keeps the samples when processing fails, and succeeds on a retry', async () => {
    const phone = await startRecordingPhone(simulateCruise());
    jest.spyOn(phone.account.drives, 'saveDrive').mockRejectedValueOnce(new Error('I/O error'));
    await phone.account.recording.stop();
    await phone.account.recording.save(SAVE_CHOICES);
    expect(getState(phone).failure).toEqual({ phase: 'processing', reason: 'unexpected' });

    const drive = await stopAndSave(phone);

    expect(drive.distanceM).toBeCloseTo(2000, -2);
  });

  test('works without a connection', async () => {
    const phone = await startIdlePhone();
    phone.device.network.setOnline(false);
    await phone.account.recording.start(null);
    await replayRecording(phone.device, simulateCruise());

    const drive = await stopAndSave(phone);

    expect(drive).toMatchObject({ flowScore: 100, upload: { status: 'pending' } });
  });

  test('gives the server one drive when the upload response is lost', async () => {
    const phone = await startRecordingPhone(simulateCruise());
    phone.server.failRequests('putDrive', 'loseResponse', { count: 1 });

    const { id } = await stopAndSave(phone);
    await waitUntil(async () => {
      await phone.account.sync.synchronize();
      return (await phone.account.drives.getDrive(id))?.upload.status === 'uploaded';
    });

    expect(phone.user.drives.size).toBe(1);
  });
});

test('discard deletes the recording and creates no drive', async () => {
  const { account, device } = await startRecordingPhone(simulateCruise());
  await account.recording.stop();

  await account.recording.discard();

  expect(await countRows(device, 'recording_fixes')).toBe(0);
  expect(await countRows(device, 'drives')).toBe(0);
});

test('signing out stops the sensors and keeps the recording', async () => {
  const { device, services } = await startRecordingPhone(simulateCruise({ durationS: 10 }));

  await services.session.signOut();

  expect(device.location.getState().isTaskRegistered).toBe(false);
  expect(device.motion.getListenerCount()).toBe(0);
  expect(await countRows(device, 'recording_fixes')).toBe(11);
});

test('an expired session signs out only after the recording is saved', async () => {
  const { account, device, server, services } = await startRecordingPhone(simulateCruise());
  const getStatus = () => services.session.store.getState().status;
  server.revokeSessions();
  await account.sync.synchronize();
  await account.recording.stop();
  expect(getStatus()).toBe('signedIn');

  await account.recording.save(SAVE_CHOICES);

  await waitUntil(() => getStatus() === 'signedOut');
  expect(await countRows(device, 'drives')).toBe(1);
});
