import type { AccountScope } from '../account/accountScope';

/** Enough for a full-bleed share card, which is 1920 pixels high. */
export const CAR_PHOTO_MAX_EDGE_PX = 2048;
export const AVATAR_MAX_EDGE_PX = 768;

const INDEX_PREFIX = 'photoFiles/';

interface PhotoFiles {
  /** Opens the library. Resolves to the path of a JPEG in the cache, or null when cancelled. */
  pickDraft(maxEdgePx: number): Promise<string | null>;
  /** Copies a draft to permanent storage and resolves to its new path. */
  keepDraft(draftPath: string, group: string): Promise<string>;
  /** Deletes the kept files of `group` that are not in `usedPaths`. */
  deleteUnusedFiles(group: string, usedPaths: readonly (string | null)[]): Promise<void>;
}

/** FileStorage cannot list a directory, so each kept file has a key in the account's storage. */
export function createPhotoFiles(scope: AccountScope): PhotoFiles {
  const { storage, cacheDirectory, documentDirectory } = scope;
  const { files, photos, crypto } = scope.device;

  return {
    async pickDraft(maxEdgePx) {
      const path = `${cacheDirectory}/photos/${crypto.createUuid()}.jpg`;
      return (await photos.pickPhoto(path, maxEdgePx)) && path;
    },

    async keepDraft(draftPath, group) {
      const path = `${documentDirectory}/${group}/${crypto.createUuid()}.jpg`;
      await storage.setItem(`${INDEX_PREFIX}${group}/${path}`, '');
      await files.writeBytes(path, await files.readBytes(draftPath));
      return path;
    },

    async deleteUnusedFiles(group, usedPaths) {
      const prefix = `${INDEX_PREFIX}${group}/`;
      for (const key of await storage.getAllKeys()) {
        const path = key.slice(prefix.length);
        if (!key.startsWith(prefix) || usedPaths.includes(path)) continue;
        await files.deletePath(path);
        await storage.removeItem(key);
      }
    },
  };
}
