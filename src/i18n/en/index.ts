import { common } from './common';
import { navigation } from './navigation';
import { record } from './record';

export const en = {
  common,
  navigation,
  record,
} as const;
