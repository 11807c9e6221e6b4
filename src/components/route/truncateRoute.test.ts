import { truncateRoute } from './truncateRoute';

const createLine = (length: number) => Array.from({ length }, (_, lat) => ({ lat, lon: 0 }));

test.each([
  [0, []],
  [0.3, [3]],
  [0.5, [4]],
  [0.7, [4, 3]],
  [1, [4, 6]],
])('a fraction of %d keeps lines with %j points', (fraction, expectedLengths) => {
  const lines = truncateRoute([createLine(4), createLine(6)], fraction);

  expect(lines.map(({ length }) => length)).toEqual(expectedLengths);
});
