import type { Road, RoadRecord, RoadRun } from '../models/road';
import type { Database, SqlReader, Transaction } from './database';
import { deleteEntity, editEntity, hasEntity } from './entities';
import { attachUploadStates, type EntityKey, recordMutation } from './pendingMutations';
import { ROAD_COLUMNS, RUN_COLUMNS, toRoadRow, toRunRow } from './rows';
import { insertRows, selectFirstRow } from './statements';

export interface RoadRepository {
  /** Newest first. */
  listRoads(): Promise<Road[]>;
  getRoad(id: string): Promise<Road | null>;
  /** Stores the road together with the runs of its source drive. */
  createRoad(road: Omit<RoadRecord, 'revision'>, runs: readonly RoadRun[]): Promise<void>;
  renameRoad(id: string, name: string): Promise<void>;
  deleteRoad(id: string): Promise<void>;
  /** Skips runs that are already stored, and runs whose road or drive was deleted. */
  addRuns(runs: readonly RoadRun[]): Promise<void>;
  /** Each list of runs is newest first. */
  listRuns(): Promise<RoadRun[]>;
  listRunsOfRoad(roadId: string): Promise<RoadRun[]>;
  listRunsOfDrive(driveId: string): Promise<RoadRun[]>;
}

type RunRow = Omit<RoadRun, 'isBrakingOnly'> & { isBrakingOnly: number };

const SELECT_ROADS = `SELECT ${ROAD_COLUMNS.join(', ')} FROM roads WHERE accountId = ?`;

export function selectRoad(
  reader: SqlReader,
  accountId: string,
  id: string,
): Promise<RoadRecord | null> {
  return selectFirstRow(reader, `${SELECT_ROADS} AND id = ?`, [accountId, id]);
}

export function createRoadRepository(database: Database, accountId: string): RoadRepository {
  const getKey = (entityId: string): EntityKey => ({ accountId, entityType: 'road', entityId });

  /** The joins hide a pulled run until its road and drive have arrived. */
  async function selectRuns(column: 'accountId' | 'roadId' | 'driveId', value: string) {
    const rows = await database.selectRows<RunRow>(
      `SELECT ${RUN_COLUMNS.map((name) => `run.${name}`).join(', ')} FROM road_runs AS run
       JOIN roads ON roads.id = roadId JOIN drives ON drives.id = driveId
       WHERE run.${column} = ? AND run.accountId = ?
       ORDER BY run.startedAt DESC, roadId, driveId, lapIndex`,
      [value, accountId],
    );
    return rows.map((row) => ({ ...row, isBrakingOnly: row.isBrakingOnly === 1 }));
  }

  async function insertRuns(transaction: Transaction, runs: readonly RoadRun[]): Promise<void> {
    for (const run of runs) {
      const roadKey = getKey(run.roadId);
      const driveKey: EntityKey = { accountId, entityType: 'drive', entityId: run.driveId };
      if (!(await hasEntity(transaction, roadKey))) continue;
      if (!(await hasEntity(transaction, driveKey))) continue;
      const row = { ...toRunRow(run), accountId };
      if ((await insertRows(transaction, 'road_runs', [row], 'IGNORE')) === 0) continue;
      await recordMutation(transaction, roadKey, 'addRuns', run.driveId);
      transaction.markChanged('roads');
    }
  }

  return {
    async listRoads() {
      const sql = `${SELECT_ROADS} ORDER BY createdAt DESC, id`;
      return attachUploadStates(database, await database.selectRows<RoadRecord>(sql, [accountId]));
    },

    async getRoad(id) {
      const road = await selectRoad(database, accountId, id);
      return road && (await attachUploadStates(database, [road]))[0];
    },

    createRoad: (road, runs) =>
      database.runTransaction(async (transaction) => {
        const row = { ...toRoadRow({ ...road, revision: 0 }), accountId };
        await insertRows(transaction, 'roads', [row]);
        await recordMutation(transaction, getKey(road.id), 'create');
        await insertRuns(transaction, runs);
        transaction.markChanged('roads');
      }),

    renameRoad: (id, name) =>
      database.runTransaction((transaction) => editEntity(transaction, getKey(id), { name })),

    deleteRoad: (id) =>
      database.runTransaction((transaction) => deleteEntity(transaction, getKey(id))),

    addRuns: (runs) => database.runTransaction((transaction) => insertRuns(transaction, runs)),
    listRuns: () => selectRuns('accountId', accountId),
    listRunsOfRoad: (roadId) => selectRuns('roadId', roadId),
    listRunsOfDrive: (driveId) => selectRuns('driveId', driveId),
  };
}
