import { z } from 'zod';

import { roundTo } from '../analysis/units';
import type { CarFields } from '../models/car';
import { convertPower, convertPowerToKw, type Units } from './units';

/** The server accepts these limits or wider ones. */
const MAX_NAME_LENGTH = 40;
const MIN_YEAR = 1886;
const MAX_POWER_KW = 5000;
/** Model years run ahead of the calendar. */
const MAX_YEARS_AHEAD = 2;

/** The schema's error messages are these keys, which the form translates. */
export type CarFormProblem =
  | 'makeMissing'
  | 'modelMissing'
  | 'nameTooLong'
  | 'yearMissing'
  | 'yearInvalid'
  | 'powerNotNumber'
  | 'powerOutOfRange';

/** What the user typed. `powerKw` is text in the user's units until it is parsed. */
export type CarFormValues = Record<'make' | 'model' | 'year' | 'powerKw', string> &
  Pick<CarFields, 'drivetrain'>;

export interface CarFormLimits {
  maxNameLength: number;
  minYear: number;
  maxYear: number;
  /** In the user's units. */
  maxPower: number;
}

export function getCarFormLimits(units: Units, timeMs: number): CarFormLimits {
  return {
    maxNameLength: MAX_NAME_LENGTH,
    minYear: MIN_YEAR,
    maxYear: new Date(timeMs).getUTCFullYear() + MAX_YEARS_AHEAD,
    maxPower: Math.floor(convertPower(MAX_POWER_KW, units)),
  };
}

/** Accepts a decimal point or comma. "1,200" and "1.200" are thousands: no car has 1.2 kW. */
function parseDecimal(text: string): number {
  if (/^[1-9][.,]\d{3}$/.test(text)) return Number(text.replace(/[.,]/, ''));
  return /^\d+[.,]?\d*$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function removeSpaces(text: string): string {
  return text.replace(/\s/g, '');
}

function createNameSchema(missingProblem: CarFormProblem) {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1, missingProblem)
    .max(MAX_NAME_LENGTH, 'nameTooLong' satisfies CarFormProblem);
}

export function createCarFormSchema(
  units: Units,
  { minYear, maxYear, maxPower }: CarFormLimits,
): z.ZodType<CarFields, CarFormValues> {
  const isYear = (text: string): boolean =>
    /^\d{4}$/.test(text) && Number(text) >= minYear && Number(text) <= maxYear;

  return z.object({
    make: createNameSchema('makeMissing'),
    model: createNameSchema('modelMissing'),
    year: z
      .string()
      .overwrite(removeSpaces)
      .min(1, 'yearMissing' satisfies CarFormProblem)
      .refine(isYear, 'yearInvalid' satisfies CarFormProblem)
      .transform(Number),
    powerKw: z
      .string()
      .overwrite(removeSpaces)
      .transform((text) => (text === '' ? null : parseDecimal(text)))
      .pipe(
        z
          .number('powerNotNumber' satisfies CarFormProblem)
          .min(1, 'powerOutOfRange' satisfies CarFormProblem)
          .max(maxPower, 'powerOutOfRange' satisfies CarFormProblem)
          .transform((power) => roundTo(convertPowerToKw(power, units), 2))
          .nullable(),
      ),
    drivetrain: z.enum(['fwd', 'rwd', 'awd']).nullable(),
  });
}

export function toCarFormValues(car: CarFields | null, units: Units): CarFormValues {
  return {
    make: car?.make ?? '',
    model: car?.model ?? '',
    year: car ? String(car.year) : '',
    powerKw: car?.powerKw ? String(roundTo(convertPower(car.powerKw, units), 1)) : '',
    drivetrain: car?.drivetrain ?? null,
  };
}
