import { common } from './common';
import { navigation } from './navigation';

export const en = {
  common,
  navigation,
} as const;
