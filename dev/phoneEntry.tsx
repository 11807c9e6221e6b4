import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createExpoDevice } from '../src/platform/expo/createExpoDevice';
import { defineLocationTask } from '../src/platform/expo/location';
import { getSampleCollector } from '../src/services/recording/SampleCollector';
import { getDevAddresses } from './addresses';
import { DevApp } from './DevApp';
import { FakeBilling } from './fakes/FakeBilling';
import { DevPanel } from './panel/DevPanel';
import { createSessionControls } from './panel/sessionControls';
import { SignInSection } from './panel/SignInSection';

const metroHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const { apiUrl, inboxUrl } = getDevAddresses(metroHostname);
const device = createExpoDevice({ apiUrl, billing: new FakeBilling() });
const controls = createSessionControls(inboxUrl);

defineLocationTask((fixes) => getSampleCollector(device).handleLocationBatch(fixes));

registerRootComponent(() => (
  <DevApp device={device} onServicesReady={controls.setServices}>
    <DevPanel>
      <SignInSection controls={controls} />
    </DevPanel>
  </DevApp>
));
