import type { LocationFix } from '../samples';
import { computeColumn } from '../scheduling';
import { computeLocalMedian } from '../signal/aggregates';
import type { YieldControl } from '../types';
import { hasCoveredStep, type Steps } from './steps';

const MIN_ALTITUDE_M = -500;
const MAX_ALTITUDE_M = 7000;
/** Smaller errors stay, because the elevation gain estimates the noise level from them. */
const MAX_DEVIATION_M = 15;

/** Returns altitudes without spikes; NaN where missing, which Android reports as exactly 0. */
export async function cleanAltitudes(
  fixes: readonly LocationFix[],
  steps: Steps,
  yieldControl: YieldControl,
): Promise<Float64Array> {
  const altitudesM = await computeColumn(fixes.length, yieldControl, (index) => {
    const altM = fixes[index].altM ?? NaN;
    return altM !== 0 && altM >= MIN_ALTITUDE_M && altM <= MAX_ALTITUDE_M ? altM : NaN;
  });
  return computeColumn(fixes.length, yieldControl, (index) => {
    const altM = altitudesM[index];
    if (Number.isNaN(altM) || !hasCoveredStep(index, steps)) return altM;
    const medianM = computeLocalMedian(altitudesM, index, 5);
    return Math.abs(altM - medianM) > MAX_DEVIATION_M ? medianM : altM;
  });
}
