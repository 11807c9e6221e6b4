import { addDays, countDaysBetween, getLocalDate, getLocalHour, getWeekStart } from './calendar';

test('a Monday morning in Brisbane is in the week that starts that day, though UTC is on Sunday', () => {
  const date = getLocalDate('2025-08-24T20:00:00Z', 'Australia/Brisbane');

  expect(getWeekStart(date)).toBe('2025-08-25');
});

test('a Sunday night in Berlin after the clock change is in the week that ends that day', () => {
  const date = getLocalDate('2025-10-26T22:30:00Z', 'Europe/Berlin');

  expect(getWeekStart(date)).toBe('2025-10-20');
});

test('the hour after midnight is 0', () => {
  expect(getLocalHour('2025-06-13T22:30:00Z', 'Europe/Berlin')).toBe(0);
});

test('an unknown time zone is treated as UTC', () => {
  expect(getLocalDate('2025-06-13T23:30:00Z', 'Mars/Olympus')).toBe('2025-06-13');
});

test('adding days crosses a leap day', () => {
  expect(addDays('2024-02-28', 2)).toBe('2024-03-01');
});

test('a day count ignores clock changes', () => {
  expect(countDaysBetween('2025-03-29', '2025-03-31')).toBe(2);
});
