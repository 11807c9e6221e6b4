import { getMotionSample, type Recording } from '../../src/analysis/samples';
import { getDatabase } from '../../src/db/database';
import type { FakeDevice } from './assembleFakeDevice';

export interface ReplayOptions {
  /** Recorded seconds per real second. Without it the replay uses no timer. */
  speedFactor?: number;
  signal?: AbortSignal;
  onProgress?: (progress: number) => void;
}

/**
 * Feeds a recording, whose samples are in time order, to the device's sensors as if it started
 * now, and moves the clock along with it. Intervals between samples are unchanged.
 */
export async function replayRecording(
  device: Pick<FakeDevice, 'clock' | 'location' | 'motion' | 'sql'>,
  { startedAt, endedAt, fixes, motion }: Recording,
  { speedFactor, signal, onProgress }: ReplayOptions = {},
): Promise<void> {
  const { clock } = device;
  const shiftMs = clock.getTimeMs() - Math.min(startedAt, motion.t[0] ?? startedAt);
  const realStartMs = Date.now();
  const advanceClockTo = (t: number) => clock.advanceTimeMs(Math.max(0, t - clock.getTimeMs()));
  let motionIndex = 0;

  function deliverMotionUntil(endT: number): void {
    for (; motionIndex < motion.t.length && motion.t[motionIndex] <= endT; motionIndex += 1) {
      const sample = getMotionSample(motion, motionIndex);
      advanceClockTo(sample.t + shiftMs);
      device.motion.deliverSample({ ...sample, t: sample.t + shiftMs });
    }
  }

  for (const fix of fixes) {
    const delayMs = speedFactor ? realStartMs + (fix.t - startedAt) / speedFactor - Date.now() : 0;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (signal?.aborted) return;
    deliverMotionUntil(fix.t);
    advanceClockTo(fix.t + shiftMs);
    await device.location.deliverFixes([{ ...fix, t: fix.t + shiftMs }]);
    // A phone has a second between fixes to finish its commits; here a read queues behind them.
    await getDatabase(device.sql).selectRows('SELECT 1');
    onProgress?.((fix.t - startedAt) / Math.max(1, endedAt - startedAt));
  }
  deliverMotionUntil(Infinity);
  onProgress?.(1);
}
