import type { LocationFix } from '../samples';
import { computeColumn } from '../scheduling';
import { computeLocalMedian } from '../signal/aggregates';
import { findRuns } from '../signal/ranges';
import type { IndexRange, YieldControl } from '../types';
import { GRAVITY_MS2 } from '../units';
import { MAX_SPEED_MS } from './limits';
import { hasCoveredStep, type Steps } from './steps';

const MAX_DEVIATION_MS = 3;
const DROPOUT_FALL_MS2 = 0.35 * GRAVITY_MS2;
const DROPOUT_RISE_MS2 = 0.55 * GRAVITY_MS2;
const MAX_DROPOUT_MS = 8000;
/** A dropout and the steps into and out of it. */
const MAX_INTERPOLATED_MS = 10_000;

export interface Speeds {
  /** The receiver's speed after cleaning; NaN where it has none. */
  reportedMs: Float64Array;
  /** `reportedMs`, completed from positions. */
  speedMs: Float64Array;
}

/**
 * Tests a speed against the chord speeds of two steps on either side. That range allows for noise
 * and latency, and still exposes the zeros that Android reports in place of a missing speed.
 */
function contradictsPositions(
  speedMs: number,
  index: number,
  coveredSpeedsMs: Float64Array,
): boolean {
  let minMs = Infinity;
  let maxMs = -Infinity;
  for (let step = Math.max(0, index - 1); step <= index + 2; step++) {
    if (coveredSpeedsMs[step] < minMs) minMs = coveredSpeedsMs[step];
    if (coveredSpeedsMs[step] > maxMs) maxMs = coveredSpeedsMs[step];
  }
  return (
    minMs <= maxMs && (speedMs < minMs - MAX_DEVIATION_MS || speedMs > maxMs + MAX_DEVIATION_MS)
  );
}

/** Bridges and tunnels look like a 1 g stop followed by a start that no car can make. */
function clearDropouts(speedsMs: Float64Array, fixes: readonly LocationFix[], steps: Steps): void {
  let fallIndex: number | null = null;
  for (let index = 1; index < speedsMs.length; index++) {
    if (fallIndex !== null && fixes[index].t - fixes[fallIndex].t > MAX_DROPOUT_MS) {
      fallIndex = null;
    }
    const accelerationMs2 = (speedsMs[index] - speedsMs[index - 1]) / steps.intervalS[index];
    if (accelerationMs2 < -DROPOUT_FALL_MS2) fallIndex ??= index;
    else if (accelerationMs2 > DROPOUT_RISE_MS2 && fallIndex !== null) {
      speedsMs.fill(NaN, fallIndex, index);
    }
  }
}

function interpolateRun(speedsMs: Float64Array, fixes: readonly LocationFix[], run: IndexRange) {
  const [before, after] = [run.start - 1, run.end];
  if (before < 0 || after === fixes.length) return;
  const durationMs = fixes[after].t - fixes[before].t;
  if (durationMs > MAX_INTERPOLATED_MS) return;
  for (let index = run.start; index < run.end; index++) {
    const fraction = (fixes[index].t - fixes[before].t) / durationMs;
    speedsMs[index] = speedsMs[before] + (speedsMs[after] - speedsMs[before]) * fraction;
  }
}

/**
 * The speed that the positions imply. In a dense track it is a median of chord speeds, because a
 * logger that misses a second but not its timestamp makes one step twice as long.
 */
function deriveSpeedMs(index: number, steps: Steps, coveredSpeedsMs: Float64Array): number {
  if (hasCoveredStep(index, steps)) return computeLocalMedian(coveredSpeedsMs, index, 5) || 0;
  let distanceM = 0;
  let durationS = 0;
  for (let step = index; step <= index + 1 && step < steps.chordM.length; step++) {
    if (steps.isGap(step)) continue;
    distanceM += steps.chordM[step];
    durationS += steps.intervalS[step];
  }
  return distanceM / durationS || 0;
}

function replaceSpikes(speedsMs: Float64Array, steps: Steps, yieldControl: YieldControl) {
  return computeColumn(speedsMs.length, yieldControl, (index) => {
    const speedMs = speedsMs[index];
    if (Number.isNaN(speedMs) || !hasCoveredStep(index, steps)) return speedMs;
    const medianMs = computeLocalMedian(speedsMs, index, 5);
    return Math.abs(speedMs - medianMs) > MAX_DEVIATION_MS ? medianMs : speedMs;
  });
}

export async function cleanSpeeds(
  fixes: readonly LocationFix[],
  steps: Steps,
  yieldControl: YieldControl,
): Promise<Speeds> {
  const coveredSpeedsMs = await computeColumn(fixes.length, yieldControl, (index) =>
    steps.isCovered(index) ? steps.chordM[index] / steps.intervalS[index] : NaN,
  );
  const plausibleMs = await computeColumn(fixes.length, yieldControl, (index) => {
    const speedMs = fixes[index].speedMs ?? NaN;
    const isInRange = speedMs >= 0 && speedMs <= MAX_SPEED_MS;
    return isInRange && !contradictsPositions(speedMs, index, coveredSpeedsMs) ? speedMs : NaN;
  });
  const reportedMs = await replaceSpikes(plausibleMs, steps, yieldControl);
  clearDropouts(reportedMs, fixes, steps);
  for (const run of findRuns(fixes.length, (index) => Number.isNaN(reportedMs[index]))) {
    interpolateRun(reportedMs, fixes, run);
  }
  const speedMs = await computeColumn(fixes.length, yieldControl, (index) =>
    Number.isNaN(reportedMs[index])
      ? Math.min(MAX_SPEED_MS, deriveSpeedMs(index, steps, coveredSpeedsMs))
      : reportedMs[index],
  );
  return { reportedMs, speedMs };
}
