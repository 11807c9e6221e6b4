import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Numeral } from '../common/Numeral';
import { ProgressBar } from '../common/ProgressBar';

interface Bar {
  id: string;
  label: string;
  amount: number;
  /** `amount`, formatted. */
  value: string;
  unit?: string;
}

/** Bars relative to the largest amount, which is highlighted. */
export function ComparisonBars({ title, bars }: { title: string; bars: Bar[] }): ReactNode {
  const maxAmount = Math.max(...bars.map(({ amount }) => amount));

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {bars.map(({ id, label, amount, value, unit }) => (
        <View
          key={id}
          accessible
          accessibilityLabel={`${label}, ${title}, ${[value, unit].join(' ').trim()}`}
          style={styles.row}
        >
          <AppText
            variant="strongCaption"
            color="secondaryText"
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
          <ProgressBar
            progress={maxAmount > 0 ? amount / maxAmount : 0}
            color={amount === maxAmount ? 'route' : 'controlStroke'}
            height={10}
            style={styles.bar}
          />
          <Numeral value={value} unit={unit} size={17} style={styles.value} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { width: '26%' },
  bar: { flex: 1 },
  value: { width: 76, textAlign: 'right' },
});
