import { StyleSheet } from 'react-native';

import { type Theme, themes, useTheme } from './ThemeProvider';

/** Builds a style sheet once for each theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(createStyles(themes.dark)),
    light: StyleSheet.create(createStyles(themes.light)),
  };

  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
