import { deserializeTrack } from '../../analysis/track/trackBytes';
import { encodeTrackFile } from '../../analysis/track/trackFile';
import { hasErrorCode } from '../../api/apiError';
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
  const uploadedTrackIds = new Set<string>();

  async function uploadTrack(driveId: string): Promise<void> {
    const trackBytes = await tracks.getTrackBytes(driveId);
    if (!trackBytes) return;
    const yieldControl = createYieldControl(scope.signal);
    const track = await deserializeTrack(trackBytes, yieldControl);
    // React Native can send multipart bytes only from a file.
    const path = `${cacheDirectory}/track-upload.zip`;
    await device.files.writeBytes(path, await encodeTrackFile(track, yieldControl));
    try {
      const { url } = await uploadMedia(api, device.files, 'track', path);
      await tracks.setTrackUrl(driveId, url);
      uploadedTrackIds.add(driveId);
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
      const { id, revision, isHiddenByModerator, ...fields } = drive;
      if (drive.trackUrl !== null) {
        const moments = await drives.listMoments(id);
        try {
          return toWriteResult(drive, await putDrive(api, id, { ...fields, moments }));
        } catch (error) {
          if (!hasErrorCode(error, 'media_missing') || uploadedTrackIds.has(id)) throw error;
        }
      }
      // The upload can take minutes, in which the user may narrow the audience or delete the drive.
      await uploadTrack(id);
      return 'readAgain';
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
