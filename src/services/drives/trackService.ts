import { deserializeTrack, serializeTrack } from '../../analysis/track/trackBytes';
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
      const yieldControl = createYieldControl(signal);
      const storedBytes = await repository.getTrackBytes(driveId);
      if (storedBytes) return deserializeTrack(storedBytes, yieldControl);

      const track = await decodeTrackFile(await downloadTrack(api, driveId, signal), yieldControl);
      await repository.storeTrackBytes(driveId, await serializeTrack(track, yieldControl));
      return track;
    },
  };
}
