import { decodeTrackFile } from '../../analysis/track/trackFile';
import type { Track } from '../../analysis/types';
import { downloadTrack } from '../../api/drives';
import { createTrackRepository } from '../../db/trackRepository';
import type { AccountScope } from '../account/accountScope';
import { createYieldControl } from '../createYieldControl';

export interface TrackService {
  /** Reads the stored track, or downloads and stores it. A failed download is an ApiError. */
  loadTrack(driveId: string, signal?: AbortSignal): Promise<Track>;
}

export function createTrackService({ api, database, accountId }: AccountScope): TrackService {
  const repository = createTrackRepository(database, accountId);

  return {
    async loadTrack(driveId, signal) {
      const storedFile = await repository.getTrackFile(driveId);
      const file = storedFile ?? (await downloadTrack(api, driveId, signal));
      // Decoding comes first, so that a damaged download is not kept.
      const track = await decodeTrackFile(file, createYieldControl(signal));
      if (!storedFile) await repository.storeTrackFile(driveId, file);
      return track;
    },
  };
}
