import { computeLocalMedian } from '../signal/aggregates';
import { getLegs } from '../track/trackLookup';
import type { GpsTrack } from '../types';

export interface TopSpeed {
  fixIndex: number;
  speedMs: number;
}

/** The maximum of the 3-fix median, so that no single fix sets the top speed. */
export function findTopSpeed(track: GpsTrack): TopSpeed {
  const top = { fixIndex: 0, speedMs: 0 };
  for (const { start, end } of getLegs(track)) {
    const speedsMs = track.fixes.speedMs.subarray(start, end);
    if (speedsMs.length < 2) continue;
    speedsMs.forEach((fixSpeedMs, index) => {
      if (fixSpeedMs <= top.speedMs) return;
      const speedMs = computeLocalMedian(speedsMs, index, 3);
      if (speedMs > top.speedMs) Object.assign(top, { fixIndex: start + index, speedMs });
    });
  }
  return top;
}
