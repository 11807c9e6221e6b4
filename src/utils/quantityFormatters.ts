import type { TFunction } from 'i18next';

import { getNumberFormat } from './intlFormats';
import { convertDistance, convertElevation, convertPower, convertSpeed, type Units } from './units';

export interface Quantity {
  value: string;
  unit: string;
  /** The value and the unit, joined by a no-break space. */
  text: string;
}

export interface QuantityFormatters {
  number(value: number, fractionDigitCount?: number): string;
  /** Points lost, as "−3.5" or "0". */
  points(pointsLost: number): string;
  /** By default one decimal, and none from 1,000. */
  distance(distanceM: number, fractionDigitCount?: number): Quantity;
  /** A position along a route, as "km 16.3". */
  distanceMarker(distanceM: number): string;
  speed(speedKmh: number): Quantity;
  elevation(elevationM: number): Quantity;
  power(powerKw: number): Quantity;
  twistIndex(degreesPerKm: number): Quantity;
  /** "52:14" or "1:02:14". */
  timer(durationS: number): string;
  /** "14m 52s" or "1h 02m". */
  duration(durationS: number): string;
  /** "3 h" and "41 min"; the hours are left out when there are none. */
  hoursAndMinutes(durationS: number): Quantity[];
}

interface FormatterOptions {
  t: TFunction;
  localeTag: string;
  units: Units;
}

function splitDuration(durationS: number) {
  const totalS = Math.max(0, Math.floor(durationS));
  return {
    hours: Math.floor(totalS / 3600),
    minutes: Math.floor(totalS / 60) % 60,
    seconds: totalS % 60,
  };
}

function padTwoDigits(value: number) {
  return String(value).padStart(2, '0');
}

export function createQuantityFormatters({
  t,
  localeTag,
  units,
}: FormatterOptions): QuantityFormatters {
  function formatNumber(value: number, fractionDigitCount = 0) {
    return getNumberFormat(localeTag, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    }).format(value);
  }

  function createQuantity(amount: number, unit: string, fractionDigitCount = 0): Quantity {
    const value = formatNumber(amount, fractionDigitCount);
    return { value, unit, text: `${value}\u00a0${unit}` };
  }

  function formatDistance(distanceM: number, fractionDigitCount?: number) {
    const amount = convertDistance(distanceM, units);
    const unit = t(`common.units.${units}.distance`);
    return createQuantity(amount, unit, fractionDigitCount ?? (amount < 1000 ? 1 : 0));
  }

  return {
    number: formatNumber,
    points(pointsLost) {
      const magnitude = getNumberFormat(localeTag, { maximumFractionDigits: 1 }).format(pointsLost);
      return magnitude === '0' ? magnitude : `−${magnitude}`;
    },
    distance: formatDistance,
    distanceMarker(distanceM) {
      const { value, unit } = formatDistance(distanceM);
      return `${unit} ${value}`;
    },
    speed: (speedKmh) =>
      createQuantity(convertSpeed(speedKmh, units), t(`common.units.${units}.speed`)),
    elevation: (elevationM) =>
      createQuantity(convertElevation(elevationM, units), t(`common.units.${units}.elevation`)),
    power: (powerKw) =>
      createQuantity(convertPower(powerKw, units), t(`common.units.${units}.power`)),
    twistIndex: (degreesPerKm) =>
      createQuantity(
        degreesPerKm / convertDistance(1000, units),
        t(`common.units.${units}.twistIndex`),
      ),
    timer(durationS) {
      const { hours, minutes, seconds } = splitDuration(durationS);
      const minutesAndSeconds = `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
      return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
    },
    duration(durationS) {
      const { hours, minutes, seconds } = splitDuration(durationS);
      return hours > 0
        ? t('common.duration.hoursMinutes', { hours, minutes: padTwoDigits(minutes) })
        : t('common.duration.minutesSeconds', { minutes, seconds: padTwoDigits(seconds) });
    },
    hoursAndMinutes(durationS) {
      const { hours, minutes } = splitDuration(durationS);
      const minutesPart = createQuantity(minutes, t('common.units.minute'));
      return hours > 0
        ? [createQuantity(hours, t('common.units.hour')), minutesPart]
        : [minutesPart];
    },
  };
}
