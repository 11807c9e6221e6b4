import { MAX_COVERED_INTERVAL_MS } from '../fixes/limits';
import { computeMedian } from '../signal/aggregates';
import { smoothGaussian } from '../signal/gaussian';
import type { IndexRange, TrackFixes } from '../types';

/** Altitude drifts while the car stands, so only fixes this far apart are read. */
const MIN_SPACING_M = 5;
const BASE_SIGMA_M = 25;
const BASE_HYSTERESIS_M = 2;
/** The smoothing width, in fixes, for each metre of noise. */
const SIGMA_PER_NOISE_M = 2.5;
/** A step steeper than this is the receiver correcting itself, not the road. */
const MAX_GRADE = 0.35;
const MAX_NOISE_STEP_M = 20;
/** The median absolute second difference of white noise, in standard deviations. */
const SECOND_DIFFERENCE_MEDIAN = 0.6745 * Math.sqrt(6);

interface AltitudeSeries {
  /** Relative to the first value, without the receiver's corrections. */
  altitudesM: Float64Array;
  spacingM: number;
  noiseM: number;
}

function buildAltitudeSeries(
  { t, altM, distanceM }: TrackFixes,
  range: IndexRange,
): AltitudeSeries {
  const altitudesM = [0];
  const secondDifferencesM: number[] = [];
  let previous: number | null = null;
  let previousRiseM = 0;
  for (let index = range.start; index < range.end; index++) {
    if (Number.isNaN(altM[index])) continue;
    previous ??= index;
    const stepM = distanceM[index] - distanceM[previous];
    if (stepM < MIN_SPACING_M) continue;
    const reportedRiseM = altM[index] - altM[previous];
    const isPlausible = Math.abs(reportedRiseM) <= MAX_GRADE * stepM + MAX_NOISE_STEP_M;
    const riseM = isPlausible ? reportedRiseM : 0;
    altitudesM.push(altitudesM[altitudesM.length - 1] + riseM);
    // Between sparse fixes, a change of slope is terrain rather than noise.
    const isDense = t[index] - t[index - 1] <= MAX_COVERED_INTERVAL_MS;
    if (isDense) secondDifferencesM.push(Math.abs(riseM - previousRiseM));
    previous = index;
    previousRiseM = riseM;
  }
  return {
    altitudesM: Float64Array.from(altitudesM),
    spacingM: (distanceM[range.end - 1] - distanceM[range.start]) / altitudesM.length,
    noiseM: (computeMedian(Float64Array.from(secondDifferencesM)) || 0) / SECOND_DIFFERENCE_MEDIAN,
  };
}

/** Adds each climb from a valley to the next summit, ignoring reversals within `hysteresisM`. */
function sumClimbsM(altitudesM: Float64Array, hysteresisM: number): number {
  let gainM = 0;
  let extremeM = altitudesM[0];
  let isClimbing = false;
  altitudesM.forEach((altitudeM) => {
    const riseM = altitudeM - extremeM;
    if (Math.abs(riseM) > hysteresisM) isClimbing = riseM > 0;
    if (isClimbing !== riseM > 0) return;
    if (isClimbing) gainM += riseM;
    extremeM = altitudeM;
  });
  return gainM;
}

/** Smoothing and hysteresis grow with the measured noise, which differs widely between phones. */
export function computeElevationGainM(fixes: TrackFixes, range: IndexRange): number {
  const { altitudesM, spacingM, noiseM } = buildAltitudeSeries(fixes, range);
  if (altitudesM.length < 2) return 0;
  const sigma = Math.max(BASE_SIGMA_M / spacingM, SIGMA_PER_NOISE_M * noiseM);
  return sumClimbsM(smoothGaussian(altitudesM, sigma), BASE_HYSTERESIS_M + noiseM);
}
