import { computeMean, downsample } from '../signal/aggregates';
import { findRuns } from '../signal/ranges';
import type { IndexRange } from '../types';
import { GRAVITY_MS2, RADIANS_PER_DEGREE } from '../units';
import type { ResampledMotion } from './resampleMotion';
import {
  mapPlanar,
  mapSpatial,
  SLOW_FACTOR,
  SLOW_RATE_HZ,
  type PlanarSignal,
  type SpatialSignal,
  type Vector3,
} from './signals';
import { addScaled, computeAngleRad, computeDot, computeMeanVector, normalize } from './vectors';

const TILT_WINDOW = 5 * SLOW_RATE_HZ;
/** The tilt allowed beyond what the car's own acceleration, as GPS measures it, explains. */
const MAX_UNEXPLAINED_TILT_RAD = 10 * RADIANS_PER_DEGREE;
const MAX_TILT_WITHOUT_GPS_RAD = 35 * RADIANS_PER_DEGREE;
/** A car turns at up to 0.8 rad/s; a hand turns a phone faster. */
const MAX_ROTATION_RATE_RAD_PER_S = 1;
const MIN_VERTICAL_MS2 = 0.75 * GRAVITY_MS2;
const HANDLING_MARGIN = 2 * SLOW_RATE_HZ;
const MIN_STABLE_LENGTH = 10 * SLOW_RATE_HZ;

/** Driving leaves the vertical component at 1 g, whereas tipping the phone briefly reduces it. */
function hasLowVerticalComponent(acceleration: SpatialSignal, index: number, up: Vector3): boolean {
  const mean = computeMeanVector(acceleration, Math.max(0, index - 1), index + 1);
  return computeDot(mean, up) < MIN_VERTICAL_MS2;
}

/** Compares the mean direction of the 5 s before `index` with that of the 5 s after it. */
function hasTilted(acceleration: SpatialSignal, gps: PlanarSignal, index: number): boolean {
  const start = Math.max(0, index - TILT_WINDOW);
  const end = Math.min(gps.x.length, index + TILT_WINDOW);
  const before = computeMeanVector(acceleration, start, index);
  const after = computeMeanVector(acceleration, index, end);
  if (hasLowVerticalComponent(acceleration, index, normalize(addScaled(before, 1, after))))
    return true;
  const tiltRad = computeAngleRad(before, after);
  if (!(tiltRad > MAX_UNEXPLAINED_TILT_RAD)) return false;
  const gpsChangeMs2 = Math.hypot(
    computeMean(gps.x, index, end) - computeMean(gps.x, start, index),
    computeMean(gps.y, index, end) - computeMean(gps.y, start, index),
  );
  if (Number.isNaN(gpsChangeMs2)) return tiltRad > MAX_TILT_WITHOUT_GPS_RAD;
  return tiltRad > MAX_UNEXPLAINED_TILT_RAD + gpsChangeMs2 / GRAVITY_MS2;
}

/** Finds the sample ranges in which the phone delivered samples and kept its position in the car. */
export function findStableRanges(motion: ResampledMotion, gps: PlanarSignal): IndexRange[] {
  const acceleration = mapSpatial(motion.acceleration, (values) => downsample(values, SLOW_FACTOR));
  const slowGps = mapPlanar(gps, (values) => downsample(values, SLOW_FACTOR));
  const { x, y, z } = motion.rotationRate;
  const isUnstable = new Uint8Array(x.length);
  for (let index = 0; index < x.length; index++) {
    if (Number.isNaN(acceleration.x[index])) {
      isUnstable[index] = 1;
      continue;
    }
    const isRotating = Math.hypot(x[index], y[index], z[index]) > MAX_ROTATION_RATE_RAD_PER_S;
    // A tilt shows for several seconds, so testing once a second finds it.
    if (isRotating || (index % SLOW_RATE_HZ === 0 && hasTilted(acceleration, slowGps, index))) {
      isUnstable.fill(1, Math.max(0, index - HANDLING_MARGIN), index + HANDLING_MARGIN + 1);
    }
  }
  return findRuns(x.length, (index) => isUnstable[index] === 0)
    .filter(({ start, end }) => end - start >= MIN_STABLE_LENGTH)
    .map(({ start, end }) => ({
      start: start * SLOW_FACTOR,
      end: Math.min(gps.x.length, end * SLOW_FACTOR),
    }));
}
