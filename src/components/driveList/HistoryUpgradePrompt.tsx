import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDriveTotals } from '../../hooks/useDrives';
import { useEntitlements } from '../../hooks/useEntitlements';
import { spacing } from '../../theme/tokens';
import { UpgradePrompt } from '../common/UpgradePrompt';

export function HistoryUpgradePrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { driveHistoryLimit } = useEntitlements();
  const totals = useDriveTotals().data;
  if (!totals || driveHistoryLimit === null) return null;

  return (
    <UpgradePrompt
      title={t('drives.list.upgrade.title', { count: totals.driveCount - driveHistoryLimit })}
      message={t('drives.list.upgrade.message', { limit: driveHistoryLimit })}
      onPress={() => navigation.navigate('Paywall')}
      style={styles.prompt}
    />
  );
}

const styles = StyleSheet.create({ prompt: { marginVertical: spacing.md } });
