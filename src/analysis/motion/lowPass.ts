import { smoothGaussian } from '../signal/gaussian';
import { clamp } from '../units';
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

/** Returns a low-pass for `values` that blends into a wider one as their vibration rises. */
function createAdaptiveLowPass(values: Float64Array): (sigma: number) => Float64Array {
  const squares = smoothGaussian(values, VIBRATION_CUTOFF_SIGMA);
  for (let index = 0; index < values.length; index++) {
    squares[index] = (values[index] - squares[index]) ** 2;
  }
  const meanSquares = smoothGaussian(squares, VIBRATION_WINDOW_SIGMA);
  const wide = smoothGaussian(values, VIBRATING_SIGMA);
  return (sigma) => {
    const smoothed = smoothGaussian(values, sigma);
    for (let index = 0; index < values.length; index++) {
      if (meanSquares[index] <= MIN_VIBRATION_MS2 * MIN_VIBRATION_MS2) continue;
      const excessMs2 = Math.sqrt(meanSquares[index]) - MIN_VIBRATION_MS2;
      const blend = clamp(excessMs2 / (MAX_VIBRATION_MS2 - MIN_VIBRATION_MS2), 0, 1);
      smoothed[index] += (wide[index] - smoothed[index]) * blend;
    }
    return smoothed;
  };
}

function differentiate(values: Float64Array): Float64Array {
  const rates = new Float64Array(values.length);
  for (let index = 1; index < values.length - 1; index++) {
    rates[index] = ((values[index + 1] - values[index - 1]) * SAMPLE_RATE_HZ) / 2;
  }
  return rates;
}

export function filterAcceleration({ x, y }: PlanarSignal): FilteredAcceleration {
  const filterLongitudinal = createAdaptiveLowPass(x);
  return {
    x: filterLongitudinal(ACCELERATION_SIGMA),
    y: createAdaptiveLowPass(y)(ACCELERATION_SIGMA),
    jerk: differentiate(filterLongitudinal(JERK_SIGMA)),
  };
}
