import type { CarRecord } from '../models/car';
import type { DriveRecord, Moment } from '../models/drive';
import type { RoadRecord, RoadRun } from '../models/road';
import type { Transaction } from './database';
import { ENTITY_TABLES, removeEntity, selectEntityRow, writeEntityColumns } from './entities';
import { type EntityKey, type EntityType, listEntityMutations } from './pendingMutations';
import { insertDriveRows, toCarRow, toDriveChanges, toRoadRow, toRunRow } from './rows';
import { type ColumnValues, insertRows, toSqlValue } from './statements';

/** One page of the account's changes on the server. */
export interface RemoteChanges {
  cars: CarRecord[];
  drives: (DriveRecord & { moments: Moment[] })[];
  roads: RoadRecord[];
  roadRuns: RoadRun[];
  deletedIds: Record<EntityType, string[]>;
}

/**
 * Writes the server's values over a stored entity, except for fields with a pending mutation.
 * Resolves to false when the entity is not stored.
 */
export async function mergeRemoteColumns(
  transaction: Transaction,
  key: EntityKey,
  values: ColumnValues,
): Promise<boolean> {
  const row = await selectEntityRow(transaction, key);
  if (!row) return false;
  const mutations = await listEntityMutations(transaction, key.entityId);
  const changes = Object.entries(values).filter(
    ([column, value]) =>
      toSqlValue(value) !== row[column] && !mutations.some(({ subject }) => subject === column),
  );
  if (changes.length === 0) return true;

  await writeEntityColumns(transaction, key, Object.fromEntries(changes));
  const isPhotoReplaced = changes.some(([column]) => column === 'photoUrl');
  if (isPhotoReplaced && row.uploadedPhotoUrl !== null) {
    await writeEntityColumns(transaction, key, { photoPath: null, uploadedPhotoUrl: null });
  }
  return true;
}

export async function applyRemoteChanges(
  transaction: Transaction,
  accountId: string,
  { cars, drives, roads, roadRuns, deletedIds }: RemoteChanges,
): Promise<void> {
  const pendingDeletions = await transaction.selectRows<{ entityId: string }>(
    "SELECT entityId FROM pending_mutations WHERE accountId = ? AND operation = 'delete'",
    [accountId],
  );
  const locallyDeletedIds = new Set(pendingDeletions.map(({ entityId }) => entityId));
  const isKept = ({ id }: { id: string }): boolean => !locallyDeletedIds.has(id);

  async function upsertEntity(entityType: EntityType, entityId: string, row: ColumnValues) {
    if (await mergeRemoteColumns(transaction, { accountId, entityType, entityId }, row)) return;
    await insertRows(transaction, ENTITY_TABLES[entityType], [{ ...row, accountId }]);
    transaction.markChanged(ENTITY_TABLES[entityType]);
  }

  for (const car of cars.filter(isKept)) await upsertEntity('car', car.id, toCarRow(car));
  for (const road of roads.filter(isKept)) await upsertEntity('road', road.id, toRoadRow(road));

  for (const drive of drives.filter(isKept)) {
    const key: EntityKey = { accountId, entityType: 'drive', entityId: drive.id };
    if (await mergeRemoteColumns(transaction, key, toDriveChanges(drive))) continue;
    await insertDriveRows(transaction, accountId, drive, drive.moments);
  }

  const runRows = roadRuns
    .filter((run) => !locallyDeletedIds.has(run.roadId) && !locallyDeletedIds.has(run.driveId))
    .map((run) => ({ ...toRunRow(run), accountId }));
  if ((await insertRows(transaction, 'road_runs', runRows, 'REPLACE')) > 0) {
    transaction.markChanged('roads');
  }

  for (const entityType of ['drive', 'road', 'car'] as const) {
    for (const entityId of deletedIds[entityType]) {
      await removeEntity(transaction, { accountId, entityType, entityId });
    }
  }
}
