import type { UploadState } from '../models/upload';
import type { SqlReader, Transaction } from './database';
import { deleteRows, hasRow, insertRows, selectFirstRow } from './statements';

export type EntityType = 'car' | 'drive' | 'road';

export interface EntityKey {
  accountId: string;
  entityType: EntityType;
  entityId: string;
}

/**
 * A change that the server has not acknowledged. It holds no value: the entity's own row does.
 * Each edited field has its own mutation, so a refused field delays no other.
 */
export interface PendingMutation extends EntityKey {
  sequence: number;
  operation: 'create' | 'update' | 'delete' | 'addRuns';
  /** The field name for `update`, the drive id for `addRuns`, otherwise empty. */
  subject: string;
  /** The entity's revision when the field was first edited. */
  baseRevision: number;
  /** Set by a refusal. Such a mutation is sent again only on request. */
  errorCode: string | null;
}

/**
 * Replaces an equal mutation under a new `sequence`, so the acknowledgement of a request that is
 * in flight does not remove the newer edit. The older `baseRevision` is kept, because pulls did
 * not show the user other devices' changes to a pending field.
 */
export async function recordMutation(
  transaction: Transaction,
  { accountId, entityType, entityId }: EntityKey,
  operation: PendingMutation['operation'],
  subject = '',
  baseRevision = 0,
): Promise<void> {
  const replaced = await selectFirstRow<PendingMutation>(
    transaction,
    'SELECT * FROM pending_mutations WHERE entityId = ? AND operation = ? AND subject = ?',
    [entityId, operation, subject],
  );
  const row = { accountId, entityType, entityId, operation, subject };
  await insertRows(
    transaction,
    'pending_mutations',
    [{ ...row, baseRevision: replaced?.baseRevision ?? baseRevision }],
    'REPLACE',
  );
  transaction.markChanged('uploads', 'localEdits');
}

export function listEntityMutations(
  reader: SqlReader,
  entityId: string,
): Promise<PendingMutation[]> {
  return reader.selectRows('SELECT * FROM pending_mutations WHERE entityId = ? ORDER BY sequence', [
    entityId,
  ]);
}

export async function deleteMutations(
  transaction: Transaction,
  where: Partial<PendingMutation>,
): Promise<void> {
  await deleteRows(transaction, 'pending_mutations', where);
  transaction.markChanged('uploads');
}

function getUploadState(mutations: readonly PendingMutation[]): UploadState {
  const refused = mutations.find((mutation) => mutation.errorCode !== null);
  if (refused) {
    const fieldName = refused.operation === 'update' ? refused.subject : null;
    return { status: 'refused', errorCode: refused.errorCode, fieldName };
  }
  const status = mutations.length > 0 ? 'pending' : 'uploaded';
  return { status, errorCode: null, fieldName: null };
}

export async function attachUploadStates<Entity extends { id: string }>(
  reader: SqlReader,
  entities: readonly Entity[],
): Promise<(Entity & { upload: UploadState })[]> {
  const mutations = await reader.selectRows<PendingMutation>(
    `SELECT * FROM pending_mutations WHERE entityId IN (SELECT value FROM json_each(?))
     ORDER BY sequence`,
    [JSON.stringify(entities.map(({ id }) => id))],
  );
  const mutationsById = new Map<string, PendingMutation[]>(entities.map(({ id }) => [id, []]));
  mutations.forEach((mutation) => mutationsById.get(mutation.entityId)?.push(mutation));
  return entities.map((entity) => ({
    ...entity,
    upload: getUploadState(mutationsById.get(entity.id) ?? []),
  }));
}

/** Whether the server has yet to acknowledge the entity's creation. */
export function hasPendingCreation(reader: SqlReader, entityId: string): Promise<boolean> {
  return hasRow(reader, 'pending_mutations', { entityId, operation: 'create' });
}
