import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { getDateTimeFormat } from './intlFormats';

dayjs.extend(utc);

/** An ISO 8601 string or epoch milliseconds. */
export type Instant = string | number;

/** A calendar date with no time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

// The time zone plugin of dayjs gives wrong results on Hermes, so Intl does the conversion.
function getLocalParts(instant: Instant, timeZone: string): Record<string, string> {
  const format = getDateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    hourCycle: 'h23',
  });
  const parts = format.formatToParts(new Date(instant));
  return Object.fromEntries(parts.map(({ type, value }) => [type, value]));
}

export function getLocalDate(instant: Instant, timeZone: string): LocalDate {
  const { year, month, day } = getLocalParts(instant, timeZone);
  return `${year}-${month}-${day}`;
}

export function getLocalHour(instant: Instant, timeZone: string): number {
  return Number(getLocalParts(instant, timeZone).hour);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs.utc(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** An ISO 8601 UTC time that precedes the start of `date` in every time zone. */
export function getTimestampBefore(date: LocalDate): string {
  return new Date(addDays(date, -1)).toISOString();
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Monday is 0 and Sunday is 6. */
function getWeekdayIndex(date: LocalDate): number {
  return (dayjs.utc(date).day() + 6) % 7;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -getWeekdayIndex(date));
}
