import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { ExportFile } from '../../services/export/exportAccount';
import { DescriptionRow } from '../common/DescriptionRow';
import { EmptyView } from '../common/EmptyView';
import { RowGroup } from '../common/RowGroup';

const BYTES_PER_MB = 1e6;
/** The smallest size that one decimal can show. */
const MIN_SIZE_MB = 0.1;

export function ExportFileView({ file }: { file: ExportFile }): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const size = format.number(Math.max(MIN_SIZE_MB, file.byteCount / BYTES_PER_MB), 1);

  return (
    <View style={styles.container}>
      <EmptyView
        icon="checkmark"
        title={t('dataExport.finished.title')}
        message={t('dataExport.finished.message')}
        style={styles.summary}
      />
      <RowGroup>
        <DescriptionRow
          icon="archive-outline"
          iconColor="secondaryText"
          title={file.name}
          description={t('dataExport.finished.details', { count: file.driveCount, size })}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  summary: { flexGrow: 0 },
});
