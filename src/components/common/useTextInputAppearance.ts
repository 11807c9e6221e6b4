import type { TextInputProps } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { MAX_FONT_SCALE } from '../../theme/typography';

/** The props that make a TextInput and its keyboard follow the theme. */
export function useTextInputAppearance(): TextInputProps {
  const { colors, scheme } = useTheme();
  return {
    keyboardAppearance: scheme,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: colors.mutedText,
    selectionColor: colors.accent,
  };
}
