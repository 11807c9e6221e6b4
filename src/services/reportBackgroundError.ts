import { ApiError } from '../api/apiError';

/**
 * Logs the failure of work that no screen awaits. Failed requests are expected on a phone and
 * are shown as upload states, so they are not logged.
 */
export function reportBackgroundError(error: unknown): void {
  if (!(error instanceof ApiError)) console.warn('Background work failed', error);
}
