import { Accelerometer, Gyroscope, type GyroscopeMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import { GRAVITY_MS2 } from '../../analysis/units';
import type { MotionService } from '../motion';

/** Android drops samples until more than the interval has passed, so 50 would give under 20 Hz. */
const UPDATE_INTERVAL_MS = Platform.OS === 'android' ? 47 : 50;
/** Face up at rest, z is +1 g on Android and -1 g on iOS. */
const ACCELERATION_SCALE = Platform.OS === 'ios' ? -GRAVITY_MS2 : GRAVITY_MS2;
const MAX_ROTATION_AGE_S = 0.5;
const MISSING_ROTATION = { x: NaN, y: NaN, z: NaN };

/** DeviceMotion is not used: on Android it repeats cached values and needs five sensors. */
export const expoMotion: MotionService = {
  subscribe(listener) {
    const toEpochMs = createTimestampConverter();
    let lastRotation: GyroscopeMeasurement | null = null;

    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    Gyroscope.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscriptions = [
      // A phone without a gyroscope accepts the listener and never calls it.
      Gyroscope.addListener((measurement) => (lastRotation = measurement)),
      Accelerometer.addListener(({ x, y, z, timestamp }) => {
        const rotation =
          lastRotation && timestamp - lastRotation.timestamp <= MAX_ROTATION_AGE_S
            ? lastRotation
            : MISSING_ROTATION;
        listener({
          t: toEpochMs(timestamp),
          accelX: x * ACCELERATION_SCALE,
          accelY: y * ACCELERATION_SCALE,
          accelZ: z * ACCELERATION_SCALE,
          gyroX: rotation.x,
          gyroY: rotation.y,
          gyroZ: rotation.z,
        });
      }),
    ];
    // The native sensor restarts only when its listener count goes from 0 to 1.
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

/**
 * Sensor timestamps are seconds since boot. A sample always arrives after it was measured, so the
 * smallest difference from the wall clock is the best estimate of the boot time.
 */
function createTimestampConverter(): (timestampS: number) => number {
  let bootTimeMs = Infinity;
  return (timestampS) => {
    bootTimeMs = Math.min(bootTimeMs, Date.now() - timestampS * 1000);
    return Math.round(bootTimeMs + timestampS * 1000);
  };
}
