import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { PostCard } from '../../api/socialTypes';
import type { KeyValueStorage } from '../../platform/storage';
import type { Unsubscribe } from '../../platform/subscription';
import {
  type EngagementStore,
  selectConfirmedEngagement,
} from '../../services/social/engagementStore';
import { type PagedData, takePages } from './pagedData';
import { socialKeys } from './socialKeys';

/** 40 cards. Android's AsyncStorage holds 6 MB in total, and the outbox shares it. */
export const MAX_CACHED_FEED_PAGE_COUNT = 2;

interface PersistenceOptions<Data> {
  queryKey: QueryKey;
  /** Ends in a version. Change it with the shape of the data: old entries are then never read. */
  storageKey: string;
  selectStoredData?(data: Data): Data;
  /** Reports changes, other than the query's own, that affect `selectStoredData`. */
  subscribe?(listener: () => void): Unsubscribe;
}

/** Restores one query from `storage` as stale data, then writes each change to it back. */
function persistQuery<Data>(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  { queryKey, storageKey, selectStoredData, subscribe }: PersistenceOptions<Data>,
): Unsubscribe {
  const queryHash = hashKey(queryKey);
  let storedJson: string | null = null;

  async function restoreData(): Promise<void> {
    const json = await storage.getItem(storageKey);
    if (json === null || queryClient.getQueryData(queryKey) !== undefined) return;
    storedJson = json;
    queryClient.setQueryData<Data>(queryKey, JSON.parse(json), { updatedAt: 0 });
  }

  async function storeData(): Promise<void> {
    const data = queryClient.getQueryData<Data>(queryKey);
    if (data === undefined) return;
    const json = JSON.stringify(selectStoredData ? selectStoredData(data) : data);
    if (json === storedJson) return;
    storedJson = json;
    await storage.setItem(storageKey, json);
  }

  // The server has all of this data, so a failed read or write only costs the offline copy.
  const forgetStoredData = () => {
    storedJson = null;
  };
  const handleChange = () => void storeData().catch(forgetStoredData);

  // The restored data must outlive the wait for its screen to be opened.
  queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  restoreData().catch(forgetStoredData);

  const unsubscribeFromSource = subscribe?.(handleChange);
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.query.queryHash === queryHash) handleChange();
  });
  return () => {
    unsubscribeFromSource?.();
    unsubscribeFromCache();
  };
}

export function persistFeed(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  { store }: EngagementStore,
): Unsubscribe {
  const applyEngagement = (post: PostCard): PostCard => ({
    ...post,
    ...selectConfirmedEngagement(store.getState(), post),
  });

  return persistQuery<PagedData<PostCard>>(queryClient, storage, {
    queryKey: socialKeys.feed,
    storageKey: 'cache/feed/v1',
    subscribe: store.subscribe,
    selectStoredData(data) {
      const { pages, pageParams } = takePages(data, MAX_CACHED_FEED_PAGE_COUNT);
      return {
        pages: pages.map((page) => ({ ...page, items: page.items.map(applyEngagement) })),
        pageParams,
      };
    },
  });
}

export function persistFollowCounts(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Unsubscribe {
  return persistQuery(queryClient, storage, {
    queryKey: socialKeys.ownFollowCounts,
    storageKey: 'cache/followCounts/v1',
  });
}
