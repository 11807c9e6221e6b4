import type { UploadState } from '../../models/upload';

/** Names the part of a drive that the server refused. */
export function getRefusedPart({ fieldName }: UploadState): 'title' | 'car' | 'drive' {
  if (fieldName === 'title') return 'title';
  return fieldName === 'carId' ? 'car' : 'drive';
}

export function getRefusalReason(
  upload: UploadState,
): 'blockedTerm' | 'tooLarge' | 'car' | 'other' {
  if (upload.errorCode === 'blocked_term') return 'blockedTerm';
  if (upload.errorCode === 'payload_too_large') return 'tooLarge';
  return getRefusedPart(upload) === 'car' ? 'car' : 'other';
}
