import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '../../platform/billing';
import { Numeral } from '../common/Numeral';
import { OptionRow } from '../common/OptionRow';

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ product, isSelected, onPress }: PlanOptionProps): ReactNode {
  const { t } = useTranslation();
  const { period, trialDayCount: dayCount } = product;

  return (
    <OptionRow
      title={t(`pro.plan.${period}`)}
      description={t(`pro.billing.${period}`, { monthlyPrice: product.displayMonthlyPrice })}
      badge={dayCount > 0 ? t('pro.trialBadge', { dayCount }) : undefined}
      badgeTone="accent"
      trailing={<Numeral value={product.displayPrice} size={20} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
