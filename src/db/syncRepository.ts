import type { Database, Transaction } from './database';
import { removeEntity, selectEntityRow } from './entities';
import {
  deleteMutations,
  type EntityKey,
  type EntityType,
  listEntityMutations,
  type PendingMutation,
} from './pendingMutations';
import { applyRemoteChanges, mergeRemoteColumns, type RemoteChanges } from './remoteChanges';
import { type ColumnValues, insertRows, toSqlValue, updateRows } from './statements';

/** What the server answered to a create or an update. */
export interface WriteResult {
  columns: ColumnValues;
  revision: number;
  /** Whether another phone changed the entity in a way that pending edits have not seen. */
  hasConflict: boolean;
}

interface PendingEntity extends EntityKey {
  isNew: boolean;
}

export interface SyncRepository {
  getPullState(): Promise<{ cursor: string; isRestored: boolean }>;
  /** Stores a page and its cursor in one transaction, so an interrupted pull resumes. */
  applyPage(changes: RemoteChanges, cursor: string, isLastPage: boolean): Promise<void>;
  /** Entities that have a mutation that was not refused, oldest mutation first. */
  listPendingEntities(entityType: EntityType): Promise<PendingEntity[]>;
  /** A road's `addRuns` mutations, without those of drives that the server does not have yet. */
  listSendableRunMutations(roadId: string): Promise<PendingMutation[]>;
  countUnsentEntities(): Promise<number>;
  acknowledge(mutations: readonly PendingMutation[]): Promise<void>;
  acknowledgeWrite(key: EntityKey, sent: PendingMutation[], result: WriteResult): Promise<void>;
  refuse(mutations: readonly PendingMutation[], errorCode: string): Promise<void>;
  /**
   * Keeps fields that a create leaves out pending, as refused when `errorCode` is set. A field
   * whose value has been edited since is skipped.
   */
  deferFields(key: EntityKey, values: ColumnValues, errorCode: string | null): Promise<void>;
  /** Makes the refused mutations of one entity, or of all, sendable again. */
  clearRefusals(entityId?: string): Promise<void>;
  removeEntity(key: EntityKey): Promise<void>;
}

async function deleteEach(transaction: Transaction, mutations: readonly PendingMutation[]) {
  for (const { sequence } of mutations) await deleteMutations(transaction, { sequence });
}

export function createSyncRepository(database: Database, accountId: string): SyncRepository {
  return {
    async getPullState() {
      const [row] = await database.selectRows<{ syncCursor: string; isRestored: number }>(
        'SELECT syncCursor, isRestored FROM accounts WHERE id = ?',
        [accountId],
      );
      return { cursor: row.syncCursor, isRestored: row.isRestored === 1 };
    },

    applyPage: (changes, cursor, isLastPage) =>
      database.runTransaction(async (transaction) => {
        await applyRemoteChanges(transaction, accountId, changes);
        await transaction.executeStatement(
          'UPDATE accounts SET syncCursor = ?, isRestored = MAX(isRestored, ?) WHERE id = ?',
          [cursor, Number(isLastPage), accountId],
        );
      }),

    async listPendingEntities(entityType) {
      const rows = await database.selectRows<{ entityId: string; isNew: number }>(
        `SELECT entityId, MAX(operation = 'create') AS isNew FROM pending_mutations
         WHERE accountId = ? AND entityType = ? AND errorCode IS NULL
         GROUP BY entityId ORDER BY MIN(sequence)`,
        [accountId, entityType],
      );
      return rows.map(({ entityId, isNew }) => ({
        accountId,
        entityType,
        entityId,
        isNew: isNew === 1,
      }));
    },

    listSendableRunMutations: (roadId) =>
      database.selectRows(
        `SELECT * FROM pending_mutations AS run
         WHERE entityId = ? AND operation = 'addRuns' AND errorCode IS NULL AND NOT EXISTS (
           SELECT 1 FROM pending_mutations WHERE entityId = run.subject AND operation = 'create'
         )`,
        [roadId],
      ),

    async countUnsentEntities() {
      const [{ entityCount }] = await database.selectRows<{ entityCount: number }>(
        'SELECT COUNT(DISTINCT entityId) AS entityCount FROM pending_mutations WHERE accountId = ?',
        [accountId],
      );
      return entityCount;
    },

    acknowledge: (mutations) =>
      database.runTransaction((transaction) => deleteEach(transaction, mutations)),

    acknowledgeWrite: (key, sent, { columns, revision, hasConflict }) =>
      database.runTransaction(async (transaction) => {
        const { entityId } = key;
        const row = await selectEntityRow(transaction, key);
        if (!row) return;
        const satisfied = (await listEntityMutations(transaction, entityId)).filter(
          ({ subject }) => subject in columns && toSqlValue(columns[subject]) === row[subject],
        );
        await deleteEach(transaction, [...sent, ...satisfied]);
        if (!hasConflict) {
          // Edits made during the request must not conflict with the request itself.
          const changes = { baseRevision: revision };
          await updateRows(transaction, 'pending_mutations', changes, { entityId });
        }
        await mergeRemoteColumns(transaction, key, columns);
      }),

    refuse: (mutations, errorCode) =>
      database.runTransaction(async (transaction) => {
        for (const { sequence } of mutations) {
          await updateRows(transaction, 'pending_mutations', { errorCode }, { sequence });
        }
        transaction.markChanged('uploads');
      }),

    deferFields: (key, values, errorCode) =>
      database.runTransaction(async (transaction) => {
        const { entityType, entityId } = key;
        const row = await selectEntityRow(transaction, key);
        const mutation = { accountId, entityType, entityId, operation: 'update', baseRevision: 0 };
        const mutations = Object.keys(values)
          .filter((subject) => toSqlValue(values[subject]) === row?.[subject])
          .map((subject) => ({ ...mutation, subject, errorCode }));
        await insertRows(transaction, 'pending_mutations', mutations, 'REPLACE');
        transaction.markChanged('uploads');
      }),

    clearRefusals: (entityId) =>
      database.runTransaction(async (transaction) => {
        const where: ColumnValues = entityId ? { accountId, entityId } : { accountId };
        await updateRows(transaction, 'pending_mutations', { errorCode: null }, where);
        transaction.markChanged('uploads', 'localEdits');
      }),

    removeEntity: (key) => database.runTransaction((transaction) => removeEntity(transaction, key)),
  };
}
