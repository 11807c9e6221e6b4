import type { MotionColumns } from '../samples';
import type { Grid } from '../signal/interpolation';
import { countBelow } from '../signal/interpolation';
import { findMaxIndex } from '../signal/ranges';
import type { YieldControl } from '../types';
import { findStableRanges } from './findStableRanges';
import { resampleGpsAcceleration, type GpsAcceleration } from './gpsAcceleration';
import { resampleMotion } from './resampleMotion';
import { mapPlanar, mapSpatial, selectRange } from './signals';
import { fitVehicleFrame } from './vehicleFrame';

const DEFAULT_LATENCY_MS = 500;
const CANDIDATE_LATENCIES_MS = Array.from({ length: 13 }, (_, index) => -500 + 250 * index);
const MIN_CORRELATION = 0.6;

/** GPS energy, weighted by the number of motion samples: the block that best reveals a delay. */
function rateBlock(block: Grid, gps: GpsAcceleration, motion: MotionColumns): number {
  const endT = block.start + block.step * block.count;
  let energy = 0;
  for (let step = countBelow(gps.t, block.start); gps.t[step] < endT; step++) {
    energy += gps.x[step] ** 2 + gps.y[step] ** 2 || 0;
  }
  return energy * (countBelow(motion.t, endT) - countBelow(motion.t, block.start));
}

/** Estimates by how long GPS lags behind the motion sensors, from the best of `blocks`. */
export async function estimateLatencyMs(
  blocks: readonly Grid[],
  gps: GpsAcceleration,
  motion: MotionColumns,
  yieldControl: YieldControl,
): Promise<number> {
  if (blocks.length === 0) return DEFAULT_LATENCY_MS;
  const allBlocks = { start: 0, end: blocks.length };
  const block = blocks[findMaxIndex(allBlocks, (index) => rateBlock(blocks[index], gps, motion))];
  const sampleGps = (latencyMs: number) =>
    resampleGpsAcceleration(gps, { ...block, start: block.start + latencyMs });
  const resampled = resampleMotion(motion, block);
  const longestRange = findStableRanges(resampled, sampleGps(DEFAULT_LATENCY_MS))
    .sort((a, b) => a.end - a.start - (b.end - b.start))
    .at(-1);
  if (!longestRange) return DEFAULT_LATENCY_MS;

  const device = mapSpatial(resampled.acceleration, selectRange(longestRange));
  let best = { latencyMs: DEFAULT_LATENCY_MS, correlation: MIN_CORRELATION };
  for (const latencyMs of CANDIDATE_LATENCIES_MS) {
    await yieldControl();
    const fit = fitVehicleFrame(device, mapPlanar(sampleGps(latencyMs), selectRange(longestRange)));
    if (fit && fit.correlation > best.correlation)
      best = { latencyMs, correlation: fit.correlation };
  }
  return best.latencyMs;
}
