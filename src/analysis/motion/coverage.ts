import type { CleanedGpsTrack } from '../fixes/buildGpsTrack';
import { countBelow } from '../signal/interpolation';
import { computeMovingTimesS, sumTimesS } from '../statistics/movingTime';
import type { AccelerationSegment, Track } from '../types';
import { roundTo } from '../units';

/** The share of the moving time with a reported speed and GPS coverage. */
export function computeSpeedCoverage(track: CleanedGpsTrack): number {
  const timesS = computeMovingTimesS(track);
  return sumTimesS(timesS, track.isStepMeasured) / sumTimesS(timesS) || 0;
}

export function getSegmentEndT({ startT, intervalMs, accX }: AccelerationSegment): number {
  return startT + intervalMs * accX.length;
}

/** The share of the moving time from `startT` to `endT` that the motion sensors measured. */
export type MotionCoverage = (startT: number, endT: number) => number;

/** GPS gaps are left out of the share, because nothing in them is scored. */
export function createMotionCoverage(track: Track): MotionCoverage {
  const { t } = track.fixes;
  const timesS = computeMovingTimesS(track);
  track.gapIndices.forEach((index) => (timesS[index] = 0));
  const isFromMotion = new Uint8Array(t.length);
  for (const segment of track.acceleration) {
    if (segment.source !== 'motion') continue;
    isFromMotion.fill(1, countBelow(t, segment.startT), countBelow(t, getSegmentEndT(segment) + 1));
  }
  return (startT, endT) => {
    const start = countBelow(t, startT);
    const rangeTimesS = timesS.subarray(start, countBelow(t, endT) + 1);
    const motionTimeS = sumTimesS(rangeTimesS, (index) => isFromMotion[start + index] === 1);
    return roundTo(motionTimeS / sumTimesS(rangeTimesS) || 0, 3);
  };
}
