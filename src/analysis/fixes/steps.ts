import { computeDistanceM } from '../geo';
import type { LocationFix } from '../samples';
import { computeColumn } from '../scheduling';
import { computeMedian } from '../signal/aggregates';
import type { YieldControl } from '../types';
import { MAX_COVERED_INTERVAL_MS, MAX_SPEED_MS, MIN_GAP_MS } from './limits';

const SPARSE_GAP_FACTOR = 5;
/** A receiver that regains the sky corrects its position by less than this. */
const MAX_CORRECTION_M = 500;

/** Describes the step that ends at each fix. Index 0 has no step: it holds 0, and is no gap. */
export interface Steps {
  intervalS: Float64Array;
  /** The straight-line length; 0 for a displacement that no car can make. */
  chordM: Float64Array;
  isCovered(index: number): boolean;
  isGap(index: number): boolean;
}

/** False in a sparse track, where the neighbouring fixes say nothing about fix `index`. */
export function hasCoveredStep(index: number, steps: Steps): boolean {
  return steps.isCovered(index) || steps.isCovered(index + 1);
}

export async function measureSteps(
  fixes: readonly LocationFix[],
  yieldControl: YieldControl,
): Promise<Steps> {
  const intervalS = await computeColumn(fixes.length, yieldControl, (index) =>
    index === 0 ? 0 : (fixes[index].t - fixes[index - 1].t) / 1000,
  );
  const impossibleIndices = new Set<number>();
  const chordM = await computeColumn(fixes.length, yieldControl, (index) => {
    const distanceM = index === 0 ? 0 : computeDistanceM(fixes[index - 1], fixes[index]);
    if (distanceM <= MAX_SPEED_MS * intervalS[index] + MAX_CORRECTION_M) return distanceM;
    impossibleIndices.add(index);
    return 0;
  });
  const medianIntervalS = computeMedian(intervalS.subarray(1));
  const minGapS = Math.max(MIN_GAP_MS / 1000, SPARSE_GAP_FACTOR * medianIntervalS);
  const maxCoveredS = MAX_COVERED_INTERVAL_MS / 1000;
  return {
    intervalS,
    chordM,
    isCovered: (index) =>
      index > 0 && intervalS[index] <= maxCoveredS && !impossibleIndices.has(index),
    isGap: (index) => intervalS[index] > minGapS || impossibleIndices.has(index),
  };
}
