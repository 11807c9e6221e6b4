import type { MotionColumns } from '../samples';
import { forEachChunk } from '../scheduling';
import { countBelow, fillMissing, type Grid } from '../signal/interpolation';
import type { YieldControl } from '../types';
import { GRAVITY_MS2 } from '../units';
import { mapSpatial, SLOW_FACTOR, type SpatialSignal } from './signals';

/** The widest range of a phone accelerometer. A larger value is corrupt. */
const MAX_ACCELERATION_MS2 = 16 * GRAVITY_MS2;
/** Sampling jitter leaves single cells empty. A longer run of empty cells is missing data. */
const MAX_INTERPOLATED_CELL_COUNT = 4;

export interface ResampledMotion {
  /** NaN where no samples were delivered. */
  acceleration: SpatialSignal;
  /** At the slow rate, where a vibrating mount averages out; NaN without a gyroscope. */
  rotationRate: SpatialSignal;
}

/** Returns `motion` itself when it is in time order, which is the usual case. */
export async function sortMotion(
  motion: MotionColumns,
  yieldControl: YieldControl,
): Promise<MotionColumns> {
  const { t } = motion;
  let isSorted = true;
  await forEachChunk(t.length, yieldControl, ({ start, end }) => {
    for (let index = Math.max(1, start); index < end; index++) {
      if (t[index] < t[index - 1]) isSorted = false;
    }
  });
  if (isSorted) return motion;
  const order = Array.from(t.keys()).sort((first, second) => t[first] - t[second]);
  const sorted = { ...motion, t: t.map((_, index) => t[order[index]]) };
  for (const name of ['accelX', 'accelY', 'accelZ', 'gyroX', 'gyroY', 'gyroZ'] as const) {
    await yieldControl();
    sorted[name] = motion[name].map((_, index) => motion[name][order[index]]);
  }
  return sorted;
}

/** Averages the samples that are nearest to each point of `grid`, skipping corrupt ones. */
function averageCells(t: Float64Array, axes: Float32Array[], grid: Grid): SpatialSignal {
  const [samplesX, samplesY, samplesZ] = axes;
  const [x, y, z] = axes.map(() => new Float64Array(grid.count));
  const maxSquare = MAX_ACCELERATION_MS2 ** 2;
  let sample = countBelow(t, grid.start - grid.step / 2);
  for (let cell = 0; cell < grid.count; cell++) {
    const endT = grid.start + (cell + 0.5) * grid.step;
    let sumX = 0;
    let sumY = 0;
    let sumZ = 0;
    let count = 0;
    for (; sample < t.length && t[sample] < endT; sample++) {
      const valueX = samplesX[sample];
      const valueY = samplesY[sample];
      const valueZ = samplesZ[sample];
      if (!(valueX * valueX + valueY * valueY + valueZ * valueZ <= maxSquare)) continue;
      sumX += valueX;
      sumY += valueY;
      sumZ += valueZ;
      count++;
    }
    x[cell] = sumX / count;
    y[cell] = sumY / count;
    z[cell] = sumZ / count;
  }
  return { x, y, z };
}

/** Resamples time-ordered `motion` on `grid`, in epoch milliseconds. */
export function resampleMotion(motion: MotionColumns, grid: Grid): ResampledMotion {
  const slowGrid = {
    start: grid.start + (grid.step * (SLOW_FACTOR - 1)) / 2,
    step: grid.step * SLOW_FACTOR,
    count: Math.ceil(grid.count / SLOW_FACTOR),
  };
  return {
    acceleration: mapSpatial(
      averageCells(motion.t, [motion.accelX, motion.accelY, motion.accelZ], grid),
      (values) => fillMissing(values, MAX_INTERPOLATED_CELL_COUNT),
    ),
    rotationRate: averageCells(motion.t, [motion.gyroX, motion.gyroY, motion.gyroZ], slowGrid),
  };
}
