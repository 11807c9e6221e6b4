import { findRuns } from './ranges';

/** Binary search: the number of values in the ascending `sorted` that are below `target`. */
export function countBelow(sorted: ArrayLike<number>, target: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle] < target) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The fractional index at which the ascending, non-empty `sorted` reaches `target`, clamped. */
export function findFractionalIndex(sorted: ArrayLike<number>, target: number): number {
  const next = countBelow(sorted, target);
  if (next === 0) return 0;
  if (next === sorted.length) return next - 1;
  return next - 1 + (target - sorted[next - 1]) / (sorted[next] - sorted[next - 1]);
}

export function interpolateAt(values: ArrayLike<number>, fractionalIndex: number): number {
  const index = Math.floor(fractionalIndex);
  const fraction = fractionalIndex - index;
  if (fraction === 0) return values[index];
  return values[index] + (values[index + 1] - values[index]) * fraction;
}

export interface Grid {
  start: number;
  step: number;
  count: number;
}

/** Samples `values`, given at ascending `positions`, on `grid`. The end values extend outwards. */
export function resampleLinear(
  positions: ArrayLike<number>,
  values: ArrayLike<number>,
  { start, step, count }: Grid,
): Float64Array {
  const resampled = new Float64Array(count);
  const length = positions.length;
  let next = countBelow(positions, start);
  for (let index = 0; index < count; index++) {
    const position = start + index * step;
    while (next < length && positions[next] < position) next++;
    if (next === 0) resampled[index] = values[0];
    else if (next === length) resampled[index] = values[length - 1];
    else {
      const fraction = (position - positions[next - 1]) / (positions[next] - positions[next - 1]);
      resampled[index] = values[next - 1] + (values[next] - values[next - 1]) * fraction;
    }
  }
  return resampled;
}

/**
 * Replaces each run of at most `maxRunLength` NaN values in place, with a line between its
 * neighbours, or with its one neighbour at an end of `values`.
 */
export function fillMissing(values: Float64Array, maxRunLength = Infinity): Float64Array {
  if (!values.includes(NaN)) return values;
  for (const { start, end } of findRuns(values.length, (index) => Number.isNaN(values[index]))) {
    if (end - start > maxRunLength || end - start === values.length) continue;
    const before = values[start > 0 ? start - 1 : end];
    const after = values[end < values.length ? end : start - 1];
    for (let index = start; index < end; index++) {
      values[index] = before + ((after - before) * (index - start + 1)) / (end - start + 1);
    }
  }
  return values;
}
