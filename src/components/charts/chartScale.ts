import type { Point } from '../../utils/routeProjection';

export interface ValueRange {
  min: number;
  max: number;
}

export function getRange(values: number[]): ValueRange {
  return values.length > 0
    ? { min: Math.min(...values), max: Math.max(...values) }
    : { min: 0, max: 0 };
}

/** Returns a linear map from `domain` to the interval from `start` to `end`. An empty domain maps to `start`. */
export function createScale(
  domain: ValueRange,
  start: number,
  end: number,
): (value: number) => number {
  const span = domain.max - domain.min;
  return (value) => (span > 0 ? start + ((value - domain.min) / span) * (end - start) : start);
}

/** Returns at most `maxCount` round values above `range.min` and up to `range.max`. */
export function createTicks({ min, max }: ValueRange, maxCount: number): number[] {
  if (max <= min) return [];
  const minStep = (max - min) / (maxCount + 0.5);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 4, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(min / step) + 1;
  const ticks = Array.from({ length: maxCount }, (_, index) => (firstIndex + index) * step);
  return ticks.filter((tick) => tick <= max);
}

/** Returns the index of the point whose `x` is closest to the given one, or -1 without points. */
export function findNearestIndex(points: Pick<Point, 'x'>[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
