import { Fragment, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Numeral } from './Numeral';

interface StatisticValue {
  value: string | number;
  unit?: string;
}

/** One value, or several `parts` such as hours and minutes. */
export type Statistic = { label: string; color?: ColorName } & (
  StatisticValue | { parts: StatisticValue[] }
);

interface StatRowProps {
  statistics: Statistic[];
  numeralSize?: number;
  style?: StyleProp<ViewStyle>;
}

export function StatRow({ statistics, numeralSize = 20, style }: StatRowProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.row, style]}>
      {statistics.map((statistic, index) => {
        const parts = 'parts' in statistic ? statistic.parts : [statistic];
        const text = parts.map(({ value, unit }) => (unit ? `${value} ${unit}` : value)).join(' ');
        return (
          <Fragment key={statistic.label}>
            {index > 0 && <View style={styles.divider} />}
            <View accessible accessibilityLabel={`${statistic.label}, ${text}`} style={styles.cell}>
              <View style={styles.parts}>
                {parts.map(({ value, unit }, partIndex) => (
                  <Numeral
                    key={partIndex}
                    value={value}
                    unit={unit}
                    size={numeralSize}
                    color={statistic.color}
                    style={styles.numeral}
                  />
                ))}
              </View>
              <AppText variant="label" align="center" maxFontSizeMultiplier={1.3}>
                {statistic.label}
              </AppText>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', minHeight: 62, paddingVertical: spacing.md },
  divider: { alignSelf: 'center', width: 1, height: 28, backgroundColor: colors.border },
  cell: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2 },
  parts: { flexDirection: 'row', gap: spacing.xs, maxWidth: '100%' },
  numeral: { flexShrink: 1 },
}));
