import { wrapDegrees } from '../geo';
import { computeMean } from '../signal/aggregates';
import { smoothGaussian } from '../signal/gaussian';
import { resampleLinear } from '../signal/interpolation';
import { expandRange, findRuns } from '../signal/ranges';
import type { IndexRange, TrackFixes } from '../types';
import { KMH_PER_MS } from '../units';

const CELL_M = 5;
const HEADING_SIGMA_M = 10;
const MIN_CURVATURE_DEG_PER_M = 0.1;
const MIN_CORNER_TURN_DEG = 30;
const MAX_CORNER_LENGTH_M = 150;
const MIN_CORNER_SPEED_MS = 20 / KMH_PER_MS;
/** Longer steps are shortened to this, which bounds the cells per fix in a sparse track. */
const MAX_STEP_M = 300;
/** Fixes read beyond the measured range, so that a corner on its boundary is seen whole. */
const CONTEXT_FIX_COUNT = 60;

export interface Turns {
  /** The total absolute heading change. */
  turnDeg: number;
  cornerCount: number;
}

/** The unwrapped heading and the speed of each fix that has a heading, by distance along the path. */
function buildHeadingPath(fixes: TrackFixes, context: IndexRange, range: IndexRange) {
  const path = { startM: 0, endM: 0, positionsM: [0], headingsDeg: [0], speedsMs: [0] };
  let positionM = 0;
  let headingDeg = 0;
  let previous: number | null = null;
  for (let index = context.start; index < context.end; index++) {
    if (Number.isNaN(fixes.headingDeg[index])) continue;
    if (previous !== null) {
      positionM += Math.min(MAX_STEP_M, fixes.distanceM[index] - fixes.distanceM[previous]);
    }
    // Turning at walking pace, between two fixes with a heading, is a manoeuvre rather than a bend.
    if (previous === index - 1) {
      headingDeg += wrapDegrees(fixes.headingDeg[index] - fixes.headingDeg[previous]);
    }
    path.positionsM.push(positionM);
    path.headingsDeg.push(headingDeg);
    path.speedsMs.push(fixes.speedMs[index]);
    if (index < range.start) path.startM = positionM;
    if (index < range.end) path.endM = positionM;
    previous = index;
  }
  return path;
}

/** Whether `run` is driven above 20 km/h, and some 150 m of it turn by more than 30°. */
function isCorner(run: IndexRange, headingsDeg: Float64Array, speedsMs: Float64Array): boolean {
  if (computeMean(speedsMs, run.start, run.end + 1) <= MIN_CORNER_SPEED_MS) return false;
  for (let start = run.start; start < run.end; start++) {
    const end = Math.min(run.end, start + MAX_CORNER_LENGTH_M / CELL_M);
    if (Math.abs(headingsDeg[end] - headingsDeg[start]) > MIN_CORNER_TURN_DEG) return true;
  }
  return false;
}

/** Measures the steps that end at the fixes of `range`, which lies within the gapless `leg`. */
export function measureTurns(fixes: TrackFixes, leg: IndexRange, range: IndexRange): Turns {
  const path = buildHeadingPath(fixes, expandRange(range, CONTEXT_FIX_COUNT, leg), range);
  const lengthM = path.positionsM[path.positionsM.length - 1];
  const grid = { start: 0, step: CELL_M, count: Math.ceil(lengthM / CELL_M) + 1 };
  const speedsMs = resampleLinear(path.positionsM, path.speedsMs, grid);
  const headingsDeg = smoothGaussian(
    resampleLinear(path.positionsM, path.headingsDeg, grid),
    HEADING_SIGMA_M / CELL_M,
  );
  const cellTurnsDeg = headingsDeg.subarray(1).map((next, cell) => next - headingsDeg[cell]);
  const [startCell, endCell] = [Math.ceil(path.startM / CELL_M), Math.ceil(path.endM / CELL_M)];

  const minCellTurnDeg = MIN_CURVATURE_DEG_PER_M * CELL_M;
  const corners = [1, -1]
    .flatMap((sign) =>
      findRuns(grid.count - 1, (cell) => sign * cellTurnsDeg[cell] > minCellTurnDeg),
    )
    .filter((run) => run.start >= startCell && run.start < endCell)
    .filter((run) => isCorner(run, headingsDeg, speedsMs));
  return {
    turnDeg: cellTurnsDeg.subarray(startCell, endCell).reduce((sum, deg) => sum + Math.abs(deg), 0),
    cornerCount: corners.length,
  };
}
