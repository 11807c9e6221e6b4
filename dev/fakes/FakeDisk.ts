/** Everything that a phone keeps when the app's process ends. */
export interface FakeDisk {
  /** While true, every write that needs more space fails. */
  isFull: boolean;
  files: Map<string, Uint8Array>;
  secureItems: Map<string, string>;
  keyValueItems: Map<string, string>;
}

export function createFakeDisk(): FakeDisk {
  return { isFull: false, files: new Map(), secureItems: new Map(), keyValueItems: new Map() };
}

export function assertFreeSpace(disk: FakeDisk): void {
  // SQLite's own message for SQLITE_FULL.
  if (disk.isFull) throw new Error('database or disk is full');
}
