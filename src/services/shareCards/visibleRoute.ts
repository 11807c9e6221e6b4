import { computeDistanceM, interpolateCoordinate, wrapDegrees } from '../../analysis/geo';
import { decodeRoute } from '../../analysis/polyline';
import { getHiddenZone, type HiddenZone } from '../../analysis/route/hideRouteEnds';
import type { Coordinate } from '../../analysis/samples';
import { buildProfile } from '../../analysis/track/series';
import type { GpsTrack } from '../../analysis/types';
import type { Drive } from '../../models/drive';
import type { DistanceMark, ElevationPoint } from '../../models/shareCard';
import { convertDistance, type Units } from '../../utils/units';

const MARK_INTERVALS = [10, 20, 50, 100, 200, 500, 1000];
const MAX_MARK_COUNT = 5;

export function getVisiblePolyline(
  drive: Pick<Drive, 'polyline' | 'sharedPolyline' | 'showRouteEnds'>,
): string[] {
  return drive.showRouteEnds ? drive.polyline : drive.sharedPolyline;
}

/**
 * A mark every 10 km or miles, or at a longer interval on a long route. Distances count from the
 * start of `polyline`: counted from the start of the drive, they would reveal the hidden length.
 */
export function findDistanceMarks(polyline: string[], units: Units): DistanceMark[] {
  const segments = decodeRoute(polyline).flatMap((line) =>
    line.slice(1).map((end, index) => {
      const start = line[index];
      return { start, end, length: convertDistance(computeDistanceM(start, end), units) };
    }),
  );
  const totalLength = segments.reduce((sum, { length }) => sum + length, 0);
  const interval = MARK_INTERVALS.find((step) => Math.floor(totalLength / step) <= MAX_MARK_COUNT);
  if (!interval) return [];

  const marks: DistanceMark[] = [];
  let startDistance = 0;
  let distance = interval;
  for (const { start, end, length } of segments) {
    for (; distance < startDistance + length; distance += interval) {
      const fraction = (distance - startDistance) / length;
      marks.push({ distance, coordinate: interpolateCoordinate(start, end, fraction) });
    }
    startDistance += length;
  }
  return marks;
}

function isInsideZone({ lat, lon }: Coordinate, zone: HiddenZone): boolean {
  return (
    Math.abs(lat - zone.centre.lat) <= zone.halfHeightDeg &&
    Math.abs(wrapDegrees(lon - zone.centre.lon)) <= zone.halfWidthDeg
  );
}

/** Altitudes along the visible part of `track`, with distances from the first visible point. */
export function buildVisibleProfile(track: GpsTrack, showRouteEnds: boolean): ElevationPoint[] {
  const profile = buildProfile(track);
  const ends = [...profile.slice(0, 1), ...profile.slice(-1)];
  const hiddenZones = showRouteEnds ? [] : ends.map(getHiddenZone);
  const visiblePoints = profile.filter(
    (point) => !hiddenZones.some((zone) => isInsideZone(point, zone)),
  );
  return visiblePoints.flatMap(({ distanceM, altM }) =>
    altM === null ? [] : [{ distanceM: distanceM - visiblePoints[0].distanceM, altM }],
  );
}
