import { choosePinSides } from './pinPlacement';

const PIN = { x: 100, y: 100 };

function createHorizontalRoute(y: number) {
  return [0, 80, 120, 200].map((x) => ({ x, y }));
}

test('a pill stands above its point by default', () => {
  expect(choosePinSides([PIN], createHorizontalRoute(100))).toEqual(['above']);
});

test('a pill hangs below its point when it would cover the route', () => {
  expect(choosePinSides([PIN], createHorizontalRoute(70))).toEqual(['below']);
});

test('a pill covers the route rather than another pill', () => {
  expect(choosePinSides([PIN, { x: 110, y: 100 }], createHorizontalRoute(130))).toEqual([
    'above',
    'below',
  ]);
});

test('a pill covers the route rather than the dot of another pin', () => {
  expect(choosePinSides([PIN, { x: 110, y: 70 }], createHorizontalRoute(130))).toEqual([
    'below',
    'above',
  ]);
});

test('a pill covers the end of the route sooner than another pill', () => {
  const pins = [
    { x: 100, y: 100 },
    { x: 120, y: 98 },
  ];

  const sides = choosePinSides(pins, [
    { x: 300, y: 100 },
    { x: 110, y: 134 },
  ]);

  expect(new Set(sides)).toEqual(new Set(['above', 'below']));
});

test('three pins at one point get three different sides', () => {
  const pin = { x: 100, y: 100 };

  expect(new Set(choosePinSides([pin, pin, pin], [])).size).toBe(3);
});
