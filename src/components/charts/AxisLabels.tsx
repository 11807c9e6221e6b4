import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../common/AppText';

interface AxisLabelsProps {
  /** At least two, for evenly spaced positions from the start of the axis to its end. */
  labels: string[];
  style?: StyleProp<ViewStyle>;
}

export function AxisLabels({ labels, style }: AxisLabelsProps): ReactNode {
  return (
    <View aria-hidden style={[styles.axis, style]}>
      {labels.map((label, index) => {
        const isFirst = index === 0;
        const isLast = index === labels.length - 1;
        return (
          <AppText
            key={index}
            variant="tab"
            color="mutedText"
            align={isFirst ? 'left' : isLast ? 'right' : 'center'}
            allowFontScaling={false}
            numberOfLines={1}
            style={isFirst || isLast ? styles.endLabel : styles.innerLabel}
          >
            {label}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', marginTop: 6 },
  // An inner label is centred on its position, so it takes half an interval on either side.
  endLabel: { flex: 1 },
  innerLabel: { flex: 2 },
});
