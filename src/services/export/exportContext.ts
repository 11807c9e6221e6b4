import type { YieldControl } from '../../analysis/types';
import { hasErrorCode, isConnectionError } from '../../api/apiError';
import type { DriveListItem } from '../../models/drive';
import type { AccountServices } from '../account/createAccountServices';
import type { ExportArchive } from './ExportArchive';
import { ExportError, type ExportFailure } from './ExportError';

export interface ExportProgress {
  stage: 'account' | 'drives' | 'file';
  /** Of the whole export, from 0 to 1. */
  fraction: number;
  exportedDriveCount: number;
  driveCount: number;
}

export interface ExportOptions {
  signal?: AbortSignal;
  onProgress?: (progress: ExportProgress) => void;
  /** Names a GPX track, in the user's language. */
  getDriveTitle: (drive: DriveListItem) => string;
}

/** What each part of one export works with. */
export interface ExportContext extends ExportOptions {
  account: AccountServices;
  archive: ExportArchive;
  yieldControl: YieldControl;
}

/** Awaits `step`, and rejects with `failure` unless the error has a more useful explanation. */
export async function explainFailure<Result>(
  step: Promise<Result>,
  failure: ExportFailure,
): Promise<Result> {
  try {
    return await step;
  } catch (error) {
    if (hasErrorCode(error, 'pro_required'))
      throw new ExportError({ reason: 'proRequired' }, error);
    throw new ExportError(isConnectionError(error) ? { reason: 'connection' } : failure, error);
  }
}
