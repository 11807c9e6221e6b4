import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { Insights } from '../../services/insights/insights';
import { spacing } from '../../theme/tokens';
import { BarChart } from '../charts/BarChart';
import { Scrubber } from '../charts/Scrubber';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Numeral } from '../common/Numeral';
import { StatRow } from '../common/StatRow';
import { WeekAxis } from './WeekAxis';

export function WeeklyDistanceCard({ insights }: { insights: Insights }): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const [fraction, setFraction] = useState(1);
  const { weeks } = insights;
  const lastIndex = weeks.length - 1;
  const selectedWeek = weeks[Math.round(fraction * lastIndex)];
  const distance = format.distance(selectedWeek.distanceM);
  const driveCount = t('insights.distance.driveCount', { count: selectedWeek.drives.length });
  const weekLabel =
    selectedWeek === weeks[lastIndex]
      ? t('insights.thisWeek')
      : format.dateRange(selectedWeek.startDate, selectedWeek.endDate, 'UTC');

  return (
    <Card isPadded={false}>
      <View style={styles.chartSection}>
        <AppText variant="label">{weekLabel}</AppText>
        <View style={styles.figures}>
          <Numeral {...distance} size={44} style={styles.distance} />
          <AppText variant="caption">{driveCount}</AppText>
        </View>
        <Scrubber
          fraction={fraction}
          onChange={setFraction}
          step={1 / lastIndex}
          accessibilityLabel={t('insights.distance.scrubber')}
          accessibilityValue={[weekLabel, distance.text, driveCount].join(', ')}
        >
          <BarChart
            bars={weeks.map((week) => ({
              key: week.startDate,
              value: week.distanceM,
              isHighlighted: week === selectedWeek,
            }))}
            height={88}
            barWidth={15}
            accessibilityLabel={t('insights.distance.title')}
          />
          <WeekAxis weeks={weeks} />
        </Scrubber>
      </View>
      <Divider />
      <StatRow
        statistics={[
          { label: t('insights.distance.total'), ...format.distance(insights.distanceM) },
          {
            label: t('insights.distance.weeklyAverage'),
            ...format.distance(insights.avgWeeklyDistanceM),
          },
          {
            label: t('insights.distance.drives', { count: insights.driveCount }),
            value: format.number(insights.driveCount),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  chartSection: { padding: spacing.lg, paddingBottom: spacing.md },
  figures: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  distance: { flexShrink: 1 },
});
