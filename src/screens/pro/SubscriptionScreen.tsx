import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { InlineMessage } from '../../components/common/InlineMessage';
import { NavigationBar } from '../../components/common/NavigationBar';
import { PillButton } from '../../components/common/PillButton';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ProBenefits } from '../../components/pro/ProBenefits';
import { PurchaseStatus } from '../../components/pro/PurchaseStatus';
import { useDevice } from '../../hooks/useDevice';
import { useFormatters } from '../../hooks/useFormatters';
import { useMe } from '../../hooks/useMe';
import { useCurrentPlan, useSubscription } from '../../hooks/useSubscription';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const { billing, links } = useDevice();
  const { proExpiresAt } = useMe();
  const plan = useCurrentPlan();
  const { isStoreBusy, isChecking, notice, restorePurchases } = useSubscription();
  const isPro = plan !== 'free';
  const planName = t(`pro.plan.${plan}`);

  return (
    <Screen header={<NavigationBar title={t('pro.subscription.title')} />}>
      <Card isSelected={isPro} style={styles.plan}>
        <AppText variant="label">{t('pro.subscription.currentPlan')}</AppText>
        <AppText variant="title">
          {isPro ? t('pro.subscription.proPlan', { plan: planName }) : planName}
        </AppText>
        <AppText>
          {isPro && proExpiresAt
            ? t('pro.subscription.renewal', { date: format.longDate(proExpiresAt) })
            : t('pro.subscription.freeSummary')}
        </AppText>
      </Card>
      <SectionHeader
        variant="label"
        title={t(isPro ? 'pro.subscription.included' : 'pro.subscription.proAdds')}
      />
      <Card>
        <ProBenefits />
      </Card>
      <View style={styles.actions}>
        <PurchaseStatus isChecking={isChecking} notice={notice} />
        {isPro ? (
          <InlineMessage icon="shield-checkmark-outline" text={t('pro.subscription.downgrade')} />
        ) : (
          <PillButton label={t('common.seePro')} onPress={() => navigation.navigate('Paywall')} />
        )}
        {billing && (
          <PillButton
            variant="secondary"
            label={t(isPro ? 'pro.subscription.manage' : 'pro.restore')}
            isLoading={isStoreBusy}
            onPress={isPro ? () => links.openUrl(billing.managementUrl) : restorePurchases}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  plan: { gap: spacing.xs, marginTop: spacing.sm },
  actions: { gap: spacing.md, marginTop: spacing.xl },
});
