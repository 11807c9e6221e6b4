import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCommentActions } from '../../hooks/social/useComments';
import { useFailureHaptic } from '../../hooks/social/useFailureHaptic';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import type { ThreadComment } from '../../services/social/commentThread';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { InlineMessage } from '../common/InlineMessage';
import { PressableScale } from '../common/PressableScale';
import { OptionsButton } from '../social/OptionsButton';
import { UserAvatar } from '../social/UserAvatar';
import { NotSentNotice } from './NotSentNotice';

interface CommentListItemProps {
  comment: ThreadComment;
  onOptionsPress: (comment: ThreadComment) => void;
}

function CommentStatus({ comment }: { comment: ThreadComment }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { delivery, errorCode, isHiddenByModerator } = comment;

  if (isHiddenByModerator) {
    return <InlineMessage icon="eye-off-outline" text={t('feed.card.hiddenByModerator')} />;
  }
  if (delivery === 'sending' && !isOnline) {
    return <InlineMessage icon="time-outline" text={t('feed.comments.waiting')} />;
  }
  if (delivery !== 'failed') return null;
  return (
    <>
      <NotSentNotice />
      {errorCode === 'blocked_term' && <InlineMessage text={t('feed.comments.blockedTerm')} />}
      {errorCode === 'not_found' && <InlineMessage text={t('feed.comments.driveUnavailable')} />}
    </>
  );
}

export const CommentListItem = memo(function CommentListItem({
  comment,
  onOptionsPress,
}: CommentListItemProps): ReactNode {
  const { t } = useTranslation();
  const relativeTime = useRelativeTime(comment.createdAt, 'short');
  const navigation = useNavigation();
  const { retryComment } = useCommentActions();
  const { author, body, delivery } = comment;
  useFailureHaptic(comment.id, delivery === 'failed');
  const content = (
    <>
      <View style={styles.titleLine}>
        <AppText variant="strong" numberOfLines={1} style={styles.nickname}>
          {author.nickname}
        </AppText>
        <AppText variant="caption" style={styles.time}>
          {relativeTime}
        </AppText>
      </View>
      <AppText selectable={delivery === 'sent'} color={delivery === 'sent' ? 'text' : 'mutedText'}>
        {body}
      </AppText>
      <View style={styles.status}>
        <CommentStatus comment={comment} />
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      <PressableScale
        accessibilityLabel={t('social.user.open', { nickname: author.nickname })}
        hitSlop={spacing.xs}
        onPress={() => navigation.navigate('UserProfile', { userId: author.id })}
      >
        <UserAvatar user={author} />
      </PressableScale>
      {delivery === 'failed' ? (
        <PressableScale onPress={() => retryComment(comment)} style={styles.content}>
          {content}
        </PressableScale>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      <OptionsButton
        accessibilityLabel={t('feed.comments.options', { nickname: author.nickname })}
        onPress={() => onOptionsPress(comment)}
        style={styles.options}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: 10 },
  content: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  nickname: { flexShrink: 1 },
  time: { flexShrink: 0 },
  status: { gap: 2, paddingTop: spacing.xs },
  options: { marginTop: -10, marginLeft: -spacing.md },
});
