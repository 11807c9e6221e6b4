import type { CleanedGpsTrack } from '../fixes/buildGpsTrack';
import { wrapDegrees } from '../geo';
import { computeColumn } from '../scheduling';
import { resampleLinear, type Grid } from '../signal/interpolation';
import type { YieldControl } from '../types';
import { GRAVITY_MS2, RADIANS_PER_DEGREE } from '../units';
import { mapPlanar, type PlanarSignal } from './signals';

/** Road tyres cannot exceed this, so a larger value is a GPS error. */
const MAX_ACCELERATION_MS2 = 1.2 * GRAVITY_MS2;

/** Vehicle-frame acceleration at the midpoint of each pair of fixes; NaN where not measured. */
export interface GpsAcceleration extends PlanarSignal {
  t: Float64Array;
}

export async function computeGpsAcceleration(
  track: CleanedGpsTrack,
  yieldControl: YieldControl,
): Promise<GpsAcceleration> {
  const { t, speedMs, headingDeg } = track.fixes;
  const stepCount = Math.max(0, t.length - 1);
  const differentiate = (getChange: (step: number) => number) =>
    computeColumn(stepCount, yieldControl, (step) => {
      const accelerationMs2 = getChange(step) / ((t[step + 1] - t[step]) / 1000);
      const isPossible = Math.abs(accelerationMs2) <= MAX_ACCELERATION_MS2;
      return isPossible && track.isStepMeasured(step + 1) ? accelerationMs2 : NaN;
    });
  return {
    t: await computeColumn(stepCount, yieldControl, (step) => (t[step] + t[step + 1]) / 2),
    x: await differentiate((step) => speedMs[step + 1] - speedMs[step]),
    y: await differentiate((step) => {
      // Headings grow clockwise, and are missing where the car is too slow to corner.
      const leftTurnDeg = wrapDegrees(headingDeg[step] - headingDeg[step + 1]) || 0;
      return ((speedMs[step] + speedMs[step + 1]) / 2) * leftTurnDeg * RADIANS_PER_DEGREE;
    }),
  };
}

/** Samples on `grid`, in epoch milliseconds. Where one axis is NaN, so is the other. */
export function resampleGpsAcceleration(gps: GpsAcceleration, grid: Grid): PlanarSignal {
  const { x, y } = mapPlanar(gps, (values) => resampleLinear(gps.t, values, grid));
  for (let index = 0; index < grid.count; index++) {
    if (Number.isNaN(x[index] + y[index])) x[index] = y[index] = NaN;
  }
  return { x, y };
}
