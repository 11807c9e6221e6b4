import type { Database } from './database';
import { hasEntity, writeEntityColumns } from './entities';
import type { EntityKey } from './pendingMutations';
import { insertRows, selectFirstRow } from './statements';

interface TrackRepository {
  /** Null when the drive came from another phone and its track has not been downloaded. */
  getTrackBytes(driveId: string): Promise<Uint8Array | null>;
  /** Does nothing when the drive was deleted during the download. */
  storeTrackBytes(driveId: string, bytes: Uint8Array): Promise<void>;
  setTrackUrl(driveId: string, trackUrl: string): Promise<void>;
}

export function createTrackRepository(database: Database, accountId: string): TrackRepository {
  const getKey = (entityId: string): EntityKey => ({ accountId, entityType: 'drive', entityId });

  return {
    async getTrackBytes(driveId) {
      const row = await selectFirstRow<{ bytes: Uint8Array }>(
        database,
        'SELECT bytes FROM tracks JOIN drives ON id = driveId WHERE id = ? AND accountId = ?',
        [driveId, accountId],
      );
      return row?.bytes ?? null;
    },

    storeTrackBytes: (driveId, bytes) =>
      database.runTransaction(async (transaction) => {
        if (!(await hasEntity(transaction, getKey(driveId)))) return;
        await insertRows(transaction, 'tracks', [{ driveId, bytes }], 'IGNORE');
      }),

    setTrackUrl: (driveId, trackUrl) =>
      database.runTransaction((transaction) =>
        writeEntityColumns(transaction, getKey(driveId), { trackUrl }),
      ),
  };
}
