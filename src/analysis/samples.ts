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

/** Motion samples as columns of equal length, because an hour holds 72,000 of them. */
export interface MotionColumns {
  t: Float64Array;
  accelX: Float32Array;
  accelY: Float32Array;
  accelZ: Float32Array;
  gyroX: Float32Array;
  gyroY: Float32Array;
  gyroZ: Float32Array;
}

/** The raw input of the analysis. Fixes and motion samples may be unordered or repeated. */
export interface Recording {
  /** Epoch milliseconds. Fixes outside `startedAt` to `endedAt` are dropped. */
  startedAt: number;
  endedAt: number;
  fixes: LocationFix[];
  motion: MotionColumns;
}

export function createMotionColumns(sampleCount: number): MotionColumns {
  return {
    t: new Float64Array(sampleCount),
    accelX: new Float32Array(sampleCount),
    accelY: new Float32Array(sampleCount),
    accelZ: new Float32Array(sampleCount),
    gyroX: new Float32Array(sampleCount),
    gyroY: new Float32Array(sampleCount),
    gyroZ: new Float32Array(sampleCount),
  };
}

export function toMotionColumns(samples: readonly MotionSample[]): MotionColumns {
  const columns = createMotionColumns(samples.length);
  samples.forEach((sample, index) => {
    columns.t[index] = sample.t;
    columns.accelX[index] = sample.accelX;
    columns.accelY[index] = sample.accelY;
    columns.accelZ[index] = sample.accelZ;
    columns.gyroX[index] = sample.gyroX;
    columns.gyroY[index] = sample.gyroY;
    columns.gyroZ[index] = sample.gyroZ;
  });
  return columns;
}

export function getMotionSample(columns: MotionColumns, index: number): MotionSample {
  return {
    t: columns.t[index],
    accelX: columns.accelX[index],
    accelY: columns.accelY[index],
    accelZ: columns.accelZ[index],
    gyroX: columns.gyroX[index],
    gyroY: columns.gyroY[index],
    gyroZ: columns.gyroZ[index],
  };
}
