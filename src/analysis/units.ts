export const GRAVITY_MS2 = 9.80665;
export const KMH_PER_MS = 3.6;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  // Adding 0 turns -0 into 0.
  return Math.round(value * scale) / scale + 0;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
