import { interpolateCoordinate } from '../geo';
import type { Coordinate } from '../samples';
import { findFractionalIndex, interpolateAt } from '../signal/interpolation';
import { splitAtIndices } from '../signal/ranges';
import type { DistanceRange, GpsTrack, IndexRange } from '../types';

export function getTrackLengthM({ fixes }: GpsTrack): number {
  return fixes.distanceM.at(-1) ?? 0;
}

/** A leg is a run of fixes with no GPS gap. */
export function getLegs({ fixes, gapIndices }: GpsTrack): IndexRange[] {
  return splitAtIndices(fixes.t.length, gapIndices);
}

export function getFixCoordinate({ fixes }: GpsTrack, index: number): Coordinate {
  return { lat: fixes.lat[index], lon: fixes.lon[index] };
}

export function getFixCoordinates(track: GpsTrack, { start, end }: IndexRange): Coordinate[] {
  const coordinates: Coordinate[] = [];
  for (let index = start; index < end; index++) coordinates.push(getFixCoordinate(track, index));
  return coordinates;
}

export function getCoordinateAtIndex(track: GpsTrack, fractionalIndex: number): Coordinate {
  return interpolateCoordinate(
    getFixCoordinate(track, Math.floor(fractionalIndex)),
    getFixCoordinate(track, Math.ceil(fractionalIndex)),
    fractionalIndex % 1,
  );
}

/** `track` must have a fix. A distance beyond either end gives that end. */
export function getCoordinateAtDistance(track: GpsTrack, distanceM: number): Coordinate {
  return getCoordinateAtIndex(track, findFractionalIndex(track.fixes.distanceM, distanceM));
}

export function getSpeedAtTimeMs({ fixes }: GpsTrack, t: number): number {
  return interpolateAt(fixes.speedMs, findFractionalIndex(fixes.t, t));
}

/** The car can stand at one distance for many fixes: a range starts at the last, and ends at the first. */
function findRangeIndices({ fixes: { distanceM } }: GpsTrack, { startM, endM }: DistanceRange) {
  let startIndex = findFractionalIndex(distanceM, startM);
  while (distanceM[Math.floor(startIndex) + 1] <= startM) startIndex++;
  return { startIndex, endIndex: Math.max(startIndex, findFractionalIndex(distanceM, endM)) };
}

/** The fixes of `range`, including the nearest one outside each end. */
export function getEnclosingFixRange(track: GpsTrack, range: DistanceRange): IndexRange {
  const { startIndex, endIndex } = findRangeIndices(track, range);
  return { start: Math.floor(startIndex), end: Math.ceil(endIndex) + 1 };
}

/** The line that the car drove over `range`, with interpolated ends. `track` must have a fix. */
export function sliceTrackLine(track: GpsTrack, range: DistanceRange): Coordinate[] {
  const { startIndex, endIndex } = findRangeIndices(track, range);
  return [
    getCoordinateAtIndex(track, startIndex),
    ...getFixCoordinates(track, { start: Math.floor(startIndex) + 1, end: Math.ceil(endIndex) }),
    getCoordinateAtIndex(track, endIndex),
  ];
}
