import type { Page } from '../../../src/api/socialTypes';
import type { ServerState } from '../state';

/** The cursor is the id of the previous page's last item, so a new item does not shift pages. */
export function takePage<Item>(
  state: ServerState,
  items: Item[],
  query: { cursor?: string | null; limit?: number },
  getId: (item: Item) => string,
): Page<Item> {
  const startIndex = items.findIndex((item) => getId(item) === query.cursor) + 1;
  const endIndex = startIndex + (query.limit ?? state.social.pageSize);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? getId(items[endIndex - 1]) : null,
  };
}

export function getItemId({ id }: { id: string }): string {
  return id;
}
