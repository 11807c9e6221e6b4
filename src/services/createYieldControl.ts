import type { YieldControl } from '../analysis/types';

const TIME_SLICE_MS = 30;

export class CancellationError extends Error {
  constructor() {
    super('The operation was cancelled through its AbortSignal');
    this.name = 'CancellationError';
  }
}

/**
 * Creates the function that a long computation awaits between steps. It returns to the event loop
 * once per time slice, through setTimeout because React Native's setImmediate is a microtask, and
 * rejects with CancellationError after `signal` aborts.
 */
export function createYieldControl(signal?: AbortSignal): YieldControl {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new CancellationError();
  };
}
