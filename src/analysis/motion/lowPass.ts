import { smoothGaussian } from '../signal/gaussian';
import { SAMPLE_RATE_HZ, type PlanarSignal } from './signals';

const ACCELERATION_SIGMA = 0.25 * SAMPLE_RATE_HZ;
const JERK_SIGMA = 0.2 * SAMPLE_RATE_HZ;
const VIBRATING_SIGMA = 0.6 * SAMPLE_RATE_HZ;
const VIBRATION_CUTOFF_SIGMA = 0.15 * SAMPLE_RATE_HZ;
const VIBRATION_WINDOW_SIGMA = 1 * SAMPLE_RATE_HZ;
const MIN_VIBRATION_MS2 = 0.7;
const MAX_VIBRATION_MS2 = 2;

export interface FilteredAcceleration extends PlanarSignal {
  /** Longitudinal, in m/s³. */
  jerk: Float64Array;
}

/** The local mean square of what lies above the frequencies of driving. */
function measureVibration(values: Float64Array): Float64Array {
  const squares = smoothGaussian(values, VIBRATION_CUTOFF_SIGMA);
  for (let index = 0; index < values.length; index++) {
    const residual = values[index] - squares[index];
    squares[index] = residual * residual;
  }
  return smoothGaussian(squares, VIBRATION_WINDOW_SIGMA);
}

/** Low-passes `values` with `sigma`, and blends into a wider filter as `vibration` rises. */
function smoothAdaptively(values: Float64Array, sigma: number, vibration: Float64Array) {
  const smoothed = smoothGaussian(values, sigma);
  let wide: Float64Array | undefined;
  for (let index = 0; index < values.length; index++) {
    if (vibration[index] <= MIN_VIBRATION_MS2 * MIN_VIBRATION_MS2) continue;
    wide ??= smoothGaussian(values, VIBRATING_SIGMA);
    const excessMs2 = Math.sqrt(vibration[index]) - MIN_VIBRATION_MS2;
    const blend = Math.min(1, excessMs2 / (MAX_VIBRATION_MS2 - MIN_VIBRATION_MS2));
    smoothed[index] += (wide[index] - smoothed[index]) * blend;
  }
  return smoothed;
}

function differentiate(values: Float64Array): Float64Array {
  const rates = new Float64Array(values.length);
  for (let index = 1; index < values.length - 1; index++) {
    rates[index] = ((values[index + 1] - values[index - 1]) * SAMPLE_RATE_HZ) / 2;
  }
  return rates;
}

export function filterAcceleration({ x, y }: PlanarSignal): FilteredAcceleration {
  const vibrationX = measureVibration(x);
  const vibrationY = measureVibration(y);
  // Differentiation amplifies noise, so for jerk the vibration of both axes counts.
  const totalVibration = vibrationX.map((meanSquare, index) => meanSquare + vibrationY[index]);
  return {
    x: smoothAdaptively(x, ACCELERATION_SIGMA, vibrationX),
    y: smoothAdaptively(y, ACCELERATION_SIGMA, vibrationY),
    jerk: differentiate(smoothAdaptively(x, JERK_SIGMA, totalVibration)),
  };
}
