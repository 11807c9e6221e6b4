import type { KeyValueStorage } from '../../platform/storage';

export interface AccountDirectories {
  /** A FileStorage path for files that must be kept. */
  documentDirectory: string;
  /** A FileStorage path for files that the system may remove. */
  cacheDirectory: string;
}

export function getAccountDirectories(accountId: string): AccountDirectories {
  return {
    documentDirectory: `documents/accounts/${accountId}`,
    cacheDirectory: `cache/accounts/${accountId}`,
  };
}

/** Writes are dropped once `signal` aborts, so a late callback cannot undo a wipe. */
export function createAccountStorage(
  storage: KeyValueStorage,
  accountId: string,
  signal?: AbortSignal,
): KeyValueStorage {
  const prefix = `accounts/${accountId}/`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    removeItem: (key) => storage.removeItem(prefix + key),
    async setItem(key, value) {
      if (!signal?.aborted) await storage.setItem(prefix + key, value);
    },
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}
