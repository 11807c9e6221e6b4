import type { ErrorCode } from '../../src/api/types';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly fields?: Record<string, string>,
  ) {
    super(`The in-memory server answered ${status} ${code}`);
  }
}

/** Answers 404 for a value that is absent. */
export function requireValue<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new HttpError(404, 'not_found');
  return value;
}
