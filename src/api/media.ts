import type { FileStorage } from '../platform/files';
import type { ApiClient } from './client';
import type { Schemas } from './types';

/** Android's timeout covers the whole transfer, and a track file can have 25 MB. */
const TRANSFER_TIMEOUT_MS = 300_000;

const MIME_TYPES = { image: 'image/jpeg', track: 'application/zip' } as const;

export function resolveMediaUrl(apiUrl: string, path: string | null): string | null {
  return path === null ? null : apiUrl + path;
}

export async function uploadMedia(
  api: ApiClient,
  files: FileStorage,
  kind: keyof typeof MIME_TYPES,
  path: string,
): Promise<Schemas['Media']> {
  const form = new FormData();
  form.append('kind', kind);
  await files.appendToForm(form, 'file', path, MIME_TYPES[kind]);
  return api.sendRequest({
    method: 'post',
    url: '/v1/media',
    data: form,
    timeout: TRANSFER_TIMEOUT_MS,
  });
}

/** `url` is a server-relative path. */
export async function downloadFile(
  api: ApiClient,
  url: string,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const body = await api.sendRequest<ArrayBuffer>({
    url,
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
    signal,
  });
  return new Uint8Array(body);
}
