import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './src/App';
import { createExpoDevice } from './src/platform/expo/createExpoDevice';
import { defineLocationTask } from './src/platform/expo/location';
import { getSampleCollector } from './src/services/recording/SampleCollector';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error('LEGATO_API_URL was not set for this build');

// Store billing needs a native module that this project does not include.
const device = createExpoDevice({ apiUrl, billing: null });

defineLocationTask((fixes) => getSampleCollector(device).handleLocationBatch(fixes));
registerRootComponent(() => createElement(App, { device }));
