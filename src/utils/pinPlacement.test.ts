import { choosePinSides } from './pinPlacement';

const PIN = { x: 100, y: 100 };

test('a pill stands above its point by default', () => {
  expect(choosePinSides([PIN], [PIN])).toEqual(['above']);
});

test('a pill hangs below its point when it would cover the route', () => {
  expect(choosePinSides([PIN], [PIN, { x: 110, y: 70 }])).toEqual(['below']);
});

test('a pill covers the route rather than another pill', () => {
  const routeBelow = [
    { x: 100, y: 130 },
    { x: 105, y: 135 },
  ];

  expect(choosePinSides([PIN, { x: 110, y: 100 }], routeBelow)).toEqual(['above', 'below']);
});
