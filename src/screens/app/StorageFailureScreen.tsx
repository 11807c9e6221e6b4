import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '../../components/common/ErrorView';
import { Screen } from '../../components/common/Screen';
import { useSession } from '../../hooks/useSession';

export function StorageFailureScreen(): ReactNode {
  const { t } = useTranslation();
  const { restore } = useSession();

  return (
    <Screen>
      <ErrorView
        title={t('app.storageFailure.title')}
        message={t('app.storageFailure.message')}
        onRetry={() => void restore()}
      />
    </Screen>
  );
}
