import type { TFunction } from 'i18next';

import type { Clock } from '../platform/clock';
import { countDaysBetween, getLocalDate, getLocalHour, type Instant } from './calendar';
import { getDateTimeFormat } from './intlFormats';

/** `timeZone` defaults to the device's. Pass a drive's own zone to show the time where it happened. */
type FormatInstant = (instant: Instant, timeZone?: string) => string;

export interface TitledDrive {
  title: string | null;
  startedAt: Instant;
  timeZone: string;
}

export interface DateFormatters {
  time: FormatInstant;
  timeWithSeconds: FormatInstant;
  /** "14 June", with the year when it is not the current one. */
  date: FormatInstant;
  /** "14 Jun". */
  shortDate: FormatInstant;
  /** "14 June 2026". */
  longDate: FormatInstant;
  /** "Sunday 14 June". */
  weekdayDate: FormatInstant;
  /** "May 2026". */
  month: FormatInstant;
  /** "Today", "Yesterday" or the date. */
  day: FormatInstant;
  /** "8–14 June" or "29 June – 5 July". */
  dateRange(start: Instant, end: Instant, timeZone?: string): string;
  /** "2 h ago", then "Yesterday", the weekday and the date. */
  relativeTime(instant: Instant): string;
  /** As `relativeTime`, without "ago". */
  shortRelativeTime(instant: Instant): string;
  /** The drive's title, or one derived from its local start, such as "Sunday morning drive". */
  driveTitle(drive: TitledDrive): string;
  /** As `driveTitle`, deriving only "Sunday morning". */
  shortDriveTitle(drive: TitledDrive): string;
}

interface FormatterOptions {
  t: TFunction;
  localeTag: string;
  clock: Clock;
}

function getPartOfDay(hour: number) {
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

export function createDateFormatters({ t, localeTag, clock }: FormatterOptions): DateFormatters {
  function createFormatter(options: Intl.DateTimeFormatOptions): FormatInstant {
    return (instant, timeZone = clock.getTimeZone()) =>
      getDateTimeFormat(localeTag, { ...options, timeZone }).format(new Date(instant));
  }

  const formatDayOfMonth = createFormatter({ day: 'numeric' });
  const formatDayAndMonth = createFormatter({ day: 'numeric', month: 'long' });
  const formatLongDate = createFormatter({ day: 'numeric', month: 'long', year: 'numeric' });
  const formatMonth = createFormatter({ month: 'long', year: 'numeric' });
  const formatYear = createFormatter({ year: 'numeric' });
  const formatWeekday = createFormatter({ weekday: 'long' });
  const formatShortWeekday = createFormatter({ weekday: 'short' });

  function countDaysAgo(instant: Instant, timeZone = clock.getTimeZone()) {
    const today = getLocalDate(clock.getTimeMs(), clock.getTimeZone());
    return countDaysBetween(getLocalDate(instant, timeZone), today);
  }

  function formatDate(instant: Instant, timeZone?: string) {
    const isThisYear = formatYear(instant, timeZone) === formatYear(clock.getTimeMs());
    return (isThisYear ? formatDayAndMonth : formatLongDate)(instant, timeZone);
  }

  function formatDay(instant: Instant, timeZone?: string) {
    const dayCount = countDaysAgo(instant, timeZone);
    if (dayCount === 0) return t('common.today');
    return dayCount === 1 ? t('common.yesterday') : formatDate(instant, timeZone);
  }

  function formatPartOfWeek({ startedAt, timeZone }: TitledDrive) {
    const partOfDay = getPartOfDay(getLocalHour(startedAt, timeZone));
    return t(`common.partOfWeek.${partOfDay}`, { weekday: formatWeekday(startedAt, timeZone) });
  }

  function formatRelativeTime(instant: Instant, style: 'long' | 'short') {
    const minutes = Math.floor((clock.getTimeMs() - new Date(instant).getTime()) / 60_000);
    const hours = Math.floor(minutes / 60);
    if (minutes < 1) return t(`common.relativeTime.${style}.now`);
    if (hours < 1) return t(`common.relativeTime.${style}.minutes`, { minutes });
    if (hours < 24) return t(`common.relativeTime.${style}.hours`, { hours });
    const dayCount = countDaysAgo(instant);
    return dayCount > 1 && dayCount < 7 ? formatShortWeekday(instant) : formatDay(instant);
  }

  return {
    time: createFormatter({ timeStyle: 'short' }),
    timeWithSeconds: createFormatter({ timeStyle: 'medium' }),
    date: formatDate,
    shortDate: createFormatter({ day: 'numeric', month: 'short' }),
    longDate: formatLongDate,
    weekdayDate: createFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    month: formatMonth,
    day: formatDay,
    dateRange(start, end, timeZone) {
      const endText = formatDayAndMonth(end, timeZone);
      if (formatMonth(start, timeZone) !== formatMonth(end, timeZone)) {
        return `${formatDayAndMonth(start, timeZone)} – ${endText}`;
      }
      // Hermes has no formatRange. Replacing the day keeps the locale's order of day and month.
      const endDay = formatDayOfMonth(end, timeZone);
      return endText.replace(endDay, `${formatDayOfMonth(start, timeZone)}–${endDay}`);
    },
    relativeTime: (instant) => formatRelativeTime(instant, 'long'),
    shortRelativeTime: (instant) => formatRelativeTime(instant, 'short'),
    driveTitle: (drive) =>
      drive.title || t('common.driveTitle', { partOfWeek: formatPartOfWeek(drive) }),
    shortDriveTitle: (drive) => drive.title || formatPartOfWeek(drive),
  };
}
