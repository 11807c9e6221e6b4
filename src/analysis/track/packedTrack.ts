import { forEachChunk } from '../scheduling';
import type { AccelerationSegment, Track, TrackFixes, YieldControl } from '../types';

const TRACK_FORMAT_VERSION = 1;

/** Each fix column's integer units per unit of the column. */
const FIX_SCALES: Record<keyof TrackFixes, number> = {
  t: 1,
  lat: 1e6,
  lon: 1e6,
  altM: 10,
  speedMs: 100,
  headingDeg: 1,
  distanceM: 10,
};
export const FIX_COLUMNS = Object.keys(FIX_SCALES) as (keyof TrackFixes)[];
const ACCELERATION_SCALE = 20;

/**
 * Quantised differences between consecutive values, the first from 0. Null is a missing value and
 * leaves the running total unchanged.
 */
export type DeltaColumn = (number | null)[];

export interface PackedSegment extends Omit<AccelerationSegment, 'accX' | 'accY'> {
  accX: DeltaColumn;
  accY: DeltaColumn;
}

/** The content of both stored forms of a track, so that every device reads the same values. */
export interface PackedTrack extends Pick<Track, 'gapIndices' | 'hasReportedSpeed'> {
  version: number;
  fixes: Record<keyof TrackFixes, DeltaColumn>;
  acceleration: PackedSegment[];
}

export function assertTrackVersion(version: unknown): void {
  if (version !== TRACK_FORMAT_VERSION) {
    throw new Error(`Unsupported track version ${version}; expected ${TRACK_FORMAT_VERSION}`);
  }
}

export async function mapFixColumns<Column>(
  createColumn: (name: keyof TrackFixes) => Promise<Column>,
): Promise<Record<keyof TrackFixes, Column>> {
  const columns: Partial<Record<keyof TrackFixes, Column>> = {};
  for (const name of FIX_COLUMNS) columns[name] = await createColumn(name);
  return columns as Record<keyof TrackFixes, Column>;
}

async function packColumn(values: Float64Array, scale: number, yieldControl: YieldControl) {
  const deltas: DeltaColumn = [];
  let total = 0;
  await forEachChunk(values.length, yieldControl, ({ start, end }) => {
    for (let index = start; index < end; index++) {
      const quantised = Math.round(values[index] * scale);
      if (Number.isNaN(quantised)) deltas.push(null);
      else {
        deltas.push(quantised - total);
        total = quantised;
      }
    }
  });
  return deltas;
}

async function unpackColumn(deltas: DeltaColumn, scale: number, yieldControl: YieldControl) {
  const values = new Float64Array(deltas.length);
  let total = 0;
  await forEachChunk(deltas.length, yieldControl, ({ start, end }) => {
    for (let index = start; index < end; index++) {
      const delta = deltas[index];
      total += delta ?? 0;
      values[index] = delta === null ? NaN : total / scale;
    }
  });
  return values;
}

export async function packTrack(track: Track, yieldControl: YieldControl): Promise<PackedTrack> {
  const fixes = await mapFixColumns((name) =>
    packColumn(track.fixes[name], FIX_SCALES[name], yieldControl),
  );
  const acceleration: PackedSegment[] = [];
  for (const segment of track.acceleration) {
    const accX = await packColumn(segment.accX, ACCELERATION_SCALE, yieldControl);
    const accY = await packColumn(segment.accY, ACCELERATION_SCALE, yieldControl);
    acceleration.push({ ...segment, accX, accY });
  }
  const { gapIndices, hasReportedSpeed } = track;
  return { version: TRACK_FORMAT_VERSION, fixes, gapIndices, hasReportedSpeed, acceleration };
}

export async function unpackTrack(packed: PackedTrack, yieldControl: YieldControl): Promise<Track> {
  const fixes = await mapFixColumns((name) =>
    unpackColumn(packed.fixes[name], FIX_SCALES[name], yieldControl),
  );
  const acceleration: AccelerationSegment[] = [];
  for (const segment of packed.acceleration) {
    const accX = await unpackColumn(segment.accX, ACCELERATION_SCALE, yieldControl);
    const accY = await unpackColumn(segment.accY, ACCELERATION_SCALE, yieldControl);
    acceleration.push({ ...segment, accX, accY });
  }
  const { gapIndices, hasReportedSpeed } = packed;
  return { fixes, gapIndices, hasReportedSpeed, acceleration };
}
