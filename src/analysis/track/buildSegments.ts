import { isFromMotion, type VehicleSignal } from '../motion/estimateAcceleration';
import { SAMPLE_INTERVAL_MS } from '../motion/signals';
import { computeColumn } from '../scheduling';
import { findRuns } from '../signal/ranges';
import type { AccelerationSegment, YieldControl } from '../types';

/** The signal is low-passed well below 2.5 Hz, so every second sample describes it fully. */
const STRIDE = 2;

/** Splits `signal` by source into the segments that a track stores. */
export async function buildSegments(
  signal: VehicleSignal,
  yieldControl: YieldControl,
): Promise<AccelerationSegment[]> {
  const length = Math.ceil(signal.x.length / STRIDE);
  const accX = await computeColumn(length, yieldControl, (index) => signal.x[index * STRIDE]);
  const accY = await computeColumn(length, yieldControl, (index) => signal.y[index * STRIDE]);
  const intervalMs = SAMPLE_INTERVAL_MS * STRIDE;
  const segments: AccelerationSegment[] = [];
  for (const source of ['motion', 'gps'] as const) {
    const hasSource = (index: number) =>
      isFromMotion(signal, index * STRIDE) === (source === 'motion') && !Number.isNaN(accX[index]);
    for (const { start, end } of findRuns(length, hasSource)) {
      segments.push({
        source,
        startT: signal.startT + start * intervalMs,
        intervalMs,
        accX: accX.subarray(start, end),
        accY: accY.subarray(start, end),
      });
    }
    await yieldControl();
  }
  return segments.sort((first, second) => first.startT - second.startT);
}
