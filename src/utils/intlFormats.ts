// Constructing an Intl formatter calls into the platform on Hermes, which is too slow for each list row.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

export function getNumberFormat(
  localeTag: string,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  const key = JSON.stringify([localeTag, options]);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(localeTag, options);
  numberFormats.set(key, format);
  return format;
}

export function getDateTimeFormat(
  localeTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = JSON.stringify([localeTag, options]);
  const format = dateTimeFormats.get(key) ?? createDateTimeFormat(localeTag, options);
  dateTimeFormats.set(key, format);
  return format;
}

function createDateTimeFormat(localeTag: string, options: Intl.DateTimeFormatOptions) {
  try {
    return new Intl.DateTimeFormat(localeTag, options);
  } catch {
    // Another user's phone can name a zone that is newer than this phone's time zone database.
    return new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' });
  }
}
