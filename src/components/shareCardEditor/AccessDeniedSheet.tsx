import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../hooks/useDevice';
import { reportBackgroundError } from '../../services/reportBackgroundError';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface AccessDeniedSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function AccessDeniedSheet({ isOpen, onClose }: AccessDeniedSheetProps): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();

  function openSettings() {
    onClose();
    links.openAppSettings().catch(reportBackgroundError);
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive={false}
      icon="images-outline"
      title={t('shareCard.denied.title')}
      message={t('shareCard.denied.message')}
      confirmLabel={t('shareCard.denied.confirm')}
      cancelLabel={t('common.notNow')}
      onConfirm={openSettings}
      onClose={onClose}
    />
  );
}
