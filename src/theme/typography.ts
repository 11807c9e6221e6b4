import type { TextStyle } from 'react-native';

/** One family for each weight, because Android ignores `fontWeight` on fonts loaded at run time. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  black: 'Inter-Black',
} as const;

/** The largest system text scale that text follows. */
export const MAX_FONT_SCALE = 2;

export const textVariants = {
  title: { fontFamily: fontFamilies.black, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  smallTitle: { fontFamily: fontFamilies.black, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.4,
  },
  subheading: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.3,
  },
  strong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  strongCaption: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  badge: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 10,
    lineHeight: 18,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: fontFamilies.semiBold, fontSize: 10, lineHeight: 13 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export function createNumeralStyle(fontSize: number): TextStyle {
  return {
    fontFamily: fontSize >= 24 ? fontFamilies.black : fontFamilies.extraBold,
    fontSize,
    // A fixed line height would clip a numeral that shrinks to fit, and pad one that has a unit.
    includeFontPadding: false,
    letterSpacing: fontSize * -0.01,
    fontVariant: ['tabular-nums'],
  };
}
