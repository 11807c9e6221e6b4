import { navigation } from './navigation';

export const en = {
  navigation,
} as const;
