import { createStore } from 'zustand/vanilla';

import {
  createRecordingRepository,
  type RecordingChanges,
  type RecordingRepository,
} from '../../db/recordingRepository';
import { createSampleRepository, type SampleRepository } from '../../db/sampleRepository';
import { i18n } from '../../i18n';
import type { DriveFields } from '../../models/drive';
import type { UnsavedRecording } from '../../models/recording';
import type { AccountScope } from '../account/accountScope';
import { createYieldControl } from '../createYieldControl';
import type { DriveService } from '../drives/driveService';
import { analyzeRecording, previewRecording, type RecordingPreview } from './analyzeRecording';
import { classifyFailure } from './recordingFailure';
import { IDLE_STATE, type RecordingPhase, type RecordingState } from './recordingState';
import { restoreRecording } from './restoreRecording';
import { getSampleCollector, type SampleCollector } from './SampleCollector';
import { waitForState } from './waitForState';

export type SaveChoices = Pick<DriveFields, 'carId' | 'audience'>;

const FRESH_FIX_AGE_MS = 1500;
const FRESH_FIX_TIMEOUT_MS = 2000;

/**
 * Takes the account's recording from Start to a saved drive. No step rejects: a failure is part of
 * the state. A step called in the wrong phase does nothing, so a double tap is harmless.
 */
export class RecordingService {
  readonly store = createStore<RecordingState>(() => ({ ...IDLE_STATE, phase: 'loading' }));
  readonly collector: SampleCollector;
  private readonly recordings: RecordingRepository;
  private readonly samples: SampleRepository;

  constructor(
    private readonly scope: AccountScope,
    private readonly drives: Pick<DriveService, 'saveDrive'>,
  ) {
    this.collector = getSampleCollector(scope.device);
    this.recordings = createRecordingRepository(scope.database);
    this.samples = createSampleRepository(scope.database);

    // Disposal leaves the collector running: Android unmounts the app while its service records.
    scope.addCleanup(scope.device.lifecycle.subscribe(() => this.restartUpdatesInForeground()));
    scope.deferExpiry(() => waitForState(this.store, ({ phase }) => phase === 'idle'));
    void restoreRecording(scope)
      .catch(() => IDLE_STATE)
      .then((state) => {
        this.store.setState(state);
        this.restartUpdatesInForeground();
      });
  }

  waitUntilLoaded(): Promise<void> {
    return waitForState(this.store, ({ phase }) => phase !== 'loading');
  }

  /** The caller checks location access first, with `findLocationProblem`. */
  async start(carId: string | null): Promise<void> {
    await this.waitUntilLoaded();
    await this.runStep('idle', 'starting', async () => {
      const { accountId, device } = this.scope;
      const recording: UnsavedRecording = {
        id: device.crypto.createUuid(),
        accountId,
        carId,
        audience: null,
        timeZone: device.clock.getTimeZone(),
        startedAtMs: device.clock.getTimeMs(),
        stoppedAtMs: null,
      };
      await this.recordings.createRecording(recording);
      await this.startSensors(recording.id, () => this.recordings.deleteRecording(recording.id));
      return { ...IDLE_STATE, phase: 'recording', recording };
    });
  }

  stop(): Promise<void> {
    return this.runStep('recording', 'stopping', async () => {
      const stoppedAtMs = this.scope.device.clock.getTimeMs();
      const recording = { ...this.getRecording(), stoppedAtMs };
      this.store.setState({ recording });
      // Stop must work on a full disk; after a kill, recovery then finds the last stored sample.
      await this.recordings.updateRecording(recording.id, { stoppedAtMs }).catch(() => undefined);
      // Stopping the updates discards the fixes that the system has not delivered yet.
      await waitForState(
        this.collector.store,
        ({ lastSignalAtMs }) => stoppedAtMs - lastSignalAtMs <= FRESH_FIX_AGE_MS,
        FRESH_FIX_TIMEOUT_MS,
      );
      await this.collector.stopCollecting();
      return { phase: 'stopped' };
    });
  }

  resume(): Promise<void> {
    return this.runStep('stopped', 'resuming', async () => {
      const { id, stoppedAtMs } = this.getRecording();
      await this.updateRecording({ stoppedAtMs: null });
      await this.startSensors(id, () => this.updateRecording({ stoppedAtMs }));
      return { phase: 'recording', isRecovered: false };
    });
  }

  /** Raw samples are deleted only after the drive is committed, so a failure can be retried. */
  save(choices: SaveChoices): Promise<void> {
    return this.runStep('stopped', 'processing', async () => {
      const recording = { ...this.getRecording(), ...choices };
      const { id, timeZone } = recording;
      this.store.setState({ recording });
      await this.recordings.updateRecording(id, choices);
      await this.collector.commitSamples(id);
      const analysis = await analyzeRecording(
        this.samples,
        recording,
        createYieldControl(this.scope.signal),
        (progress) => this.store.setState({ progress }),
      );
      await this.drives.saveDrive({ id, analysis, ...choices, timeZone, source: 'recorded' });
      await this.deleteRecording(id);
      return { ...IDLE_STATE, savedDriveId: id };
    });
  }

  discard(): Promise<void> {
    return this.runStep('stopped', 'discarding', async () => {
      await this.deleteRecording(this.getRecording().id);
      return IDLE_STATE;
    });
  }

  getPreview(recording: UnsavedRecording): Promise<RecordingPreview> {
    return previewRecording(this.samples, recording, createYieldControl(this.scope.signal));
  }

  private async runStep(
    requiredPhase: RecordingPhase,
    stepPhase: RecordingPhase,
    step: () => Promise<Partial<RecordingState>>,
  ): Promise<void> {
    if (this.store.getState().phase !== requiredPhase) return;
    this.store.setState({ phase: stepPhase, failure: null, progress: 0 });
    const changes = await step().catch((error: unknown) => ({
      phase: requiredPhase,
      failure: { phase: stepPhase, reason: classifyFailure(error) },
    }));
    this.store.setState(changes);
  }

  private getRecording(): UnsavedRecording {
    const { phase, recording } = this.store.getState();
    if (!recording) throw new Error(`No recording exists in phase ${phase}`);
    return recording;
  }

  private async updateRecording(changes: RecordingChanges): Promise<void> {
    const recording = this.getRecording();
    await this.recordings.updateRecording(recording.id, changes);
    this.store.setState({ recording: { ...recording, ...changes } });
  }

  private async deleteRecording(id: string): Promise<void> {
    await this.recordings.deleteRecording(id);
    this.collector.releaseSamples(id);
  }

  private async startSensors(recordingId: string, rollBack: () => Promise<void>): Promise<void> {
    try {
      await this.startLocationUpdates();
    } catch (error) {
      await rollBack();
      throw error;
    }
    this.collector.startCollecting(recordingId);
  }

  private startLocationUpdates(): Promise<void> {
    return this.scope.device.location.startUpdates({
      title: i18n.t('record.notification.title'),
      body: i18n.t('record.notification.body'),
    });
  }

  /** After a headless relaunch, Android can start the foreground service only from here. */
  private restartUpdatesInForeground(): void {
    const isRecording = this.store.getState().phase === 'recording';
    if (!isRecording || !this.scope.device.lifecycle.isForeground()) return;
    // If this fails no fixes arrive, and the recording screen reports the lost signal.
    this.startLocationUpdates().catch(() => undefined);
  }
}
