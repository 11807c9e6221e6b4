import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProducts } from '../../hooks/useSubscription';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { PillButton } from '../common/PillButton';
import { StatusBanner } from '../common/StatusBanner';
import { PlanOption } from './PlanOption';

interface PlanPickerProps {
  isBusy: boolean;
  onPurchase: (productId: string) => void;
}

export function PlanPicker({ isBusy, onPurchase }: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const { data: products = [], isPending, refetch } = useProducts();
  const [period, setPeriod] = useState('annual');
  const product = products.find((candidate) => candidate.period === period) ?? products.at(0);

  if (isPending) {
    return (
      <View accessible accessibilityLabel={t('common.loading')} style={styles.list}>
        <LoadingPlaceholder height={62} radius={radii.option} />
        <LoadingPlaceholder height={62} radius={radii.option} />
      </View>
    );
  }
  if (!product) {
    return (
      <StatusBanner
        title={t('pro.productsFailed.title')}
        message={t('pro.productsFailed.message')}
        action={{ label: t('common.tryAgain'), onPress: () => void refetch() }}
      />
    );
  }

  const dayCount = product.trialDayCount;
  const price = t(`pro.price.${product.period}`, { price: product.displayPrice });
  return (
    <View style={styles.list}>
      {products.map((option) => (
        <PlanOption
          key={option.id}
          product={option}
          isSelected={option === product}
          onPress={() => setPeriod(option.period)}
        />
      ))}
      <PillButton
        label={dayCount > 0 ? t('pro.startTrial', { dayCount }) : t('pro.subscribe')}
        isLoading={isBusy}
        onPress={() => onPurchase(product.id)}
        style={styles.button}
      />
      <AppText variant="caption" align="center">
        {t(dayCount > 0 ? 'pro.trialTerms' : 'pro.terms', { price })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  button: { marginTop: spacing.md },
});
