import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostCard } from '../../api/socialTypes';
import { useCommentThread } from '../../hooks/social/useComments';
import { SectionHeader } from '../common/SectionHeader';
import { CommentListItem } from './CommentListItem';
import { useCommentOptions } from './useCommentOptions';

const PREVIEW_COMMENT_COUNT = 3;

/** The latest comments, with a link to all of them. Renders nothing while there are none. */
export function PostCommentPreview({ post }: { post: PostCard }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { comments } = useCommentThread(post.id);
  const { openOptions, sheets } = useCommentOptions(post.author.id);
  const openComments = () => navigation.navigate('Comments', { driveId: post.id });

  return (
    <>
      {comments.length > 0 && (
        <SectionHeader
          title={t('feed.comments.title')}
          action={{ label: t('feed.post.allComments'), onPress: openComments }}
        />
      )}
      {comments.slice(-PREVIEW_COMMENT_COUNT).map((comment) => (
        <CommentListItem key={comment.id} comment={comment} onOptionsPress={openOptions} />
      ))}
      {sheets}
    </>
  );
}
