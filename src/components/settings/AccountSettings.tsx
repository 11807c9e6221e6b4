import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/useMe';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';
import { DeleteAccountRow } from './DeleteAccountRow';
import { SignOutSheet } from './SignOutSheet';

export function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const { email } = useMe();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <MenuRow
          icon="log-out-outline"
          label={t('settings.signOut.label')}
          description={email}
          onPress={() => setIsSignOutOpen(true)}
        />
        <DeleteAccountRow />
      </RowGroup>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </>
  );
}
