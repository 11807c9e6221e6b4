import fc from 'fast-check';

import { moveFocus, computePhotoBox } from './photoPlacement';

const FRAME = { x: 0, y: 100, width: 360, height: 400, focusY: 380 };
const FOCUS = { x: 0.5, y: 0.7 };
const LANDSCAPE = 16 / 9;

test('the photo covers the frame after any drag', () => {
  const length = fc.integer({ min: -2000, max: 2000 });
  const aspectRatio = fc.double({ min: 0.1, max: 10, noNaN: true });

  fc.assert(
    fc.property(aspectRatio, length, length, (ratio, x, y) => {
      const photo = computePhotoBox(FRAME, ratio, moveFocus(FRAME, ratio, FOCUS, { x, y }));

      expect(Math.max(photo.x, photo.y)).toBeLessThanOrEqual(0);
      expect(photo.x + photo.width).toBeGreaterThan(FRAME.width - 1e-6);
      expect(photo.y + photo.height).toBeGreaterThan(FRAME.height - 1e-6);
    }),
    { seed: 1 },
  );
});

test('a drag moves the photo by its translation', () => {
  const focus = moveFocus(FRAME, LANDSCAPE, FOCUS, { x: 40, y: 0 });

  expect(computePhotoBox(FRAME, LANDSCAPE, focus).x).toBeCloseTo(
    computePhotoBox(FRAME, LANDSCAPE, FOCUS).x + 40,
  );
});

test('a drag keeps the focus of an axis that cannot move', () => {
  expect(moveFocus(FRAME, LANDSCAPE, FOCUS, { x: 40, y: 40 }).y).toBe(FOCUS.y);
});
