/** The keychain. `getItem` rejects while the phone is locked, which never means "absent". */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Small unencrypted values: 6 MB in total on Android. */
export interface KeyValueStorage extends SecureStorage {
  getAllKeys(): Promise<readonly string[]>;
}
