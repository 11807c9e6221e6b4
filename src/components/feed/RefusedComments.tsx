import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { ThreadComment } from '../../services/social/commentThread';
import { SectionHeader } from '../common/SectionHeader';
import { CommentListItem } from './CommentListItem';
import { useCommentOptions } from './useCommentOptions';

interface RefusedCommentsProps {
  comments: ThreadComment[];
  style?: StyleProp<ViewStyle>;
}

/** Keeps refused comments in reach when their drive, and so their thread, is gone. */
export function RefusedComments({ comments, style }: RefusedCommentsProps): ReactNode {
  const { t } = useTranslation();
  const { openOptions, sheets } = useCommentOptions();
  if (comments.length === 0) return null;

  return (
    <View style={style}>
      <SectionHeader variant="label" title={t('feed.comments.refused')} />
      {comments.map((comment) => (
        <CommentListItem key={comment.id} comment={comment} onOptionsPress={openOptions} />
      ))}
      {sheets}
    </View>
  );
}
