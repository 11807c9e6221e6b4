import type { CleanedGpsTrack } from '../fixes/buildGpsTrack';
import { MIN_GAP_MS } from '../fixes/limits';
import type { MotionColumns } from '../samples';
import type { Grid } from '../signal/interpolation';
import { expandRange, splitAtIndices, splitRange } from '../signal/ranges';
import type { GpsTrack, IndexRange, YieldControl } from '../types';
import { estimateLatencyMs } from './estimateLatency';
import { findStableRanges } from './findStableRanges';
import { computeGpsAcceleration, resampleGpsAcceleration } from './gpsAcceleration';
import { filterAcceleration, type FilteredAcceleration } from './lowPass';
import { resampleMotion, sortMotion, type ResampledMotion } from './resampleMotion';
import {
  mapPlanar,
  mapSpatial,
  SAMPLE_INTERVAL_MS,
  SAMPLE_RATE_HZ,
  selectRange,
  type PlanarSignal,
} from './signals';
import { toVehicleFrame } from './vehicleFrame';

/** Blocks are estimated independently, which bounds memory and the time between two yields. */
const BLOCK_LENGTH = 300 * SAMPLE_RATE_HZ;
/** Each block reads this far into its neighbours, so that no filter has an edge inside it. */
const BLOCK_OVERLAP = 20 * SAMPLE_RATE_HZ;

/**
 * Vehicle-frame acceleration over a period without a GPS gap, at SAMPLE_RATE_HZ and on the clock
 * of the fixes. `x` and `y` are NaN where nothing was measured, and `jerk` wherever GPS is the source.
 */
export interface VehicleSignal extends FilteredAcceleration {
  startT: number;
}

export function isFromMotion(signal: VehicleSignal, index: number): boolean {
  return !Number.isNaN(signal.jerk[index]);
}

function createSignals({ fixes: { t }, gapIndices }: GpsTrack): VehicleSignal[] {
  const gaps = new Set(gapIndices);
  const breakIndices: number[] = [];
  for (let index = 1; index < t.length; index++) {
    if (t[index] - t[index - 1] > MIN_GAP_MS || gaps.has(index)) breakIndices.push(index);
  }
  return splitAtIndices(t.length, breakIndices)
    .filter(({ start, end }) => end - start >= 2)
    .map(({ start, end }) => {
      const length = Math.floor((t[end - 1] - t[start]) / SAMPLE_INTERVAL_MS) + 1;
      const createColumn = () => new Float64Array(length);
      return { startT: t[start], x: createColumn(), y: createColumn(), jerk: createColumn() };
    });
}

interface Block {
  signal: VehicleSignal;
  /** The samples of `signal` that this block writes. */
  output: IndexRange;
  /** The samples that it reads, and their times. */
  input: IndexRange;
  grid: Grid;
}

function splitIntoBlocks(signal: VehicleSignal): Block[] {
  const whole = { start: 0, end: signal.x.length };
  return splitRange(whole, BLOCK_LENGTH).map((output) => {
    const input = expandRange(output, BLOCK_OVERLAP, whole);
    const start = signal.startT + input.start * SAMPLE_INTERVAL_MS;
    const grid = { start, step: SAMPLE_INTERVAL_MS, count: input.end - input.start };
    return { signal, output, input, grid };
  });
}

/** Uses the accelerometer wherever its orientation can be estimated, and GPS elsewhere. */
async function fuseSources(gps: PlanarSignal, motion: ResampledMotion, yieldControl: YieldControl) {
  const fused = { ...mapPlanar(gps, (values) => values.slice()), jerk: gps.x.slice().fill(NaN) };
  for (const range of findStableRanges(motion, gps)) {
    await yieldControl();
    const unfiltered = toVehicleFrame(
      mapSpatial(motion.acceleration, selectRange(range)),
      mapPlanar(gps, selectRange(range)),
    );
    if (unfiltered) copySamples(filterAcceleration(unfiltered), fused, range.start);
  }
  return fused;
}

function copySamples(
  source: FilteredAcceleration,
  target: FilteredAcceleration,
  targetStart: number,
  sourceRange: IndexRange = { start: 0, end: source.x.length },
): void {
  for (const column of ['x', 'y', 'jerk'] as const) {
    target[column].set(source[column].subarray(sourceRange.start, sourceRange.end), targetStart);
  }
}

export async function estimateAcceleration(
  track: CleanedGpsTrack,
  unsortedMotion: MotionColumns,
  yieldControl: YieldControl,
  onProgress: (fraction: number) => void,
): Promise<VehicleSignal[]> {
  const motion = await sortMotion(unsortedMotion, yieldControl);
  const gps = await computeGpsAcceleration(track, yieldControl);
  const signals = createSignals(track);
  const blocks = signals.flatMap(splitIntoBlocks);
  const grids = blocks.map((block) => block.grid);
  const latencyMs = await estimateLatencyMs(grids, gps, motion, yieldControl);

  for (const [blockIndex, { signal, input, output, grid }] of blocks.entries()) {
    await yieldControl();
    const fused = await fuseSources(
      resampleGpsAcceleration(gps, grid),
      resampleMotion(motion, { ...grid, start: grid.start - latencyMs }),
      yieldControl,
    );
    const outputInBlock = { start: output.start - input.start, end: output.end - input.start };
    copySamples(fused, signal, output.start, outputInBlock);
    onProgress((blockIndex + 1) / blocks.length);
  }
  return signals;
}
