import type { Point } from './routeProjection';

export type PinSide = 'above' | 'below';

const PILL_WIDTH = 92;
const PILL_HEIGHT = 34;
/** From a pin's dot to the centre of its pill. */
const PILL_OFFSET = 34;

function getPillCentre({ x, y }: Point, side: PinSide): Point {
  return { x, y: side === 'above' ? y - PILL_OFFSET : y + PILL_OFFSET };
}

function countPointsWithin(points: Point[], centre: Point, maxOffsetX: number, maxOffsetY: number) {
  return points.filter(
    ({ x, y }) => Math.abs(x - centre.x) < maxOffsetX && Math.abs(y - centre.y) < maxOffsetY,
  ).length;
}

/**
 * Chooses for each pin the side on which its pill overlaps no earlier pill and covers less of the
 * route. All points are in screen points.
 */
export function choosePinSides(pins: Point[], route: Point[]): PinSide[] {
  const pillCentres: Point[] = [];

  function computeCost(centre: Point) {
    const overlapCount = countPointsWithin(pillCentres, centre, PILL_WIDTH, PILL_HEIGHT);
    const coveredCount = countPointsWithin(route, centre, PILL_WIDTH / 2, PILL_HEIGHT / 2);
    return overlapCount * (route.length + 1) + coveredCount;
  }

  return pins.map((pin) => {
    const side =
      computeCost(getPillCentre(pin, 'below')) < computeCost(getPillCentre(pin, 'above'))
        ? 'below'
        : 'above';
    pillCentres.push(getPillCentre(pin, side));
    return side;
  });
}
