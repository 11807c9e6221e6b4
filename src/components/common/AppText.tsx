import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_FONT_SCALE, type TextVariant, textVariants } from '../../theme/typography';

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'secondaryText',
  caption: 'mutedText',
  footnote: 'mutedText',
  label: 'mutedText',
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color,
  align,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'text';

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[textVariants[variant], { color: colors[colorName], textAlign: align }, style]}
    />
  );
}
