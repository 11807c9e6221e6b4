import { METRES_PER_DEGREE, wrapDegrees } from '../../src/analysis/geo';
import type { Coordinate } from '../../src/analysis/samples';
import { RADIANS_PER_DEGREE } from '../../src/analysis/units';

export const STEPS_PER_SECOND = 20;
export const STEP_S = 1 / STEPS_PER_SECOND;

/** What the driver does to the car. */
export interface Controls {
  forwardMs2: number;
  leftMs2: number;
}

/** The true state of the simulated car. */
export interface VehicleState extends Coordinate, Controls {
  timeS: number;
  distanceM: number;
  speedMs: number;
  /** Clockwise from north, not wrapped. */
  headingRad: number;
}

/** Returns the controls for the next step, or null to end the drive. */
export type Driver = (state: VehicleState) => Controls | null;

export type StartState = Coordinate & Pick<VehicleState, 'speedMs' | 'headingRad'>;

export function getYawRateRadPerS({
  leftMs2,
  speedMs,
}: Pick<VehicleState, 'leftMs2' | 'speedMs'>): number {
  return speedMs > 0 ? leftMs2 / speedMs : 0;
}

function advanceState(state: VehicleState, controls: Controls, stepIndex: number): VehicleState {
  const speedMs = Math.max(0, state.speedMs + controls.forwardMs2 * STEP_S);
  const leftMs2 = state.speedMs > 0 ? controls.leftMs2 : 0;
  const headingRad = state.headingRad - getYawRateRadPerS({ ...state, leftMs2 }) * STEP_S;
  const stepM = ((state.speedMs + speedMs) / 2) * STEP_S;
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(state.lat * RADIANS_PER_DEGREE);
  return {
    timeS: stepIndex / STEPS_PER_SECOND,
    distanceM: state.distanceM + stepM,
    lat: state.lat + (stepM * Math.cos(headingRad)) / METRES_PER_DEGREE,
    lon: wrapDegrees(state.lon + (stepM * Math.sin(headingRad)) / metresPerLonDegree),
    speedMs,
    headingRad,
    forwardMs2: (speedMs - state.speedMs) / STEP_S,
    leftMs2,
  };
}

/** Integrates the controls of `driver`, and returns the state at every step. */
export function simulateVehicle(start: StartState, driver: Driver): VehicleState[] {
  let state: VehicleState = { ...start, timeS: 0, distanceM: 0, forwardMs2: 0, leftMs2: 0 };
  const states = [state];
  for (let controls = driver(state); controls; controls = driver(state)) {
    state = advanceState(state, controls, states.length);
    states.push(state);
  }
  return states;
}
