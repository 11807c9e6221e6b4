import { computeMean, downsample } from '../signal/aggregates';
import { smoothKnownValues } from '../signal/gaussian';
import { fillMissing, resampleLinear } from '../signal/interpolation';
import { GRAVITY_MS2 } from '../units';
import {
  mapPlanar,
  mapSpatial,
  SLOW_FACTOR,
  SLOW_RATE_HZ,
  subtractValues,
  type PlanarSignal,
  type SpatialSignal,
  type Vector3,
} from './signals';
import {
  addScaled,
  computeCross,
  computeLength,
  computeMeanVector,
  normalize,
  projectSignal,
} from './vectors';
import { extractManoeuvres, fitYaw, rotateByYaw, type YawFit } from './yaw';

const MIN_CORRELATION = 0.5;
/** When neither sensor shows more than this, they agree although they cannot correlate. */
const MAX_CALM_RMS_MS2 = 0.45;
/** Below a working sensor's own noise. */
const MIN_LIVE_RMS_MS2 = 0.001;
const MAX_GPS_EXCESS_MS2 = 2.5;
const GPS_ERROR_MARGIN = 2 * SLOW_RATE_HZ;
const BIAS_SIGMA = 4 * SLOW_RATE_HZ;
/** A working accelerometer averages to about 1 g. */
const MAX_GRAVITY_ERROR_MS2 = 0.3 * GRAVITY_MS2;

/** Two perpendicular horizontal unit vectors in the device frame, right-handed about up. */
type HorizontalAxes = [Vector3, Vector3];

function getHorizontalAxes(gravity: Vector3): HorizontalAxes {
  const up = normalize(gravity);
  const notParallel = Math.abs(up.x) < 0.7 ? { x: 1, y: 0, z: 0 } : { x: 0, y: 1, z: 0 };
  const first = normalize(computeCross(notParallel, up));
  return [first, computeCross(up, first)];
}

function projectHorizontally(signal: SpatialSignal, axes: HorizontalAxes): PlanarSignal {
  return { x: projectSignal(signal, axes[0]), y: projectSignal(signal, axes[1]) };
}

/** Clears GPS around each sample where it reports much more acceleration than the phone felt. */
function clearGpsErrors(gps: PlanarSignal, device: PlanarSignal): PlanarSignal {
  const cleared = mapPlanar(gps, (values) => values.slice());
  gps.x.forEach((gpsX, index) => {
    const excessMs2 = Math.hypot(gpsX, gps.y[index]) - Math.hypot(device.x[index], device.y[index]);
    if (!(excessMs2 > MAX_GPS_EXCESS_MS2)) return;
    const [start, end] = [Math.max(0, index - GPS_ERROR_MARGIN), index + GPS_ERROR_MARGIN + 1];
    mapPlanar(cleared, (values) => values.fill(NaN, start, end));
  });
  return cleared;
}

/** Subtracts the car's mean acceleration from the mean reading, which leaves gravity alone. */
function refineGravity(mean: Vector3, axes: HorizontalAxes, fit: YawFit, gps: PlanarSignal) {
  const yawRad = Math.atan2(fit.meanY, fit.meanX);
  const [forwardMs2, leftMs2] = [computeMean(gps.x) || 0, computeMean(gps.y) || 0];
  const firstMs2 = forwardMs2 * Math.cos(yawRad) + leftMs2 * Math.sin(yawRad);
  const secondMs2 = leftMs2 * Math.cos(yawRad) - forwardMs2 * Math.sin(yawRad);
  return addScaled(addScaled(mean, -firstMs2, axes[0]), -secondMs2, axes[1]);
}

/** Subtracts the low-pass of (device − GPS): road grade, camber and sensor bias. */
function removeBias(values: Float64Array, slowGps: Float64Array): Float64Array {
  const differences = subtractValues(downsample(values, SLOW_FACTOR), slowGps);
  const slowBias = fillMissing(smoothKnownValues(differences, BIAS_SIGMA));
  const slowPositions = slowBias.map((_, index) => index * SLOW_FACTOR + (SLOW_FACTOR - 1) / 2);
  const grid = { start: 0, step: 1, count: values.length };
  return subtractValues(values, resampleLinear(slowPositions, slowBias, grid));
}

export interface FrameFit extends YawFit {
  axes: HorizontalAxes;
  /** At the slow rate, without the errors that the phone exposes. */
  slowGps: PlanarSignal;
}

/** Estimates how a phone that did not move lies in the car. Null for a faulty accelerometer. */
export function fitVehicleFrame(device: SpatialSignal, gps: PlanarSignal): FrameFit | null {
  const slowDevice = mapSpatial(device, (values) => downsample(values, SLOW_FACTOR));
  const mean = computeMeanVector(slowDevice);
  if (Math.abs(computeLength(mean) - GRAVITY_MS2) > MAX_GRAVITY_ERROR_MS2) return null;
  const roughAxes = getHorizontalAxes(mean);
  const slowGps = clearGpsErrors(
    mapPlanar(gps, (values) => downsample(values, SLOW_FACTOR)),
    projectHorizontally(slowDevice, roughAxes),
  );
  const deviceManoeuvres = mapSpatial(slowDevice, extractManoeuvres);
  const gpsManoeuvres = mapPlanar(slowGps, extractManoeuvres);
  const roughFit = fitYaw(projectHorizontally(deviceManoeuvres, roughAxes), gpsManoeuvres);
  const axes = getHorizontalAxes(refineGravity(mean, roughAxes, roughFit, slowGps));
  return { ...fitYaw(projectHorizontally(deviceManoeuvres, axes), gpsManoeuvres), axes, slowGps };
}

/** Returns unfiltered vehicle-frame acceleration, or null when `device` disagrees with `gps`. */
export function toVehicleFrame(device: SpatialSignal, gps: PlanarSignal): PlanarSignal | null {
  const fit = fitVehicleFrame(device, gps);
  if (!fit) return null;
  const isCalm = Math.max(fit.gpsRmsMs2, fit.deviceRmsMs2) < MAX_CALM_RMS_MS2;
  const isFrozen = fit.deviceRmsMs2 < MIN_LIVE_RMS_MS2 && fit.gpsRmsMs2 >= MIN_LIVE_RMS_MS2;
  if (isFrozen || (fit.correlation < MIN_CORRELATION && !isCalm)) return null;
  const rotated = rotateByYaw(projectHorizontally(device, fit.axes), fit, SLOW_FACTOR);
  const x = removeBias(rotated.x, fit.slowGps.x);
  // The bias is NaN throughout when too little GPS remains to estimate it.
  return Number.isNaN(x[0]) ? null : { x, y: removeBias(rotated.y, fit.slowGps.y) };
}
