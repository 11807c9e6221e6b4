import { METRES_PER_DEGREE } from '../geo';
import type { Coordinate } from '../samples';
import type { RoadGeometry } from '../types';
import { projectOnSegment } from './segmentDistance';

/** The 30 m of a match, plus the simplification error of a very long drive's route. */
const MAX_DISTANCE_M = 250;
const MAX_DISTANCE_DEG = MAX_DISTANCE_M / METRES_PER_DEGREE;

function isNearLine(point: Coordinate, line: readonly Coordinate[]): boolean {
  const [minLat, maxLat] = [point.lat - MAX_DISTANCE_DEG, point.lat + MAX_DISTANCE_DEG];
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1];
    const to = line[index];
    if ((from.lat < minLat && to.lat < minLat) || (from.lat > maxLat && to.lat > maxLat)) continue;
    if (projectOnSegment(point, from, to).distanceM <= MAX_DISTANCE_M) return true;
  }
  return false;
}

/** Tests a drive's decoded route against a road's ends, so that only candidates' tracks are loaded. */
export function isRoadCandidate(
  road: Pick<RoadGeometry, 'startLat' | 'startLon' | 'endLat' | 'endLon'>,
  route: readonly (readonly Coordinate[])[],
): boolean {
  const start = { lat: road.startLat, lon: road.startLon };
  const end = { lat: road.endLat, lon: road.endLon };
  return [start, end].every((point) => route.some((line) => isNearLine(point, line)));
}
