import type { IndexRange } from '../types';

/** Events are detected at this rate. Their narrowest filter has a sigma of 2 samples. */
export const SAMPLE_RATE_HZ = 10;
export const SAMPLE_INTERVAL_MS = 1000 / SAMPLE_RATE_HZ;
/** Orientation and bias change slowly, so they are estimated at a fifth of that rate. */
export const SLOW_FACTOR = 5;
export const SLOW_RATE_HZ = SAMPLE_RATE_HZ / SLOW_FACTOR;

export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** A horizontal vector over time. In the vehicle frame, x is forward and y is left. */
export interface PlanarSignal {
  x: Float64Array;
  y: Float64Array;
}

/** A vector over time in the device frame. */
export interface SpatialSignal extends PlanarSignal {
  z: Float64Array;
}

type AxisTransform = (values: Float64Array) => Float64Array;

export function mapPlanar({ x, y }: PlanarSignal, transform: AxisTransform): PlanarSignal {
  return { x: transform(x), y: transform(y) };
}

export function mapSpatial({ x, y, z }: SpatialSignal, transform: AxisTransform): SpatialSignal {
  return { x: transform(x), y: transform(y), z: transform(z) };
}

export function selectRange({ start, end }: IndexRange): AxisTransform {
  return (values) => values.subarray(start, end);
}

export function subtractValues(values: Float64Array, subtrahends: Float64Array): Float64Array {
  const differences = new Float64Array(values.length);
  for (let index = 0; index < values.length; index++) {
    differences[index] = values[index] - subtrahends[index];
  }
  return differences;
}
