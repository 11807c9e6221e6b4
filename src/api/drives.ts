import type { ApiClient } from './client';
import { downloadFile } from './media';
import type { Schemas } from './types';

/** The body of a long drive can have megabytes. */
const CREATE_TIMEOUT_MS = 60_000;

export function putDrive(
  api: ApiClient,
  id: string,
  body: Schemas['DriveCreate'],
): Promise<Schemas['Drive']> {
  return api.put('/v1/drives/{id}', { path: { id }, body, timeoutMs: CREATE_TIMEOUT_MS });
}

export function patchDrive(
  api: ApiClient,
  id: string,
  body: Schemas['DriveUpdate'],
): Promise<Schemas['Drive']> {
  return api.patch('/v1/drives/{id}', { path: { id }, body });
}

export function deleteDrive(api: ApiClient, id: string): Promise<void> {
  return api.delete('/v1/drives/{id}', { path: { id } });
}

export function downloadTrack(
  api: ApiClient,
  id: string,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  return downloadFile(api, `/v1/drives/${id}/track`, signal);
}
