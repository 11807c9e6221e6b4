import { computeMean } from '../signal/aggregates';
import type { SpatialSignal, Vector3 } from './signals';

export function computeDot(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function computeCross(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function computeLength(vector: Vector3): number {
  return Math.sqrt(computeDot(vector, vector));
}

/** Returns `a + factor × b`. */
export function addScaled(a: Vector3, factor: number, b: Vector3): Vector3 {
  return { x: a.x + factor * b.x, y: a.y + factor * b.y, z: a.z + factor * b.z };
}

export function normalize(vector: Vector3): Vector3 {
  const length = computeLength(vector);
  return { x: vector.x / length, y: vector.y / length, z: vector.z / length };
}

export function computeAngleRad(a: Vector3, b: Vector3): number {
  return Math.atan2(computeLength(computeCross(a, b)), computeDot(a, b));
}

export function computeMeanVector(
  signal: SpatialSignal,
  start = 0,
  end = signal.x.length,
): Vector3 {
  return {
    x: computeMean(signal.x, start, end),
    y: computeMean(signal.y, start, end),
    z: computeMean(signal.z, start, end),
  };
}

/** The component of `signal` along the unit vector `axis`. */
export function projectSignal({ x, y, z }: SpatialSignal, axis: Vector3): Float64Array {
  const components = new Float64Array(x.length);
  for (let index = 0; index < x.length; index++) {
    components[index] = x[index] * axis.x + y[index] * axis.y + z[index] * axis.z;
  }
  return components;
}
