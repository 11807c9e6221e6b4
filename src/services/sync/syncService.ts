import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSyncRepository } from '../../db/syncRepository';
import type { AccountScope } from '../account/accountScope';
import { createBackgroundTask } from '../account/backgroundTask';
import type { ProfileService } from '../account/profileService';
import { reportBackgroundError } from '../reportBackgroundError';
import { pullChanges, type RestoreProgress } from './pullChanges';
import { pushChanges } from './pushChanges';

export interface SyncStatus {
  isSyncing: boolean;
  /** Whether the last pass had a transient failure. It is retried with backoff. */
  hasFailed: boolean;
  /** Whether the last pass pulled to the end, even if an upload failed. */
  hasPulled: boolean;
  /** False until this phone has pulled the whole account once: an empty list proves nothing. */
  isRestored: boolean;
  /** Set from the first page of a restore until the last. */
  restoreProgress: RestoreProgress | null;
}

export interface SyncService {
  store: StoreApi<SyncStatus>;
  /** Pushes, then pulls. Resolves when the pass has ended, whether or not it succeeded. */
  synchronize(): Promise<void>;
  /** Also sends the entity's refused changes again. */
  retryItem(entityId: string): Promise<void>;
  countUnsentEntities(): Promise<number>;
}

export function createSyncService(scope: AccountScope, profile: ProfileService): SyncService {
  const { api, database, accountId } = scope;
  const repository = createSyncRepository(database, accountId);
  const store = createStore<SyncStatus>(() => ({
    isSyncing: false,
    hasFailed: false,
    hasPulled: false,
    isRestored: true,
    restoreProgress: null,
  }));

  // Push and pull never overlap, so a page cannot be older than an acknowledged write.
  const synchronize = createBackgroundTask(scope, async () => {
    store.setState({ isSyncing: true });
    let hasPulled = false;
    let hasFailed = true;
    try {
      const failures = await pushChanges(scope, repository);
      await pullChanges(api, repository, (restoreProgress) => store.setState({ restoreProgress }));
      hasPulled = true;
      store.setState({ isRestored: true, restoreProgress: null });
      if (failures.length > 0) throw failures[0];
      hasFailed = false;
    } finally {
      store.setState({ isSyncing: false, hasPulled, hasFailed });
    }
  });

  scope.addCleanup(
    database.subscribe(({ topics }) => {
      if (topics.has('localEdits')) void synchronize();
    }),
  );

  // Pro lifts the car limit and allows roads, so what was refused can now succeed.
  scope.addCleanup(
    profile.store.subscribe(({ me }, previous) => {
      if (me.proExpiresAt !== previous.me.proExpiresAt && profile.getEntitlements().isPro) {
        repository.clearRefusals().catch(reportBackgroundError);
      }
    }),
  );

  repository
    .getPullState()
    .then(({ isRestored }) => store.setState({ isRestored }))
    .catch(reportBackgroundError);
  void synchronize();

  return {
    store,
    synchronize,
    countUnsentEntities: repository.countUnsentEntities,

    async retryItem(entityId) {
      await repository.clearRefusals(entityId);
      await synchronize();
    },
  };
}
