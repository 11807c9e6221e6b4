/* eslint-disable @typescript-eslint/no-require-imports -- the native adapters throw when a browser imports them */
import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./browserEntry');
else require('./phoneEntry');
