import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import type { Point } from '../../utils/routeProjection';
import { AreaChart } from '../charts/AreaChart';
import { createTicks, getRange, type ValueRange } from '../charts/chartScale';
import { AppText } from '../common/AppText';

const CHART_HEIGHT = 64;
const TICK_COUNT = 2;

interface ProfileChartProps {
  label: string;
  note?: string;
  unit: string;
  /** Distance in metres, and the value in `unit`. */
  points: Point[];
  xRange: ValueRange;
  yRange: ValueRange;
  color: ColorName;
  cursorX: number | null;
}

export function ProfileChart({ label, note, unit, ...chartProps }: ProfileChartProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const { min, max } = getRange(chartProps.points.map(({ y }) => y));
  const yTicks = createTicks(chartProps.yRange, TICK_COUNT).map((value) => ({
    value,
    label: format.number(value),
  }));

  return (
    <View style={styles.chart}>
      <View style={styles.heading}>
        <AppText variant="footnote" style={styles.title}>
          <AppText variant="label">{label}</AppText>
          {note}
        </AppText>
        <AppText variant="footnote">{unit}</AppText>
      </View>
      <AreaChart
        {...chartProps}
        yTicks={yTicks}
        height={CHART_HEIGHT}
        accessibilityLabel={t('drives.performance.chartDescription', {
          label,
          unit,
          min: format.number(min),
          max: format.number(max),
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs, marginTop: spacing.md },
  heading: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
