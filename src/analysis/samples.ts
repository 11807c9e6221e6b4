export interface Coordinate {
  lat: number;
  lon: number;
}

/** One GPS reading. A value that the platform did not report is null. */
export interface LocationFix extends Coordinate {
  /** Epoch milliseconds. */
  t: number;
  altM: number | null;
  speedMs: number | null;
  headingDeg: number | null;
  accuracyM: number | null;
}

/**
 * One motion reading in the device frame. Acceleration is in m/s² and includes gravity (face up
 * reads z = +9.81). Rotation rate is in rad/s, and NaN on a phone without a gyroscope.
 */
export interface MotionSample {
  /** Epoch milliseconds. */
  t: number;
  accelX: number;
  accelY: number;
  accelZ: number;
  gyroX: number;
  gyroY: number;
  gyroZ: number;
}
