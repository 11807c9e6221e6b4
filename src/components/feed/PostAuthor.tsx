import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PostCard } from '../../api/socialTypes';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { formatCarName } from '../../utils/formatCarName';
import { UserRow } from '../social/UserRow';

interface PostAuthorProps {
  post: PostCard;
  /** Controls at the trailing edge. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function PostAuthor({ post, ...rowProps }: PostAuthorProps): ReactNode {
  const { t } = useTranslation();
  const relativeTime = useRelativeTime(post.startedAt);
  const details = [
    relativeTime,
    post.car && formatCarName(post.car),
    post.source === 'imported' && t('drives.imported'),
  ];
  return (
    <UserRow
      user={post.author}
      subtitle={details.filter(Boolean).join(' · ')}
      avatarSize={36}
      {...rowProps}
    />
  );
}
