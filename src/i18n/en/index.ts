import { drives } from './drives';
import { insights } from './insights';
import { garage } from './garage';
import { common } from './common';
import { app } from './app';
import { auth } from './auth';
import { onboarding } from './onboarding';
import { pro } from './pro';
import { settings } from './settings';
import { navigation } from './navigation';
import { record } from './record';

export const en = {
  common,
  garage,
  drives,
  insights,
  app,
  auth,
  onboarding,
  navigation,
  pro,
  settings,
  record,
} as const;
