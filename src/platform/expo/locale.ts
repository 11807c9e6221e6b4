import { getCalendars, getLocales } from 'expo-localization';

import type { Clock } from '../clock';
import type { DeviceLocale } from '../system';

const FIXED_OFFSET_PATTERN = /^GMT([+-])(\d{1,2})(?::?\d{2})?$/;

/**
 * A phone can report a fixed offset such as `GMT+1`, which the server and `Intl` refuse. The IANA
 * names of fixed offsets have the opposite sign and exist for whole hours only.
 */
function toIanaTimeZone(timeZone: string): string {
  const match = FIXED_OFFSET_PATTERN.exec(timeZone);
  if (!match) return timeZone;
  return `Etc/GMT${match[1] === '+' ? '-' : '+'}${Number(match[2])}`;
}

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode }] = getLocales();
  return { languageTag, regionCode };
}

export const expoClock: Clock = {
  getTimeMs: () => Date.now(),
  getTimeZone: () => toIanaTimeZone(getCalendars()[0].timeZone ?? 'UTC'),
};
