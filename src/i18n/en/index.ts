import { drives } from './drives';
import { insights } from './insights';
import { garage } from './garage';
import { common } from './common';
import { app } from './app';
import { auth } from './auth';
import { onboarding } from './onboarding';
import { pro } from './pro';
import { settings } from './settings';
import { feed } from './feed';
import { profile } from './profile';
import { safety } from './safety';
import { social } from './social';
import { navigation } from './navigation';
import { dataExport } from './dataExport';
import { gpxImport } from './gpxImport';
import { roads } from './roads';
import { record } from './record';
import { shareCard } from './shareCard';

export const en = {
  common,
  garage,
  drives,
  insights,
  app,
  auth,
  onboarding,
  feed,
  profile,
  safety,
  social,
  navigation,
  pro,
  settings,
  record,
  shareCard,
  roads,
  dataExport,
  gpxImport,
} as const;
