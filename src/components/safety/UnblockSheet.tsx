import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../api/socialTypes';
import { useUnblockUser } from '../../hooks/social/useSafety';
import { useRequestErrorMessage } from '../../hooks/useRequestErrorMessage';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function UnblockSheet({
  user,
  onClose,
}: {
  user: UserSummary;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const unblockUser = useUnblockUser();
  const errorMessage = useRequestErrorMessage(unblockUser.error);
  return (
    <ConfirmSheet
      isOpen
      icon="lock-open-outline"
      isDestructive={false}
      title={t('safety.blockedUsers.confirmation.title', { nickname: user.nickname })}
      message={t('safety.blockedUsers.confirmation.message')}
      confirmLabel={t('safety.blockedUsers.unblock')}
      isLoading={unblockUser.isPending}
      error={errorMessage}
      onClose={onClose}
      onConfirm={() => unblockUser.mutate(user.id, { onSuccess: onClose })}
    />
  );
}
