import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { EmptyView } from '../../components/common/EmptyView';
import { Screen } from '../../components/common/Screen';
import { AccountSettings } from '../../components/settings/AccountSettings';
import { useOpenLegalPage } from '../../hooks/useLegalPages';
import { spacing } from '../../theme/tokens';

export function SuspendedScreen({ reason }: { reason: string }): ReactNode {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();

  return (
    <Screen contentStyle={styles.content}>
      <EmptyView
        icon="hand-left-outline"
        title={t('settings.suspended.title')}
        message={t('settings.suspended.message')}
        action={{ label: t('settings.suspended.contact'), onPress: () => openLegalPage('support') }}
      />
      <Card style={styles.reason}>
        <AppText variant="label">{t('settings.suspended.reason')}</AppText>
        <AppText color="text">{reason}</AppText>
      </Card>
      <AccountSettings />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  reason: { gap: spacing.xs },
});
