import { decode, encode } from '@mapbox/polyline';
import simplify from 'simplify-js';

import { METRES_PER_DEGREE, wrapDegrees } from './geo';
import type { Coordinate } from './samples';
import { RADIANS_PER_DEGREE } from './units';

/** Douglas-Peucker is quadratic in the worst case; a bounded input keeps the total linear. */
const SIMPLIFY_CHUNK_SIZE = 500;

interface ProjectedPoint {
  x: number;
  y: number;
  coordinate: Coordinate;
}

export function encodePolyline(coordinates: readonly Coordinate[]): string {
  return encode(coordinates.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(polyline: string): Coordinate[] {
  return decode(polyline).map(([lat, lon]) => ({ lat, lon }));
}

export function decodeRoute(route: readonly string[]): Coordinate[][] {
  return route.map(decodePolyline);
}

function simplifyChunk(coordinates: readonly Coordinate[], toleranceM: number): Coordinate[] {
  const origin = coordinates[0];
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const points: ProjectedPoint[] = coordinates.map((coordinate) => ({
    x: wrapDegrees(coordinate.lon - origin.lon) * metresPerLonDegree,
    y: (coordinate.lat - origin.lat) * METRES_PER_DEGREE,
    coordinate,
  }));
  // simplify-js returns a subset of the objects that it was given.
  return (simplify(points, toleranceM) as ProjectedPoint[]).map((point) => point.coordinate);
}

/** Removes points that lie within `toleranceM` of the line that remains. Keeps both ends. */
export function simplifyLine(line: readonly Coordinate[], toleranceM: number): Coordinate[] {
  const simplified = line.slice(0, 1);
  for (let start = 0; start < line.length - 1; start += SIMPLIFY_CHUNK_SIZE) {
    const chunk = line.slice(start, start + SIMPLIFY_CHUNK_SIZE + 1);
    simplified.push(...simplifyChunk(chunk, toleranceM).slice(1));
  }
  return simplified;
}
