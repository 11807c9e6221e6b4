import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { replayRecording } from '../../../dev/fakes/replayRecording';
import { simulateCruise, simulateHardStop } from '../../../dev/simulator/scenarios';
import { simulateDrive } from '../../../dev/simulator/simulateDrive';
import { createMotionColumns } from '../../analysis/samples';
import type { TestPhone } from '../../../dev/testing/testPhone';
import { isSignalLost } from './SampleCollector';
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

const getCollectorState = ({ account }: TestPhone) => account.recording.collector.store.getState();
const hasLostSignal = (phone: TestPhone) =>
  isSignalLost(getCollectorState(phone), phone.device.clock.getTimeMs());

afterEach(() => jest.useRealTimers());

describe('location batches', () => {
  test('late and swapped batches with frozen timers give the same drive as single fixes', async () => {
    const { fixes } = simulateDrive({ style: 'rough', durationS: 480, startedAt: START_TIME_MS });
    const [singlePhone, batchPhone] = [await startRecordingPhone(), await startRecordingPhone()];
    for (const fix of fixes) await deliverBatch(singlePhone.device, [fix]);

    jest.useFakeTimers();
    const batches = [0, 2, 1, 3, 4].map((index) => fixes.slice(index * 120, (index + 1) * 120));
    await Promise.all(batches.map((batch) => deliverBatch(batchPhone.device, batch)));
    jest.useRealTimers();

    const { id, upload, ...expectedDrive } = await stopAndSave(singlePhone);
    expect(await stopAndSave(batchPhone)).toMatchObject(expectedDrive);
    expect(expectedDrive.polyline).toHaveLength(1);
  });

  test('stores each fix once, and keeps the new fixes of a partly known batch', async () => {
    const { account, device } = await startRecordingPhone();
    const fixes = createFixes(9);

    await deliverBatch(device, fixes.slice(0, 5));
    await deliverBatch(device, fixes.slice(0, 5));
    await deliverBatch(device, fixes.slice(4));
    await account.recording.stop();

    expect(await countRows(device, 'recording_fixes')).toBe(9);
  });

  test('stores concurrent batches', async () => {
    const { device } = await startRecordingPhone();
    const fixes = createFixes(60);

    await Promise.all(
      [0, 20, 40].map((start) => deliverBatch(device, fixes.slice(start, start + 20))),
    );

    expect(await countRows(device, 'recording_fixes')).toBe(60);
  });

  test('stores the rest of a batch that holds a fix with no position', async () => {
    const { device } = await startRecordingPhone();
    const fixes = createFixes(10);
    fixes[3].lat = NaN;

    await deliverBatch(device, fixes);

    expect(await countRows(device, 'recording_fixes')).toBe(9);
  });

  test('keeps every good fix after inaccurate first ones', async () => {
    const recording = simulateCruise({ durationS: 320 });
    recording.fixes.slice(0, 20).forEach((fix) => (fix.accuracyM = 80));

    const drive = await stopAndSave(await startRecordingPhone(recording));

    expect(drive.distanceM).toBeCloseTo(5000, -2);
  });

  test('saves a drive with only inaccurate fixes as too short to score', async () => {
    const recording = simulateCruise();
    recording.fixes.forEach((fix) => (fix.accuracyM = 80));
    const phone = await startRecordingPhone(recording);
    expect(hasLostSignal(phone)).toBe(true);

    const drive = await stopAndSave(phone);

    expect(drive).toMatchObject({ unscoredReason: 'tooShort', distanceM: 0, avgSpeedKmh: 0 });
  });

  test('stops updates that outlived their recording', async () => {
    const device = await createFakeDevice({ location: { isTaskRegistered: true } });

    await deliverBatch(device, createFixes(1));

    expect(device.location.getState().isTaskRegistered).toBe(false);
  });

  test('stops the sensors when the account is deleted during a recording', async () => {
    const { device, services } = await startRecordingPhone();
    await services.session.deleteAccount();

    await deliverBatch(device, createFixes(10));

    expect(device.location.getState().isTaskRegistered).toBe(false);
    expect(device.motion.getListenerCount()).toBe(0);
  });
});

test('commits at most once a second', async () => {
  const { device } = await startRecordingPhone();
  const commitTimesMs: number[] = [];
  device.sql.onWrite = () => commitTimesMs.push(device.clock.getTimeMs());

  await replayRecording(device, simulateCruise({ durationS: 300 }));

  expect(commitTimesMs.length).toBeGreaterThan(60);
  expect(commitTimesMs.length).toBeLessThanOrEqual(300 / 2 + 1);
});

