import { interpolateCoordinate, METRES_PER_DEGREE, wrapDegrees } from '../geo';
import type { Coordinate } from '../samples';
import { RADIANS_PER_DEGREE } from '../units';

const CELL_SIZE_M = 400;
const CELL_HEIGHT_DEG = CELL_SIZE_M / METRES_PER_DEGREE;
/** Covers the rounding of an encoded polyline, so that no shared point lies inside a zone. */
const ROUNDING_MARGIN_DEG = 1e-5;

export interface HiddenZone {
  centre: Coordinate;
  halfHeightDeg: number;
  halfWidthDeg: number;
}

/**
 * The 3 × 3 cells around `point` on a fixed world grid. Every point of a cell gives the same zone,
 * so repeated drives from one address reveal nothing more than a single drive does.
 */
export function getHiddenZone(point: Coordinate): HiddenZone {
  const lat = (Math.floor(point.lat / CELL_HEIGHT_DEG) + 0.5) * CELL_HEIGHT_DEG;
  const columnCount = Math.floor((360 * Math.cos(lat * RADIANS_PER_DEGREE)) / CELL_HEIGHT_DEG);
  const cellWidthDeg = 360 / Math.max(1, columnCount);
  const lon =
    (Math.floor((wrapDegrees(point.lon) + 180) / cellWidthDeg) + 0.5) * cellWidthDeg - 180;
  return {
    centre: { lat, lon },
    halfHeightDeg: 1.5 * CELL_HEIGHT_DEG + ROUNDING_MARGIN_DEG,
    halfWidthDeg: 1.5 * cellWidthDeg + ROUNDING_MARGIN_DEG,
  };
}

/** The fractions of a segment between which `offset + fraction × delta` is within ±`halfSize`. */
function clipAxis(offset: number, delta: number, halfSize: number): [number, number] {
  if (delta === 0) return Math.abs(offset) <= halfSize ? [0, 1] : [1, 0];
  const first = (-halfSize - offset) / delta;
  const second = (halfSize - offset) / delta;
  return first < second ? [first, second] : [second, first];
}

/** Liang-Barsky clipping: the part of a segment inside `zone`, or null. */
function findHiddenPart(from: Coordinate, to: Coordinate, zone: HiddenZone) {
  const latPart = clipAxis(from.lat - zone.centre.lat, to.lat - from.lat, zone.halfHeightDeg);
  const lonOffset = wrapDegrees(from.lon - zone.centre.lon);
  const lonPart = clipAxis(lonOffset, wrapDegrees(to.lon - from.lon), zone.halfWidthDeg);
  const entry = Math.max(0, latPart[0], lonPart[0]);
  const exit = Math.min(1, latPart[1], lonPart[1]);
  return entry < exit ? { entry, exit } : null;
}

function removeZone(line: readonly Coordinate[], zone: HiddenZone): Coordinate[][] {
  const parts: Coordinate[][] = [];
  let part = line.slice(0, 1);
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1];
    const to = line[index];
    const hidden = findHiddenPart(from, to, zone);
    if (hidden) {
      if (hidden.entry > 0) part.push(interpolateCoordinate(from, to, hidden.entry));
      parts.push(part);
      part = hidden.exit < 1 ? [interpolateCoordinate(from, to, hidden.exit)] : [];
    }
    part.push(to);
  }
  return [...parts, part].filter((visible) => visible.length >= 2);
}

/** Removes every part of `route`, not only its ends, that lies in the zone of one of `ends`. */
export function hideRouteEnds(route: Coordinate[][], ends: readonly Coordinate[]): Coordinate[][] {
  return ends
    .map(getHiddenZone)
    .reduce((lines, zone) => lines.flatMap((line) => removeZone(line, zone)), route);
}
