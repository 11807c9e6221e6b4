import type { UploadState } from '../../models/upload';
import type { OutboxEntry } from './outboxQueue';

/** An item that has no entry is uploaded. */
export function getEntryUploadState(entry: OutboxEntry<unknown> | undefined): UploadState {
  if (!entry) return { status: 'uploaded', errorCode: null, fieldName: null };
  const { errorCode } = entry;
  return { status: errorCode === null ? 'pending' : 'refused', errorCode, fieldName: null };
}
