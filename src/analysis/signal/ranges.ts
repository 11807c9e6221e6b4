import type { IndexRange } from '../types';

/** Splits `range` into parts of nearly equal length, none longer than `maxLength`. */
export function splitRange({ start, end }: IndexRange, maxLength: number): IndexRange[] {
  const partCount = Math.ceil((end - start) / maxLength);
  const getBoundary = (part: number) => start + Math.round(((end - start) * part) / partCount);
  return Array.from({ length: partCount }, (_, part) => ({
    start: getBoundary(part),
    end: getBoundary(part + 1),
  }));
}

/** Splits 0 to `length` before each of the ascending `indices`. */
export function splitAtIndices(length: number, indices: readonly number[]): IndexRange[] {
  if (length === 0) return [];
  return [0, ...indices].map((start, part) => ({ start, end: indices[part] ?? length }));
}

/** Returns the maximal runs of indices below `length` for which `isIncluded` holds. */
export function findRuns(length: number, isIncluded: (index: number) => boolean): IndexRange[] {
  const runs: IndexRange[] = [];
  for (let index = 0; index < length; index++) {
    if (!isIncluded(index)) continue;
    const start = index;
    while (index + 1 < length && isIncluded(index + 1)) index++;
    runs.push({ start, end: index + 1 });
  }
  return runs;
}

/** Joins ascending runs that are at most `maxDistance` indices apart. */
export function mergeRuns(runs: readonly IndexRange[], maxDistance: number): IndexRange[] {
  const merged: IndexRange[] = [];
  for (const run of runs) {
    const previous = merged.at(-1);
    if (previous && run.start - previous.end <= maxDistance) previous.end = run.end;
    else merged.push({ ...run });
  }
  return merged;
}

/** Extends `range` by `margin` on both sides, but not beyond `limits`. */
export function expandRange(range: IndexRange, margin: number, limits: IndexRange): IndexRange {
  return {
    start: Math.max(limits.start, range.start - margin),
    end: Math.min(limits.end, range.end + margin),
  };
}

/** Returns the index in `range` with the largest value, the first on a tie. NaN never wins. */
export function findMaxIndex(range: IndexRange, getValue: (index: number) => number): number {
  let maxIndex = range.start;
  let maxValue = -Infinity;
  for (let index = range.start; index < range.end; index++) {
    const value = getValue(index);
    if (value > maxValue) {
      maxValue = value;
      maxIndex = index;
    }
  }
  return maxIndex;
}
