import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { Drive } from '../../models/drive';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Numeral } from '../common/Numeral';
import { PressableScale } from '../common/PressableScale';
import { DriveScore } from '../drive/DriveScore';

const COMPACT_WINDOW_WIDTH = 360;

interface DriveHeadlineProps {
  drive: Drive;
  isScoreAnimated: boolean;
  onEditTitle: () => void;
}

export function DriveHeadline({
  drive,
  isScoreAnimated,
  onEditTitle,
}: DriveHeadlineProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  const { startedAt, endedAt, timeZone } = drive;

  return (
    <View style={styles.headline}>
      <View style={styles.textGroup}>
        <PressableScale
          accessibilityHint={t('drives.detail.editTitleHint')}
          onPress={onEditTitle}
          style={styles.titleGroup}
        >
          <AppText variant="heading">{format.driveTitle(drive)}</AppText>
          <AppText variant="caption">
            {t('drives.detail.period', {
              date: format.date(startedAt, timeZone),
              start: format.time(startedAt, timeZone),
              end: format.time(endedAt, timeZone),
            })}
          </AppText>
        </PressableScale>
        {drive.source === 'imported' && (
          <Badge label={t('drives.imported')} tone="neutral" style={styles.badge} />
        )}
        <Numeral {...format.distance(drive.distanceM)} size={isCompact ? 44 : 56} />
      </View>
      {drive.flowScore !== null && (
        <DriveScore drive={drive} size={isCompact ? 100 : 116} isAnimated={isScoreAnimated} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  textGroup: { flex: 1, gap: spacing.xs },
  titleGroup: { gap: 2 },
  badge: { alignSelf: 'flex-start', marginTop: 2 },
});
