import type { ApiClient } from './client';
import type { Schemas } from './types';

export function getExportPage(
  api: ApiClient,
  cursor: string | null,
  signal?: AbortSignal,
): Promise<Schemas['ExportPage']> {
  return api.get('/v1/me/export', { query: { cursor: cursor ?? undefined }, signal });
}
