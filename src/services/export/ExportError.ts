import type { DriveListItem } from '../../models/drive';

export type ExportFailure =
  | { reason: 'proRequired' | 'connection' | 'server' | 'photo' | 'storage' | 'unexpected' }
  | { reason: 'track'; drive: DriveListItem };

/** An export that cannot be complete. `failure` selects the message that the user sees. */
export class ExportError extends Error {
  constructor(
    readonly failure: ExportFailure,
    cause?: unknown,
  ) {
    super(`Export failed with reason ${failure.reason}`, { cause });
    this.name = 'ExportError';
  }
}
