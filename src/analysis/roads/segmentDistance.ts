import { METRES_PER_DEGREE, wrapDegrees } from '../geo';
import type { Coordinate } from '../samples';
import { RADIANS_PER_DEGREE } from '../units';

export interface SegmentProjection {
  distanceM: number;
  /** Where the closest point lies on the segment, from 0 to 1. */
  fraction: number;
}

/** Finds the point of the segment `from`–`to` that is closest to `point`, on a local plane. */
export function projectOnSegment(
  point: Coordinate,
  from: Coordinate,
  to: Coordinate,
): SegmentProjection {
  const lonScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const fromX = wrapDegrees(from.lon - point.lon) * lonScale;
  const fromY = from.lat - point.lat;
  const deltaX = wrapDegrees(to.lon - from.lon) * lonScale;
  const deltaY = to.lat - from.lat;
  const unclamped = -(fromX * deltaX + fromY * deltaY) / (deltaX * deltaX + deltaY * deltaY) || 0;
  const fraction = Math.min(1, Math.max(0, unclamped));
  const distanceDeg = Math.hypot(fromX + fraction * deltaX, fromY + fraction * deltaY);
  return { distanceM: distanceDeg * METRES_PER_DEGREE, fraction };
}
