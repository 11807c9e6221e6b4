import { computeBearingDeg, computeDistanceM, wrapDegrees } from '../geo';
import type { LocationFix } from '../samples';
import { computeColumn } from '../scheduling';
import type { YieldControl } from '../types';
import { MIN_DRIVING_SPEED_MS } from './limits';
import type { Steps } from './steps';

/** Over a shorter chord, position noise decides the bearing. */
const MIN_CHORD_M = 4;
const MIN_CHECK_CHORD_M = 15;
const MAX_BEARING_DIFFERENCE_DEG = 60;
/** Android reports exactly 0 in place of a missing heading. */
const MAX_ZERO_HEADING_DIFFERENCE_DEG = 3;

/** The reported heading where the positions agree with it, otherwise their bearing, or NaN. */
export function cleanHeadings(
  fixes: readonly LocationFix[],
  steps: Steps,
  speedsMs: Float64Array,
  yieldControl: YieldControl,
): Promise<Float64Array> {
  return computeColumn(fixes.length, yieldControl, (index) => {
    if (speedsMs[index] < MIN_DRIVING_SPEED_MS) return NaN;
    const before = fixes[index === 0 || steps.isGap(index) ? index : index - 1];
    const after = fixes[index === fixes.length - 1 || steps.isGap(index + 1) ? index : index + 1];
    const chordM = computeDistanceM(before, after);
    const bearingDeg = chordM >= MIN_CHORD_M ? computeBearingDeg(before, after) : NaN;

    const reportedDeg = fixes[index].headingDeg ?? NaN;
    if (!(reportedDeg >= 0 && reportedDeg <= 360)) return bearingDeg;
    const differenceDeg = Math.abs(wrapDegrees(reportedDeg - bearingDeg));
    if (reportedDeg === 0) return differenceDeg <= MAX_ZERO_HEADING_DIFFERENCE_DEG ? 0 : bearingDeg;
    const isContradicted =
      chordM >= MIN_CHECK_CHORD_M && differenceDeg > MAX_BEARING_DIFFERENCE_DEG;
    return isContradicted ? NaN : reportedDeg;
  });
}
