import { type ApiError, hasErrorCode, isRefusal } from '../../api/apiError';
import type { Database } from '../../db/database';
import {
  type EntityKey,
  listEntityMutations,
  type PendingMutation,
} from '../../db/pendingMutations';
import type { ColumnValues } from '../../db/statements';
import type { SyncRepository, WriteResult } from '../../db/syncRepository';
import { pickFields } from '../../utils/pickFields';
import type { EntitySender, FieldName } from './entitySender';

export interface PushContext {
  database: Database;
  repository: SyncRepository;
}

interface EntityPush<Entity> extends PushContext {
  sender: EntitySender<Entity>;
  key: EntityKey;
}

/** An entity and its mutations, read in one transaction. */
interface Snapshot<Entity> {
  entity: Entity;
  mutations: PendingMutation[];
  waitingFields: FieldName<Entity>[];
}

function readSnapshot<Entity>({ database, sender, key }: EntityPush<Entity>) {
  return database.runTransaction(async (reader): Promise<Snapshot<Entity> | null> => {
    const entity = await sender.selectEntity(reader, key.entityId);
    if (!entity) return null;
    const mutations = await listEntityMutations(reader, key.entityId);
    const waitingFields = (await sender.findWaitingFields?.(reader, entity)) ?? [];
    return { entity, mutations, waitingFields };
  });
}

async function sendDeletion<Entity>(push: EntityPush<Entity>): Promise<void> {
  const { database, repository, sender, key } = push;
  const deletions = (await listEntityMutations(database, key.entityId)).filter(
    ({ operation, errorCode }) => operation === 'delete' && errorCode === null,
  );
  if (deletions.length === 0) return;
  try {
    await sender.sendDelete(key.entityId);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (!hasErrorCode(error, 'gone', 'not_found')) return repository.refuse(deletions, error.code);
  }
  await repository.acknowledge(deletions);
}

/** Stores the outcome of a create or update, and resolves to its refusal, if any. */
async function settleWrite<Entity>(
  { repository, key }: EntityPush<Entity>,
  sent: PendingMutation[],
  request: Promise<WriteResult | 'readAgain'>,
): Promise<ApiError | null> {
  try {
    const result = await request;
    if (result !== 'readAgain') await repository.acknowledgeWrite(key, sent, result);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (error.code !== 'gone') return error;
    await repository.removeEntity(key);
  }
  return null;
}

/** Leaves out fields that are waiting or were refused; they stay pending as updates. */
async function sendCreation<Entity>(
  push: EntityPush<Entity>,
  { entity, mutations, waitingFields }: Snapshot<Entity>,
  creation: PendingMutation,
): Promise<void> {
  const { repository, sender, key } = push;
  const deferFields = (names: FieldName<Entity>[], errorCode: string | null) =>
    repository.deferFields(key, pickFields(entity, names) as ColumnValues, errorCode);
  const isRefused = (name: string) =>
    mutations.some(({ subject, errorCode }) => subject === name && errorCode !== null);

  if (waitingFields.length > 0) await deferFields(waitingFields, null);
  const omittedFields = [...waitingFields, ...sender.optionalFields.filter(isRefused)];
  const body = { ...entity, ...Object.fromEntries(omittedFields.map((name) => [name, null])) };
  const refusal = await settleWrite(push, [creation], sender.sendCreate(body));
  if (!refusal) return;

  const namedFields = sender.optionalFields.filter(
    (name) => name in refusal.fields && body[name] !== null,
  );
  if (namedFields.length > 0) await deferFields(namedFields, refusal.code);
  else await repository.refuse([creation], refusal.code);
  await sender.handleRefusal?.(entity, refusal);
}

async function sendUpdates<Entity>(
  push: EntityPush<Entity>,
  entity: Entity,
  updates: PendingMutation[],
): Promise<void> {
  const { repository, sender } = push;
  const refusal = await settleWrite(push, updates, sender.sendUpdate(entity, updates));
  if (!refusal) return;

  const namedUpdates = updates.filter(({ subject }) => subject in refusal.fields);
  await repository.refuse(namedUpdates.length > 0 ? namedUpdates : updates, refusal.code);
  await sender.handleRefusal?.(entity, refusal);
}

function listSendableUpdates<Entity>({ mutations, waitingFields }: Snapshot<Entity>) {
  return mutations.filter(
    ({ operation, subject, errorCode }) =>
      operation === 'update' &&
      errorCode === null &&
      !waitingFields.some((name) => name === subject),
  );
}

/**
 * Sends one entity's mutations: its deletion, or its creation and then its edited fields. A
 * refusal is stored on the mutation that caused it; a transient failure rejects.
 */
export async function pushEntity<Entity>(
  context: PushContext,
  sender: EntitySender<Entity>,
  key: EntityKey,
): Promise<void> {
  const push = { ...context, sender, key };
  // Each iteration prepares, acknowledges or refuses a mutation, so the loop ends.
  for (let snapshot = await readSnapshot(push); snapshot; snapshot = await readSnapshot(push)) {
    const creation = snapshot.mutations.find(({ operation }) => operation === 'create');
    const updates = listSendableUpdates(snapshot);
    if (creation?.errorCode === null) await sendCreation(push, snapshot, creation);
    else if (!creation && updates.length > 0) await sendUpdates(push, snapshot.entity, updates);
    else return;
  }
  await sendDeletion(push);
}
