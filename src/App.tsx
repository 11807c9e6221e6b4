import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { AppRoot } from './AppRoot';
import type { DeviceServices } from './platform/deviceServices';
import { type AppServices, createAppServices } from './services/createAppServices';
import { fontAssets } from './theme/fonts';

void preventAutoHideAsync();

interface AppProps {
  device: DeviceServices;
  /** Gives an entry point the services that the screens use. */
  onServicesReady?: (services: AppServices) => void;
}

export function App({ device, onServicesReady }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [services, setServices] = useState<AppServices | null>(null);
  const publishServices = useEffectEvent((createdServices: AppServices) => {
    setServices(createdServices);
    onServicesReady?.(createdServices);
  });

  useEffect(() => {
    const createdServices = createAppServices(device);
    let isDisposed = false;
    void createdServices.session.waitUntilRestored().then(() => {
      if (!isDisposed) publishServices(createdServices);
    });
    return () => {
      isDisposed = true;
      void createdServices.dispose();
    };
  }, [device]);

  if (!services || (!areFontsLoaded && !fontError)) return null;
  return <AppRoot services={services} />;
}
