import { getCalendars } from 'expo-localization';

import { expoClock } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test.each([
  ['Europe/Warsaw', 'Europe/Warsaw'],
  [null, 'UTC'],
  ['GMT+1', 'Etc/GMT-1'],
  ['GMT-08:00', 'Etc/GMT+8'],
  ['GMT+1000', 'Etc/GMT-10'],
  ['GMT+530', 'Etc/GMT-5'],
])('reports the system time zone %p as the IANA name %p', (timeZone, expectedName) => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }] as never);

  expect(expoClock.getTimeZone()).toBe(expectedName);
});
