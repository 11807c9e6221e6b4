import { getSegmentEndT } from '../motion/coverage';
import type { Coordinate } from '../samples';
import { countBelow } from '../signal/interpolation';
import { findMaxIndex } from '../signal/ranges';
import type { GpsTrack, Moment, Track } from '../types';
import { GRAVITY_MS2, KMH_PER_MS } from '../units';
import { getFixCoordinate, getTrackLengthM } from './trackLookup';

export const TRACE_RADIUS_MS = 5000;
/** Each profile bucket contributes its extremes of speed and altitude. */
const EXTREMES_PER_BUCKET = 4;
/** The force plot's points are shared by these four directions. */
const FORCE_DIRECTION_COUNT = 4;

export interface TracePoint {
  offsetS: number;
  valueG: number;
}

/** The signed acceleration for 5 s on each side of `moment`, on the axis that the moment is about. */
export function getForceTrace(
  track: Track,
  moment: Pick<Moment, 't' | 'kind' | 'category'>,
): TracePoint[] {
  const isLateral = moment.kind === 'peakCorner' || moment.category === 'cornering';
  const trace: TracePoint[] = [];
  for (const segment of track.acceleration) {
    const { startT, intervalMs } = segment;
    const values = isLateral ? segment.accY : segment.accX;
    const endT = Math.min(getSegmentEndT(segment) - intervalMs, moment.t + TRACE_RADIUS_MS);
    let index = Math.max(0, Math.ceil((moment.t - TRACE_RADIUS_MS - startT) / intervalMs));
    for (; startT + index * intervalMs <= endT; index++) {
      const offsetS = (startT + index * intervalMs - moment.t) / 1000;
      trace.push({ offsetS, valueG: values[index] / GRAVITY_MS2 });
    }
  }
  return trace;
}

export interface ProfilePoint extends Coordinate {
  distanceM: number;
  t: number;
  speedKmh: number;
  altM: number | null;
}

function selectProfileIndices(track: GpsTrack, maxPointCount: number): number[] {
  const { distanceM, speedMs, altM } = track.fixes;
  if (distanceM.length <= maxPointCount) return Array.from(distanceM.keys());
  const bucketCount = Math.floor((maxPointCount - 2) / EXTREMES_PER_BUCKET);
  const bucketLengthM = getTrackLengthM(track) / bucketCount;
  const indices = new Set([0, distanceM.length - 1]);
  for (let bucket = 1, start = 0; bucket <= bucketCount; bucket++) {
    const end = bucket < bucketCount ? countBelow(distanceM, bucket * bucketLengthM) : altM.length;
    for (const values of start < end ? [speedMs, altM] : []) {
      indices.add(findMaxIndex({ start, end }, (index) => values[index]));
      indices.add(findMaxIndex({ start, end }, (index) => -values[index]));
    }
    start = end;
  }
  return [...indices].sort((first, second) => first - second);
}

/** Speed and altitude by distance, in at most `maxPointCount` points that include every peak. */
export function buildProfile(track: GpsTrack, maxPointCount = 240): ProfilePoint[] {
  const { t, distanceM, speedMs, altM } = track.fixes;
  return selectProfileIndices(track, maxPointCount).map((index) => ({
    ...getFixCoordinate(track, index),
    distanceM: distanceM[index],
    t: t[index],
    speedKmh: speedMs[index] * KMH_PER_MS,
    altM: Number.isNaN(altM[index]) ? null : altM[index],
  }));
}

export interface ForcePoint {
  /** Positive to the right. */
  lateralG: number;
  /** Positive forward. */
  longitudinalG: number;
}

export interface ForcePlot {
  points: ForcePoint[];
  peakBrakingG: number;
  peakAccelerationG: number;
  peakLateralG: number;
}

/** An even sample of at most `maxPointCount` points, plus the extreme in each direction. */
export function buildForcePlot(track: Track, maxPointCount = 600): ForcePlot {
  const sampleCount = track.acceleration.reduce((count, { accX }) => count + accX.length, 0);
  if (sampleCount === 0)
    return { points: [], peakBrakingG: 0, peakAccelerationG: 0, peakLateralG: 0 };
  const x = new Float64Array(sampleCount);
  const y = new Float64Array(sampleCount);
  let offset = 0;
  for (const { accX, accY } of track.acceleration) {
    x.set(accX, offset);
    y.set(accY, offset);
    offset += accX.length;
  }
  let [braking, accelerating, left, right] = [0, 0, 0, 0];
  for (let index = 1; index < sampleCount; index++) {
    if (x[index] < x[braking]) braking = index;
    if (x[index] > x[accelerating]) accelerating = index;
    if (y[index] > y[left]) left = index;
    if (y[index] < y[right]) right = index;
  }
  const indices = new Set([braking, accelerating, left, right]);
  const stride = Math.ceil(sampleCount / (maxPointCount - FORCE_DIRECTION_COUNT));
  for (let index = 0; index < sampleCount; index += stride) indices.add(index);
  return {
    points: [...indices].map((index) => ({
      lateralG: -y[index] / GRAVITY_MS2,
      longitudinalG: x[index] / GRAVITY_MS2,
    })),
    peakBrakingG: Math.max(0, -x[braking]) / GRAVITY_MS2,
    peakAccelerationG: Math.max(0, x[accelerating]) / GRAVITY_MS2,
    peakLateralG: Math.max(y[left], -y[right]) / GRAVITY_MS2,
  };
}
