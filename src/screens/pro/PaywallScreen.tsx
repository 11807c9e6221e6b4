import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LegalLinks } from '../../components/app/LegalLinks';
import { AppText } from '../../components/common/AppText';
import { CarPhoto } from '../../components/common/CarPhoto';
import { EdgeFade } from '../../components/common/EdgeFade';
import { FloatingBar } from '../../components/common/FloatingBar';
import { PillButton } from '../../components/common/PillButton';
import { Screen } from '../../components/common/Screen';
import { StatusBanner } from '../../components/common/StatusBanner';
import { TextLink } from '../../components/common/TextLink';
import { PlanPicker } from '../../components/pro/PlanPicker';
import { ProBenefits } from '../../components/pro/ProBenefits';
import { PurchaseStatus } from '../../components/pro/PurchaseStatus';
import { useDevice } from '../../hooks/useDevice';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useSubscription } from '../../hooks/useSubscription';
import type { ScreenProps } from '../../navigation/routes';
import { ForcedTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

const MAX_ARTWORK_HEIGHT = 216;
const ARTWORK_SHARE_OF_WINDOW = 0.25;

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { billing } = useDevice();
  const { isPro } = useEntitlements();
  const { isStoreBusy, isChecking, notice, purchaseProduct, restorePurchases } = useSubscription();
  const artworkHeight = Math.min(
    MAX_ARTWORK_HEIGHT,
    useWindowDimensions().height * ARTWORK_SHARE_OF_WINDOW,
  );
  const canPurchase = billing !== null && !isPro && !isChecking;

  return (
    <ForcedTheme scheme="dark">
      <StatusBar style="light" />
      <Screen isEdgeToEdge contentStyle={styles.content}>
        <CarPhoto uri={null} style={[styles.artwork, { height: artworkHeight }]}>
          <EdgeFade edge="bottom" height="16%" />
        </CarPhoto>
        <View>
          <AppText role="heading" variant="title" style={styles.title}>
            {t('common.appName')}{' '}
            <AppText variant="title" color="accentText" style={styles.title}>
              {t('common.pro')}
            </AppText>
          </AppText>
          <AppText>{t('pro.tagline')}</AppText>
        </View>
        <ProBenefits />
        <View style={styles.offer}>
          {isPro ? (
            <>
              <StatusBanner
                tone="info"
                icon="checkmark-circle"
                title={t('pro.active.title')}
                message={t('pro.active.message')}
              />
              <PillButton label={t('common.done')} onPress={navigation.goBack} />
            </>
          ) : (
            <PurchaseStatus isChecking={isChecking} notice={notice} />
          )}
          {!billing && !isPro && (
            <StatusBanner
              tone="info"
              title={t('pro.unavailable.title')}
              message={t('pro.unavailable.message')}
            />
          )}
          {canPurchase && <PlanPicker isBusy={isStoreBusy} onPurchase={purchaseProduct} />}
          <LegalLinks pages={['terms', 'privacy']}>
            {canPurchase && (
              <TextLink label={t('pro.restore')} color="text" onPress={restorePurchases} />
            )}
          </LegalLinks>
        </View>
      </Screen>
      <FloatingBar backIcon="close" />
    </ForcedTheme>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  artwork: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.md },
  title: { fontSize: 34, lineHeight: 42 },
  offer: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
});
