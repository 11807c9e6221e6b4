import type { PhotoFocus } from '../../models/shareCard';
import type { Point } from '../../utils/routeProjection';
import type { Box, PhotoFrame } from './cardDesign';

// These run on the UI thread during a drag. Lengths are in card units.

function clampOffset(offset: number, photoLength: number, frameLength: number): number {
  'worklet';
  return Math.min(0, Math.max(frameLength - photoLength, offset));
}

/** The photo's box relative to `frame`: it covers the frame, with `focus` as near its target as possible. */
export function computePhotoBox(frame: PhotoFrame, aspectRatio: number, focus: PhotoFocus): Box {
  'worklet';
  const width = Math.max(frame.width, frame.height * aspectRatio);
  const height = Math.max(frame.height, frame.width / aspectRatio);
  return {
    x: clampOffset(frame.width / 2 - focus.x * width, width, frame.width),
    y: clampOffset(frame.focusY - frame.y - focus.y * height, height, frame.height),
    width,
    height,
  };
}

/** The focus after the photo is dragged by `translation`. */
export function moveFocus(
  frame: PhotoFrame,
  aspectRatio: number,
  focus: PhotoFocus,
  translation: Point,
): PhotoFocus {
  'worklet';
  const photo = computePhotoBox(frame, aspectRatio, focus);
  const x = clampOffset(photo.x + translation.x, photo.width, frame.width);
  const y = clampOffset(photo.y + translation.y, photo.height, frame.height);
  // An axis that cannot move in this frame keeps its focus for the other styles and formats.
  return {
    x: x === photo.x ? focus.x : (frame.width / 2 - x) / photo.width,
    y: y === photo.y ? focus.y : (frame.focusY - frame.y - y) / photo.height,
  };
}
