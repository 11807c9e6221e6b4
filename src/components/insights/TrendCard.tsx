import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { RateChange, Trend } from '../../services/insights/trends';
import type { Week } from '../../services/insights/weeks';
import { spacing } from '../../theme/tokens';
import { AreaChart, Y_AXIS_WIDTH } from '../charts/AreaChart';
import { createTicks, getRange } from '../charts/chartScale';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { Numeral } from '../common/Numeral';
import { momentAppearances } from '../moments/momentAppearance';
import { WeekAxis } from './WeekAxis';

/** Keeps the ticks whole numbers, and a low rate low on the chart. */
const MIN_CHART_RATE = 2.5;
const CHANGE_COLORS = { better: 'green', worse: 'amber', steady: 'mutedText' } as const;

export function TrendCard({ trend, weeks }: { trend: Trend; weeks: Week[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const { category, weeklyRates, currentRate, currentWeekCount, change } = trend;
  const { icon, color } = momentAppearances[category];
  const title = t(`common.category.${category}`);
  const points = weeklyRates.flatMap((rate, index) =>
    rate === null ? [] : [{ x: index, y: rate }],
  );
  const yRange = getRange([0, MIN_CHART_RATE, ...points.map(({ y }) => y)]);

  function describeChange(rateChange: RateChange) {
    switch (rateChange.direction) {
      case 'better':
        return t('insights.trends.better', { percent: rateChange.percent });
      case 'worse':
        return t('insights.trends.worse', { rate: format.number(rateChange.rateIncrease, 1) });
      case 'steady':
        return t('insights.trends.steady');
    }
  }

  return (
    <Card>
      <View accessible style={styles.heading}>
        <IconCircle name={icon} color={color} size={36} />
        <View style={styles.titleGroup}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption">
            {currentRate === null
              ? t('insights.trends.notMeasured')
              : t('insights.period', { count: currentWeekCount })}
          </AppText>
        </View>
        {currentRate !== null && (
          <View style={styles.figures}>
            <Numeral
              value={format.number(currentRate, 1)}
              unit={t('insights.trends.unit')}
              size={24}
            />
            {change && (
              <AppText variant="footnote" color={CHANGE_COLORS[change.direction]}>
                {describeChange(change)}
              </AppText>
            )}
          </View>
        )}
      </View>
      {points.length > 0 && (
        <View style={styles.chart}>
          <AreaChart
            points={points}
            xRange={{ min: 0, max: weeks.length - 1 }}
            yRange={yRange}
            yTicks={createTicks(yRange, 2).map((value) => ({ value, label: format.number(value) }))}
            color={color}
            height={72}
            hasDots
            accessibilityLabel={t('insights.trends.description', {
              category: title,
              rates: points.map(({ y }) => format.number(y, 1)).join('; '),
            })}
          />
          <WeekAxis weeks={weeks} style={styles.axis} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleGroup: { flex: 1 },
  figures: { alignItems: 'flex-end' },
  chart: { marginTop: spacing.md },
  axis: { marginRight: Y_AXIS_WIDTH },
});
