import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DiscardSheet } from '../../components/common/DiscardSheet';
import { EmptyView } from '../../components/common/EmptyView';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { CommentComposer } from '../../components/feed/CommentComposer';
import { CommentListHeader } from '../../components/feed/CommentListHeader';
import { CommentListItem } from '../../components/feed/CommentListItem';
import { RefusedComments } from '../../components/feed/RefusedComments';
import { useCommentOptions } from '../../components/feed/useCommentOptions';
import { RemoteFallback } from '../../components/social/RemoteFallback';
import { useRefreshControl } from '../../components/social/useRefreshControl';
import { useCommentActions, useCommentThread } from '../../hooks/social/useComments';
import { usePost } from '../../hooks/social/usePosts';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import type { ThreadComment } from '../../services/social/commentThread';
import { spacing } from '../../theme/tokens';

export function CommentsScreen({ route }: ScreenProps<'Comments'>): ReactNode {
  const { driveId, isComposing = false } = route.params;
  const { t } = useTranslation();
  const { card, ...postState } = usePost(driveId);
  const thread = useCommentThread(driveId);
  const refreshControl = useRefreshControl(thread);
  const { addComment } = useCommentActions();
  const [draft, setDraft] = useState('');
  const [sendCount, setSendCount] = useState(0);
  const listRef = useRef<FlashListRef<ThreadComment>>(null);
  const guard = useDiscardGuard(draft.trim() !== '');
  const appendToDraft = (body: string) => setDraft((text) => (text ? `${text}\n${body}` : body));
  const { openOptions, sheets } = useCommentOptions(card?.author.id, appendToDraft);
  const isAvailable = card !== undefined && thread.status !== 'unavailable';

  useEffect(() => {
    if (sendCount > 0) listRef.current?.scrollToEnd();
  }, [sendCount]);

  async function sendDraft() {
    if (!card) return;
    setDraft('');
    if (await addComment(card, draft)) setSendCount((count) => count + 1);
    else appendToDraft(draft);
  }

  return (
    <Screen
      isScrollable={false}
      header={<NavigationBar title={t('feed.comments.title')} />}
      footer={
        isAvailable && (
          <CommentComposer
            value={draft}
            onChange={setDraft}
            onSend={sendDraft}
            autoFocus={isComposing}
          />
        )
      }
    >
      {isAvailable ? (
        <FlashList
          ref={listRef}
          data={thread.comments}
          keyExtractor={(comment) => comment.id}
          renderItem={({ item }) => <CommentListItem comment={item} onOptionsPress={openOptions} />}
          ListHeaderComponent={<CommentListHeader post={card} thread={thread} />}
          ListEmptyComponent={
            thread.status === 'ready' ? (
              <EmptyView
                icon="chatbubble-outline"
                title={t('feed.comments.empty.title')}
                message={t('feed.comments.empty.message')}
                style={styles.empty}
              />
            ) : null
          }
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      ) : (
        <RemoteFallback
          state={card ? thread : postState}
          errorTitle={t('feed.comments.error')}
          unavailable={t('feed.post.unavailable', { returnObjects: true })}
        />
      )}
      {!isAvailable && (
        <RefusedComments
          comments={thread.comments.filter(({ errorCode }) => errorCode !== null)}
          style={styles.list}
        />
      )}
      {sheets}
      <DiscardSheet {...guard.sheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  empty: { paddingTop: spacing.huge * 2 },
});