describe('a burst of late batches', () => {
  /** The first batch is committed at once, and the other two arrive within the same second. */
  async function deliverBurst({ device }: TestPhone): Promise<Promise<void>[]> {
    const fixes = createFixes(60);
    device.clock.advanceTimeMs(120_000);
    jest.useFakeTimers();
    await deliverBatch(device, fixes.slice(0, 20));
    const tasks = [];
    for (const start of [20, 40]) {
      tasks.push(deliverBatch(device, fixes.slice(start, start + 20)));
      await jest.advanceTimersByTimeAsync(100);
    }
    return tasks;
  }

  test('makes one commit in its first second', async () => {
    const phone = await startRecordingPhone();
    const initialCommitCount = phone.device.sql.commitCount;

    await deliverBurst(phone);

    expect(phone.device.sql.commitCount - initialCommitCount).toBe(1);
  });

  test('is stored after 1 s, before its tasks end, when no further sample arrives', async () => {
    const phone = await startRecordingPhone();
    const tasks = await deliverBurst(phone);

    jest.advanceTimersByTime(1000);
    await Promise.all(tasks);

    expect(await countRows(phone.device, 'recording_fixes')).toBe(60);
  });

  test('is stored by the next sample when timers are frozen', async () => {
    const phone = await startRecordingPhone();
    const tasks = await deliverBurst(phone);

    await Promise.all([...tasks, deliverBatch(phone.device, createFixes(122).slice(121))]);

    expect(await countRows(phone.device, 'recording_fixes')).toBe(61);
  });
});

describe('GPS signal', () => {
  test.each([
    [30_000, false],
    [30_001, true],
  ])('after %i ms without a fix, lost is %s', async (silenceMs, expectedIsLost) => {
    const phone = await startRecordingPhone();
    await deliverBatch(phone.device, createFixes(5));

    phone.device.clock.advanceTimeMs(silenceMs);

    expect(hasLostSignal(phone)).toBe(expectedIsLost);
  });

  test('is found again with the next accurate fix', async () => {
    const phone = await startRecordingPhone();

    await deliverBatch(phone.device, createFixes(60).slice(59));

    expect(hasLostSignal(phone)).toBe(false);
  });
});

describe('motion sensors', () => {
  test('are resubscribed when the app goes to the background', async () => {
    const { device } = await startRecordingPhone();
    device.motion.dropSubscriptions();

    device.lifecycle.setForeground(false);

    expect(device.motion.getListenerCount()).toBe(1);
  });

  test('are resubscribed by the location task after 2 s without a sample', async () => {
    const { device } = await startRecordingPhone();
    device.lifecycle.setForeground(false);
    device.motion.dropSubscriptions();

    await deliverBatch(device, createFixes(4));

    expect(device.motion.getListenerCount()).toBe(1);
  });

  test('are not resubscribed while samples arrive', async () => {
    const { device } = await startRecordingPhone();
    const subscribe = jest.spyOn(device.motion, 'subscribe');

    await replayRecording(device, simulateCruise({ durationS: 20 }));

    expect(subscribe).not.toHaveBeenCalled();
  });

  test('that stay silent leave braking scored from GPS and the rest not measured', async () => {
    const recording = { ...simulateHardStop(), motion: createMotionColumns(0) };

    const drive = await stopAndSave(await startRecordingPhone(recording));

    expect(drive).toMatchObject({ motionCoverage: 0, throttleScore: null, cornerScore: null });
    expect(drive.brakeScore).toBeLessThan(100);
  });
});

describe('a full disk', () => {
  test('refuses Start with the reason', async () => {
    const phone = await startIdlePhone();
    phone.device.disk.isFull = true;

    await phone.account.recording.start(null);

    expect(getState(phone).failure).toEqual({ phase: 'starting', reason: 'storageFull' });
  });

  test('is reported during a recording and keeps what was written', async () => {
    const phone = await startRecordingPhone();
    const fixes = createFixes(120);
    await deliverBatch(phone.device, fixes.slice(0, 60));
    phone.device.disk.isFull = true;

    await deliverBatch(phone.device, fixes.slice(60));

    expect(getCollectorState(phone).writeFailure).toBe('storageFull');
    expect(await countRows(phone.device, 'recording_fixes')).toBe(60);
  });

  test('loses nothing when space is freed before a retried save', async () => {
    const phone = await startRecordingPhone();
    phone.device.disk.isFull = true;
    await replayRecording(phone.device, simulateCruise());
    await phone.account.recording.stop();
    await phone.account.recording.save(SAVE_CHOICES);
    expect(getState(phone).failure).toEqual({ phase: 'processing', reason: 'storageFull' });

    phone.device.disk.isFull = false;
    const drive = await stopAndSave(phone);

    expect(drive.distanceM).toBeCloseTo(2000, -2);
    expect(drive.motionCoverage).toBeGreaterThan(0.95);
  });
});
