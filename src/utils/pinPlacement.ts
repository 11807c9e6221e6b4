import type { Point } from './routeProjection';

const PIN_SIDES = ['above', 'below', 'raised'] as const;
/** A raised pill has a longer stem, which holds it over the pill of a neighbouring pin. */
export type PinSide = (typeof PIN_SIDES)[number];
export const RAISED_STEM_EXTENSION = 38;

const PILL_WIDTH = 92;
const PILL_HEIGHT = 34;
/** From a pin's dot to the centre of its pill. */
const PILL_OFFSET = 34;
const DOT_SIZE = 12;
/** In points of covered route. A covered pill is the worst, because it cannot be pressed. */
const COSTS = {
  coveredPill: 1_000_000,
  coveredPinDot: 100_000,
  longStem: 30_000,
  coveredRouteEnd: 10_000,
};

function getPillCentre({ x, y }: Point, side: PinSide): Point {
  if (side === 'below') return { x, y: y + PILL_OFFSET };
  return { x, y: y - PILL_OFFSET - (side === 'raised' ? RAISED_STEM_EXTENSION : 0) };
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

function computePinCost(pin: Point, side: PinSide, pins: Point[], route: Point[]) {
  const centre = getPillCentre(pin, side);
  const countCovered = (dots: Point[]) =>
    dots.filter((dot) => overlapsPill(centre, dot, DOT_SIZE, DOT_SIZE)).length;
  return (
    countCovered(pins) * COSTS.coveredPinDot +
    (side === 'raised' ? COSTS.longStem : 0) +
    countCovered([...route.slice(0, 1), ...route.slice(-1)]) * COSTS.coveredRouteEnd +
    measureCoveredLength(centre, route)
  );
}

/**
 * Chooses the sides on which the pills cover each other, the dots and the route least. It compares
 * every combination, so it suits the two or three pins of a map. Positions are in screen points.
 */
export function choosePinSides(pins: Point[], route: Point[]): PinSide[] {
  let layouts = [{ sides: [] as PinSide[], centres: [] as Point[], cost: 0 }];
  for (const pin of pins) {
    const options = PIN_SIDES.map((side) => ({
      side,
      centre: getPillCentre(pin, side),
      pinCost: computePinCost(pin, side, pins, route),
    }));
    layouts = layouts.flatMap(({ sides, centres, cost }) =>
      options.map(({ side, centre, pinCost }) => {
        const overlaps = centres.filter((other) =>
          overlapsPill(centre, other, PILL_WIDTH, PILL_HEIGHT),
        );
        return {
          sides: [...sides, side],
          centres: [...centres, centre],
          cost: cost + pinCost + overlaps.length * COSTS.coveredPill,
        };
      }),
    );
  }
  return layouts.reduce((best, layout) => (layout.cost < best.cost ? layout : best)).sides;
}
