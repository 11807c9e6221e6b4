import type { RoadRecord } from '../models/road';
import type { Database } from './database';

type RoadEnds = Pick<RoadRecord, 'id' | 'startLat' | 'startLon' | 'endLat' | 'endLon'>;
type WithScreeningFlag<Row> = Row & { isScreened: 0 | 1 };

/** The result of testing drives' routes against roads' ends. */
export interface Screening {
  roadIds: string[];
  driveIds: string[];
  /** The pairs that only the drive's track can decide. */
  candidates: { roadId: string; driveId: string }[];
}

export interface RoadMatchRepository {
  listRoadEnds(): Promise<WithScreeningFlag<RoadEnds>[]>;
  listDrives(filter: { includeScreened: boolean }): Promise<WithScreeningFlag<{ id: string }>[]>;
  /** Skips the roads and drives that were deleted during the screening. */
  storeScreening(screening: Screening): Promise<void>;
  /** Newest first. */
  listPendingDriveIds(filter: { hasStoredTrack: boolean }): Promise<string[]>;
  listPendingRoads(driveId: string): Promise<Pick<RoadRecord, 'id' | 'polyline'>[]>;
  countPendingDrives(roadId: string): Promise<number>;
  removePendingMatches(driveId: string, roadIds: string[]): Promise<void>;
}

const JSON_VALUES = '(SELECT value FROM json_each(?))';

/** A pair with a run needs no matching, even when sync delivered the run after the screening. */
const PENDING_MATCHES = `(
  SELECT * FROM pending_matches AS pending WHERE NOT EXISTS (
    SELECT 1 FROM road_runs WHERE roadId = pending.roadId AND driveId = pending.driveId
  )
)`;

export function createRoadMatchRepository(
  database: Database,
  accountId: string,
): RoadMatchRepository {
  return {
    listRoadEnds: () =>
      database.selectRows(
        `SELECT id, startLat, startLon, endLat, endLon, roadId IS NOT NULL AS isScreened
         FROM roads LEFT JOIN screened_roads ON roadId = id WHERE accountId = ?`,
        [accountId],
      ),

    listDrives: ({ includeScreened }) =>
      database.selectRows(
        `SELECT id, driveId IS NOT NULL AS isScreened
         FROM drives LEFT JOIN screened_drives ON driveId = id
         WHERE accountId = ? AND (? OR driveId IS NULL)`,
        [accountId, Number(includeScreened)],
      ),

    storeScreening: ({ roadIds, driveIds, candidates }) =>
      database.runTransaction(async (transaction) => {
        await transaction.executeStatement(
          `INSERT OR IGNORE INTO screened_roads SELECT id FROM roads WHERE id IN ${JSON_VALUES}`,
          [JSON.stringify(roadIds)],
        );
        await transaction.executeStatement(
          `INSERT OR IGNORE INTO screened_drives SELECT id FROM drives WHERE id IN ${JSON_VALUES}`,
          [JSON.stringify(driveIds)],
        );
        const { changedRowCount } = await transaction.executeStatement(
          `INSERT OR IGNORE INTO pending_matches SELECT roads.id, drives.id FROM json_each(?)
           JOIN roads ON roads.id = value ->> 'roadId'
           JOIN drives ON drives.id = value ->> 'driveId'`,
          [JSON.stringify(candidates)],
        );
        if (changedRowCount > 0) transaction.markChanged('roads');
      }),

    async listPendingDriveIds({ hasStoredTrack }) {
      const rows = await database.selectRows<{ id: string }>(
        `SELECT id FROM drives
         WHERE id IN (SELECT driveId FROM ${PENDING_MATCHES}) AND accountId = ?
           AND EXISTS (SELECT 1 FROM tracks WHERE driveId = id) = ?
         ORDER BY startedAt DESC`,
        [accountId, Number(hasStoredTrack)],
      );
      return rows.map(({ id }) => id);
    },

    listPendingRoads: (driveId) =>
      database.selectRows(
        `SELECT id, polyline FROM ${PENDING_MATCHES} JOIN roads ON id = roadId WHERE driveId = ?`,
        [driveId],
      ),

    async countPendingDrives(roadId) {
      const [{ driveCount }] = await database.selectRows<{ driveCount: number }>(
        `SELECT COUNT(*) AS driveCount FROM ${PENDING_MATCHES} WHERE roadId = ?`,
        [roadId],
      );
      return driveCount;
    },

    removePendingMatches: (driveId, roadIds) =>
      database.runTransaction(async (transaction) => {
        await transaction.executeStatement(
          `DELETE FROM pending_matches WHERE driveId = ? AND roadId IN ${JSON_VALUES}`,
          [driveId, JSON.stringify(roadIds)],
        );
        transaction.markChanged('roads');
      }),
  };
}
