import type { Recording } from '../samples';
import { computeColumn } from '../scheduling';
import type { GpsTrack, YieldControl } from '../types';
import { cleanAltitudes } from './cleanAltitudes';
import { cleanHeadings } from './cleanHeadings';
import { cleanSpeeds, type Speeds } from './cleanSpeeds';
import { dropBadFixes } from './dropBadFixes';
import { findDrivingRange } from './findDrivingRange';
import { MAX_SPEED_MS, MIN_MOVING_SPEED_MS } from './limits';
import { measureSteps, type Steps } from './steps';

export interface CleanedGpsTrack extends GpsTrack {
  /** Whether the step that ends at fix `index` has GPS coverage and two reported speeds. */
  isStepMeasured(index: number): boolean;
}

function isStepMeasured(index: number, steps: Steps, { reportedMs }: Speeds): boolean {
  return steps.isCovered(index) && !Number.isNaN(reportedMs[index - 1] + reportedMs[index]);
}

/** Integrating the reported speed is more accurate than adding chords between noisy positions. */
function computeStepDistanceM(index: number, steps: Steps, speeds: Speeds): number {
  const intervalS = steps.intervalS[index];
  const distanceM = isStepMeasured(index, steps, speeds)
    ? ((speeds.reportedMs[index - 1] + speeds.reportedMs[index]) / 2) * intervalS
    : Math.min(steps.chordM[index], MAX_SPEED_MS * intervalS);
  return distanceM > MIN_MOVING_SPEED_MS * intervalS || steps.isGap(index) ? distanceM : 0;
}

/** Cleans the fixes of `recording`, and trims its stationary head and tail. */
export async function buildGpsTrack(
  recording: Omit<Recording, 'motion'>,
  yieldControl: YieldControl,
): Promise<CleanedGpsTrack> {
  const fixes = await dropBadFixes(recording, yieldControl);
  const steps = await measureSteps(fixes, yieldControl);
  const speeds = await cleanSpeeds(fixes, steps, yieldControl);
  const headingDeg = await cleanHeadings(fixes, steps, speeds.speedMs, yieldControl);
  const altM = await cleanAltitudes(fixes, steps, yieldControl);

  const { start, end } = findDrivingRange(speeds.speedMs, steps);
  const buildColumn = (getValue: (fixIndex: number) => number) =>
    computeColumn(end - start, yieldControl, (index) => getValue(start + index));
  const gapIndices: number[] = [];
  for (let index = start + 1; index < end; index++) {
    if (steps.isGap(index)) gapIndices.push(index - start);
  }
  let totalM = 0;
  return {
    fixes: {
      t: await buildColumn((index) => Math.round(fixes[index].t)),
      lat: await buildColumn((index) => fixes[index].lat),
      lon: await buildColumn((index) => fixes[index].lon),
      altM: altM.subarray(start, end),
      speedMs: speeds.speedMs.subarray(start, end),
      headingDeg: headingDeg.subarray(start, end),
      distanceM: await buildColumn((index) => {
        if (index > start) totalM += computeStepDistanceM(index, steps, speeds);
        return totalM;
      }),
    },
    gapIndices,
    hasReportedSpeed: speeds.reportedMs.some((speedMs) => speedMs > 0),
    isStepMeasured: (index) => index > 0 && isStepMeasured(start + index, steps, speeds),
  };
}
