import type { GpsTrack } from '../types';

const MAX_COUNTED_STOP_S = 60;
/** A gap that is longer than its chord takes at this speed is assumed to contain a stop. */
const MIN_GAP_SPEED_MS = 5;

/** The moving time of the step that ends at each fix. A stop over 60 s is left out whole. */
export function computeMovingTimesS({ fixes, gapIndices }: GpsTrack): Float64Array {
  const { t, distanceM } = fixes;
  const timesS = new Float64Array(t.length);
  let stopStart = 0;
  for (let index = 1; index < t.length; index++) {
    timesS[index] = (t[index] - t[index - 1]) / 1000;
    const hasMoved = distanceM[index] > distanceM[index - 1];
    if (!hasMoved && index < t.length - 1) continue;
    const stopEnd = hasMoved ? index - 1 : index;
    if (t[stopEnd] - t[stopStart] > MAX_COUNTED_STOP_S * 1000) {
      timesS.fill(0, stopStart + 1, stopEnd + 1);
    }
    stopStart = index;
  }
  for (const index of gapIndices) {
    const drivingTimeS = (distanceM[index] - distanceM[index - 1]) / MIN_GAP_SPEED_MS;
    const isLongStop = timesS[index] - drivingTimeS > MAX_COUNTED_STOP_S;
    if (isLongStop) timesS[index] = drivingTimeS;
  }
  return timesS;
}

/** Adds the times of the steps for which `isIncluded` holds. */
export function sumTimesS(timesS: Float64Array, isIncluded = (_index: number) => true): number {
  return timesS.reduce((sumS, timeS, index) => (isIncluded(index) ? sumS + timeS : sumS), 0);
}
