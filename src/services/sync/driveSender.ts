import { deserializeTrack } from '../../analysis/track/trackBytes';
import { encodeTrackFile } from '../../analysis/track/trackFile';
import { ApiError, hasErrorCode } from '../../api/apiError';
import { deleteDrive, patchDrive, putDrive } from '../../api/drives';
import { uploadMedia } from '../../api/media';
import { createDriveRepository, selectDrive } from '../../db/driveRepository';
import { hasPendingCreation, type PendingMutation } from '../../db/pendingMutations';
import { toDriveChanges } from '../../db/rows';
import type { WriteResult } from '../../db/syncRepository';
import { createTrackRepository } from '../../db/trackRepository';
import type { DriveRecord } from '../../models/drive';
import type { AccountScope } from '../account/accountScope';
import { createYieldControl } from '../createYieldControl';
import { type EntitySender, pickEditedFields } from './entitySender';

const PRIVACY_FIELDS = ['audience', 'showRouteEnds'] as const;
const EDITABLE_FIELDS = ['title', 'carId', ...PRIVACY_FIELDS] as const;

function toWriteResult(sent: DriveRecord, stored: DriveRecord): WriteResult {
  const hasConflict = PRIVACY_FIELDS.some((name) => stored[name] !== sent[name]);
  return { columns: toDriveChanges(stored), revision: stored.revision, hasConflict };
}

/** The server compares it only for privacy fields, so the oldest edit of those decides. */
function getBaseRevision(drive: DriveRecord, mutations: PendingMutation[]): number {
  const baseRevisions = mutations
    .filter(({ subject }) => PRIVACY_FIELDS.some((name) => name === subject))
    .map(({ baseRevision }) => baseRevision);
  return Math.min(drive.revision, ...baseRevisions);
}

export function createDriveSender(scope: AccountScope): EntitySender<DriveRecord> {
  const { api, database, accountId, device, cacheDirectory } = scope;
  const drives = createDriveRepository(database, accountId);
  const tracks = createTrackRepository(database, accountId);

  /** React Native can send multipart bytes only from a file. */
  async function uploadTrack(driveId: string, trackBytes: Uint8Array): Promise<string> {
    const path = `${cacheDirectory}/track-upload.zip`;
    const yieldControl = createYieldControl(scope.signal);
    const track = await deserializeTrack(trackBytes, yieldControl);
    await device.files.writeBytes(path, await encodeTrackFile(track, yieldControl));
    try {
      const { url } = await uploadMedia(api, device.files, 'track', path);
      await tracks.setTrackUrl(driveId, url);
      return url;
    } finally {
      await device.files.deletePath(path);
    }
  }

  return {
    optionalFields: ['title', 'carId'],
    selectEntity: (reader, id) => selectDrive(reader, accountId, id),

    findWaitingFields: async (reader, { carId }) =>
      carId !== null && (await hasPendingCreation(reader, carId)) ? ['carId'] : [],

    async sendCreate(drive) {
      const { id, revision, isHiddenByModerator, trackUrl, ...fields } = drive;
      const moments = await drives.listMoments(id);
      const trackBytes = await tracks.getTrackBytes(id);
      if (!trackBytes) throw new ApiError('cancelled', `Drive ${id} was deleted before its upload`);

      const sendDrive = async (url: string): Promise<WriteResult> =>
        toWriteResult(drive, await putDrive(api, id, { ...fields, moments, trackUrl: url }));
      if (trackUrl !== null) {
        try {
          return await sendDrive(trackUrl);
        } catch (error) {
          if (!hasErrorCode(error, 'media_missing')) throw error;
        }
      }
      return sendDrive(await uploadTrack(id, trackBytes));
    },

    async sendUpdate(drive, mutations) {
      const stored = await patchDrive(api, drive.id, {
        ...pickEditedFields(drive, EDITABLE_FIELDS, mutations),
        baseRevision: getBaseRevision(drive, mutations),
      });
      return toWriteResult(drive, stored);
    },

    sendDelete: (id) => deleteDrive(api, id),
  };
}
