import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FollowRequest } from '../../api/socialTypes';
import { useDecideFollower } from '../../hooks/social/useFollows';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { PillButton } from '../common/PillButton';
import { UserOptionsButton } from './UserOptionsButton';
import { UserRow } from './UserRow';

export function FollowRequestRow({ request }: { request: FollowRequest }): ReactNode {
  const { t } = useTranslation();
  const relativeTime = useRelativeTime(request.createdAt);
  const isNarrow = useIsNarrowScreen();
  const { mutate: decideFollower, isPending } = useDecideFollower();
  const { user } = request;
  const acceptProps = {
    accessibilityLabel: t('social.activity.acceptUser', { nickname: user.nickname }),
    isDisabled: isPending,
    onPress: () => decideFollower({ user, isAccepted: true }),
  };

  return (
    <UserRow user={user} subtitle={relativeTime} avatarSize={isNarrow ? 36 : 44} style={styles.row}>
      {isNarrow ? (
        <IconButton {...acceptProps} icon="checkmark" variant="accent" size={36} />
      ) : (
        <PillButton {...acceptProps} label={t('social.activity.accept')} size="small" />
      )}
      <IconButton
        icon="close"
        variant="filled"
        size={36}
        accessibilityLabel={t('social.activity.declineUser', { nickname: user.nickname })}
        isDisabled={isPending}
        onPress={() => decideFollower({ user, isAccepted: false })}
      />
      <UserOptionsButton user={user} />
    </UserRow>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.md } });
