import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSyncStatus } from '../../hooks/useSync';
import { spacing } from '../../theme/tokens';
import { OfflineBanner } from '../common/OfflineBanner';
import { ProgressBar } from '../common/ProgressBar';
import { StatusBanner } from '../common/StatusBanner';

/** Explains a list that may be incomplete: it is being restored, or the phone is offline. */
export function RestoreBanner(): ReactNode {
  const { t } = useTranslation();
  const { restoreProgress } = useSyncStatus();
  if (restoreProgress === null) return <OfflineBanner style={styles.banner} />;

  return (
    <StatusBanner
      tone="info"
      icon="cloud-download-outline"
      title={t('drives.list.restoring')}
      style={styles.banner}
    >
      <ProgressBar
        progress={restoreProgress.restoredCount / Math.max(1, restoreProgress.totalCount)}
        accessibilityLabel={t('drives.list.restoring')}
        style={styles.progress}
      />
    </StatusBanner>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.md, marginHorizontal: spacing.gutter },
  progress: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
