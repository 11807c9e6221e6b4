import { relaunchFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { simulateCruise } from '../../../dev/simulator/scenarios';
import { createMotionColumns } from '../../analysis/samples';
import { launchApp, waitUntil, type TestApp } from '../../../dev/testing/testPhone';
import {
  countRows,
  createFixes,
  deliverBatch,
  getState,
  killAndRelaunch,
  SAVE_CHOICES,
  START_TIME_MS,
  startRecordingPhone,
  stopAndSave,
} from '../../../dev/testing/recordingFixtures';

const DAY_MS = 24 * 3600_000;
const createTenMinuteDrive = () => simulateCruise({ durationS: 600, startedAt: START_TIME_MS });

async function getLoadedPhase({ services }: TestApp) {
  const { recording } = services.session.store.getState().account!;
  await recording.waitUntilLoaded();
  return recording.store.getState().phase;
}

describe('after a kill during a recording', () => {
  test('offers the drive and stops location updates', async () => {
    const phone = await killAndRelaunch(await startRecordingPhone(simulateCruise()), DAY_MS);

    expect(getState(phone)).toMatchObject({ phase: 'stopped', isRecovered: true });
    expect(phone.device.location.getState().isTaskRegistered).toBe(false);
  });

  test('saves a drive that ends at its last fix, not on the next day', async () => {
    const phone = await killAndRelaunch(await startRecordingPhone(createTenMinuteDrive()), DAY_MS);

    const drive = await stopAndSave(phone);

    expect((Date.parse(drive.endedAt) - START_TIME_MS) / 1000).toBeCloseTo(600, -1);
    expect(drive.movingTimeS).toBeCloseTo(600, -1);
  });

  test('starts a new recording once the drive is saved', async () => {
    const phone = await killAndRelaunch(await startRecordingPhone(simulateCruise()), DAY_MS);
    await stopAndSave(phone);

    await phone.account.recording.start(null);

    expect(getState(phone).phase).toBe('recording');
  });

  test('resumes the same drive', async () => {
    const firstPhone = await startRecordingPhone();
    const fixes = createFixes(181);
    await deliverBatch(firstPhone.device, fixes.slice(0, 60));
    const phone = await killAndRelaunch(firstPhone, 60_000);

    await phone.account.recording.resume();
    await deliverBatch(phone.device, fixes.slice(120));

    expect((await stopAndSave(phone)).polyline).toHaveLength(2);
  });

  test.each([
    ['with motion', true],
    ['without motion', false],
  ])('has lost at most 3 s of delivered samples %s', async (_, hasMotion) => {
    for (const durationS of [20, 21, 22]) {
      const recording = simulateCruise({ durationS });
      if (!hasMotion) recording.motion = createMotionColumns(0);
      const firstPhone = await startRecordingPhone(recording);
      const killTimeMs = firstPhone.device.clock.getTimeMs();

      const phone = await killAndRelaunch(firstPhone, DAY_MS);

      expect(killTimeMs - getState(phone).recording!.stoppedAtMs!).toBeLessThanOrEqual(3000);
    }
  });
});

test('offers the drive after a kill at the save sheet', async () => {
  const firstPhone = await startRecordingPhone(simulateCruise());
  await firstPhone.account.recording.stop();

  const phone = await killAndRelaunch(firstPhone, DAY_MS);

  expect(getState(phone).recording).toEqual(getState(firstPhone).recording);
});

describe('after a kill during processing', () => {
  test('offers the drive with the chosen audience, and saves all of it', async () => {
    const firstPhone = await startRecordingPhone(createTenMinuteDrive());
    const saveDrive = jest.spyOn(firstPhone.account.drives, 'saveDrive');
    saveDrive.mockReturnValue(new Promise(() => {}));
    await firstPhone.account.recording.stop();
    void firstPhone.account.recording.save({ carId: null, audience: 'private' });
    await waitUntil(() => saveDrive.mock.calls.length > 0);

    const phone = await killAndRelaunch(firstPhone, DAY_MS);

    expect(getState(phone).recording?.audience).toBe('private');
    expect((await stopAndSave(phone)).movingTimeS).toBeCloseTo(600, -1);
  });

  test('does not offer a drive that was already committed', async () => {
    const firstPhone = await startRecordingPhone(simulateCruise());
    const { drives, recording } = firstPhone.account;
    const { saveDrive } = drives;
    jest
      .spyOn(drives, 'saveDrive')
      .mockImplementation((drive) => saveDrive(drive).then(() => new Promise(() => {})));
    await recording.stop();
    void recording.save(SAVE_CHOICES);
    await waitUntil(async () => (await drives.listDrives({ limit: 1 })).length === 1);

    const phone = await killAndRelaunch(firstPhone);

    expect(getState(phone).phase).toBe('idle');
    expect(await countRows(phone.device, 'recording_fixes')).toBe(0);
  });
});

describe('a relaunch by the system', () => {
  async function killRecordingPhone() {
    const { device, services } = await startRecordingPhone();
    await services.dispose();
    return relaunchFakeDevice(device);
  }

  test('stores fixes and restarts the motion sensors with no app running', async () => {
    const device = await killRecordingPhone();

    await deliverBatch(device, createFixes(30));

    expect(await countRows(device, 'recording_fixes')).toBe(30);
    expect(device.motion.getListenerCount()).toBe(1);
  });

  test('does not continue a recording from the day before', async () => {
    const device = await killRecordingPhone();

    await deliverBatch(device, [{ ...createFixes(1)[0], t: START_TIME_MS + DAY_MS }]);

    expect(await countRows(device, 'recording_fixes')).toBe(0);
    expect(device.location.getState().isTaskRegistered).toBe(false);
  });

  test('is still recording when the user then opens the app', async () => {
    const device = await killRecordingPhone();
    await deliverBatch(device, createFixes(30));

    const app = await launchApp(device);

    expect(await getLoadedPhase(app)).toBe('recording');
    expect(device.location.startCount).toBe(1);
  });

  test('keeps recording when the app is mounted in the background', async () => {
    const device = await killRecordingPhone();
    device.lifecycle.setForeground(false);

    const app = await launchApp(device);

    expect(await getLoadedPhase(app)).toBe('recording');
    expect(device.location.getState().isTaskRegistered).toBe(true);
  });
});

test('keeps collecting when Android unmounts the app', async () => {
  const { device, services } = await startRecordingPhone();
  await services.dispose();

  await deliverBatch(device, createFixes(30));

  expect(await countRows(device, 'recording_fixes')).toBe(30);
});
