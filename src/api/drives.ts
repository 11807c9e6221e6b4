import type { ApiClient } from './client';
import { downloadFile } from './media';
import type { Schemas } from './types';

/** The body of a long drive can have megabytes. */
const CREATE_TIMEOUT_MS = 60_000;

export function putDrive(
  api: ApiClient,
  driveId: string,
  body: Schemas['DriveCreate'],
): Promise<Schemas['Drive']> {
  return api.put('/v1/drives/{driveId}', { path: { driveId }, body, timeoutMs: CREATE_TIMEOUT_MS });
}

export function patchDrive(
  api: ApiClient,
  driveId: string,
  body: Schemas['DriveUpdate'],
): Promise<Schemas['Drive']> {
  return api.patch('/v1/drives/{driveId}', { path: { driveId }, body });
}

export function deleteDrive(api: ApiClient, driveId: string): Promise<void> {
  return api.delete('/v1/drives/{driveId}', { path: { driveId } });
}

export function downloadTrack(
  api: ApiClient,
  driveId: string,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  return downloadFile(api, `/v1/drives/${driveId}/track`, signal);
}
