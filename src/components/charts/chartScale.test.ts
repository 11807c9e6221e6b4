import { createScale, createTicks, findNearestIndex } from './chartScale';

test.each([
  [0, 88, [40, 80]],
  [0, 130, [100]],
  [310, 1240, [400, 800]],
  [-30, 12, [-20, 0]],
  [5, 5, []],
])('the ticks from %d to %d are %j', (min, max, expectedTicks) => {
  expect(createTicks({ min, max }, 2)).toEqual(expectedTicks);
});

test('a scale over an empty domain gives its start', () => {
  expect(createScale({ min: 3, max: 3 }, 10, 90)(3)).toBe(10);
});

test('the nearest point can lie before the position', () => {
  expect(findNearestIndex([{ x: 0 }, { x: 10 }, { x: 30 }], 19)).toBe(1);
});
