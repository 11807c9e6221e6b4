import type { VehicleSignal } from '../motion/estimateAcceleration';
import { SAMPLE_INTERVAL_MS } from '../motion/signals';
import { forEachChunk } from '../scheduling';
import { findFractionalIndex, interpolateAt } from '../signal/interpolation';
import { findTopSpeed } from '../statistics/topSpeed';
import { getCoordinateAtIndex, getSpeedAtTimeMs } from '../track/trackLookup';
import type { GpsTrack, Moment, PenaltyCategory, YieldControl } from '../types';
import { KMH_PER_MS, roundTo } from '../units';
import { detectBraking, detectReversals, detectThrottle, toG } from './detectEvents';

const MIN_EVENT_SPEED_MS = 2;
/** What 0.35 g removes in 0.3 s, the weakest braking event. */
const MIN_BRAKING_SPEED_LOSS_MS = 1;
const CONTEXT_MS = 2000;
const DETECTORS = { braking: detectBraking, throttle: detectThrottle, cornering: detectReversals };

type MomentValues = Pick<Moment, 'kind' | 'category' | 't' | 'valueG' | 'pointsLost'>;

const toKmh = (speedMs: number) => roundTo(speedMs * KMH_PER_MS, 1);
const getSampleT = (signal: VehicleSignal, index: number) =>
  signal.startT + index * SAMPLE_INTERVAL_MS;

function createMoment(
  track: GpsTrack,
  values: MomentValues,
  startT = values.t - CONTEXT_MS,
  endT = values.t + CONTEXT_MS,
): Moment {
  const fixIndex = findFractionalIndex(track.fixes.t, values.t);
  const { lat, lon } = getCoordinateAtIndex(track, fixIndex);
  return {
    ...values,
    lat: roundTo(lat, 6),
    lon: roundTo(lon, 6),
    distanceM: roundTo(interpolateAt(track.fixes.distanceM, fixIndex), 1),
    speedKmh: toKmh(getSpeedAtTimeMs(track, values.t)),
    speedBeforeKmh: toKmh(getSpeedAtTimeMs(track, startT)),
    speedAfterKmh: toKmh(getSpeedAtTimeMs(track, endT)),
  };
}

/** Excludes what the phone feels in a standing car, such as a closing door. */
function isDrivingAround(track: GpsTrack, t: number): boolean {
  return [-1, -0.5, 0, 0.5, 1].some(
    (fraction) => getSpeedAtTimeMs(track, t + fraction * CONTEXT_MS) > MIN_EVENT_SPEED_MS,
  );
}

/** Excludes a phone that tips forward, which feels like braking while the car keeps its speed. */
function hasSlowedAround({ fixes }: GpsTrack, t: number): boolean {
  const first = Math.floor(findFractionalIndex(fixes.t, t - CONTEXT_MS));
  const last = Math.ceil(findFractionalIndex(fixes.t, t + CONTEXT_MS));
  const speedsMs = Array.from(fixes.speedMs.subarray(first, last + 1));
  return speedsMs.some(
    (speedMs, index) => speedMs - Math.min(...speedsMs.slice(index)) >= MIN_BRAKING_SPEED_LOSS_MS,
  );
}

function findPenalties(
  track: GpsTrack,
  signal: VehicleSignal,
  category: PenaltyCategory,
): Moment[] {
  const kind = category === 'braking' ? 'hardBrake' : 'penalty';
  return DETECTORS[category](signal)
    .map(({ peakIndex, range, valueG, pointsLost }) => {
      const values = {
        kind,
        category,
        t: getSampleT(signal, peakIndex),
        valueG,
        pointsLost,
      } as const;
      return range
        ? createMoment(
            track,
            values,
            getSampleT(signal, range.start),
            getSampleT(signal, range.end),
          )
        : createMoment(track, values);
    })
    .filter(({ t }) => isDrivingAround(track, t))
    .filter(({ t }) => category !== 'braking' || hasSlowedAround(track, t));
}

/** The largest value of `getLoadMs2` while driving; null when it never reaches 0.01 g. */
async function findPeak(
  track: GpsTrack,
  signals: readonly VehicleSignal[],
  getLoadMs2: (signal: VehicleSignal, index: number) => number,
  yieldControl: YieldControl,
) {
  const peak = { t: 0, loadMs2: 0 };
  for (const signal of signals) {
    await forEachChunk(signal.x.length, yieldControl, ({ start, end }) => {
      for (let index = start; index < end; index++) {
        const loadMs2 = getLoadMs2(signal, index);
        if (loadMs2 > peak.loadMs2 && isDrivingAround(track, getSampleT(signal, index))) {
          Object.assign(peak, { t: getSampleT(signal, index), loadMs2 });
        }
      }
    });
  }
  const valueG = toG(peak.loadMs2);
  return valueG > 0 ? { t: peak.t, valueG, pointsLost: 0 } : null;
}

function findTopSpeedMoments(track: GpsTrack): Moment[] {
  const { fixIndex, speedMs } = findTopSpeed(track);
  if (speedMs === 0) return [];
  const t = track.fixes.t[fixIndex];
  const moment = createMoment(track, {
    kind: 'topSpeed',
    category: null,
    t,
    valueG: 0,
    pointsLost: 0,
  });
  return [{ ...moment, speedKmh: toKmh(speedMs) }];
}

/** Returns the penalties of `scoredCategories` and the three marked extremes, in time order. */
export async function findMoments(
  track: GpsTrack,
  signals: readonly VehicleSignal[],
  scoredCategories: readonly PenaltyCategory[],
  yieldControl: YieldControl,
): Promise<Moment[]> {
  const moments = findTopSpeedMoments(track);
  for (const signal of signals) {
    for (const category of scoredCategories) {
      await yieldControl();
      for (const penalty of findPenalties(track, signal, category)) moments.push(penalty);
    }
  }
  if (!moments.some((moment) => moment.kind === 'hardBrake')) {
    const peak = await findPeak(track, signals, ({ x }, index) => -x[index], yieldControl);
    if (peak)
      moments.push(createMoment(track, { kind: 'hardBrake', category: 'braking', ...peak }));
  }
  const peak = await findPeak(track, signals, ({ y }, index) => Math.abs(y[index]), yieldControl);
  if (peak) moments.push(createMoment(track, { kind: 'peakCorner', category: null, ...peak }));
  return moments.sort((first, second) => first.t - second.t);
}
