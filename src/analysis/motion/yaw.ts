import { computeMean } from '../signal/aggregates';
import { smoothGaussian, smoothKnownValues } from '../signal/gaussian';
import { SLOW_RATE_HZ, subtractValues, type PlanarSignal } from './signals';

const MANOEUVRE_SIGMA = 0.7 * SLOW_RATE_HZ;
const TREND_SIGMA = 10 * SLOW_RATE_HZ;
const YAW_SIGMA = 60 * SLOW_RATE_HZ;
/** The share of the overall fit that steadies the local one where the car drives evenly. */
const OVERALL_FIT_WEIGHT = 0.1;

/** Band-passes slow-rate `values` to what both sensors measure well. NaN values stay NaN. */
export function extractManoeuvres(values: Float64Array): Float64Array {
  const trend = smoothKnownValues(values, TREND_SIGMA);
  return smoothKnownValues(subtractValues(values, trend), MANOEUVRE_SIGMA).map((value, index) =>
    Number.isNaN(values[index]) ? NaN : value,
  );
}

export interface YawFit {
  /** gps × conj(device), with vectors as complex numbers; 0 where GPS is missing. */
  products: PlanarSignal;
  /** The mean of `products`. Its argument is the least-squares rotation from device to GPS. */
  meanX: number;
  meanY: number;
  correlation: number;
  gpsRmsMs2: number;
  deviceRmsMs2: number;
}

/** Fits the rotation between two signals that extractManoeuvres returned. */
export function fitYaw(device: PlanarSignal, gps: PlanarSignal): YawFit {
  const length = device.x.length;
  const products = { x: new Float64Array(length), y: new Float64Array(length) };
  let gpsEnergy = 0;
  let deviceEnergy = 0;
  let knownCount = 0;
  for (let index = 0; index < length; index++) {
    const gpsX = gps.x[index];
    const gpsY = gps.y[index];
    if (Number.isNaN(gpsX)) continue;
    const deviceX = device.x[index];
    const deviceY = device.y[index];
    products.x[index] = gpsX * deviceX + gpsY * deviceY;
    products.y[index] = gpsY * deviceX - gpsX * deviceY;
    gpsEnergy += gpsX * gpsX + gpsY * gpsY;
    deviceEnergy += deviceX * deviceX + deviceY * deviceY;
    knownCount++;
  }
  const meanX = computeMean(products.x);
  const meanY = computeMean(products.y);
  return {
    products,
    meanX,
    meanY,
    correlation: (Math.hypot(meanX, meanY) * length) / Math.sqrt(gpsEnergy * deviceEnergy) || 0,
    gpsRmsMs2: Math.sqrt(gpsEnergy / knownCount),
    deviceRmsMs2: Math.sqrt(deviceEnergy / knownCount),
  };
}

/** Rotates `device`, which has `factor` samples per sample of `fit`, by the local yaw. */
export function rotateByYaw(device: PlanarSignal, fit: YawFit, factor: number): PlanarSignal {
  const localX = smoothGaussian(fit.products.x, YAW_SIGMA);
  const localY = smoothGaussian(fit.products.y, YAW_SIGMA);
  const length = device.x.length;
  const x = new Float64Array(length);
  const y = new Float64Array(length);
  for (let slowIndex = 0; slowIndex < localX.length; slowIndex++) {
    const yawRad = Math.atan2(
      localY[slowIndex] + OVERALL_FIT_WEIGHT * fit.meanY,
      localX[slowIndex] + OVERALL_FIT_WEIGHT * fit.meanX,
    );
    const cos = Math.cos(yawRad);
    const sin = Math.sin(yawRad);
    const end = Math.min(length, (slowIndex + 1) * factor);
    for (let index = slowIndex * factor; index < end; index++) {
      x[index] = device.x[index] * cos - device.y[index] * sin;
      y[index] = device.x[index] * sin + device.y[index] * cos;
    }
  }
  return { x, y };
}
