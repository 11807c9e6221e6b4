import type { Coordinate } from './samples';
import type { Bounds } from './types';
import { RADIANS_PER_DEGREE } from './units';

const EARTH_RADIUS_M = 6371008.8;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Maps an angle to -180 (inclusive) to 180, for heading and longitude differences. */
export function wrapDegrees(angleDeg: number): number {
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}

/** Great-circle distance, by the haversine formula. */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latTerm * latTerm + cosines * lonTerm * lonTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Degrees clockwise from north, 0 to 360, for points that are close together. */
export function computeBearingDeg(from: Coordinate, to: Coordinate): number {
  const east = wrapDegrees(to.lon - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return (Math.atan2(east, to.lat - from.lat) / RADIANS_PER_DEGREE + 360) % 360;
}

export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapDegrees(from.lon + wrapDegrees(to.lon - from.lon) * fraction),
  };
}

/** Returns null for no coordinates. A route across the antimeridian spans every longitude. */
export function computeBounds(coordinates: readonly Coordinate[]): Bounds | null {
  if (coordinates.length === 0) return null;
  const bounds = { minLat: 90, maxLat: -90, minLon: 180, maxLon: -180 };
  for (const { lat, lon } of coordinates) {
    if (lat < bounds.minLat) bounds.minLat = lat;
    if (lat > bounds.maxLat) bounds.maxLat = lat;
    if (lon < bounds.minLon) bounds.minLon = lon;
    if (lon > bounds.maxLon) bounds.maxLon = lon;
  }
  return bounds.maxLon - bounds.minLon > 180 ? { ...bounds, minLon: -180, maxLon: 180 } : bounds;
}
