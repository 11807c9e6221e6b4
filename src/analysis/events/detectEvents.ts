import { isFromMotion, type VehicleSignal } from '../motion/estimateAcceleration';
import { SAMPLE_RATE_HZ } from '../motion/signals';
import { computeMean } from '../signal/aggregates';
import { expandRange, findMaxIndex, findRuns, mergeRuns } from '../signal/ranges';
import type { IndexRange } from '../types';
import { GRAVITY_MS2, roundTo } from '../units';

export const BRAKING_THRESHOLD_G = 0.35;
const BRAKING_START_MS2 = BRAKING_THRESHOLD_G * GRAVITY_MS2;
const BRAKING_END_MS2 = 0.25 * GRAVITY_MS2;
const MIN_BRAKING_LENGTH = 0.3 * SAMPLE_RATE_HZ;
const BRAKING_BASE_POINTS = 2;
const BRAKING_POINTS_PER_G = 10;

const THROTTLE_JERK_MS3 = 0.5 * GRAVITY_MS2;
const THROTTLE_FOLLOW_UP_MS2 = 0.15 * GRAVITY_MS2;
const THROTTLE_POINTS = 1;

const REVERSAL_MS2 = 0.1 * GRAVITY_MS2;
const MAX_REVERSAL_LENGTH = 1 * SAMPLE_RATE_HZ;
const REVERSAL_POINTS = 1;

const MERGE_DISTANCE = 2 * SAMPLE_RATE_HZ;

/** Indices refer to the samples of one VehicleSignal. */
export interface SignalEvent {
  peakIndex: number;
  /** Null for an instant. */
  range: IndexRange | null;
  valueG: number;
  pointsLost: number;
}

export function toG(accelerationMs2: number): number {
  return roundTo(accelerationMs2 / GRAVITY_MS2, 2);
}

export function detectBraking({ x }: VehicleSignal): SignalEvent[] {
  const runs = findRuns(x.length, (index) => -x[index] > BRAKING_END_MS2).flatMap((run) => {
    const hardRun = findRuns(
      run.end - run.start,
      (i) => -x[run.start + i] > BRAKING_START_MS2,
    ).find(({ start, end }) => end - start >= MIN_BRAKING_LENGTH);
    return hardRun ? [{ start: run.start + hardRun.start, end: run.end }] : [];
  });
  return mergeRuns(runs, MERGE_DISTANCE).map((range) => {
    const peakIndex = findMaxIndex(range, (index) => -x[index]);
    const valueG = toG(-x[peakIndex]);
    const points = BRAKING_BASE_POINTS + (valueG - BRAKING_THRESHOLD_G) * BRAKING_POINTS_PER_G;
    return { peakIndex, range, valueG, pointsLost: roundTo(points, 1) };
  });
}

/** Releasing the brake is positive jerk too, so the car must go on to accelerate. */
export function detectThrottle({ x, jerk }: VehicleSignal): SignalEvent[] {
  const isSpike = (index: number) =>
    jerk[index] > THROTTLE_JERK_MS3 &&
    x[index] > 0 &&
    computeMean(x, index, Math.min(x.length, index + SAMPLE_RATE_HZ)) > THROTTLE_FOLLOW_UP_MS2;
  return mergeRuns(findRuns(x.length, isSpike), MERGE_DISTANCE).map((range) => {
    const peakIndex = findMaxIndex(range, (index) => jerk[index]);
    return { peakIndex, range: null, valueG: toG(jerk[peakIndex]), pointsLost: THROTTLE_POINTS };
  });
}

/** `valueG` is the larger lateral load on the two sides of the reversal. */
export function detectReversals(signal: VehicleSignal): SignalEvent[] {
  const { y } = signal;
  const events: SignalEvent[] = [];
  let previous = -Infinity;
  for (let index = 0; index < y.length; index++) {
    if (!(y[index] > REVERSAL_MS2 || y[index] < -REVERSAL_MS2)) continue;
    const isReversal = index - previous <= MAX_REVERSAL_LENGTH && y[index] * y[previous] < 0;
    if (isReversal && isFromMotion(signal, previous) && isFromMotion(signal, index)) {
      const whole = { start: 0, end: y.length };
      const context = expandRange({ start: previous, end: index + 1 }, SAMPLE_RATE_HZ, whole);
      events.push({
        peakIndex: Math.round((previous + index) / 2),
        range: null,
        valueG: toG(Math.abs(y[findMaxIndex(context, (sample) => Math.abs(y[sample]))])),
        pointsLost: REVERSAL_POINTS,
      });
    }
    previous = index;
  }
  return events;
}
