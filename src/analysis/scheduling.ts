import { splitRange } from './signal/ranges';
import type { IndexRange, YieldControl } from './types';

/** A few milliseconds of work in an interpreter, for the most expensive per-item step. */
const CHUNK_SIZE = 2000;

/** The default for callers with no other work on the thread, such as scripts and tests. */
export const continueImmediately: YieldControl = () => Promise.resolve();

/** Calls `processChunk` on consecutive parts of 0 to `itemCount`, yielding after each. */
export async function forEachChunk(
  itemCount: number,
  yieldControl: YieldControl,
  processChunk: (chunk: IndexRange) => void,
): Promise<void> {
  for (const chunk of splitRange({ start: 0, end: itemCount }, CHUNK_SIZE)) {
    processChunk(chunk);
    await yieldControl();
  }
}

/** Builds a column of `length` values, yielding between chunks. */
export async function computeColumn(
  length: number,
  yieldControl: YieldControl,
  computeValue: (index: number) => number,
): Promise<Float64Array> {
  const column = new Float64Array(length);
  await forEachChunk(length, yieldControl, ({ start, end }) => {
    for (let index = start; index < end; index++) column[index] = computeValue(index);
  });
  return column;
}
