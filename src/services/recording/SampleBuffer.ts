import { createStore } from 'zustand/vanilla';

import type { LocationFix, MotionSample } from '../../analysis/samples';
import { encodeMotionBlock } from '../../db/motionBlock';
import type { SampleBatch } from '../../db/sampleRepository';
import type { Clock } from '../../platform/clock';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { waitForState } from './waitForState';

const COMMIT_INTERVAL_MS = 2000;
const MIN_COMMIT_INTERVAL_MS = 1000;
/** A fix this old is committed early, because no further event may come before a kill. */
const LATE_FIX_AGE_MS = 4000;
/** Bounds the cost of each failing commit while the disk stays full. */
const MAX_BATCH_COUNT_PER_COMMIT = 100;

/**
 * Holds samples between commits. It depends on no timer, because Android stops timers while the
 * screen is off: each new sample checks whether a commit is due.
 */
export class SampleBuffer {
  private fixes: LocationFix[] = [];
  private motionSamples: MotionSample[] = [];
  /** A batch stays here until its commit succeeds, so a full disk loses nothing once freed. */
  private readonly uncommittedBatches: SampleBatch[] = [];
  private readonly enqueueCommit = createSerialQueue();
  private readonly store = createStore(() => ({ lastCommitAtMs: -Infinity }));

  constructor(
    private readonly clock: Clock,
    private readonly commitBatches: (batches: SampleBatch[]) => Promise<void>,
  ) {}

  addFixes(fixes: LocationFix[]): void {
    this.fixes = this.fixes.concat(fixes);
  }

  addMotionSample(sample: MotionSample): void {
    this.motionSamples.push(sample);
  }

  hasLateFix(): boolean {
    const nowMs = this.clock.getTimeMs();
    return this.fixes.some(({ t }) => nowMs - t >= LATE_FIX_AGE_MS);
  }

  isCommitDue(): boolean {
    const intervalMs = this.hasLateFix() ? MIN_COMMIT_INTERVAL_MS : COMMIT_INTERVAL_MS;
    return this.getTimeSinceCommitMs() >= intervalMs;
  }

  /** Resolves when the buffer has no late fix, or when the minimum commit interval has passed. */
  waitWhileLateFixIsThrottled(): Promise<void> {
    const remainingMs = MIN_COMMIT_INTERVAL_MS - this.getTimeSinceCommitMs();
    return waitForState(this.store, () => !this.hasLateFix(), remainingMs);
  }

  /** Resolves when every sample added so far is stored. */
  commit(): Promise<void> {
    this.sealBatch();
    this.store.setState({ lastCommitAtMs: this.clock.getTimeMs() });
    return this.enqueueCommit(async () => {
      while (this.uncommittedBatches.length > 0) {
        const batches = this.uncommittedBatches.slice(0, MAX_BATCH_COUNT_PER_COMMIT);
        await this.commitBatches(batches);
        this.uncommittedBatches.splice(0, batches.length);
      }
    });
  }

  /** The absolute value keeps commits going after the clock is set back. */
  private getTimeSinceCommitMs(): number {
    return Math.abs(this.clock.getTimeMs() - this.store.getState().lastCommitAtMs);
  }

  private sealBatch(): void {
    const lastSample = this.motionSamples.at(-1);
    if (!lastSample && this.fixes.length === 0) return;
    this.uncommittedBatches.push({
      fixes: this.fixes,
      motionBlock: lastSample
        ? { endT: lastSample.t, samples: encodeMotionBlock(this.motionSamples) }
        : null,
    });
    this.fixes = [];
    this.motionSamples = [];
  }
}
