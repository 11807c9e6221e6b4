import type { ApiClient } from './client';
import type { Schemas } from './types';

/** A full page holds the routes and moments of many drives. */
const PAGE_TIMEOUT_MS = 60_000;

export function getChanges(api: ApiClient, cursor: string): Promise<Schemas['SyncPage']> {
  return api.get('/v1/sync', { query: { cursor }, timeoutMs: PAGE_TIMEOUT_MS });
}
