import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../hooks/useDevice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMe } from '../../hooks/useMe';
import { useRequestErrorMessage } from '../../hooks/useRequestErrorMessage';
import { useDeleteAccount } from '../../hooks/useSession';
import { AppText } from '../common/AppText';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { MenuRow } from '../common/MenuRow';
import { TextLink } from '../common/TextLink';

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const { billing, links } = useDevice();
  const hasSubscribed = useMe().proExpiresAt !== null;
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const deleteAccount = useDeleteAccount();
  const errorMessage = useRequestErrorMessage(deleteAccount.error);

  return (
    <>
      <MenuRow
        isDestructive
        icon="trash-outline"
        label={t('settings.deleteAccount.label')}
        onPress={() => {
          deleteAccount.reset();
          setIsOpen(true);
        }}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onConfirm={() => deleteAccount.mutate()}
        icon="trash-outline"
        title={t('settings.deleteAccount.title')}
        message={t('settings.deleteAccount.message')}
        confirmLabel={t('settings.deleteAccount.confirm')}
        cancelLabel={t('settings.deleteAccount.cancel')}
        isLoading={deleteAccount.isPending}
        error={isOnline ? errorMessage : t('settings.deleteAccount.offline')}
      >
        <AppText variant="caption" align="center">
          {t('settings.deleteAccount.billing')}
        </AppText>
        {billing && hasSubscribed && (
          <TextLink
            label={t('pro.subscription.manage')}
            onPress={() => links.openUrl(billing.managementUrl)}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
