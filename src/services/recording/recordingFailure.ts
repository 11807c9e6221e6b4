export type RecordingFailure = 'storageFull' | 'unexpected';

/** expo-sqlite passes on SQLite's message for SQLITE_FULL, but gives it no error code of its own. */
export function classifyFailure(error: unknown): RecordingFailure {
  const isStorageFull = error instanceof Error && error.message.includes('disk is full');
  return isStorageFull ? 'storageFull' : 'unexpected';
}
