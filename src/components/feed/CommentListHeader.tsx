import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostCard } from '../../api/socialTypes';
import type { CommentThread } from '../../hooks/social/useComments';
import { useEngagement } from '../../hooks/social/useEngagement';
import { spacing } from '../../theme/tokens';
import { SectionHeader } from '../common/SectionHeader';
import { StatusBanner } from '../common/StatusBanner';
import { PageFooter } from '../social/PageFooter';
import { UserRowPlaceholders } from '../social/UserRowPlaceholders';
import { PostSummaryCard } from './PostSummaryCard';

interface CommentListHeaderProps {
  post: PostCard;
  thread: CommentThread;
}

/** A failed load is a banner here, because the user's unsent comments still show below it. */
export function CommentListHeader({ post, thread }: CommentListHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { commentCount } = useEngagement(post);
  const { status, comments } = thread;

  return (
    <View style={styles.header}>
      <PostSummaryCard post={post} />
      {(status !== 'ready' || comments.length > 0) && (
        <SectionHeader
          variant="label"
          title={t('feed.card.commentCount', { count: commentCount })}
          style={styles.count}
        />
      )}
      {status === 'loading' && <UserRowPlaceholders />}
      {status === 'offline' && (
        <StatusBanner
          icon="cloud-offline-outline"
          title={t('common.offline.title')}
          message={t('feed.comments.offline')}
          style={styles.banner}
        />
      )}
      {status === 'error' && (
        <StatusBanner
          tone="error"
          title={t('feed.comments.error')}
          action={{ label: t('common.tryAgain'), onPress: () => void thread.refresh() }}
          style={styles.banner}
        />
      )}
      <PageFooter pagination={thread} loadMoreLabel={t('feed.comments.earlier')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  count: { marginBottom: 6 },
  banner: { marginVertical: spacing.sm },
});
