import { serializeTrack } from '../../analysis/track/trackBytes';
import type { DriveAnalysis } from '../../analysis/types';
import { createDriveRepository, type DriveRepository } from '../../db/driveRepository';
import type { DriveFields, DriveOrigin } from '../../models/drive';
import type { AccountScope } from '../account/accountScope';
import { createYieldControl } from '../createYieldControl';

export const DRIVE_PAGE_SIZE = 30;

export interface NewDrive
  extends
    Pick<DriveFields, 'carId' | 'audience'>,
    Partial<Pick<DriveFields, 'title' | 'showRouteEnds'>>,
    Pick<DriveOrigin, 'timeZone' | 'source'>,
    Partial<Pick<DriveOrigin, 'importHash'>> {
  id: string;
  analysis: DriveAnalysis;
}

export interface DriveService extends DriveRepository {
  /** Stores the drive, its moments and its track in one transaction. Idempotent on `id`. */
  saveDrive(drive: NewDrive): Promise<void>;
}

export function createDriveService({ database, accountId, device }: AccountScope): DriveService {
  const repository = createDriveRepository(database, accountId);

  return {
    ...repository,

    async saveDrive({ analysis, title, showRouteEnds, importHash, ...fields }) {
      const trackBytes = await serializeTrack(analysis.track, createYieldControl());
      const drive = {
        ...analysis.summary,
        ...fields,
        title: title ?? null,
        showRouteEnds: showRouteEnds ?? false,
        importHash: importHash ?? null,
        trackUrl: null,
        isHiddenByModerator: false,
        revision: 0,
      };
      const moments = analysis.moments.map((moment) => ({
        ...moment,
        id: device.crypto.createUuid(),
      }));
      await repository.insertDrive(drive, moments, trackBytes);
    },
  };
}
