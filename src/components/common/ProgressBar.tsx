import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Omit it for a bar that only illustrates a number beside it. */
  accessibilityLabel?: string;
  color?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  color = 'route',
  height = 4,
  style,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);

  return (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-hidden={accessibilityLabel === undefined}
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill },
}));
