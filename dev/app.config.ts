import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

const config: ExpoConfig = {
  ...createAppConfig({ assetsDirectory: '../assets', applicationId: 'app.legato.dev' }),
  name: 'Legato Dev',
  slug: 'legato-dev',
  platforms: ['ios', 'android', 'web'],
  web: { name: 'Legato', favicon: '../assets/icon.png' },
};

export default config;
