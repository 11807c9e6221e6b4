/** Below this width, in samples, the recursive filter is undefined and has no visible effect. */
const MIN_SIGMA = 0.5;
const PADDING_SIGMAS = 3;
/** Below this share of the kernel's weight, too few values remain for a reliable mean. */
const MIN_KNOWN_WEIGHT = 0.2;

/** Young and van Vliet, "Recursive implementation of the Gaussian filter" (1995). */
function computeCoefficients(sigma: number) {
  const q =
    sigma >= 2.5 ? 0.98711 * sigma - 0.9633 : 3.97156 - 4.14554 * Math.sqrt(1 - 0.26891 * sigma);
  const [m0, m1, m2] = [1.1668, 1.10783, 1.40586];
  const scale = (m0 + q) * (m1 * m1 + m2 * m2 + 2 * m1 * q + q * q);
  const b1 = (q * (2 * m0 * m1 + m1 * m1 + m2 * m2 + (2 * m0 + 4 * m1) * q + 3 * q * q)) / scale;
  const b2 = (-q * q * (m0 + 2 * m1 + 3 * q)) / scale;
  const b3 = (q * q * q) / scale;
  return { gain: 1 - b1 - b2 - b3, b1, b2, b3 };
}

function padByReflection(values: Float64Array, padding: number): Float64Array {
  const length = values.length;
  const padded = new Float64Array(length + 2 * padding);
  padded.set(values, padding);
  for (let offset = 0; offset < padding; offset++) {
    const phase = offset % (2 * length);
    const source = phase < length ? phase : 2 * length - 1 - phase;
    padded[padding - 1 - offset] = values[source];
    padded[padding + length + offset] = values[length - 1 - source];
  }
  return padded;
}

function filterForwards(values: Float64Array, sigma: number): Float64Array {
  const { gain, b1, b2, b3 } = computeCoefficients(sigma);
  let previous1 = values[0];
  let previous2 = previous1;
  let previous3 = previous1;
  for (let index = 0, length = values.length; index < length; index++) {
    const output = gain * values[index] + b1 * previous1 + b2 * previous2 + b3 * previous3;
    values[index] = output;
    previous3 = previous2;
    previous2 = previous1;
    previous1 = output;
  }
  return values;
}

/** Zero-phase Gaussian low-pass with `sigma` in samples, at a cost that is independent of it. */
export function smoothGaussian(values: Float64Array, sigma: number): Float64Array {
  if (sigma < MIN_SIGMA || values.length === 0) return values.slice();
  const padding = Math.ceil(PADDING_SIGMAS * sigma);
  const forwards = filterForwards(padByReflection(values, padding), sigma);
  const smoothed = filterForwards(forwards.reverse(), sigma).reverse();
  return smoothed.subarray(padding, padding + values.length);
}

/** Like smoothGaussian, but ignores NaN values. The result is NaN far from any known value. */
export function smoothKnownValues(values: Float64Array, sigma: number): Float64Array {
  if (!values.includes(NaN)) return smoothGaussian(values, sigma);
  const sums = smoothGaussian(
    values.map((value) => (Number.isNaN(value) ? 0 : value)),
    sigma,
  );
  const weights = smoothGaussian(
    values.map((value) => (Number.isNaN(value) ? 0 : 1)),
    sigma,
  );
  return sums.map((sum, index) => (weights[index] < MIN_KNOWN_WEIGHT ? NaN : sum / weights[index]));
}
