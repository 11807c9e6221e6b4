import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubscriptionState } from '../../services/subscription/subscriptionService';
import { InlineMessage } from '../common/InlineMessage';
import { StatusBanner } from '../common/StatusBanner';

export function PurchaseStatus({
  isChecking,
  notice,
}: Pick<SubscriptionState, 'isChecking' | 'notice'>): ReactNode {
  const { t } = useTranslation();

  if (isChecking) {
    return (
      <StatusBanner
        tone="info"
        icon="hourglass-outline"
        title={t('pro.checking.title')}
        message={t('pro.checking.message')}
      />
    );
  }
  if (!notice) return null;
  const isFailure = notice !== 'cancelled' && notice !== 'nothingToRestore';
  return <InlineMessage tone={isFailure ? 'error' : 'muted'} text={t(`pro.notice.${notice}`)} />;
}
