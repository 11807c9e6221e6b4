import { isAffectingAllRequests } from '../../api/apiError';
import type { EntityKey } from '../../db/pendingMutations';
import type { SyncRepository } from '../../db/syncRepository';
import type { AccountScope } from '../account/accountScope';
import { createCarSender } from './carSender';
import { createDriveSender } from './driveSender';
import { pushEntity } from './pushEntity';
import { pushRoadRuns } from './pushRoadRuns';
import { createRoadSender } from './roadSender';

/**
 * Dependency order, except that edits and deletions of uploaded drives go first: making a drive
 * private must not wait for uploads. A `carId` that they cannot send yet follows its car.
 */
async function listPushOrder(repository: SyncRepository): Promise<EntityKey[]> {
  const drives = await repository.listPendingEntities('drive');
  return [
    ...drives.filter(({ isNew }) => !isNew),
    ...(await repository.listPendingEntities('car')),
    ...drives,
    ...(await repository.listPendingEntities('road')),
  ];
}

/**
 * Sends every pending mutation once and resolves to the transient failures. It stops at a failure
 * that the remaining uploads would share.
 */
export async function pushChanges(
  scope: AccountScope,
  repository: SyncRepository,
): Promise<unknown[]> {
  const context = { database: scope.database, repository };
  const failuresByEntityId = new Map<string, unknown>();

  async function pushKey(key: EntityKey): Promise<void> {
    if (key.entityType === 'car') return pushEntity(context, createCarSender(scope), key);
    if (key.entityType === 'drive') return pushEntity(context, createDriveSender(scope), key);
    await pushEntity(context, createRoadSender(scope), key);
    await pushRoadRuns(context, scope.api, key);
  }

  let isOrderStale = true;
  const unsubscribe = scope.database.subscribe(({ topics }) => {
    if (topics.has('localEdits')) isOrderStale = true;
  });
  try {
    while (isOrderStale) {
      isOrderStale = false;
      for (const key of await listPushOrder(repository)) {
        if (isOrderStale) break;
        if (failuresByEntityId.has(key.entityId)) continue;
        try {
          await pushKey(key);
        } catch (error) {
          if (isAffectingAllRequests(error)) return [error];
          failuresByEntityId.set(key.entityId, error);
        }
      }
    }
  } finally {
    unsubscribe();
  }
  return [...failuresByEntityId.values()];
}
