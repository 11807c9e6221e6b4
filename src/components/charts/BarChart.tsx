import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../common/AppText';
import { createScale } from './chartScale';

const EMPTY_BAR_HEIGHT = 4;
const MIN_BAR_HEIGHT = 7;

export interface Bar {
  key: string;
  label?: string;
  value: number;
  isHighlighted?: boolean;
}

interface BarChartProps {
  bars: Bar[];
  /** The height of the tallest bar. */
  height: number;
  accessibilityLabel: string;
  barWidth?: number;
  style?: StyleProp<ViewStyle>;
}

export function BarChart({
  bars,
  height,
  accessibilityLabel,
  barWidth = 12,
  style,
}: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const scaleHeight = createScale(
    { min: 0, max: Math.max(...bars.map(({ value }) => value)) },
    0,
    height,
  );

  function getBarStyle({ value, isHighlighted }: Bar) {
    const restingColor = value > 0 ? colors.controlStroke : colors.border;
    return {
      width: barWidth,
      height: value > 0 ? Math.max(MIN_BAR_HEIGHT, scaleHeight(value)) : EMPTY_BAR_HEIGHT,
      backgroundColor: isHighlighted ? colors.route : restingColor,
    };
  }

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      style={[styles.chart, style]}
    >
      {bars.map((bar) => (
        <View key={bar.key} style={styles.column}>
          <View style={[styles.barArea, { height }]}>
            <View style={[styles.bar, getBarStyle(bar)]} />
          </View>
          {bar.label !== undefined && (
            <AppText
              variant="tab"
              color={bar.isHighlighted ? 'text' : 'mutedText'}
              allowFontScaling={false}
            >
              {bar.label}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', justifyContent: 'space-between', gap: 6 },
  column: { alignItems: 'center', gap: 5 },
  barArea: { justifyContent: 'flex-end' },
  bar: { borderRadius: 4 },
});
