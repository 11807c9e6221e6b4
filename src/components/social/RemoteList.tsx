import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Pagination } from '../../hooks/social/usePagedQuery';
import type { RemoteState } from '../../hooks/social/useRemoteQuery';
import { spacing } from '../../theme/tokens';
import { Divider } from '../common/Divider';
import { PageFooter } from './PageFooter';
import { RemoteFallback, type RemoteFallbackProps } from './RemoteFallback';
import { useRefreshControl } from './useRefreshControl';

type ForwardedProps<Item> = Pick<
  FlashListProps<Item>,
  | 'renderItem'
  | 'keyExtractor'
  | 'ItemSeparatorComponent'
  | 'ListHeaderComponent'
  | 'maintainVisibleContentPosition'
  | 'onScroll'
>;

interface RemoteListProps<Item> extends ForwardedProps<Item>, Omit<RemoteFallbackProps, 'state'> {
  list: RemoteState & Pagination & { items: Item[] };
  /** Replaces the whole list when it has no items. Null keeps the header. */
  empty: ReactElement | null;
  /** Follows the last page. */
  endOfList?: ReactElement;
  listRef?: Ref<FlashListRef<Item>>;
}

/** A paged list from the server, with pull to refresh and its loading, error and empty states. */
export function RemoteList<Item>({
  list,
  empty,
  endOfList,
  errorTitle,
  unavailable,
  placeholder,
  listRef,
  ...listProps
}: RemoteListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(list);

  if (list.status !== 'ready') {
    return <RemoteFallback state={list} {...{ errorTitle, unavailable, placeholder }} />;
  }
  if (list.items.length === 0 && !list.hasMore && empty) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.emptyContent}
      >
        {empty}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={list.items}
      ItemSeparatorComponent={RowSeparator}
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
      ListFooterComponent={list.hasMore ? <PageFooter pagination={list} /> : endOfList}
      onEndReached={list.hasLoadMoreFailed ? undefined : list.loadMore}
      onEndReachedThreshold={1.5}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function RowSeparator() {
  return <Divider />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  emptyContent: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
