import { DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';

import { useTheme } from '../theme/ThemeProvider';

interface ContainerProps {
  initialState?: InitialState;
  children: ReactNode;
}

export function ThemedNavigationContainer({ initialState, children }: ContainerProps): ReactNode {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.divider,
        notification: colors.accent,
      },
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </NavigationContainer>
  );
}
