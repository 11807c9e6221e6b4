import { type ApiError, hasErrorCode, isRefusal } from '../../api/apiError';
import type { Database } from '../../db/database';
import {
  type EntityKey,
  listEntityMutations,
  type PendingMutation,
} from '../../db/pendingMutations';
import type { ColumnValues } from '../../db/statements';
import type { SyncRepository } from '../../db/syncRepository';
import { pickFields } from '../../utils/pickFields';
import type { EntitySender, FieldName } from './entitySender';

export interface PushContext {
  database: Database;
  repository: SyncRepository;
}

/**
 * Sends one entity's mutations: its deletion, or its creation and then its edited fields. A
 * refusal is stored on the mutation that caused it; a transient failure rejects.
 */
export async function pushEntity<Entity>(
  { database, repository }: PushContext,
  sender: EntitySender<Entity>,
  key: EntityKey,
): Promise<void> {
  const pickColumns = (entity: Entity, names: readonly FieldName<Entity>[]): ColumnValues =>
    pickFields(entity, names) as ColumnValues;

  async function sendDeletion(deletion: PendingMutation): Promise<void> {
    try {
      await sender.sendDelete(key.entityId);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (!hasErrorCode(error, 'gone', 'not_found')) {
        return repository.refuse([deletion], error.code);
      }
    }
    await repository.acknowledge([deletion]);
  }

  /** Resolves to the refusal, if any. An entity that another phone deleted is removed. */
  async function sendWrite(
    sent: PendingMutation[],
    sendRequest: () => ReturnType<EntitySender<Entity>['sendCreate']>,
  ): Promise<ApiError | null> {
    try {
      const result = await sendRequest();
      if (result !== 'readAgain') await repository.acknowledgeWrite(key, sent, result);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (error.code !== 'gone') return error;
      await repository.removeEntity(key);
    }
    return null;
  }

  async function sendCreation(
    entity: Entity,
    creation: PendingMutation,
    omittedFields: FieldName<Entity>[],
  ): Promise<ApiError | null> {
    const nulls = Object.fromEntries(omittedFields.map((name) => [name, null]));
    const refusal = await sendWrite([creation], () => sender.sendCreate({ ...entity, ...nulls }));
    if (!refusal) return null;
    const refusedFields = sender.optionalFields.filter(
      (name) => name in refusal.fields && entity[name] !== null && !omittedFields.includes(name),
    );
    if (refusedFields.length === 0) await repository.refuse([creation], refusal.code);
    else await repository.deferFields(key, pickColumns(entity, refusedFields), refusal.code);
    return refusal;
  }

  async function sendUpdates(entity: Entity, updates: PendingMutation[]): Promise<ApiError | null> {
    const refusal = await sendWrite(updates, () => sender.sendUpdate(entity, updates));
    if (!refusal) return null;
    const namedUpdates = updates.filter(({ subject }) => subject in refusal.fields);
    await repository.refuse(namedUpdates.length > 0 ? namedUpdates : updates, refusal.code);
    return refusal;
  }

  // Each iteration prepares, acknowledges or refuses a mutation, so the loop ends.
  for (;;) {
    const { entity, mutations, waitingFields } = await database.runTransaction(async (reader) => {
      const stored = await sender.selectEntity(reader, key.entityId);
      return {
        entity: stored,
        mutations: await listEntityMutations(reader, key.entityId),
        waitingFields: (stored && (await sender.findWaitingFields?.(reader, stored))) ?? [],
      };
    });
    const sendable = mutations.filter(({ errorCode }) => errorCode === null);
    if (!entity) {
      const deletion = sendable.find(({ operation }) => operation === 'delete');
      return deletion && sendDeletion(deletion);
    }

    const creation = mutations.find(({ operation }) => operation === 'create');
    let refusal: ApiError | null;
    if (creation) {
      if (creation.errorCode !== null) return;
      const refusedFields = sender.optionalFields.filter((name) =>
        mutations.some(({ subject, errorCode }) => subject === name && errorCode !== null),
      );
      await repository.deferFields(key, pickColumns(entity, waitingFields), null);
      refusal = await sendCreation(entity, creation, [...waitingFields, ...refusedFields]);
    } else {
      const updates = sendable.filter(
        ({ operation, subject }) =>
          operation === 'update' && !waitingFields.some((name) => name === subject),
      );
      if (updates.length === 0) return;
      refusal = await sendUpdates(entity, updates);
    }
    if (refusal) await sender.handleRefusal?.(entity, refusal);
  }
}
