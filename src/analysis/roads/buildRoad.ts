import { encodePolyline, simplifyLine } from '../polyline';
import { computeElevationGainM } from '../statistics/elevationGain';
import { measureTurns } from '../statistics/turns';
import { getEnclosingFixRange, getTrackLengthM, sliceTrackLine } from '../track/trackLookup';
import type { DistanceRange, GpsTrack, RoadGeometry } from '../types';
import { roundTo } from '../units';

export const MIN_ROAD_LENGTH_M = 500;
const LINE_TOLERANCE_M = 3;

function getLengthM(track: GpsTrack, { startM, endM }: DistanceRange): number {
  return Math.min(endM, getTrackLengthM(track)) - Math.max(0, startM);
}

/** A road cannot cross a GPS gap, because its course there is unknown. */
export function findRoadRangeProblem(
  track: GpsTrack,
  range: DistanceRange,
): 'tooShort' | 'crossesGap' | null {
  if (!(getLengthM(track, range) >= MIN_ROAD_LENGTH_M)) return 'tooShort';
  const { start, end } = getEnclosingFixRange(track, range);
  return track.gapIndices.some((index) => index > start && index < end) ? 'crossesGap' : null;
}

/** Throws RangeError for a range that findRoadRangeProblem rejects. */
export function buildRoad(track: GpsTrack, range: DistanceRange): RoadGeometry {
  const problem = findRoadRangeProblem(track, range);
  if (problem)
    throw new RangeError(`Invalid road range ${range.startM} to ${range.endM} m: ${problem}`);
  const line = simplifyLine(sliceTrackLine(track, range), LINE_TOLERANCE_M);
  const [start, end] = [line[0], line[line.length - 1]];
  const fixRange = getEnclosingFixRange(track, range);
  return {
    polyline: encodePolyline(line),
    startLat: roundTo(start.lat, 6),
    startLon: roundTo(start.lon, 6),
    endLat: roundTo(end.lat, 6),
    endLon: roundTo(end.lon, 6),
    lengthM: roundTo(getLengthM(track, range), 1),
    cornerCount: measureTurns(track.fixes, fixRange, fixRange).cornerCount,
    elevGainM: roundTo(computeElevationGainM(track.fixes, fixRange), 1),
  };
}
