import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import { replayRecording } from '../fakes/replayRecording';
import { startInMemoryServer } from '../server/startInMemoryServer';
import { simulateCruise } from '../simulator/scenarios';
import type { LocationFix, Recording } from '../../src/analysis/samples';
import type { Drive } from '../../src/models/drive';
import { launchApp, relaunchPhone, signIn, type TestPhone } from './testPhone';
import type { RecordingState } from '../../src/services/recording/recordingState';

export const START_TIME_MS = Date.UTC(2026, 5, 14, 7, 42);
export const SAVE_CHOICES = { carId: null, audience: 'followers' } as const;

const closeServerFunctions: (() => Promise<void>)[] = [];

afterAll(() => Promise.all(closeServerFunctions.map((closeServer) => closeServer())));

/** A signed-in phone whose clock stands still at `START_TIME_MS` until a test moves it. */
export async function startIdlePhone(): Promise<TestPhone> {
  const server = await startInMemoryServer();
  closeServerFunctions.push(server.close);
  const device = await createFakeDevice({ apiUrl: server.url, timeMs: START_TIME_MS });
  const phone = await signIn(await launchApp(device), server, server.addUser({}));
  await phone.account.recording.waitUntilLoaded();
  return phone;
}

export async function startRecordingPhone(recording?: Recording): Promise<TestPhone> {
  const phone = await startIdlePhone();
  await phone.account.recording.start(null);
  if (recording) await replayRecording(phone.device, recording);
  return phone;
}

export async function killAndRelaunch(phone: TestPhone, downtimeMs = 0): Promise<TestPhone> {
  phone.device.clock.advanceTimeMs(downtimeMs);
  const relaunchedPhone = await relaunchPhone(phone);
  await relaunchedPhone.account.recording.waitUntilLoaded();
  return relaunchedPhone;
}

export function getState({ account }: TestPhone): RecordingState {
  return account.recording.store.getState();
}

export async function stopAndSave(phone: TestPhone): Promise<Drive> {
  await phone.account.recording.stop();
  await phone.account.recording.save(SAVE_CHOICES);
  const drive = await phone.account.drives.getDrive(getState(phone).savedDriveId ?? '');
  if (!drive) throw new Error(`No drive was saved: ${JSON.stringify(getState(phone))}`);
  return drive;
}

/** One fix a second at 60 km/h, from `START_TIME_MS`. */
export function createFixes(fixCount: number): LocationFix[] {
  const { fixes } = simulateCruise({ durationS: fixCount + 1, startedAt: START_TIME_MS });
  return fixes.slice(0, fixCount);
}

/** Delivers a batch no earlier than the time of its last fix. */
export function deliverBatch(device: FakeDevice, fixes: LocationFix[]): Promise<void> {
  device.clock.setTimeMs(Math.max(device.clock.getTimeMs(), ...fixes.map(({ t }) => t)));
  return device.location.deliverFixes(fixes);
}

export async function countRows(device: FakeDevice, table: string): Promise<number> {
  const [{ rowCount }] = await device.sql.selectRows<{ rowCount: number }>(
    `SELECT COUNT(*) AS rowCount FROM ${table}`,
  );
  return rowCount;
}
