import type { ErrorCode } from './types';

/** The server's codes, and the failures in which the server gave no answer of its own. */
type ApiErrorCode =
  | ErrorCode
  | 'network_error'
  | 'timeout'
  | 'cancelled'
  | 'credentials_unavailable'
  | 'unexpected_response';

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** Null when no response arrived. */
    readonly status: number | null = null,
    /** Messages by the name of the refused request field. */
    readonly fields: Readonly<Record<string, string>> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** Whether the same request can succeed later. Any other error is a refusal of its content. */
  get isTransient(): boolean {
    if (this.status === null || this.code === 'account_suspended') return true;
    // A proxy or captive portal answered. Only its size limit says anything about the request.
    if (this.code === 'unexpected_response') return this.status !== 413;
    return this.status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(this.status);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'timeout');
}

export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isTransient;
}

/** Whether every other request would fail in the same way now, so a queue should stop its pass. */
export function isAffectingAllRequests(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  if (error.status === null) return error.code !== 'timeout';
  return error.status === 401 || error.status === 429 || error.code === 'account_suspended';
}
