import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { RangeBound } from '../../services/roads/rangeEditing';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';
import { boundAppearances } from './boundAppearances';

export const HANDLE_WIDTH = 18;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RangeHandleProps {
  bound: RangeBound;
  distanceM: number;
  left: number;
  /** The movement for one screen reader action. */
  stepM: number;
  onMove: (bound: RangeBound, distanceM: number) => void;
}

export function RangeHandle({
  bound,
  distanceM,
  left,
  stepM,
  onMove,
}: RangeHandleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const format = useFormatters();

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={t(`roads.bound.${bound}.slider`)}
      aria-valuetext={format.distanceMarker(distanceM)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(bound, distanceM + (nativeEvent.actionName === 'increment' ? stepM : -stepM))
      }
      style={[styles.handle, { left, backgroundColor: colors[boundAppearances[bound].color] }]}
    >
      <View style={styles.grip} />
      <View style={styles.grip} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HANDLE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.badge,
  },
  grip: { width: 1.5, height: 18, borderRadius: 1, backgroundColor: colors.background },
}));
