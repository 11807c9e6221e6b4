import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, Text, type TextStyle } from 'react-native';

import { darkColors, fixedColors } from '../../theme/colors';
import { fontFamilies } from '../../theme/typography';
import { useCardScale } from './CardContext';

interface CardTextProps {
  /** In card units. */
  size: number;
  color?: string;
  weight?: keyof typeof fontFamilies;
  /** Letter spacing, as a fraction of `size`. */
  trackingEm?: number;
  /** As a multiple of `size`; the font's own by default. */
  lineHeightEm?: number;
  lineCount?: number;
  style?: StyleProp<TextStyle>;
  children: ReactNode;
}

/** A card is an image, so its text ignores the system font size. */
export function CardText({
  size,
  color = fixedColors.white,
  weight = 'black',
  trackingEm = -0.02,
  lineHeightEm,
  lineCount = 1,
  style,
  children,
}: CardTextProps): ReactNode {
  const fontSize = size * useCardScale();
  const font: TextStyle = {
    color,
    fontSize,
    fontFamily: fontFamilies[weight],
    letterSpacing: fontSize * trackingEm,
    lineHeight: lineHeightEm && fontSize * lineHeightEm,
    includeFontPadding: false,
  };

  return (
    <Text allowFontScaling={false} numberOfLines={lineCount} style={[font, style]}>
      {children}
    </Text>
  );
}

type CardLabelProps = Partial<
  Pick<CardTextProps, 'size' | 'color' | 'weight' | 'style' | 'children'>
>;

export function CardLabel({
  size = 10,
  color = darkColors.secondaryText,
  weight = 'semiBold',
  style,
  children,
}: CardLabelProps): ReactNode {
  return (
    <CardText
      size={size}
      color={color}
      weight={weight}
      trackingEm={0.08}
      style={[styles.label, style]}
    >
      {children}
    </CardText>
  );
}

const styles = StyleSheet.create({ label: { textTransform: 'uppercase' } });
