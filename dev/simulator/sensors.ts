import { METRES_PER_DEGREE, wrapDegrees } from '../../src/analysis/geo';
import { createMotionColumns, type LocationFix, type Recording } from '../../src/analysis/samples';
import { GRAVITY_MS2, RADIANS_PER_DEGREE } from '../../src/analysis/units';
import { createRotation, MOUNTED_ORIENTATION, type Orientation } from './orientation';
import { createRandom, type Random } from './random';
import { getYawRateRadPerS, STEPS_PER_SECOND, type VehicleState } from './vehicle';

export const DEFAULT_STARTED_AT = Date.UTC(2026, 5, 7, 8, 30);
/** The Black Forest. */
export const DEFAULT_ORIGIN = { lat: 48.62, lon: 8.21 };

// Standard deviations of a phone with a clear sky, in a firm mount.
const POSITION_NOISE_M = 2.5;
const ALTITUDE_NOISE_M = 0.3;
const SPEED_NOISE_MS = 0.12;
const HEADING_NOISE_DEG = 0.4;
const ACCELERATION_NOISE_MS2 = 0.35;
const ROTATION_NOISE_RAD_PER_S = 0.02;
/** GPS position error drifts: this share of it carries over to the next fix. */
const POSITION_ERROR_MEMORY = 0.98;
const ACCURACY_M = 5;

export interface SensorOptions {
  seed?: number;
  /** Epoch milliseconds. */
  startedAt?: number;
  /** False simulates a phone that delivers no motion samples. */
  hasMotion?: boolean;
  orientation?: Orientation;
  /** Multiplies every noise level; 0 gives exact sensors. */
  noiseScale?: number;
  gpsLatencyS?: number;
  getAltitudeM?: (distanceM: number) => number;
}

type Settings = Required<SensorOptions>;

function senseFixes(states: VehicleState[], settings: Settings, random: Random): LocationFix[] {
  const drawNoise = (sigma: number) => random.drawNormal(sigma * settings.noiseScale);
  const drawDrift = (errorM: number) =>
    errorM * POSITION_ERROR_MEMORY +
    drawNoise(POSITION_NOISE_M * Math.sqrt(1 - POSITION_ERROR_MEMORY ** 2));
  const latencyStepCount = Math.round(settings.gpsLatencyS * STEPS_PER_SECOND);
  const fixes: LocationFix[] = [];
  let [northErrorM, eastErrorM] = [0, 0];
  for (let step = 0; step < states.length; step += STEPS_PER_SECOND) {
    // Before the recording began, the car is assumed to have moved as it does at its start.
    const state = states[Math.max(0, step - latencyStepCount)];
    const backwardM = (Math.max(0, latencyStepCount - step) / STEPS_PER_SECOND) * state.speedMs;
    [northErrorM, eastErrorM] = [drawDrift(northErrorM), drawDrift(eastErrorM)];
    const northM = northErrorM - backwardM * Math.cos(state.headingRad);
    const eastM = eastErrorM - backwardM * Math.sin(state.headingRad);
    const headingDeg = state.headingRad / RADIANS_PER_DEGREE + drawNoise(HEADING_NOISE_DEG);
    const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(state.lat * RADIANS_PER_DEGREE);
    fixes.push({
      t: settings.startedAt + Math.round(states[step].timeS * 1000),
      lat: state.lat + northM / METRES_PER_DEGREE,
      lon: wrapDegrees(state.lon + eastM / metresPerLonDegree),
      altM: settings.getAltitudeM(state.distanceM) + drawNoise(ALTITUDE_NOISE_M),
      speedMs: state.speedMs > 0 ? Math.abs(state.speedMs + drawNoise(SPEED_NOISE_MS)) : 0,
      headingDeg: state.speedMs > 0 ? wrapDegrees(headingDeg - 180) + 180 : null,
      accuracyM: ACCURACY_M,
    });
  }
  return fixes;
}

function senseMotion(states: VehicleState[], settings: Settings, random: Random) {
  const drawNoise = (sigma: number) => random.drawNormal(sigma * settings.noiseScale);
  const toDeviceFrame = createRotation(settings.orientation);
  const motion = createMotionColumns(states.length);
  states.forEach((state, index) => {
    const { getAltitudeM } = settings;
    const grade = getAltitudeM(state.distanceM + 1) - getAltitudeM(state.distanceM);
    const acceleration = toDeviceFrame({
      x: state.forwardMs2 + grade * GRAVITY_MS2 + drawNoise(ACCELERATION_NOISE_MS2),
      y: state.leftMs2 + drawNoise(ACCELERATION_NOISE_MS2),
      z: GRAVITY_MS2 + drawNoise(ACCELERATION_NOISE_MS2),
    });
    const yawRate = getYawRateRadPerS(state) + drawNoise(ROTATION_NOISE_RAD_PER_S);
    const rotationRate = toDeviceFrame({ x: 0, y: 0, z: yawRate });
    motion.t[index] = settings.startedAt + (index * 1000) / STEPS_PER_SECOND;
    motion.accelX[index] = acceleration.x;
    motion.accelY[index] = acceleration.y;
    motion.accelZ[index] = acceleration.z;
    motion.gyroX[index] = rotationRate.x;
    motion.gyroY[index] = rotationRate.y;
    motion.gyroZ[index] = rotationRate.z;
  });
  return motion;
}

/** Returns what a phone in the car records: fixes at 1 Hz and motion samples at 20 Hz. */
export function senseDrive(
  states: VehicleState[],
  {
    seed = 1,
    startedAt = DEFAULT_STARTED_AT,
    hasMotion = true,
    orientation = MOUNTED_ORIENTATION,
    noiseScale = 1,
    gpsLatencyS = 0.5,
    getAltitudeM = () => 400,
  }: SensorOptions,
): Recording {
  const settings = {
    seed,
    startedAt,
    hasMotion,
    orientation,
    noiseScale,
    gpsLatencyS,
    getAltitudeM,
  };
  const random = createRandom(seed);
  return {
    startedAt,
    endedAt: startedAt + ((states.length - 1) * 1000) / STEPS_PER_SECOND,
    fixes: senseFixes(states, settings, random),
    motion: senseMotion(hasMotion ? states : [], settings, random),
  };
}
