import { createProjection, createRoundedSvgPath } from './routeProjection';

const FRAME = { width: 100, height: 100, padding: 10 };

test('a northbound route runs up the middle of the frame, inside the padding', () => {
  const route = [
    { lat: 47, lon: 11 },
    { lat: 48, lon: 11 },
  ];

  expect(route.map(createProjection(route, FRAME))).toEqual([
    { x: 50, y: 90 },
    { x: 50, y: 10 },
  ]);
});

test('a route east across the antimeridian runs from left to right', () => {
  const route = [
    { lat: 0, lon: 179.5 },
    { lat: 0, lon: -179.5 },
  ];

  expect(route.map(createProjection(route, FRAME))).toEqual([
    { x: 10, y: 50 },
    { x: 90, y: 50 },
  ]);
});

test('a single position is centred', () => {
  const coordinate = { lat: 47, lon: 11 };

  expect(createProjection([coordinate], FRAME)(coordinate)).toEqual({ x: 50, y: 50 });
});

test('a degree of longitude is half as wide as a degree of latitude at 60° north', () => {
  const route = [
    { lat: 60, lon: 0 },
    { lat: 61, lon: 1 },
  ];

  const [start, end] = route.map(createProjection(route, FRAME));

  expect((end.x - start.x) / (start.y - end.y)).toBeCloseTo(0.5);
});

test('a rounded corner starts at the radius, or halfway along a shorter segment', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 100, y: 0 },
    { x: 100, y: 8 },
  ];

  expect(createRoundedSvgPath(points, 10)).toBe('M0.0 0.0L90.0 0.0Q100.0 0.0 100.0 4.0L100.0 8.0');
});

test('a rounded path through a repeated point has only finite numbers', () => {
  const point = { x: 5, y: 5 };

  expect(createRoundedSvgPath([point, point, point], 10)).not.toMatch(/NaN|Infinity/);
});
