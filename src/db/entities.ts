import type { SqlValue } from '../platform/sql';
import type { SqlReader, Transaction } from './database';
import { deleteMutations, type EntityKey, recordMutation } from './pendingMutations';
import {
  type ColumnValues,
  deleteRows,
  hasRow,
  selectFirstRow,
  toSqlValue,
  updateRows,
} from './statements';

/* The operations that cars, drives and roads have in common. */

/** Each table name is also the entity's change topic. */
export const ENTITY_TABLES = { car: 'cars', drive: 'drives', road: 'roads' } as const;

type EntityRow = Record<string, SqlValue> & { revision: number };

export function selectEntityRow(reader: SqlReader, key: EntityKey): Promise<EntityRow | null> {
  return selectFirstRow(
    reader,
    `SELECT * FROM ${ENTITY_TABLES[key.entityType]} WHERE id = ? AND accountId = ?`,
    [key.entityId, key.accountId],
  );
}

export function hasEntity(reader: SqlReader, key: EntityKey): Promise<boolean> {
  const where = { id: key.entityId, accountId: key.accountId };
  return hasRow(reader, ENTITY_TABLES[key.entityType], where);
}

/** Writes columns without queueing an upload. */
export async function writeEntityColumns(
  transaction: Transaction,
  key: EntityKey,
  values: ColumnValues,
): Promise<void> {
  const table = ENTITY_TABLES[key.entityType];
  await updateRows(transaction, table, values, { id: key.entityId, accountId: key.accountId });
  transaction.markChanged(table);
}

/** Writes and queues the fields that differ. An entity that was deleted meanwhile is left so. */
export async function editEntity(
  transaction: Transaction,
  key: EntityKey,
  changes: Partial<ColumnValues>,
): Promise<void> {
  const row = await selectEntityRow(transaction, key);
  if (!row) return;
  for (const [fieldName, value] of Object.entries(changes)) {
    if (value === undefined || toSqlValue(value) === row[fieldName]) continue;
    await writeEntityColumns(transaction, key, { [fieldName]: value });
    await recordMutation(transaction, key, 'update', fieldName, row.revision);
    // The edit may have corrected what the server refused.
    const creation = { entityId: key.entityId, operation: 'create' };
    await updateRows(transaction, 'pending_mutations', { errorCode: null }, creation);
  }
}

async function removeReferences(transaction: Transaction, key: EntityKey): Promise<void> {
  const { entityType, entityId } = key;
  if (entityType === 'car') {
    // A refusal of this car no longer applies to the null that replaces it.
    await transaction.executeStatement(
      `UPDATE pending_mutations SET errorCode = NULL
       WHERE subject = 'carId' AND entityId IN (SELECT id FROM drives WHERE carId = ?)`,
      [entityId],
    );
    await updateRows(transaction, 'drives', { carId: null }, { carId: entityId });
    transaction.markChanged('drives', 'localEdits');
  } else if (entityType === 'drive') {
    await deleteRows(transaction, 'road_runs', { driveId: entityId });
    await deleteMutations(transaction, { operation: 'addRuns', subject: entityId });
    transaction.markChanged('roads');
  } else {
    await deleteRows(transaction, 'road_runs', { roadId: entityId });
  }
}

/** Removes an entity and its pending mutations without queueing an upload. */
export async function removeEntity(transaction: Transaction, key: EntityKey): Promise<void> {
  const { accountId, entityType, entityId } = key;
  await deleteRows(transaction, ENTITY_TABLES[entityType], { id: entityId, accountId });
  await deleteMutations(transaction, { entityId });
  await removeReferences(transaction, key);
  transaction.markChanged(ENTITY_TABLES[entityType]);
}

/** Queues the deletion even when the creation is pending: its response may have been lost. */
export async function deleteEntity(transaction: Transaction, key: EntityKey): Promise<void> {
  if (!(await hasEntity(transaction, key))) return;
  await removeEntity(transaction, key);
  await recordMutation(transaction, key, 'delete');
}
