import type { ReactNode } from 'react';

import type { UserSummary } from '../../api/socialTypes';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { Avatar } from '../common/Avatar';

export function UserAvatar({ user, size }: { user: UserSummary; size?: number }): ReactNode {
  const resolveMediaUrl = useMediaUrl();
  return (
    <Avatar
      userId={user.id}
      nickname={user.nickname}
      uri={resolveMediaUrl(user.avatarUrl)}
      size={size}
    />
  );
}
