import { splitRange } from '../signal/ranges';
import { getLegs, getTrackLengthM } from '../track/trackLookup';
import type { DriveStatistics, GpsTrack, YieldControl } from '../types';
import { clamp, KMH_PER_MS, roundTo } from '../units';
import { computeElevationGainM } from './elevationGain';
import { computeMovingTimesS, sumTimesS } from './movingTime';
import { findTopSpeed } from './topSpeed';
import { measureTurns, type Turns } from './turns';

const MAX_TWIST_INDEX = 999;
export const MIN_SCORED_DISTANCE_M = 500;
const MIN_SCORED_TIME_S = 60;
const TURN_CHUNK_FIX_COUNT = 1500;

type DriveLength = Pick<DriveStatistics, 'distanceM' | 'movingTimeS'>;

export function computeDriveLength(track: GpsTrack): DriveLength {
  return {
    distanceM: roundTo(getTrackLengthM(track), 1),
    movingTimeS: Math.round(sumTimesS(computeMovingTimesS(track))),
  };
}

export function isTooShortToScore({ distanceM, movingTimeS }: DriveLength): boolean {
  return distanceM < MIN_SCORED_DISTANCE_M || movingTimeS < MIN_SCORED_TIME_S;
}

async function measureAllTurns(track: GpsTrack, yieldControl: YieldControl): Promise<Turns> {
  const total = { turnDeg: 0, cornerCount: 0 };
  for (const leg of getLegs(track)) {
    for (const chunk of splitRange(leg, TURN_CHUNK_FIX_COUNT)) {
      const turns = measureTurns(track.fixes, leg, chunk);
      total.turnDeg += turns.turnDeg;
      total.cornerCount += turns.cornerCount;
      await yieldControl();
    }
  }
  return total;
}

export async function computeStatistics(
  track: GpsTrack,
  yieldControl: YieldControl,
): Promise<DriveStatistics> {
  const { distanceM, movingTimeS } = computeDriveLength(track);
  await yieldControl();
  const topSpeedMs = findTopSpeed(track).speedMs;
  // The chord of a gap can be faster than every measured speed.
  const avgSpeedMs = movingTimeS > 0 ? Math.min(topSpeedMs, distanceM / movingTimeS) : 0;
  const { turnDeg, cornerCount } = await measureAllTurns(track, yieldControl);
  const twistIndex = distanceM > 0 ? turnDeg / (distanceM / 1000) : 0;
  const elevGainM = computeElevationGainM(track.fixes, { start: 0, end: track.fixes.t.length });
  return {
    distanceM,
    movingTimeS,
    avgSpeedKmh: roundTo(avgSpeedMs * KMH_PER_MS, 1),
    topSpeedKmh: roundTo(topSpeedMs * KMH_PER_MS, 1),
    elevGainM: roundTo(elevGainM, 1),
    cornerCount,
    twistIndex: roundTo(clamp(twistIndex, 0, MAX_TWIST_INDEX), 1),
  };
}
