import { computePointsPerHour, computeScore, getScoreBand, isBrakingOnly } from './score';

it.each([
  [90, 'silky'],
  [89, 'smooth'],
  [75, 'smooth'],
  [74, 'uneven'],
  [50, 'uneven'],
  [49, 'rough'],
])('puts a score of %d in the band %s', (score, band) => {
  expect(getScoreBand(score)).toBe(band);
});

it.each([
  [90, 0.79, true],
  [90, 0.8, false],
  [null, 0, false],
])(
  'labels score %s with coverage %d as braking only: %s',
  (flowScore, motionCoverage, expected) => {
    expect(isBrakingOnly({ flowScore, motionCoverage })).toBe(expected);
  },
);

it('never scores below 0', () => {
  expect(computeScore(140)).toBe(0);
});

it('scales the points lost to one hour of moving time', () => {
  expect(computePointsPerHour(3.5, 1800)).toBe(7);
});

it('has no hourly rate for a category that was not measured', () => {
  expect(computePointsPerHour(null, 1800)).toBeNull();
});
