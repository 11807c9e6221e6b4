import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../api/socialTypes';
import { useDecideFollower } from '../../hooks/social/useFollows';
import { createUserTarget, useOpenSafetySheet } from '../../hooks/social/useSafetySheet';
import { useShowSnackbar } from '../../hooks/useSnackbar';
import { ActionSheet } from '../common/ActionSheet';

interface FollowerMenuProps {
  /** Null closes the menu. It stays mounted, so that it can report the result of a removal. */
  follower: UserSummary | null;
  onClose: () => void;
}

export function FollowerMenu({ follower, onClose }: FollowerMenuProps): ReactNode {
  const { t } = useTranslation();
  const decideFollower = useDecideFollower();
  const openSafetySheet = useOpenSafetySheet();
  const showSnackbar = useShowSnackbar();
  if (!follower) return null;

  const { nickname } = follower;
  const confirmRemoval = () =>
    showSnackbar({ message: t('social.followList.followerRemoved', { nickname }) });

  return (
    <ActionSheet
      isOpen
      title={nickname}
      onClose={onClose}
      actions={[
        {
          icon: 'flag-outline',
          label: t('safety.reportOrBlock'),
          onPress: () => openSafetySheet(createUserTarget(follower)),
        },
        {
          icon: 'person-remove-outline',
          label: t('social.followList.removeFollower'),
          description: t('social.followList.removeFollowerDescription'),
          isDestructive: true,
          onPress: () =>
            decideFollower.mutate(
              { user: follower, isAccepted: false },
              { onSuccess: confirmRemoval },
            ),
        },
      ]}
    />
  );
}
