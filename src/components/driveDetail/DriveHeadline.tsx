import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { Drive } from '../../models/drive';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Numeral } from '../common/Numeral';
import { PressableScale } from '../common/PressableScale';
import { DriveScore } from '../drive/DriveScore';

/** A longer title would take more than two lines beside the ring, so it gets the full width. */
const MAX_INLINE_TITLE_LENGTH = 30;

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
  const { fontScale } = useWindowDimensions();
  const { startedAt, endedAt, timeZone } = drive;
  const isCompact = useIsNarrowScreen();
  const title = format.driveTitle(drive);
  const isTitleInline = title.length * fontScale <= MAX_INLINE_TITLE_LENGTH;

  const titleButton = (
    <PressableScale
      accessibilityHint={t('drives.detail.editTitleHint')}
      onPress={onEditTitle}
      style={styles.titleGroup}
    >
      <AppText variant="heading">{title}</AppText>
      <AppText variant="caption">
        {t('drives.detail.period', {
          date: format.date(startedAt, timeZone),
          start: format.time(startedAt, timeZone),
          end: format.time(endedAt, timeZone),
        })}
      </AppText>
    </PressableScale>
  );

  return (
    <View>
      {!isTitleInline && titleButton}
      <View style={styles.figures}>
        <View style={styles.textGroup}>
          {isTitleInline && titleButton}
          {drive.source === 'imported' && (
            <Badge label={t('drives.imported')} tone="neutral" style={styles.badge} />
          )}
          <Numeral {...format.distance(drive.distanceM)} size={isCompact ? 44 : 56} />
        </View>
        {drive.flowScore !== null && (
          <DriveScore drive={drive} size={isCompact ? 100 : 116} isAnimated={isScoreAnimated} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  textGroup: { flex: 1, gap: spacing.xs },
  titleGroup: { gap: 2 },
  badge: { alignSelf: 'flex-start', marginTop: 2 },
});
