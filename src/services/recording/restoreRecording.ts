import { createRecordingRepository } from '../../db/recordingRepository';
import { createSampleRepository } from '../../db/sampleRepository';
import { hasRow } from '../../db/statements';
import type { AccountScope } from '../account/accountScope';
import { IDLE_STATE, type RecordingState } from './recordingState';
import { getSampleCollector } from './SampleCollector';

/** Derives the state at launch from whatever an earlier process left in the database. */
export async function restoreRecording(scope: AccountScope): Promise<RecordingState> {
  const { accountId, database, device } = scope;
  const recordings = createRecordingRepository(database);
  const collector = getSampleCollector(device);

  const recording = await recordings.getRecordingOfAccount(accountId);
  if (!recording) return IDLE_STATE;

  // The process ended between committing the drive and deleting its raw samples.
  if (await hasRow(database, 'drives', { id: recording.id })) {
    await recordings.deleteRecording(recording.id);
    return IDLE_STATE;
  }

  if (recording.stoppedAtMs === null) {
    // iOS mounts the app when it relaunches it for a fix, and then nobody can answer a prompt.
    if (!device.lifecycle.isForeground()) await collector.continueActiveRecording();
    if (collector.store.getState().recordingId === recording.id) {
      return { ...IDLE_STATE, phase: 'recording', recording };
    }
  }

  const stoppedAtMs =
    recording.stoppedAtMs ??
    (await createSampleRepository(database).getLastSampleTimeMs(
      recording,
      device.clock.getTimeMs(),
    ));
  // On a full disk the next launch derives the same time again.
  await recordings.updateRecording(recording.id, { stoppedAtMs }).catch(() => undefined);
  await collector.stopCollecting();
  return {
    ...IDLE_STATE,
    phase: 'stopped',
    recording: { ...recording, stoppedAtMs },
    isRecovered: true,
  };
}
