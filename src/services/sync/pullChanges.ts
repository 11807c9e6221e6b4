import type { ApiClient } from '../../api/client';
import { getChanges } from '../../api/sync';
import type { SyncRepository } from '../../db/syncRepository';

/** Counts cars, drives, roads and runs. */
export interface RestoreProgress {
  restoredCount: number;
  totalCount: number;
}

/** Applies the server's changes page by page. Reports progress only on a phone's first pull. */
export async function pullChanges(
  api: ApiClient,
  repository: SyncRepository,
  onRestoreProgress: (progress: RestoreProgress) => void,
): Promise<void> {
  const { cursor: storedCursor, isRestored } = await repository.getPullState();
  let cursor = storedCursor;
  let restoredCount = 0;

  for (let hasMore = true; hasMore;) {
    const page = await getChanges(api, cursor);
    ({ cursor, hasMore } = page);
    const { cars, drives, roads, roadRuns } = page;
    const deletedIds = {
      car: page.deletedCarIds,
      drive: page.deletedDriveIds,
      road: page.deletedRoadIds,
    };
    await repository.applyPage({ cars, drives, roads, roadRuns, deletedIds }, cursor, !hasMore);

    restoredCount += cars.length + drives.length + roads.length + roadRuns.length;
    if (!isRestored && hasMore) {
      onRestoreProgress({ restoredCount, totalCount: restoredCount + page.remainingCount });
    }
  }
}
