import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { RelatedUser } from '../../api/socialTypes';
import { useChangeFollow } from '../../hooks/social/useFollows';
import { useDevice } from '../../hooks/useDevice';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { PillButton } from '../common/PillButton';

const VARIANTS = { none: 'primary', pending: 'outline', accepted: 'secondary' } as const;

interface FollowButtonProps {
  user: RelatedUser;
  size: 'small' | 'medium';
  style?: StyleProp<ViewStyle>;
}

/** Follows, cancels a request or unfollows. It asks first when following again needs approval. */
export function FollowButton({ user, size, style }: FollowButtonProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const changeFollow = useChangeFollow();
  // A copy, because a recycled list row can receive another user while the sheet is open.
  const [confirmedUser, setConfirmedUser] = useState<RelatedUser | null>(null);
  const { followStatus, nickname } = user;
  const isFollowBack = size === 'medium' && followStatus === 'none' && user.isFollower;

  function handlePress() {
    haptics.playFeedback('light');
    if (followStatus === 'accepted' && !user.isPublic) setConfirmedUser(user);
    else changeFollow.mutate({ user, isFollowing: followStatus === 'none' });
  }

  return (
    <>
      <PillButton
        label={t(`social.follow.${isFollowBack ? 'back' : followStatus}`)}
        accessibilityLabel={t(`social.follow.action.${followStatus}`, { nickname })}
        variant={VARIANTS[followStatus]}
        size={size}
        onPress={handlePress}
        style={style}
      />
      {confirmedUser && (
        <ConfirmSheet
          isOpen
          icon="person-remove-outline"
          title={t('social.follow.unfollowConfirmation.title', {
            nickname: confirmedUser.nickname,
          })}
          message={t('social.follow.unfollowConfirmation.message')}
          confirmLabel={t('social.follow.unfollowConfirmation.confirm')}
          onClose={() => setConfirmedUser(null)}
          onConfirm={() => {
            setConfirmedUser(null);
            changeFollow.mutate({ user: confirmedUser, isFollowing: false });
          }}
        />
      )}
    </>
  );
}
