import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_GPX_SIZE_MB } from '../../analysis/gpx/readGpx';
import type { ImportItem } from '../../hooks/useImport';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { DescriptionRow } from '../common/DescriptionRow';
import { ProgressBar } from '../common/ProgressBar';
import { DriveRow } from '../drive/DriveRow';

/** The size of a DriveRow's thumbnail, so that the text of all rows lines up. */
const ICON_SIZE = 52;
const STATUS_ICONS = {
  waiting: 'document-outline',
  duplicate: 'copy-outline',
  cancelled: 'stop-circle-outline',
} as const;

interface ImportRowProps {
  item: ImportItem;
  onOpenDrive: (driveId: string) => void;
}

export const ImportRow = memo(function ImportRow({
  item: { fileName, state },
  onOpenDrive,
}: ImportRowProps): ReactNode {
  const { t } = useTranslation();
  const common = { title: fileName, iconSize: ICON_SIZE };

  switch (state.status) {
    case 'imported':
      return (
        <DriveRow
          drive={state.drive}
          status={
            <AppText variant="caption" color="green" numberOfLines={1} ellipsizeMode="middle">
              {fileName}
            </AppText>
          }
          onPress={() => onOpenDrive(state.drive.id)}
        />
      );
    case 'reading':
      return (
        <DescriptionRow {...common} icon="document-outline">
          <ProgressBar
            progress={state.progress}
            accessibilityLabel={t('gpxImport.reading', { fileName })}
            style={styles.bar}
          />
        </DescriptionRow>
      );
    case 'failed':
      return (
        <DescriptionRow
          {...common}
          icon="alert-circle-outline"
          iconColor="red"
          description={t(`gpxImport.problem.${state.problem}`, { limitMb: MAX_GPX_SIZE_MB })}
        />
      );
    default:
      return (
        <DescriptionRow
          {...common}
          icon={STATUS_ICONS[state.status]}
          iconColor="mutedText"
          description={t(`gpxImport.status.${state.status}`)}
        />
      );
  }
});

const styles = StyleSheet.create({
  bar: { marginTop: spacing.sm },
});
