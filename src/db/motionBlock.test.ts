import { createMotionColumns, getMotionSample } from '../analysis/samples';
import { decodeMotionBlock, encodeMotionBlock } from './motionBlock';

const SAMPLES = [0, 50, 100].map((offsetMs) => ({
  t: 1_781_422_920_001 + offsetMs,
  accelX: 0.5 + offsetMs,
  accelY: -1.25,
  accelZ: 9.75,
  gyroX: 0.125,
  gyroY: -2,
  gyroZ: NaN,
}));

test('decodes the samples at the given index', () => {
  const columns = createMotionColumns(5);

  decodeMotionBlock(encodeMotionBlock(SAMPLES), columns, 2);

  expect([2, 3, 4].map((index) => getMotionSample(columns, index))).toEqual(SAMPLES);
});

test('decodes a block that starts at an unaligned byte offset', () => {
  const unalignedBlock = Uint8Array.of(0, ...encodeMotionBlock(SAMPLES)).subarray(1);
  const columns = createMotionColumns(3);

  decodeMotionBlock(unalignedBlock, columns, 0);

  expect(getMotionSample(columns, 2)).toEqual(SAMPLES[2]);
});
