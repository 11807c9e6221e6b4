import { randomUUID } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { FileResponse, type Handlers } from '../handlerTypes';
import { HttpError, requireValue } from '../HttpError';
import type { ServerState } from '../state';

/** Takes a media id, or a URL that ends with one. */
function getFilePath(state: ServerState, idOrUrl: string): string {
  return join(state.mediaDirectory, basename(idOrUrl));
}

export function sendMedia(state: ServerState, idOrUrl: string, mimeType: string): FileResponse {
  const path = getFilePath(state, idOrUrl);
  if (!existsSync(path)) throw new HttpError(404, 'not_found');
  return new FileResponse(path, mimeType);
}

export function requireMedia(state: ServerState, fieldName: string, url?: string | null): void {
  if (url && !existsSync(getFilePath(state, url))) {
    throw new HttpError(422, 'media_missing', { [fieldName]: 'The file is not stored.' });
  }
}

export function getThumbnailUrl(imageUrl: string | null): string | null {
  return imageUrl && `${imageUrl}/thumbnail`;
}

export const mediaHandlers = {
  uploadMedia({ state, upload }) {
    const { kind, bytes } = requireValue(upload);
    const id = randomUUID();
    writeFileSync(getFilePath(state, id), bytes);
    const url = `/v1/media/${kind}s/${id}`;
    return { url, thumbnailUrl: kind === 'image' ? getThumbnailUrl(url) : null };
  },

  getImage: ({ state, path }) => sendMedia(state, path.id, 'image/jpeg'),
  getThumbnail: ({ state, path }) => sendMedia(state, path.id, 'image/jpeg'),
  getTrack: ({ state, path }) => sendMedia(state, path.id, 'application/zip'),
} satisfies Partial<Handlers>;
