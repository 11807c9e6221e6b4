import { encodePolyline, simplifyLine } from '../polyline';
import type { Coordinate } from '../samples';
import { splitRange } from '../signal/ranges';
import { getFixCoordinate, getFixCoordinates, getLegs } from '../track/trackLookup';
import type { DriveRoutes, GpsTrack, YieldControl } from '../types';
import { hideRouteEnds } from './hideRouteEnds';

/** Bounds the upload and the map's drawing cost for a drive of any length. */
const MAX_ROUTE_POINT_COUNT = 4000;
const MAX_THUMBNAIL_POINT_COUNT = 60;
const MAX_LINE_COUNT = 200;
const BASE_TOLERANCE_M = 2;
const TOLERANCE_GROWTH = 1.6;
const CHUNK_FIX_COUNT = 2000;

type Route = Coordinate[][];

const countPoints = (route: Route) => route.reduce((count, line) => count + line.length, 0);

/** Keeps the `maxCount` lines with the most points, in their order. */
function limitLineCount(route: Route, maxCount: number): Route {
  const largest = new Set([...route].sort((a, b) => b.length - a.length).slice(0, maxCount));
  return route.filter((line) => largest.has(line));
}

async function limitPointCount(route: Route, maxCount: number, yieldControl: YieldControl) {
  // A line never has fewer than 2 points, so limiting the lines guarantees termination.
  const lines = limitLineCount(route, Math.min(MAX_LINE_COUNT, Math.floor(maxCount / 3)));
  let toleranceM = BASE_TOLERANCE_M;
  while (countPoints(lines) > maxCount) {
    toleranceM *= TOLERANCE_GROWTH;
    for (const [index, line] of lines.entries()) {
      lines[index] = simplifyLine(line, toleranceM);
      await yieldControl();
    }
  }
  return lines;
}

async function traceRoute(track: GpsTrack, yieldControl: YieldControl): Promise<Route> {
  const route: Route = [];
  for (const leg of getLegs(track).filter(({ start, end }) => end - start >= 2)) {
    const line = [getFixCoordinate(track, leg.start)];
    for (const { start, end } of splitRange({ ...leg, start: leg.start + 1 }, CHUNK_FIX_COUNT)) {
      const chunk = getFixCoordinates(track, { start: start - 1, end });
      line.push(...simplifyLine(chunk, BASE_TOLERANCE_M).slice(1));
      await yieldControl();
    }
    route.push(line);
  }
  return limitPointCount(route, MAX_ROUTE_POINT_COUNT, yieldControl);
}

async function encodeRoute(route: Route, maxPointCount: number, yieldControl: YieldControl) {
  await yieldControl();
  return (await limitPointCount(route, maxPointCount, yieldControl)).map(encodePolyline);
}

export async function buildOwnerRoutes(
  track: GpsTrack,
  yieldControl: YieldControl,
): Promise<Pick<DriveRoutes, 'polyline' | 'thumbnailPolyline'>> {
  const route = await traceRoute(track, yieldControl);
  return {
    polyline: await encodeRoute(route, MAX_ROUTE_POINT_COUNT, yieldControl),
    thumbnailPolyline: await encodeRoute(route, MAX_THUMBNAIL_POINT_COUNT, yieldControl),
  };
}

export async function buildRoutes(
  track: GpsTrack,
  yieldControl: YieldControl,
): Promise<DriveRoutes> {
  const route = await traceRoute(track, yieldControl);
  const ends = [0, track.fixes.t.length - 1].map((index) => getFixCoordinate(track, index));
  const sharedRoute = hideRouteEnds(route, ends);
  return {
    polyline: await encodeRoute(route, MAX_ROUTE_POINT_COUNT, yieldControl),
    sharedPolyline: await encodeRoute(sharedRoute, MAX_ROUTE_POINT_COUNT, yieldControl),
    thumbnailPolyline: await encodeRoute(route, MAX_THUMBNAIL_POINT_COUNT, yieldControl),
    sharedThumbnailPolyline: await encodeRoute(
      sharedRoute,
      MAX_THUMBNAIL_POINT_COUNT,
      yieldControl,
    ),
  };
}
