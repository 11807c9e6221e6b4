import { QueryClient } from '@tanstack/react-query';

import { ApiError } from '../api/apiError';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isWorthRetrying =
    error instanceof ApiError && (error.code === 'timeout' || (error.status ?? 0) >= 500);
  return isWorthRetrying && failureCount < MAX_RETRY_COUNT;
}

/**
 * `networkMode: 'always'` lets SQLite reads and writes run offline, and makes a server read fail
 * at once, so that its screen shows an offline state and not a spinner.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: STALE_TIME_MS, retry: shouldRetryQuery },
      // Nothing reads a finished mutation after its component has unmounted.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
