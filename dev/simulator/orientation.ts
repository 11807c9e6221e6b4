import type { Vector3 } from '../../src/analysis/motion/signals';

/** How the phone lies in the car. All 0 is face up, with its x axis pointing forward. */
export interface Orientation {
  yawRad: number;
  pitchRad: number;
  rollRad: number;
}

/** Nearly upright in a windscreen mount, turned a little towards the driver. */
export const MOUNTED_ORIENTATION: Orientation = { yawRad: 1.4, pitchRad: 0.05, rollRad: -1.2 };

/** Returns the function that rotates a vector about z by yaw, then y by pitch, then x by roll. */
export function createRotation({ yawRad, pitchRad, rollRad }: Orientation) {
  const [cosYaw, cosPitch, cosRoll] = [yawRad, pitchRad, rollRad].map(Math.cos);
  const [sinYaw, sinPitch, sinRoll] = [yawRad, pitchRad, rollRad].map(Math.sin);
  return ({ x, y, z }: Vector3): Vector3 => {
    const yawedX = x * cosYaw - y * sinYaw;
    const yawedY = x * sinYaw + y * cosYaw;
    const pitchedZ = z * cosPitch - yawedX * sinPitch;
    return {
      x: yawedX * cosPitch + z * sinPitch,
      y: yawedY * cosRoll - pitchedZ * sinRoll,
      z: yawedY * sinRoll + pitchedZ * cosRoll,
    };
  };
}
