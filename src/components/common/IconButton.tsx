import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity, type ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** Use `blurred` over maps and photos. */
  variant?: 'plain' | 'filled' | 'accent' | 'blurred';
  size?: number;
  iconSize?: number;
  color?: ColorName;
  hasDot?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  iconSize = variant === 'plain' ? 24 : 20,
  color = variant === 'accent' ? 'onAccent' : 'text',
  hasDot = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const appearance = isDisabled && variant === 'accent' ? 'filled' : variant;

  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - size) / 2)}
      onPress={() => onPress()}
      style={[styles.button, styles[appearance], { width: size, height: size }, style]}
    >
      {variant === 'blurred' && (
        <BlurView tint={scheme} intensity={30} style={StyleSheet.absoluteFill} />
      )}
      <Icon name={icon} size={iconSize} color={isDisabled ? 'controlStroke' : color} />
      {hasDot && <View style={styles.dot} />}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  plain: {},
  filled: { backgroundColor: colors.raisedSurface },
  accent: { backgroundColor: colors.accent },
  blurred: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: applyOpacity(colors.card, 0.8),
  },
  dot: {
    position: 'absolute',
    top: 7,
    right: 7,
    width: 13,
    height: 13,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.route,
  },
}));
