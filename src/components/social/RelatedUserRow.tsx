import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RelatedUser } from '../../api/socialTypes';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useAccountServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { FollowButton } from './FollowButton';
import { OptionsButton } from './OptionsButton';
import { UserOptionsButton } from './UserOptionsButton';
import { UserRow } from './UserRow';

interface RelatedUserRowProps {
  user: RelatedUser;
  /** Replaces the default action of the ellipsis, which opens the report and block sheet. */
  onOptionsPress?: () => void;
}

function describeRelation({ isFollower, isPublic }: RelatedUser) {
  if (isFollower) return 'followsYou';
  return isPublic ? 'public' : 'private';
}

export function RelatedUserRow({ user, onOptionsPress }: RelatedUserRowProps): ReactNode {
  const { t } = useTranslation();
  const { accountId } = useAccountServices();
  const isNarrow = useIsNarrowScreen();
  const avatarSize = isNarrow ? 36 : 44;
  if (user.id === accountId)
    return <UserRow user={user} avatarSize={avatarSize} subtitle={t('social.user.you')} />;

  const relation = describeRelation(user);
  return (
    <UserRow
      user={user}
      avatarSize={avatarSize}
      subtitle={t(`social.user.${relation}`)}
      subtitleIcon={relation === 'private' ? 'lock-closed' : undefined}
    >
      <FollowButton
        user={user}
        size="small"
        style={[styles.followButton, isNarrow && styles.narrowFollowButton]}
      />
      {onOptionsPress ? (
        <OptionsButton
          accessibilityLabel={t('social.user.options', { nickname: user.nickname })}
          onPress={onOptionsPress}
        />
      ) : (
        <UserOptionsButton user={user} />
      )}
    </UserRow>
  );
}

const styles = StyleSheet.create({
  followButton: { minWidth: 100, paddingHorizontal: spacing.md },
  narrowFollowButton: { minWidth: 84, paddingHorizontal: 10 },
});
