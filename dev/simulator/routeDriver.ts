import { clamp, GRAVITY_MS2, KMH_PER_MS } from '../../src/analysis/units';
import type { Random } from './random';
import type { RouteShape } from './routeShapes';
import { getManoeuvreLevel } from './scenarios';
import { STEP_S, type Driver, type VehicleState } from './vehicle';

export type DrivingStyle = 'smooth' | 'average' | 'rough';

const STYLES = {
  smooth: { cruiseKmh: 70, corneringG: 0.2, pedalG: 0.12, incidentIntervalS: 280 },
  average: { cruiseKmh: 80, corneringG: 0.26, pedalG: 0.15, incidentIntervalS: 75 },
  rough: { cruiseKmh: 88, corneringG: 0.32, pedalG: 0.18, incidentIntervalS: 26 },
};
const LOOK_AHEAD_M = 160;
const LOOK_STEP_M = 20;
/** Time constants with which the driver corrects the speed, and moves the pedals. */
const SPEED_RESPONSE_S = 1.2;
const PEDAL_RESPONSE_S = 0.7;
const MIN_INCIDENT_SPEED_MS = 9;
const FINAL_STOP_S = 22;
const PARKED_S = 2;

interface Incident {
  kind: 'brake' | 'throttle' | 'swerve';
  startS: number;
  durationS: number;
  strengthG: number;
}

function drawIncident(random: Random, afterS: number, intervalS: number): Incident {
  const startS = afterS + intervalS * random.drawUniform(0.3, 1.7);
  const choice = random.drawUniform(0, 1);
  if (choice < 0.45) {
    return { kind: 'brake', startS, durationS: 2, strengthG: -random.drawUniform(0.39, 0.54) };
  }
  const kind = choice < 0.75 ? 'throttle' : 'swerve';
  return { kind, startS, durationS: 2.2, strengthG: random.drawUniform(0.34, 0.42) };
}

/** The heading offset of a lane change whose lateral acceleration is one period of a sine. */
function getSwerveRad({ startS, durationS, strengthG }: Incident, state: VehicleState): number {
  const phaseRad = 2 * Math.PI * clamp((state.timeS - startS) / durationS, 0, 1);
  const sidewaysMs =
    ((strengthG * GRAVITY_MS2 * durationS) / (2 * Math.PI)) * (1 - Math.cos(phaseRad));
  return sidewaysMs / Math.max(state.speedMs, MIN_INCIDENT_SPEED_MS);
}

/** Follows `route` from a standstill, and parks at its end or, if given, after `durationS`. */
export function createRouteDriver(
  route: RouteShape,
  styleName: DrivingStyle,
  random: Random,
  durationS?: number,
): Driver {
  const style = STYLES[styleName];
  const pedalMs2 = style.pedalG * GRAVITY_MS2;
  let incident = drawIncident(random, 0, style.incidentIntervalS);
  let pedalPositionMs2 = 0;
  let parkingStartS = durationS === undefined ? Infinity : durationS - FINAL_STOP_S;
  let parkedS = 0;
  let targetSpeedMs = 0;
  let plannedAtM = -Infinity;

  /** The highest speed from which every bend in sight can be reached with gentle braking. */
  const planSpeedMs = (distanceM: number) => {
    let speedMs = style.cruiseKmh / KMH_PER_MS;
    for (let aheadM = 0; aheadM <= LOOK_AHEAD_M; aheadM += LOOK_STEP_M) {
      const startRad = route.getHeadingRad(distanceM + aheadM);
      const turnRad = Math.abs(route.getHeadingRad(distanceM + aheadM + LOOK_STEP_M) - startRad);
      const bendSpeedSquare = (style.corneringG * GRAVITY_MS2 * LOOK_STEP_M) / turnRad;
      speedMs = Math.min(speedMs, Math.sqrt(bendSpeedSquare + pedalMs2 * aheadM));
    }
    return speedMs;
  };

  return (state) => {
    const { timeS, distanceM, speedMs } = state;
    if (durationS === undefined && distanceM > route.lengthM - LOOK_AHEAD_M) {
      parkingStartS = Math.min(parkingStartS, timeS);
    }
    const isParking = timeS >= parkingStartS;
    if (isParking && speedMs === 0) parkedS += STEP_S;
    if (durationS === undefined ? parkedS > PARKED_S : timeS >= durationS) return null;

    if (distanceM - plannedAtM > LOOK_STEP_M / 2) {
      [targetSpeedMs, plannedAtM] = [planSpeedMs(distanceM), distanceM];
    }
    const demandMs2 = isParking ? -pedalMs2 : (targetSpeedMs - speedMs) / SPEED_RESPONSE_S;
    const pedalErrorMs2 = clamp(demandMs2, -1.3 * pedalMs2, pedalMs2) - pedalPositionMs2;
    pedalPositionMs2 += (pedalErrorMs2 * STEP_S) / PEDAL_RESPONSE_S;

    const isStarting = timeS >= incident.startS && timeS < incident.startS + STEP_S;
    const isSkipped = isStarting && (isParking || speedMs < MIN_INCIDENT_SPEED_MS);
    if (isSkipped || timeS > incident.startS + incident.durationS) {
      incident = drawIncident(random, timeS, style.incidentIntervalS);
    }
    const isSwerve = incident.kind === 'swerve';
    const level = isSwerve ? 0 : getManoeuvreLevel({ ...incident, rampS: 0.25 }, timeS);
    const swerveRad = isSwerve ? getSwerveRad(incident, state) : 0;
    const headingRad = route.getHeadingRad(distanceM + speedMs * STEP_S) + swerveRad;
    return {
      forwardMs2: pedalPositionMs2 * (1 - level) + incident.strengthG * GRAVITY_MS2 * level,
      leftMs2: (speedMs * (state.headingRad - headingRad)) / STEP_S,
    };
  };
}
