import { createStore } from 'zustand/vanilla';

import { isAccurateFix } from '../../analysis/fixes/dropBadFixes';
import type { LocationFix } from '../../analysis/samples';
import { getDatabase } from '../../db/database';
import { createRecordingRepository, type RecordingRepository } from '../../db/recordingRepository';
import {
  createSampleRepository,
  type SampleBatch,
  type SampleRepository,
} from '../../db/sampleRepository';
import type { DeviceServices } from '../../platform/deviceServices';
import { MotionSubscription } from './MotionSubscription';
import { classifyFailure, type RecordingFailure } from './recordingFailure';
import { SampleBuffer } from './SampleBuffer';

/** After a longer silence the drive is over, and tracking must not restart without the user. */
const MAX_INTERRUPTION_MS = 30 * 60_000;
const SIGNAL_TIMEOUT_MS = 30_000;

export interface CollectorState {
  /** The recording that samples go to; null when nothing is being collected. */
  recordingId: string | null;
  /** The time of the newest accurate fix, or of the start of collection if that is later. */
  lastSignalAtMs: number;
  writeFailure: RecordingFailure | null;
}

export function isSignalLost({ lastSignalAtMs }: CollectorState, nowMs: number): boolean {
  return nowMs - lastSignalAtMs > SIGNAL_TIMEOUT_MS;
}

/** Moves samples from the sensors to SQLite. It needs no React tree, session or running timer. */
export class SampleCollector {
  readonly store = createStore<CollectorState>(() => ({
    recordingId: null,
    lastSignalAtMs: 0,
    writeFailure: null,
  }));
  private readonly recordings: RecordingRepository;
  private readonly samples: SampleRepository;
  private readonly buffersByRecordingId = new Map<string, SampleBuffer>();
  private motion: MotionSubscription | null = null;

  constructor(private readonly device: DeviceServices) {
    const database = getDatabase(device.sql);
    this.recordings = createRecordingRepository(database);
    this.samples = createSampleRepository(database);
  }

  startCollecting(recordingId: string): void {
    if (this.store.getState().recordingId === recordingId) return;
    const buffer = this.getBuffer(recordingId);
    this.motion?.close();
    this.motion = new MotionSubscription(this.device, (sample) => {
      buffer.addMotionSample(sample);
      if (buffer.isCommitDue()) void this.commitOrReport(buffer);
    });
    const lastSignalAtMs = this.device.clock.getTimeMs();
    this.store.setState({ recordingId, lastSignalAtMs, writeFailure: null });
  }

  /** Stops the sensors and stores what is buffered. */
  async stopCollecting(): Promise<void> {
    const { recordingId } = this.store.getState();
    // If this fails, the next batch finds no active recording and stops the updates again.
    await this.device.location.stopUpdates().catch(() => undefined);
    this.detachSensors();
    if (recordingId) await this.commitOrReport(this.getBuffer(recordingId));
  }

  /** Stores the samples that earlier commits could not; rejects if it still cannot. */
  async commitSamples(recordingId: string): Promise<void> {
    await this.getBuffer(recordingId).commit();
  }

  /** Frees the buffer of a recording that was saved or discarded. */
  releaseSamples(recordingId: string): void {
    this.buffersByRecordingId.delete(recordingId);
  }

  /** Continues a recording that an earlier process left running, unless that was long ago. */
  async continueActiveRecording(): Promise<void> {
    const recording = await this.recordings.getActiveRecording();
    if (!recording) return;
    const nowMs = this.device.clock.getTimeMs();
    const lastSampleTimeMs = await this.samples.getLastSampleTimeMs(recording, nowMs);
    if (nowMs - lastSampleTimeMs <= MAX_INTERRUPTION_MS) this.startCollecting(recording.id);
  }

  /** The body of the location task. Batches may be late, repeated, reordered or concurrent. */
  async handleLocationBatch(fixes: LocationFix[]): Promise<void> {
    if (!this.store.getState().recordingId) await this.continueActiveRecording();
    const { recordingId } = this.store.getState();
    // The task's registration survives a kill and a reboot, so it can outlive its recording.
    if (!recordingId) return this.device.location.stopUpdates();

    this.motion?.resubscribeIfStale();
    this.updateLastSignal(fixes);
    const buffer = this.getBuffer(recordingId);
    buffer.addFixes(fixes);
    if (buffer.isCommitDue()) return this.commitOrReport(buffer);
    // The task stays open for the end of a burst: Android runs timers only until it resolves.
    await buffer.waitWhileLateFixIsThrottled();
    if (buffer.hasLateFix()) await this.commitOrReport(buffer);
  }

  private updateLastSignal(fixes: LocationFix[]): void {
    const nowMs = this.device.clock.getTimeMs();
    const lastSignalAtMs = fixes
      .filter(isAccurateFix)
      .reduce(
        (latestMs, { t }) => Math.max(latestMs, Math.min(t, nowMs)),
        this.store.getState().lastSignalAtMs,
      );
    this.store.setState({ lastSignalAtMs });
  }

  private getBuffer(recordingId: string): SampleBuffer {
    const buffer =
      this.buffersByRecordingId.get(recordingId) ??
      new SampleBuffer(this.device.clock, (batches) => this.appendBatches(recordingId, batches));
    this.buffersByRecordingId.set(recordingId, buffer);
    return buffer;
  }

  private async appendBatches(recordingId: string, batches: SampleBatch[]): Promise<void> {
    const doesRecordingExist = await this.samples.appendBatches(recordingId, batches);
    // Deleting the account, on any phone, deletes its recording.
    if (!doesRecordingExist && this.store.getState().recordingId === recordingId) {
      this.detachSensors();
      await this.device.location.stopUpdates();
    }
  }

  private async commitOrReport(buffer: SampleBuffer): Promise<void> {
    const writeFailure = await buffer.commit().then(() => null, classifyFailure);
    this.store.setState({ writeFailure });
  }

  private detachSensors(): void {
    this.motion?.close();
    this.motion = null;
    this.store.setState({ recordingId: null });
  }
}

const collectorsByDevice = new WeakMap<DeviceServices, SampleCollector>();

/** Returns one instance per device, because the location task and the app can both be running. */
export function getSampleCollector(device: DeviceServices): SampleCollector {
  const collector = collectorsByDevice.get(device) ?? new SampleCollector(device);
  collectorsByDevice.set(device, collector);
  return collector;
}
