import type { LocationFix } from '../samples';
import { computeColumn } from '../scheduling';
import { computeLocalMedian } from '../signal/aggregates';
import { findRuns } from '../signal/ranges';
import type { IndexRange, YieldControl } from '../types';
import { GRAVITY_MS2 } from '../units';
import { MAX_SPEED_MS } from './limits';
import type { Steps } from './steps';

const MAX_DEVIATION_MS = 3;
const DROPOUT_FALL_MS2 = 0.35 * GRAVITY_MS2;
const DROPOUT_RISE_MS2 = 0.55 * GRAVITY_MS2;
const MAX_DROPOUT_MS = 8000;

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
function contradictsPositions(speedMs: number, index: number, steps: Steps): boolean {
  let isAboveAll = true;
  let isBelowAll = true;
  let hasCoverage = false;
  for (let step = index - 1; step <= index + 2; step++) {
    if (!steps.isCovered(step)) continue;
    const excessMs = speedMs - steps.chordM[step] / steps.intervalS[step];
    isAboveAll &&= excessMs > MAX_DEVIATION_MS;
    isBelowAll &&= excessMs < -MAX_DEVIATION_MS;
    if (!isAboveAll && !isBelowAll) return false;
    hasCoverage = true;
  }
  return hasCoverage;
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
  if (durationMs > MAX_DROPOUT_MS + 2000) return;
  for (let index = run.start; index < run.end; index++) {
    const fraction = (fixes[index].t - fixes[before].t) / durationMs;
    speedsMs[index] = speedsMs[before] + (speedsMs[after] - speedsMs[before]) * fraction;
  }
}

/** The mean chord speed of the steps on either side of a fix, gaps excluded. */
function deriveSpeedMs(index: number, steps: Steps): number {
  let distanceM = 0;
  let durationS = 0;
  for (let step = index; step <= index + 1 && step < steps.chordM.length; step++) {
    if (steps.isGap(step)) continue;
    distanceM += steps.chordM[step];
    durationS += steps.intervalS[step];
  }
  return durationS > 0 ? Math.min(MAX_SPEED_MS, distanceM / durationS) : 0;
}

function replaceSpikes(speedsMs: Float64Array, steps: Steps, yieldControl: YieldControl) {
  return computeColumn(speedsMs.length, yieldControl, (index) => {
    const speedMs = speedsMs[index];
    // In a sparse track, neighbouring fixes say nothing about this one.
    if (!steps.isCovered(index) && !steps.isCovered(index + 1)) return speedMs;
    const medianMs = computeLocalMedian(speedsMs, index, 5);
    return Math.abs(speedMs - medianMs) > MAX_DEVIATION_MS ? medianMs : speedMs;
  });
}

export async function cleanSpeeds(
  fixes: readonly LocationFix[],
  steps: Steps,
  yieldControl: YieldControl,
): Promise<Speeds> {
  const plausibleMs = await computeColumn(fixes.length, yieldControl, (index) => {
    const speedMs = fixes[index].speedMs ?? NaN;
    const isInRange = speedMs >= 0 && speedMs <= MAX_SPEED_MS;
    return isInRange && !contradictsPositions(speedMs, index, steps) ? speedMs : NaN;
  });
  const reportedMs = await replaceSpikes(plausibleMs, steps, yieldControl);
  clearDropouts(reportedMs, fixes, steps);
  for (const run of findRuns(fixes.length, (index) => Number.isNaN(reportedMs[index]))) {
    interpolateRun(reportedMs, fixes, run);
  }
  const speedMs = await computeColumn(fixes.length, yieldControl, (index) =>
    Number.isNaN(reportedMs[index]) ? deriveSpeedMs(index, steps) : reportedMs[index],
  );
  return { reportedMs, speedMs };
}
