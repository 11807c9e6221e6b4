import { isRefusal } from '../../api/apiError';
import type { ApiClient } from '../../api/client';
import { putRoadRuns } from '../../api/roads';
import { type EntityKey, hasPendingCreation } from '../../db/pendingMutations';
import { createRoadRepository } from '../../db/roadRepository';
import type { PushContext } from './pushEntity';

const MAX_BATCH_SIZE = 200;

/** Sends a road's new runs. Those of a drive that the server does not have yet stay pending. */
export async function pushRoadRuns(
  { database, repository }: PushContext,
  api: ApiClient,
  key: EntityKey,
): Promise<void> {
  if (await hasPendingCreation(database, key.entityId)) return;
  const mutations = await repository.listSendableRunMutations(key.entityId);
  if (mutations.length === 0) return;

  const driveIds = new Set(mutations.map(({ subject }) => subject));
  const runs = (await createRoadRepository(database, key.accountId).listRunsOfRoad(key.entityId))
    .filter(({ driveId }) => driveIds.has(driveId))
    .map(({ roadId, ...run }) => run);
  try {
    for (let start = 0; start < runs.length; start += MAX_BATCH_SIZE) {
      await putRoadRuns(api, key.entityId, runs.slice(start, start + MAX_BATCH_SIZE));
    }
    await repository.acknowledge(mutations);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (error.code === 'gone') await repository.removeEntity(key);
    else await repository.refuse(mutations, error.code);
  }
}
