/** The mean of the values that are not NaN; NaN when there are none. */
export function computeMean(values: Float64Array, start = 0, end = values.length): number {
  let sum = 0;
  let count = 0;
  for (let index = start; index < end; index++) {
    const value = values[index];
    if (Number.isNaN(value)) continue;
    sum += value;
    count++;
  }
  return sum / count;
}

/** The median of the values that are not NaN, the lower of two; NaN when there are none. */
export function computeMedian(values: Float64Array): number {
  const known = values.includes(NaN)
    ? values.filter((value) => !Number.isNaN(value))
    : values.slice();
  return known.length > 0 ? known.sort()[(known.length - 1) >> 1] : NaN;
}

/** The median of `size` values around `index`. At an end of `values` the window shifts inwards. */
export function computeLocalMedian(values: Float64Array, index: number, size: number): number {
  const start = Math.max(0, Math.min(index - (size >> 1), values.length - size));
  return computeMedian(values.subarray(start, start + size));
}

/** Averages each `factor` consecutive values. A group that contains NaN gives NaN. */
export function downsample(values: Float64Array, factor: number): Float64Array {
  const means = new Float64Array(Math.ceil(values.length / factor));
  for (let group = 0; group < means.length; group++) {
    const start = group * factor;
    const end = Math.min(values.length, start + factor);
    let sum = 0;
    for (let index = start; index < end; index++) sum += values[index];
    means[group] = sum / (end - start);
  }
  return means;
}
