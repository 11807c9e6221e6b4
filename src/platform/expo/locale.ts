import { getCalendars, getLocales } from 'expo-localization';

import type { Clock } from '../clock';
import type { DeviceLocale } from '../system';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode }] = getLocales();
  return { languageTag, regionCode };
}

export const expoClock: Clock = {
  getTimeMs: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
