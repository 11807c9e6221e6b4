import { reportBackgroundError } from '../reportBackgroundError';
import type { AccountScope } from './accountScope';

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 300_000;

/** Doubles with each failure, less up to 25% of jitter so that phones do not retry in step. */
export function computeBackoffMs(failureCount: number): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return backoffMs * (1 - Math.random() / 4);
}

/**
 * Runs `work` on request, on reconnect, on return to the foreground, and with backoff after it
 * rejects. It never runs concurrently, nor offline when `needsNetwork` is true. Returns the function
 * that requests a run, whose promise resolves when a run that started after the request has ended,
 * and never rejects.
 */
export function createBackgroundTask(
  { device, signal, addCleanup }: Pick<AccountScope, 'device' | 'signal' | 'addCleanup'>,
  work: () => Promise<void>,
  { needsNetwork = true }: { needsNetwork?: boolean } = {},
): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runOnce(): Promise<void> {
    isRunQueued = false;
    clearTimeout(retryTimer);
    if (signal.aborted || (needsNetwork && !device.network.isOnline())) return;
    try {
      await work();
      failureCount = 0;
    } catch (error) {
      if (signal.aborted) return;
      reportBackgroundError(error);
      failureCount += 1;
      retryTimer = setTimeout(requestRun, computeBackoffMs(failureCount));
    }
  }

  function requestRun(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(runOnce);
    }
    return lastRun;
  }

  function requestRunWhenTrue(isAvailable: boolean): void {
    if (isAvailable) void requestRun();
  }

  addCleanup(device.network.subscribe(requestRunWhenTrue));
  addCleanup(device.lifecycle.subscribe(requestRunWhenTrue));
  addCleanup(() => {
    clearTimeout(retryTimer);
    return lastRun;
  });
  return requestRun;
}
