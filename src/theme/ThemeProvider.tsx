import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { useSettings } from '../hooks/useSettings';
import type { MapColors } from '../platform/map';
import {
  type ColorScheme,
  darkColors,
  lightColors,
  mapColorsByScheme,
  type ThemeColors,
} from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  mapColors: MapColors;
}

export const themes: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: darkColors, mapColors: mapColorsByScheme.dark },
  light: { scheme: 'light', colors: lightColors, mapColors: mapColorsByScheme.light },
};

// The default lets the error boundary render when a provider above it has failed.
const ThemeContext = createContext(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Applies one scheme to a subtree whatever the setting, as over photos and while recording. */
export function ForcedTheme({
  scheme,
  children,
}: {
  scheme: ColorScheme;
  children: ReactNode;
}): ReactNode {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';

  return (
    <ForcedTheme scheme={preference === 'system' ? systemScheme : preference}>
      {children}
    </ForcedTheme>
  );
}
