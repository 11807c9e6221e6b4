import { i18n } from '../i18n';
import { createQuantityFormatters } from './quantityFormatters';

const metric = createQuantityFormatters({ t: i18n.t, localeTag: 'en-GB', units: 'metric' });
const imperial = createQuantityFormatters({ t: i18n.t, localeTag: 'en-US', units: 'imperial' });

test.each([
  [48_240, '48.2\u00a0km'],
  [0, '0.0\u00a0km'],
  [5_406_400, '5,406\u00a0km'],
])('%d m reads as %s', (distanceM, expectedText) => {
  expect(metric.distance(distanceM).text).toBe(expectedText);
});

test.each([
  ['distance', 16_093.44, '10.0\u00a0mi'],
  ['speed', 96.56, '60\u00a0mph'],
  ['elevation', 304.8, '1,000\u00a0ft'],
  ['power', 180, '241\u00a0hp'],
  ['twistIndex', 100, '161\u00a0°/mi'],
] as const)('imperial units convert %s', (quantity, metricValue, expectedText) => {
  expect(imperial[quantity](metricValue).text).toBe(expectedText);
});

test('numbers follow the conventions of the region', () => {
  const german = createQuantityFormatters({ t: i18n.t, localeTag: 'en-DE', units: 'metric' });

  expect(german.distance(48_240).value).toBe('48,2');
});

test.each([
  [3.5, '−3.5'],
  [2, '−2'],
  [0, '0'],
  [0.01, '0'],
])('%d points lost read as %s', (pointsLost, expectedText) => {
  expect(metric.points(pointsLost)).toBe(expectedText);
});

test.each([
  [-1, '00:00'],
  [3134.9, '52:14'],
  [3734, '1:02:14'],
])('the timer shows %d s as %s', (durationS, expectedText) => {
  expect(metric.timer(durationS)).toBe(expectedText);
});

test.each([
  [906, '15m 06s'],
  [3734, '1h 02m'],
])('a duration of %d s reads as %s', (durationS, expectedText) => {
  expect(metric.duration(durationS)).toBe(expectedText);
});

test('hours and minutes leave out zero hours', () => {
  expect(metric.hoursAndMinutes(41 * 60).map(({ text }) => text)).toEqual(['41\u00a0min']);
});
