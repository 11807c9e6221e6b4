import type {
  Drive,
  DriveCursor,
  DriveFields,
  DriveListItem,
  DriveMeasurements,
  DriveRecord,
  DriveTotals,
  Moment,
  TimeRange,
} from '../models/drive';
import type { Database, SqlReader } from './database';
import { deleteEntity, editEntity, hasEntity } from './entities';
import { attachUploadStates, type EntityKey, recordMutation } from './pendingMutations';
import {
  type DriveRow,
  fromDriveRow,
  insertDriveRows,
  MOMENT_COLUMNS,
  normalizeTimestamp,
} from './rows';
import { hasRow, insertRows, selectFirstRow } from './statements';

export interface DriveRepository {
  /** Stores the drive and queues its upload. Does nothing when its id is already stored. */
  insertDrive(drive: DriveRecord, moments: Moment[], trackBytes: Uint8Array): Promise<void>;
  getDrive(id: string): Promise<Drive | null>;
  /** Newest first, starting after the cursor `after`. */
  listDrives(page: { after?: DriveCursor | null; limit: number }): Promise<DriveListItem[]>;
  /** Whether the drive is one of the account's `count` newest. */
  isAmongNewest(id: string, count: number): Promise<boolean>;
  listMoments(driveId: string): Promise<Moment[]>;
  /** Oldest first. */
  listDriveStatistics(range?: TimeRange): Promise<DriveMeasurements[]>;
  getTotals(range?: TimeRange): Promise<DriveTotals>;
  hasImportHash(importHash: string): Promise<boolean>;
  updateDrive(id: string, changes: Partial<DriveFields>): Promise<void>;
  deleteDrive(id: string): Promise<void>;
}

interface RouteRow {
  polylineJson: string;
  sharedPolylineJson: string;
  sharedThumbnailPolylineJson: string;
}

/** Sorts after every timestamp. */
const END_OF_TIME = '9999';
const IN_RANGE = 'accountId = ? AND startedAt >= ? AND startedAt < ?';

export async function selectDrive(
  reader: SqlReader,
  accountId: string,
  id: string,
): Promise<DriveRecord | null> {
  const row = await selectFirstRow<DriveRow & RouteRow>(
    reader,
    'SELECT * FROM drives JOIN drive_routes ON driveId = id WHERE id = ? AND accountId = ?',
    [id, accountId],
  );
  if (!row) return null;
  return {
    ...fromDriveRow(row),
    polyline: JSON.parse(row.polylineJson),
    sharedPolyline: JSON.parse(row.sharedPolylineJson),
    sharedThumbnailPolyline: JSON.parse(row.sharedThumbnailPolylineJson),
  };
}

export function createDriveRepository(database: Database, accountId: string): DriveRepository {
  const getKey = (entityId: string): EntityKey => ({ accountId, entityType: 'drive', entityId });

  function getRangeParameters({ from, to }: TimeRange = {}): string[] {
    return [
      accountId,
      from ? normalizeTimestamp(from) : '',
      to ? normalizeTimestamp(to) : END_OF_TIME,
    ];
  }

  return {
    insertDrive: (drive, moments, trackBytes) =>
      database.runTransaction(async (transaction) => {
        if (await hasEntity(transaction, getKey(drive.id))) return;
        await insertDriveRows(transaction, accountId, drive, moments);
        await insertRows(transaction, 'tracks', [{ driveId: drive.id, bytes: trackBytes }]);
        await recordMutation(transaction, getKey(drive.id), 'create');
      }),

    async getDrive(id) {
      const drive = await selectDrive(database, accountId, id);
      return drive && (await attachUploadStates(database, [drive]))[0];
    },

    async listDrives({ after, limit }) {
      const rows = await database.selectRows<DriveRow>(
        `SELECT * FROM drives WHERE accountId = ? AND (startedAt, id) < (?, ?)
         ORDER BY startedAt DESC, id DESC LIMIT ?`,
        [accountId, after?.startedAt ?? END_OF_TIME, after?.id ?? '', limit],
      );
      return attachUploadStates(database, rows.map(fromDriveRow));
    },

    async isAmongNewest(id, count) {
      const rows = await database.selectRows<{ id: string }>(
        'SELECT id FROM drives WHERE accountId = ? ORDER BY startedAt DESC, id DESC LIMIT ?',
        [accountId, count],
      );
      return rows.some((row) => row.id === id);
    },

    listMoments: (driveId) =>
      database.selectRows(
        `SELECT ${MOMENT_COLUMNS.join(', ')} FROM moments
         WHERE driveId = (SELECT id FROM drives WHERE id = ? AND accountId = ?)
         ORDER BY t, kind, id`,
        [driveId, accountId],
      ),

    listDriveStatistics: (range) =>
      database.selectRows(
        `SELECT id, carId, source, startedAt, timeZone, distanceM, movingTimeS, elevGainM,
           cornerCount, twistIndex, flowScore, brakePointsLost, throttlePointsLost,
           cornerPointsLost, motionCoverage
         FROM drives WHERE ${IN_RANGE} ORDER BY startedAt, id`,
        getRangeParameters(range),
      ),

    async getTotals(range) {
      const [totals] = await database.selectRows<DriveTotals>(
        `SELECT COUNT(*) AS driveCount, TOTAL(distanceM) AS distanceM,
           TOTAL(movingTimeS) AS movingTimeS, ROUND(AVG(flowScore)) AS avgScore
         FROM drives WHERE ${IN_RANGE}`,
        getRangeParameters(range),
      );
      return totals;
    },

    hasImportHash: (importHash) => hasRow(database, 'drives', { importHash, accountId }),

    updateDrive: (id, changes) =>
      database.runTransaction((transaction) => editEntity(transaction, getKey(id), changes)),

    deleteDrive: (id) =>
      database.runTransaction((transaction) => deleteEntity(transaction, getKey(id))),
  };
}
