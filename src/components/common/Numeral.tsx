import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, Text, type TextStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { createNumeralStyle, fontFamilies } from '../../theme/typography';

interface NumeralProps {
  value: string | number;
  unit?: string;
  size: number;
  color?: ColorName;
  unitColor?: ColorName;
  allowFontScaling?: boolean;
  style?: StyleProp<TextStyle>;
}

function getUnitSize(size: number) {
  if (size >= 44) return 17;
  return size >= 28 ? 15 : 11;
}

/** A heavy tabular number on one line, with its unit on the same baseline. */
export function Numeral({
  value,
  unit,
  size,
  color = 'text',
  unitColor = 'mutedText',
  allowFontScaling,
  style,
}: NumeralProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={size >= 34 ? 1.1 : 1.5}
      style={[createNumeralStyle(size), { color: colors[color] }, style]}
    >
      {value}
      {unit ? (
        <Text
          style={[styles.unit, { color: colors[unitColor], fontSize: getUnitSize(size) }]}
        >{` ${unit}`}</Text>
      ) : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  unit: { fontFamily: fontFamilies.semiBold, letterSpacing: 0 },
});
