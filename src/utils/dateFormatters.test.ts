import { i18n } from '../i18n';
import { createDateFormatters } from './dateFormatters';

const clock = {
  getTimeMs: () => Date.parse('2026-06-14T10:00:00Z'),
  getTimeZone: () => 'Europe/Berlin',
};
const format = createDateFormatters({ t: i18n.t, localeTag: 'en-GB', clock });

test('a time is shown in the time zone of the drive', () => {
  expect(format.time('2026-06-14T05:42:00Z', 'Asia/Tokyo')).toBe('14:42');
});

test.each([
  ['2026-06-14T05:42:00Z', 'Europe/Berlin', 'Sunday morning drive'],
  ['2026-06-14T05:42:00Z', 'Asia/Tokyo', 'Sunday afternoon drive'],
  ['2026-06-14T05:42:00Z', 'Pacific/Honolulu', 'Saturday evening drive'],
  ['2026-06-14T05:42:00Z', 'America/New_York', 'Sunday night drive'],
])('an untitled drive at %s in %s is a %s', (startedAt, timeZone, expectedTitle) => {
  expect(format.driveTitle({ title: null, startedAt, timeZone })).toBe(expectedTitle);
});

test('a title replaces the derived one', () => {
  expect(format.driveTitle({ title: 'R&D <GT>', startedAt: 0, timeZone: 'UTC' })).toBe('R&D <GT>');
});

test.each([
  ['2026-06-13T22:30:00Z', 'Today'],
  ['2026-06-13T21:30:00Z', 'Yesterday'],
  ['2026-05-23T12:00:00Z', '23 May'],
  ['2025-05-23T12:00:00Z', '23 May 2025'],
])('the day of %s is %s', (instant, expectedText) => {
  expect(format.day(instant)).toBe(expectedText);
});

test.each([
  ['2026-06-14T10:05:00Z', 'Just now'],
  ['2026-06-14T09:40:00Z', '20 min ago'],
  ['2026-06-14T07:30:00Z', '2 h ago'],
  ['2026-06-13T07:00:00Z', 'Yesterday'],
  ['2026-06-12T07:00:00Z', 'Fri'],
  ['2026-06-07T07:00:00Z', '7 June'],
])('the relative time of %s is %s', (instant, expectedText) => {
  expect(format.relativeTime(instant)).toBe(expectedText);
});

test.each([
  ['en-GB', '2026-06-08', '2026-06-14', '8–14 June'],
  ['en-US', '2026-06-08', '2026-06-14', 'June 8–14'],
  ['en-GB', '2026-06-29', '2026-07-05', '29 June – 5 July'],
])('in %s the range from %s to %s is %s', (localeTag, start, end, expectedText) => {
  const { dateRange } = createDateFormatters({ t: i18n.t, localeTag, clock });

  expect(dateRange(start, end, 'UTC')).toBe(expectedText);
});
