import { computeDistanceM } from '../geo';
import type { LocationFix } from '../samples';
import { computeColumn, forEachChunk } from '../scheduling';
import { computeLocalMedian } from '../signal/aggregates';
import { splitAtIndices } from '../signal/ranges';
import type { IndexRange, YieldControl } from '../types';
import { MAX_SPEED_MS } from './limits';

const POSITION_TOLERANCE_M = 25;
/** The mean speed over an interval can exceed the speed around it by this much per second. */
const SPEED_GAIN_MS2 = 4;
const LOCAL_SPEED_WINDOW = 9;
/** A longer run of consistent fixes is believed, however it was reached. */
const MAX_OUTLIER_COUNT = 15;

const getLength = (run: IndexRange) => run.end - run.start;

function computeReachM(localSpeedMs: number, intervalS: number): number {
  const speedMs = Math.min(MAX_SPEED_MS, localSpeedMs + SPEED_GAIN_MS2 * intervalS);
  return speedMs * intervalS + POSITION_TOLERANCE_M;
}

/**
 * Splits the fixes into runs at each step that no car can make, and drops the shorter of two runs
 * that contradict each other. No single fix is an anchor, so a bad first fix rejects nothing else.
 */
export async function dropPositionJumps(
  fixes: readonly LocationFix[],
  yieldControl: YieldControl,
): Promise<LocationFix[]> {
  const getIntervalS = (from: number, to: number) => (fixes[to].t - fixes[from].t) / 1000;
  const stepSpeedsMs = await computeColumn(fixes.length, yieldControl, (index) =>
    index === 0
      ? NaN
      : computeDistanceM(fixes[index - 1], fixes[index]) / getIntervalS(index - 1, index),
  );
  const isReachable = (from: number, to: number) => {
    const distanceM = computeDistanceM(fixes[from], fixes[to]);
    const intervalS = getIntervalS(from, to);
    if (distanceM <= computeReachM(0, intervalS)) return true;
    const localSpeedMs = computeLocalMedian(stepSpeedsMs, to, LOCAL_SPEED_WINDOW);
    return distanceM <= computeReachM(localSpeedMs, intervalS);
  };

  const jumpIndices: number[] = [];
  await forEachChunk(fixes.length, yieldControl, ({ start, end }) => {
    for (let index = Math.max(1, start); index < end; index++) {
      if (!isReachable(index - 1, index)) jumpIndices.push(index);
    }
  });

  // Each chain is a list of runs that are consistent with each other.
  const chains: { runs: IndexRange[]; fixCount: number; lastIndex: number }[] = [];
  const addRun = (run: IndexRange) => {
    for (let chain = chains.at(-1); chain; chain = chains.at(-1)) {
      if (isReachable(chain.lastIndex, run.start)) {
        chain.runs.push(run);
        chain.fixCount += getLength(run);
        chain.lastIndex = run.end - 1;
        return;
      }
      if (Math.min(chain.fixCount, getLength(run)) > MAX_OUTLIER_COUNT) break;
      if (getLength(run) <= chain.fixCount) return;
      chains.pop();
    }
    chains.push({ runs: [run], fixCount: getLength(run), lastIndex: run.end - 1 });
  };
  const runs = splitAtIndices(fixes.length, jumpIndices);
  await forEachChunk(runs.length, yieldControl, ({ start, end }) =>
    runs.slice(start, end).forEach(addRun),
  );
  return chains.flatMap((chain) => chain.runs).flatMap(({ start, end }) => fixes.slice(start, end));
}
