import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Page, PageRequest } from '../../api/socialTypes';
import { type RemoteState, useRemoteState } from './useRemoteQuery';

export interface Pagination {
  hasMore: boolean;
  isLoadingMore: boolean;
  hasLoadMoreFailed: boolean;
  loadMore(): void;
}

export interface PagedList<Item, ItemPage = Page<Item>> extends RemoteState, Pagination {
  items: Item[];
  firstPage: ItemPage | undefined;
}

interface PagedQueryOptions<ItemPage> {
  queryKey: QueryKey;
  loadPage(request: PageRequest): Promise<ItemPage>;
  isEnabled?: boolean;
  /** Shows the previous key's items while a new key loads. */
  keepsPreviousItems?: boolean;
  /** Overrides how long a response counts as fresh. */
  staleTime?: number;
  /** Overrides how long the list stays cached after its last screen closes. */
  gcTime?: number;
}

export function usePagedQuery<ItemPage extends Page<unknown>>({
  queryKey,
  loadPage,
  isEnabled = true,
  keepsPreviousItems = false,
  ...options
}: PagedQueryOptions<ItemPage>): PagedList<ItemPage['items'][number], ItemPage> {
  const query = useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam, signal }) => loadPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
  });
  const state = useRemoteState(queryKey, query);
  const pages = state.status === 'ready' ? query.data?.pages : undefined;

  // By default `fetchNextPage` cancels a refetch, which would leave the earlier pages stale.
  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    ...state,
    items: useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]),
    firstPage: pages?.[0],
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    hasLoadMoreFailed: query.isFetchNextPageError,
    loadMore: () => void loadNextPage(),
  };
}
