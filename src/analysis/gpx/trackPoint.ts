import type { LocationFix } from '../samples';

const DATE_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(\.\d+)?(?:Z|([+-]\d\d):?(\d\d)?)?$/i;

/** Parses an xsd:dateTime. GPX defines a time without an offset as UTC, unlike Date.parse. */
function parseTime(text: string): number {
  const match = DATE_TIME.exec(text.trim());
  if (!match) return NaN;
  const [, date, time, fraction = '0', offsetHours = '+00', offsetMinutes = '00'] = match;
  const wholeSecondsMs = Date.parse(`${date}T${time}${offsetHours}:${offsetMinutes}`);
  return wholeSecondsMs + Math.round(Number(fraction) * 1000);
}

function parseDecimal(text: string | undefined): number | null {
  const value = text?.trim() ? Number(text) : NaN;
  return Number.isFinite(value) ? value : null;
}

export function createTrackPoint({ lat, lon }: Record<string, string | undefined>): LocationFix {
  return {
    t: NaN,
    lat: parseDecimal(lat) ?? NaN,
    lon: parseDecimal(lon) ?? NaN,
    altM: null,
    speedMs: null,
    headingDeg: null,
    accuracyM: null,
  };
}

/** Reads one element inside a trkpt, at any depth: extensions use the same local names as GPX 1.0. */
export function readPointElement(point: LocationFix, localName: string, text: string): void {
  switch (localName) {
    case 'time':
      if (Number.isNaN(point.t)) point.t = parseTime(text);
      break;
    case 'ele':
      point.altM ??= parseDecimal(text);
      break;
    case 'speed':
      point.speedMs ??= parseDecimal(text);
      break;
    case 'course':
    case 'bearing':
      point.headingDeg ??= parseDecimal(text);
      break;
  }
}

/**
 * Some loggers write several points a second with whole-second times. Spreads each run of equal
 * times evenly over its second, in place, unless its points are copies of one position.
 */
export function spreadRepeatedTimes(points: LocationFix[]): void {
  for (let start = 0, end = 1; start < points.length; start = end++) {
    const first = points[start];
    while (end < points.length && points[end].t === first.t) end++;
    const last = points[end - 1];
    if (first.t % 1000 !== 0 || (last.lat === first.lat && last.lon === first.lon)) continue;
    for (let index = start + 1; index < end; index++) {
      points[index].t += Math.floor((1000 * (index - start)) / (end - start));
    }
  }
}
