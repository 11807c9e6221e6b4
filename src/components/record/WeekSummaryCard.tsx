import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWeekSummary } from '../../hooks/record/useWeekSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { getScoreColor } from '../../theme/scoreBands';
import { radii, spacing } from '../../theme/tokens';
import { BarChart } from '../charts/BarChart';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { Numeral } from '../common/Numeral';
import { StatRow } from '../common/StatRow';

const CARD_HEIGHT = 164;

export function WeekSummaryCard({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const { summary, today } = useWeekSummary();
  if (!summary) return <LoadingPlaceholder height={CARD_HEIGHT} radius={radii.card} />;

  const { driveCount, avgScore } = summary;
  const distance = format.distance(summary.distanceM);
  const dayInitials = t('record.week.dayInitials', { returnObjects: true });
  const accessibilityLabel = t('record.week.open', { distance: distance.text, count: driveCount });

  return (
    <Card isPadded={false} accessibilityLabel={accessibilityLabel} onPress={onPress}>
      <View style={styles.top}>
        <View style={styles.distance}>
          <AppText variant="label">{t('record.week.title')}</AppText>
          <Numeral {...distance} size={isNarrow ? 28 : 44} />
        </View>
        <BarChart
          height={46}
          barWidth={isNarrow ? 10 : 12}
          accessibilityLabel={t('record.week.chart')}
          bars={summary.days.map(({ date, distanceM }, index) => ({
            key: date,
            label: dayInitials[index],
            value: distanceM,
            isHighlighted: date === today,
          }))}
        />
      </View>
      <Divider />
      <StatRow
        statistics={[
          { label: t('record.week.drives', { count: driveCount }), value: driveCount },
          { label: t('record.week.moving'), parts: format.hoursAndMinutes(summary.movingTimeS) },
          {
            label: t('record.week.averageScore'),
            value: avgScore ?? t('record.week.noScore'),
            color: avgScore === null ? 'mutedText' : getScoreColor(avgScore),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  distance: { flex: 1, gap: spacing.xs },
});
