import type { IndexRange } from '../types';
import { MIN_DRIVING_SPEED_MS, MIN_MOVING_SPEED_MS } from './limits';
import type { Steps } from './steps';

/** The number of slow fixes that still belong to pulling away or to parking. */
const MAX_MANOEUVRE_FIX_COUNT = 10;

/**
 * Finds the fixes from the standstill before the car first drives to the standstill after it last
 * does. That trims a late departure, and the parked time and walk after a forgotten Stop.
 */
export function findDrivingRange(speedsMs: Float64Array, steps: Steps): IndexRange {
  const hasDriven = speedsMs.some((speedMs) => speedMs >= MIN_DRIVING_SPEED_MS);
  const minSpeedMs = hasDriven ? MIN_DRIVING_SPEED_MS : MIN_MOVING_SPEED_MS;
  // A lone fix beyond a gap is usually a cached position from an earlier trip.
  const isLone = (index: number) =>
    (index === 0 || steps.isGap(index)) &&
    (index === speedsMs.length - 1 || steps.isGap(index + 1));
  const isDriving = (speedMs: number, index: number) => speedMs >= minSpeedMs && !isLone(index);
  let first = speedsMs.findIndex(isDriving);
  if (first === -1) return { start: 0, end: Math.min(1, speedsMs.length) };
  let last = speedsMs.findLastIndex(isDriving);

  const isMoving = (index: number) => speedsMs[index] > MIN_MOVING_SPEED_MS;
  for (let count = 0; count < MAX_MANOEUVRE_FIX_COUNT; count++) {
    if (first > 0 && isMoving(first) && !steps.isGap(first)) first--;
    if (last + 1 < speedsMs.length && isMoving(last) && !steps.isGap(last + 1)) last++;
  }
  return { start: first, end: last + 1 };
}
