import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LegalLinks } from '../../components/app/LegalLinks';
import { AppText } from '../../components/common/AppText';
import { Logo } from '../../components/common/Logo';
import { MenuRow } from '../../components/common/MenuRow';
import { NavigationBar } from '../../components/common/NavigationBar';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { AccountSettings } from '../../components/settings/AccountSettings';
import { DefaultAudienceRow } from '../../components/settings/DefaultAudienceRow';
import { DisplaySettings } from '../../components/settings/DisplaySettings';
import { useBlockedUsers } from '../../hooks/social/useSafety';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useCurrentPlan } from '../../hooks/useSubscription';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { canExport } = useEntitlements();
  const blockedCount = useBlockedUsers().firstPage?.totalCount;
  const plan = useCurrentPlan();

  return (
    <Screen header={<NavigationBar title={t('settings.title')} />}>
      <SectionHeader variant="label" title={t('settings.sections.privacy')} />
      <RowGroup>
        <DefaultAudienceRow />
        <MenuRow
          icon="ban-outline"
          label={t('settings.blockedUsers')}
          value={blockedCount ? String(blockedCount) : undefined}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </RowGroup>

      <SectionHeader variant="label" title={t('pro.name')} />
      <RowGroup>
        <MenuRow
          icon="star-outline"
          label={t('pro.subscription.title')}
          value={t(`pro.plan.${plan}`)}
          onPress={() => navigation.navigate('Subscription')}
        />
        <MenuRow
          icon="download-outline"
          label={t('settings.export')}
          badge={canExport ? undefined : t('common.pro')}
          onPress={() => navigation.navigate(canExport ? 'Export' : 'Paywall')}
        />
      </RowGroup>

      <SectionHeader variant="label" title={t('settings.sections.display')} />
      <DisplaySettings />

      <SectionHeader variant="label" title={t('settings.sections.account')} />
      <AccountSettings />

      <View style={styles.about}>
        <Logo
          size={36}
          hasWordmark={false}
          tileColor={colors.raisedSurface}
          roadColor={colors.mutedText}
        />
        <AppText variant="caption" align="center">
          {t('auth.promise')}
        </AppText>
      </View>
      <LegalLinks pages={['terms', 'privacy', 'support']} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.xxl },
});
