import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/useMe';
import { useSignOut, useUnsentItemCount } from '../../hooks/useSession';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps): ReactNode {
  const { t } = useTranslation();
  const { email } = useMe();
  const count = useUnsentItemCount();
  const signOut = useSignOut();

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      onConfirm={() => signOut.mutate()}
      icon={count > 0 ? 'cloud-offline-outline' : 'log-out-outline'}
      title={t('settings.signOut.title')}
      message={
        count > 0
          ? t('settings.signOut.unsent', { count })
          : t('settings.signOut.message', { email })
      }
      confirmLabel={t('settings.signOut.label')}
      cancelLabel={t('settings.signOut.cancel')}
      isDestructive={count > 0}
      isLoading={signOut.isPending}
    />
  );
}
