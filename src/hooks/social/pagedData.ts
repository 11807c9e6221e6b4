import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Page } from '../../api/socialTypes';

export type PagedData<Item> = InfiniteData<Page<Item>, string | null>;

/** Rewrites each page of every cached list whose key starts with `queryKey`. */
export function updateCachedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[]) => Item[],
): void {
  queryClient.setQueriesData<PagedData<Item>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
      },
  );
}

export function removeCachedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  isRemoved: (item: Item) => boolean,
): void {
  updateCachedItems<Item>(queryClient, queryKey, (items) =>
    items.filter((item) => !isRemoved(item)),
  );
}

export function takePages<Item>(data: PagedData<Item>, pageCount: number): PagedData<Item> {
  return { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) };
}
