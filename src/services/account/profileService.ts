import { createStore, type StoreApi } from 'zustand/vanilla';

import { getMe, type ProfileChanges, updateMe } from '../../api/me';
import type { Me } from '../../api/types';
import { createAccountRepository } from '../../db/accountRepository';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { type Entitlements, getEntitlements } from '../entitlements/entitlements';
import type { AccountScope } from './accountScope';
import { createBackgroundTask } from './backgroundTask';

export interface ProfileService {
  store: StoreApi<{ me: Me }>;
  getMe(): Me;
  getEntitlements(): Entitlements;
  refresh(): Promise<Me>;
  /** Needs a connection. */
  update(changes: ProfileChanges): Promise<Me>;
}

/** Keeps the profile in SQLite for offline launches, and refreshes it whenever the app resumes. */
export function createProfileService(scope: AccountScope, cachedMe: Me): ProfileService {
  const { api, database, device } = scope;
  const accounts = createAccountRepository(database);
  const store = createStore(() => ({ me: cachedMe }));
  const enqueueJob = createSerialQueue();

  // Requests are serial, so a slow refresh cannot overwrite a later update.
  function loadProfile(sendRequest: () => Promise<Me>): Promise<Me> {
    return enqueueJob(async () => {
      const me = await sendRequest();
      if (JSON.stringify(me) !== JSON.stringify(store.getState().me)) {
        await accounts.storeProfile(me);
        store.setState({ me });
      }
      return me;
    });
  }

  const refresh = (): Promise<Me> => loadProfile(() => getMe(api));
  const requestRefresh = createBackgroundTask(scope, async () => {
    await refresh();
  });
  scope.subscribeToAccountEvents((event) => {
    if (event === 'suspended' && store.getState().me.suspensionReason === null) {
      void requestRefresh();
    }
  });
  void requestRefresh();

  return {
    store,
    refresh,
    getMe: () => store.getState().me,
    getEntitlements: () => getEntitlements(store.getState().me, device.clock.getTimeMs()),
    update: (changes) => loadProfile(() => updateMe(api, changes)),
  };
}
