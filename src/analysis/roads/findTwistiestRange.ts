import { wrapDegrees } from '../geo';
import { getLegs, getTrackLengthM } from '../track/trackLookup';
import type { DistanceRange, GpsTrack, TrackFixes } from '../types';
import { clamp } from '../units';
import { MIN_ROAD_LENGTH_M } from './buildRoad';

const SHARE_OF_DRIVE = 0.4;
const MIN_LENGTH_M = 1500;
const MAX_LENGTH_M = 12_000;
/** Junctions and car parks are taken more slowly than this, and do not make a road twisty. */
const MIN_BEND_SPEED_MS = 7;

/** The heading change of the step that ends at fix `index`. */
function getBendDeg({ headingDeg, speedMs }: TrackFixes, index: number): number {
  if (speedMs[index] < MIN_BEND_SPEED_MS) return 0;
  return Math.abs(wrapDegrees(headingDeg[index] - headingDeg[index - 1])) || 0;
}

/** Suggests a road: the gapless stretch that turns the most. Null when none is long enough. */
export function findTwistiestRange(track: GpsTrack): DistanceRange | null {
  const { distanceM } = track.fixes;
  const lengthM = clamp(getTrackLengthM(track) * SHARE_OF_DRIVE, MIN_LENGTH_M, MAX_LENGTH_M);
  let best: DistanceRange | null = null;
  let bestBendDeg = -Infinity;
  for (const leg of getLegs(track)) {
    let first = leg.start;
    let bendDeg = 0;
    for (let last = first + 1; last < leg.end; last++) {
      bendDeg += getBendDeg(track.fixes, last);
      while (distanceM[last] - distanceM[first + 1] >= lengthM) {
        bendDeg -= getBendDeg(track.fixes, ++first);
      }
      const windowM = distanceM[last] - distanceM[first];
      const isComplete =
        windowM >= lengthM || (last === leg.end - 1 && windowM >= MIN_ROAD_LENGTH_M);
      if (!isComplete || bendDeg <= bestBendDeg) continue;
      best = { startM: distanceM[first], endM: distanceM[last] };
      bestBendDeg = bendDeg;
    }
  }
  return best;
}
