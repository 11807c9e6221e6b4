import { projectOnSegment } from '../../analysis/roads/segmentDistance';
import type { Coordinate } from '../../analysis/samples';
import { getCoordinateAtDistance, getFixCoordinate } from '../../analysis/track/trackLookup';
import type { DistanceRange, GpsTrack } from '../../analysis/types';
import { clamp } from '../../analysis/units';

export const RANGE_BOUNDS = ['startM', 'endM'] as const;
export type RangeBound = (typeof RANGE_BOUNDS)[number];

export interface OutlinePoint extends Coordinate {
  distanceM: number;
}

/** Bounds the work of one drag event. A drive of up to an hour keeps every fix. */
const MAX_OUTLINE_POINT_COUNT = 3600;
/**
 * The cost of a metre along the drive, relative to a metre from the finger. It keeps a handle on
 * its own pass where the drive covers the same road twice.
 */
const JUMP_COST_RATIO = 0.02;

/** An even sample of the fixes that includes the first and the last. */
export function buildOutline(track: GpsTrack): OutlinePoint[] {
  const { distanceM } = track.fixes;
  const pointCount = Math.min(distanceM.length, MAX_OUTLINE_POINT_COUNT);
  const stride = (distanceM.length - 1) / Math.max(1, pointCount - 1);
  return Array.from({ length: pointCount }, (_, pointIndex) => {
    const fixIndex = Math.round(pointIndex * stride);
    return { ...getFixCoordinate(track, fixIndex), distanceM: distanceM[fixIndex] };
  });
}

export function sliceOutline(
  track: GpsTrack,
  outline: OutlinePoint[],
  { startM, endM }: DistanceRange,
): Coordinate[] {
  return [
    getCoordinateAtDistance(track, startM),
    ...outline.filter(({ distanceM }) => distanceM > startM && distanceM < endM),
    getCoordinateAtDistance(track, endM),
  ];
}

/** A bound stops at the end of the drive and at the other bound. */
export function moveBound(
  range: DistanceRange,
  bound: RangeBound,
  distanceM: number,
  trackLengthM: number,
): DistanceRange {
  return bound === 'startM'
    ? { ...range, startM: clamp(distanceM, 0, range.endM) }
    : { ...range, endM: clamp(distanceM, range.startM, trackLengthM) };
}

/** Returns the distance along the drive for a handle dragged from `currentM` to `coordinate`. */
export function snapToOutline(
  outline: OutlinePoint[],
  coordinate: Coordinate,
  currentM: number,
): number {
  let best = { distanceM: currentM, cost: Infinity };
  for (let index = 1; index < outline.length; index++) {
    const [from, to] = [outline[index - 1], outline[index]];
    const projection = projectOnSegment(coordinate, from, to);
    const distanceM = from.distanceM + projection.fraction * (to.distanceM - from.distanceM);
    const cost = projection.distanceM + JUMP_COST_RATIO * Math.abs(distanceM - currentM);
    if (cost < best.cost) best = { distanceM, cost };
  }
  return best.distanceM;
}
