import fc from 'fast-check';

import {
  type CarFormValues,
  createCarFormSchema,
  getCarFormLimits,
  toCarFormValues,
} from './carFormSchema';
import type { Units } from './units';

const TIME_MS = Date.parse('2026-06-14T00:00:00Z');
const VALUES: CarFormValues = {
  make: 'Mazda',
  model: 'MX-5',
  year: '2019',
  powerKw: '',
  drivetrain: null,
};

function parseForm(values: Partial<CarFormValues>, units: Units = 'metric') {
  const schema = createCarFormSchema(units, getCarFormLimits(units, TIME_MS));
  return schema.safeParse({ ...VALUES, ...values });
}

it('removes stray spaces', () => {
  const { data } = parseForm({ make: ' Alfa   Romeo ', year: ' 20 19 ', powerKw: ' 135 ' });

  expect(data).toMatchObject({ make: 'Alfa Romeo', year: 2019, powerKw: 135 });
});

it.each([
  ['', null],
  ['110,5', 110.5],
  ['110.5', 110.5],
  ['110,', 110],
  ['1,200', 1200],
  ['1.200', 1200],
  ['1\u00a0200', 1200],
])('reads the power "%s" as %s kW', (powerKw, expectedKw) => {
  expect(parseForm({ powerKw }).data?.powerKw).toBe(expectedKw);
});

it('stores horsepower as kilowatts', () => {
  expect(parseForm({ powerKw: '240' }, 'imperial').data?.powerKw).toBeCloseTo(178.97);
});

it('shows the horsepower that was typed when the car is edited again', () => {
  const property = fc.property(fc.integer({ min: 1, max: 6000 }), (powerHp) => {
    const car = parseForm({ powerKw: String(powerHp) }, 'imperial').data ?? null;
    return toCarFormValues(car, 'imperial').powerKw === String(powerHp);
  });

  fc.assert(property, { seed: 1 });
});

it.each([
  [{ make: '  ' }, 'makeMissing'],
  [{ model: '' }, 'modelMissing'],
  [{ model: 'x'.repeat(41) }, 'nameTooLong'],
  [{ year: '' }, 'yearMissing'],
  [{ year: '19' }, 'yearInvalid'],
  [{ year: '1885' }, 'yearInvalid'],
  [{ year: '2029' }, 'yearInvalid'],
  [{ year: '2e3' }, 'yearInvalid'],
  [{ powerKw: 'lots' }, 'powerNotNumber'],
  [{ powerKw: '-5' }, 'powerNotNumber'],
  [{ powerKw: '0' }, 'powerOutOfRange'],
  [{ powerKw: '5001' }, 'powerOutOfRange'],
])('names the problem of %j', (values, expectedProblem) => {
  expect(parseForm(values).error?.issues[0].message).toBe(expectedProblem);
});
