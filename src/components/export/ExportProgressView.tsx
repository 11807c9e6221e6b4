import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { ExportProgress } from '../../services/export/exportContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { EmptyView } from '../common/EmptyView';
import { ProgressBar } from '../common/ProgressBar';

export function ExportProgressView({ progress }: { progress: ExportProgress | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const title = t('dataExport.running.title');
  const message = t(`dataExport.running.${progress?.stage ?? 'account'}`, {
    done: format.number(progress?.exportedDriveCount ?? 0),
    total: format.number(progress?.driveCount ?? 0),
  });

  return (
    <View style={styles.container}>
      <EmptyView icon="archive-outline" title={title} message={message} style={styles.summary} />
      <ProgressBar
        progress={progress?.fraction ?? 0}
        accessibilityLabel={title}
        style={styles.bar}
      />
      <AppText variant="caption" align="center">
        {t('dataExport.running.hint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  summary: { flexGrow: 0, paddingBottom: 0 },
  bar: { alignSelf: 'center', width: 220 },
});
