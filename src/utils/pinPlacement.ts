import type { Point } from './routeProjection';

type PinSide = 'above' | 'below';

const PILL_WIDTH = 92;
const PILL_HEIGHT = 34;
/** From a pin's dot to the centre of its pill. */
const PILL_OFFSET = 34;
const DOT_SIZE = 12;
/** Covering a dot or a pill is worse than covering any length of route. */
const MARKER_COST = 100_000;

function getPillCentre({ x, y }: Point, side: PinSide): Point {
  return { x, y: side === 'above' ? y - PILL_OFFSET : y + PILL_OFFSET };
}

/** Whether a box of the given size at `point` overlaps the pill at `centre`. */
function overlapsPill(centre: Point, point: Point, width = 0, height = 0) {
  return (
    Math.abs(point.x - centre.x) < (PILL_WIDTH + width) / 2 &&
    Math.abs(point.y - centre.y) < (PILL_HEIGHT + height) / 2
  );
}

function measureCoveredLength(centre: Point, route: Point[]) {
  let length = 0;
  for (let index = 1; index < route.length; index++) {
    const [start, end] = [route[index - 1], route[index]];
    const midpoint = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    if (overlapsPill(centre, midpoint)) length += Math.hypot(end.x - start.x, end.y - start.y);
  }
  return length;
}

/**
 * Chooses for each pin the side on which its pill covers no other marker and less of the route.
 * All positions are in screen points.
 */
export function choosePinSides(pins: Point[], route: Point[]): PinSide[] {
  const dots = [...pins, ...route.slice(0, 1), ...route.slice(-1)];
  const pills: Point[] = [];

  function computeCost(centre: Point) {
    const coveredMarkers = [
      ...pills.filter((pill) => overlapsPill(centre, pill, PILL_WIDTH, PILL_HEIGHT)),
      ...dots.filter((dot) => overlapsPill(centre, dot, DOT_SIZE, DOT_SIZE)),
    ];
    return coveredMarkers.length * MARKER_COST + measureCoveredLength(centre, route);
  }

  return pins.map((pin) => {
    const side =
      computeCost(getPillCentre(pin, 'below')) < computeCost(getPillCentre(pin, 'above'))
        ? 'below'
        : 'above';
    pills.push(getPillCentre(pin, side));
    return side;
  });
}
