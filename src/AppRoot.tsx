import './i18n';

import type { InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/app/ErrorBoundary';
import { SheetProvider } from './components/common/SheetProvider';
import { SnackbarHost } from './components/common/SnackbarHost';
import { ServicesProvider } from './hooks/ServicesProvider';
import { DeviceContext } from './hooks/useDevice';
import { SettingsProvider } from './hooks/useSettings';
import { SnackbarProvider } from './hooks/useSnackbar';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import type { AppServices } from './services/createAppServices';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppRootProps {
  services: AppServices;
  initialState?: InitialState;
}

/** The error boundary lies inside the services, so a failed render does not stop a recording. */
export function AppRoot({ services, initialState }: AppRootProps): ReactNode {
  const { device } = services;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <SettingsProvider storage={device.keyValueStorage} locale={device.locale}>
            <ThemeProvider>
              <SnackbarProvider>
                <ServicesProvider services={services}>
                  <ErrorBoundary>
                    <ThemedNavigationContainer initialState={initialState}>
                      <SheetProvider>
                        <RootNavigator />
                      </SheetProvider>
                      <SnackbarHost />
                    </ThemedNavigationContainer>
                  </ErrorBoundary>
                </ServicesProvider>
              </SnackbarProvider>
            </ThemeProvider>
          </SettingsProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
