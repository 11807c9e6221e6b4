import '@expo/metro-runtime';
import './browser.css';

import { registerRootComponent } from 'expo';
import { use, type ReactNode } from 'react';

import { getDevAddresses } from './addresses';
import { DevApp } from './DevApp';
import { createBrowserDevice } from './fakes/browser/createBrowserDevice';
import { createBrowserControls } from './panel/browserControls';
import { DevPanel } from './panel/DevPanel';
import { PhoneSection } from './panel/PhoneSection';
import { ReplaySection } from './panel/ReplaySection';
import { SignInSection } from './panel/SignInSection';

const { apiUrl, inboxUrl } = window.legatoAddresses ?? getDevAddresses(location.hostname);
const isPanelShown = !window.legatoAddresses || new URLSearchParams(location.search).has('panel');

const controlsPromise = createBrowserDevice(apiUrl).then((device) => {
  window.legato = createBrowserControls(device, inboxUrl);
  return window.legato;
});

function BrowserApp(): ReactNode {
  const controls = use(controlsPromise);
  return (
    <DevApp device={controls.device} onServicesReady={controls.setServices}>
      {isPanelShown && (
        <DevPanel>
          <SignInSection controls={controls} />
          <ReplaySection device={controls.device} />
          <PhoneSection device={controls.device} />
        </DevPanel>
      )}
    </DevApp>
  );
}

registerRootComponent(BrowserApp);
