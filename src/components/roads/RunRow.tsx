import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { DatedRun } from '../../services/roads/roadQueries';
import { applyOpacity, medalColors } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Numeral } from '../common/Numeral';
import { PressableScale } from '../common/PressableScale';
import { RunScore } from './RunScore';

function RankBadge({ run }: { run: DatedRun }): ReactNode {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const medalColor = run.flowScore === null ? undefined : medalColors.at(run.rank - 1);
  const isDark = scheme === 'dark';

  return (
    <View
      style={[
        styles.rank,
        medalColor && { backgroundColor: applyOpacity(medalColor, isDark ? 0.16 : 0.45) },
      ]}
    >
      <Numeral
        value={run.rank}
        size={13}
        color="mutedText"
        allowFontScaling={false}
        style={medalColor && { color: isDark ? medalColor : colors.text }}
      />
    </View>
  );
}

export function RunRow({ run, onPress }: { run: DatedRun; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormatters();
  const date = format.date(run.startedAt, run.timeZone);
  const duration = format.duration(run.durationS);
  const lap = run.lapIndex > 0 ? t('roads.runs.lap', { number: run.lapIndex + 1 }) : null;
  const labelParts = [
    t('roads.runs.label', { rank: run.rank }),
    date,
    lap,
    run.isLatest && t('roads.runs.latest'),
    run.flowScore === null ? t('roads.unscored') : t('roads.runs.score', { score: run.flowScore }),
    run.isBrakingOnly && t('common.score.brakingOnly'),
    duration,
  ];

  return (
    <PressableScale
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[styles.row, run.isLatest && styles.latest]}
    >
      <RankBadge run={run} />
      <View style={styles.titleGroup}>
        <AppText variant="strong">{date}</AppText>
        {lap && <Badge label={lap} tone="neutral" />}
        {run.isBrakingOnly && <Badge label={t('common.score.brakingOnly')} tone="neutral" />}
        {run.isLatest && <Badge label={t('roads.runs.latest')} />}
      </View>
      <AppText variant="caption" maxFontSizeMultiplier={1.3}>
        {duration}
      </AppText>
      <RunScore run={run} hasCaption={false} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingVertical: 7,
    paddingHorizontal: 14,
  },
  latest: { backgroundColor: colors.selectedSurface },
  rank: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  titleGroup: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
}));
