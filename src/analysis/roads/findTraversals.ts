import { computeDistanceM, interpolateCoordinate } from '../geo';
import type { Coordinate } from '../samples';
import { interpolateAt } from '../signal/interpolation';
import type { GpsTrack, YieldControl } from '../types';
import type { SegmentHit, SegmentIndex } from './segmentIndex';

const END_RADIUS_M = 30;
const CORRIDOR_RADIUS_M = 40;
const MIN_COVERED_SHARE = 0.9;
const CHECKPOINT_SPACING_M = 50;
const MAX_CHECKPOINT_COUNT = 400;
/** A loop or a figure of eight passes its own start, so the latest pass may not be the one. */
const MAX_START_ATTEMPT_COUNT = 3;
/** Consecutive laps of a loop can overlap by the distance between its two ends. */
const MAX_LAP_OVERLAP_M = 2 * END_RADIUS_M;

/** Fractional fix indices at which a drive crosses the start and then the end of a road. */
export interface Traversal {
  startIndex: number;
  endIndex: number;
}

/** The fractional fix index of the closest approach of each pass by `point`. */
function findPasses(point: Coordinate, track: GpsTrack, segments: SegmentIndex): number[] {
  const passes: SegmentHit[] = [];
  const range = { start: 0, end: track.fixes.t.length };
  for (let hit; (hit = segments.findFirstHit(point, END_RADIUS_M, range));) {
    const closest = passes.at(-1);
    if (!closest || hit.index > range.start) passes.push(hit);
    else if (hit.distanceM < closest.distanceM) passes[passes.length - 1] = hit;
    range.start = hit.index + 1;
  }
  return passes.map(({ index, fraction }) => index + fraction);
}

/** Evenly spaced points, because a simplified line has most of its own points in the bends. */
function placeCheckpoints(line: readonly Coordinate[]): Coordinate[] {
  const stepsM = line.slice(1).map((point, index) => computeDistanceM(line[index], point));
  const lengthM = stepsM.reduce((sumM, stepM) => sumM + stepM, 0);
  const spacingM = Math.max(CHECKPOINT_SPACING_M, lengthM / MAX_CHECKPOINT_COUNT);
  const checkpoints: Coordinate[] = [];
  let offsetM = 0;
  stepsM.forEach((stepM, index) => {
    for (; offsetM < stepM; offsetM += spacingM) {
      checkpoints.push(interpolateCoordinate(line[index], line[index + 1], offsetM / stepM));
    }
    offsetM -= stepM;
  });
  return checkpoints;
}

/** The order of the checkpoints tells a loop from the same loop driven the other way round. */
function followsRoad(traversal: Traversal, checkpoints: Coordinate[], segments: SegmentIndex) {
  const [start, end] = [Math.floor(traversal.startIndex), Math.ceil(traversal.endIndex)];
  let allowedMissCount = checkpoints.length - Math.ceil(MIN_COVERED_SHARE * checkpoints.length);
  let cursor = start;
  let forwardBalance = 0;
  for (const point of checkpoints) {
    const hit =
      segments.findFirstHit(point, CORRIDOR_RADIUS_M, { start: cursor, end }) ??
      segments.findFirstHit(point, CORRIDOR_RADIUS_M, { start, end: cursor });
    if (hit) {
      forwardBalance += Math.sign(hit.index - cursor);
      cursor = hit.index;
    } else if (--allowedMissCount < 0) return false;
  }
  return forwardBalance >= 0;
}

/** Finds each time that `track` follows `line` from its start to its end. */
export async function findTraversals(
  line: readonly Coordinate[],
  track: GpsTrack,
  segments: SegmentIndex,
  yieldControl: YieldControl,
): Promise<Traversal[]> {
  let startIndices = line.length < 2 ? [] : findPasses(line[0], track, segments);
  if (startIndices.length === 0) return [];
  const checkpoints = placeCheckpoints(line);
  const getDistanceM = (index: number) => interpolateAt(track.fixes.distanceM, index);
  const traversals: Traversal[] = [];
  for (const endIndex of findPasses(line[line.length - 1], track, segments)) {
    await yieldControl();
    const traversal = startIndices
      .filter((startIndex) => startIndex < endIndex)
      .slice(-MAX_START_ATTEMPT_COUNT)
      .map((startIndex) => ({ startIndex, endIndex }))
      .findLast((candidate) => followsRoad(candidate, checkpoints, segments));
    if (!traversal) continue;
    traversals.push(traversal);
    const minStartM = getDistanceM(endIndex) - MAX_LAP_OVERLAP_M;
    startIndices = startIndices.filter((startIndex) => getDistanceM(startIndex) >= minStartM);
  }
  return traversals;
}
