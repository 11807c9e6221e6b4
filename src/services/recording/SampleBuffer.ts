import type { LocationFix, MotionSample } from '../../analysis/samples';
import { encodeMotionBlock } from '../../db/motionBlock';
import type { SampleBatch } from '../../db/sampleRepository';
import type { Clock } from '../../platform/clock';
import { createSerialQueue } from '../../utils/createSerialQueue';

const COMMIT_INTERVAL_MS = 2000;
/** A fix this old is committed at once, because no further event may come before a kill. */
const LATE_FIX_AGE_MS = 4000;

/**
 * Holds samples between commits. It uses no timer, because Android stops timers while the screen
 * is off: each new sample checks whether a commit is due.
 */
export class SampleBuffer {
  private fixes: LocationFix[] = [];
  private motionSamples: MotionSample[] = [];
  /** A batch stays here until its commit succeeds, so a full disk loses nothing once freed. */
  private readonly uncommittedBatches: SampleBatch[] = [];
  private readonly enqueueCommit = createSerialQueue();
  private lastCommitAtMs = -Infinity;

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

  isCommitDue(): boolean {
    const nowMs = this.clock.getTimeMs();
    // The absolute value keeps commits going after the clock is set back.
    return (
      Math.abs(nowMs - this.lastCommitAtMs) >= COMMIT_INTERVAL_MS ||
      this.fixes.some(({ t }) => nowMs - t >= LATE_FIX_AGE_MS)
    );
  }

  /** Resolves when every sample added so far is stored. */
  commit(): Promise<void> {
    this.lastCommitAtMs = this.clock.getTimeMs();
    this.sealBatch();
    return this.enqueueCommit(async () => {
      const batches = [...this.uncommittedBatches];
      if (batches.length === 0) return;
      await this.commitBatches(batches);
      this.uncommittedBatches.splice(0, batches.length);
    });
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
