import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface Appearance {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

type Variant = 'primary' | 'secondary' | 'outline' | 'ghost' | 'destructive';

const APPEARANCES: Record<Variant, Appearance> = {
  primary: { content: 'onAccent', fill: 'accent' },
  secondary: { content: 'text', fill: 'raisedSurface' },
  outline: { content: 'text', border: 'border' },
  ghost: { content: 'secondaryText' },
  destructive: { content: 'onRed', fill: 'red' },
};

const SIZES = {
  large: { minHeight: 56, paddingHorizontal: spacing.xxl, iconSize: 20, textVariant: 'subheading' },
  medium: { minHeight: 48, paddingHorizontal: spacing.lg, iconSize: 19, textVariant: 'strong' },
  small: {
    minHeight: 36,
    paddingHorizontal: spacing.lg,
    iconSize: 16,
    textVariant: 'strongCaption',
  },
} as const;

interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  iconColor?: ColorName;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getAppearance(variant: Variant, isDisabled: boolean): Appearance {
  if (!isDisabled) return APPEARANCES[variant];
  return { content: 'mutedText', fill: variant === 'ghost' ? undefined : 'raisedSurface' };
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  iconColor,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: PillButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill, border } = getAppearance(variant, isDisabled);
  const { minHeight, paddingHorizontal, iconSize, textVariant } = SIZES[size];

  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - minHeight) / 2)}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight, paddingHorizontal },
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={iconColor ?? content} />}
      <AppText
        variant={textVariant}
        color={content}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
