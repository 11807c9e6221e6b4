import { METRES_PER_DEGREE } from '../geo';
import type { Coordinate } from '../samples';
import type { RoadGeometry } from '../types';
import { projectOnSegment } from './segmentDistance';

/** The 30 m of a match, plus the simplification error of a very long drive's route. */
const MAX_DISTANCE_M = 250;
const MAX_DISTANCE_DEG = MAX_DISTANCE_M / METRES_PER_DEGREE;

/** The indices, counted through the whole route, of the segments that pass near `point`. */
function findNearSegments(point: Coordinate, route: readonly (readonly Coordinate[])[]): number[] {
  const [minLat, maxLat] = [point.lat - MAX_DISTANCE_DEG, point.lat + MAX_DISTANCE_DEG];
  const indices: number[] = [];
  let offset = 0;
  for (const line of route) {
    for (let index = 1; index < line.length; index++) {
      const from = line[index - 1];
      const to = line[index];
      if ((from.lat < minLat && to.lat < minLat) || (from.lat > maxLat && to.lat > maxLat))
        continue;
      if (projectOnSegment(point, from, to).distanceM <= MAX_DISTANCE_M)
        indices.push(offset + index);
    }
    offset += line.length;
  }
  return indices;
}

/**
 * Whether a drive's decoded route passes near a road's start and later near its end. It needs no
 * track, so only candidates' tracks have to be loaded.
 */
export function isRoadCandidate(
  road: Pick<RoadGeometry, 'startLat' | 'startLon' | 'endLat' | 'endLon'>,
  route: readonly (readonly Coordinate[])[],
): boolean {
  const [firstAtStart] = findNearSegments({ lat: road.startLat, lon: road.startLon }, route);
  if (firstAtStart === undefined) return false;
  const atEnd = findNearSegments({ lat: road.endLat, lon: road.endLon }, route);
  return atEnd.some((index) => index >= firstAtStart);
}
