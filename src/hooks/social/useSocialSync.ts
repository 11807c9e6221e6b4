import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Unsubscribe } from '../../platform/subscription';
import type { AccountServices } from '../../services/account/createAccountServices';
import { reportBackgroundError } from '../../services/reportBackgroundError';
import { useAccountServices } from '../useServices';
import { persistFeed, persistFollowCounts } from './persistedQueries';
import { socialKeys } from './socialKeys';

function refetchSocialQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: socialKeys.all });
}

function subscribeToSocket(queryClient: QueryClient, { social, drives }: AccountServices) {
  async function refetchActivityOfOwnDrive(driveId: string): Promise<void> {
    if ((await drives.getDrive(driveId)) === null) return;
    await queryClient.invalidateQueries({ queryKey: socialKeys.notifications });
  }

  return social.liveUpdates.subscribe({
    onReconnect: () => refetchSocialQueries(queryClient),
    onInteraction: (driveId) =>
      void refetchActivityOfOwnDrive(driveId).catch(reportBackgroundError),
  });
}

/** The user's own drives, cars and profile appear in the feed too, as the server has them. */
function subscribeToOwnChanges(queryClient: QueryClient, account: AccountServices): Unsubscribe[] {
  let hasChanges = false;
  return [
    account.profile.store.subscribe(() => refetchSocialQueries(queryClient)),
    account.database.subscribe(({ topics }) => {
      hasChanges ||= topics.has('drives') || topics.has('cars');
    }),
    account.sync.store.subscribe((state, previousState) => {
      if (!hasChanges || state.isSyncing || !previousState.isSyncing) return;
      hasChanges = false;
      refetchSocialQueries(queryClient);
    }),
  ];
}

/** Keeps the cached social screens current and stored. Mount it once for the signed-in account. */
export function useSocialSync(): void {
  const account = useAccountServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const unsubscribes = [
      persistFeed(queryClient, account.storage, account.social.engagement),
      persistFollowCounts(queryClient, account.storage),
      subscribeToSocket(queryClient, account),
      ...subscribeToOwnChanges(queryClient, account),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [account, queryClient]);
}
