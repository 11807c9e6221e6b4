import { toMotionColumns, type MotionColumns, type MotionSample } from '../analysis/samples';

/** A block stores these columns one after the other: `t` as Float64, the rest as Float32. */
const FLOAT32_COLUMN_NAMES = ['accelX', 'accelY', 'accelZ', 'gyroX', 'gyroY', 'gyroZ'] as const;

export const MOTION_SAMPLE_BYTE_COUNT =
  Float64Array.BYTES_PER_ELEMENT + FLOAT32_COLUMN_NAMES.length * Float32Array.BYTES_PER_ELEMENT;

export function encodeMotionBlock(samples: readonly MotionSample[]): Uint8Array {
  const columns = toMotionColumns(samples);
  const block = new Uint8Array(samples.length * MOTION_SAMPLE_BYTE_COUNT);
  let byteOffset = 0;
  for (const name of ['t', ...FLOAT32_COLUMN_NAMES] as const) {
    block.set(new Uint8Array(columns[name].buffer), byteOffset);
    byteOffset += columns[name].byteLength;
  }
  return block;
}

/** Copies the block into `columns` from `startIndex`, and returns its sample count. */
export function decodeMotionBlock(
  block: Uint8Array,
  columns: MotionColumns,
  startIndex: number,
): number {
  const sampleCount = block.length / MOTION_SAMPLE_BYTE_COUNT;
  // The copy starts at offset 0 of its own buffer, which the typed views need for alignment.
  const { buffer } = new Uint8Array(block);
  columns.t.set(new Float64Array(buffer, 0, sampleCount), startIndex);
  let byteOffset = sampleCount * Float64Array.BYTES_PER_ELEMENT;
  for (const name of FLOAT32_COLUMN_NAMES) {
    columns[name].set(new Float32Array(buffer, byteOffset, sampleCount), startIndex);
    byteOffset += sampleCount * Float32Array.BYTES_PER_ELEMENT;
  }
  return sampleCount;
}
