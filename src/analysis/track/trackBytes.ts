import { continueImmediately } from '../scheduling';
import type { Track, YieldControl } from '../types';
import {
  assertTrackVersion,
  FIX_COLUMNS,
  mapFixColumns,
  packTrack,
  unpackTrack,
  type PackedSegment,
} from './packedTrack';
import { decodeLists, encodeLists } from './varintLists';

/**
 * Encodes a track for SQLite. Deflating would delay Drive Detail by more than a second per hour,
 * so this form is a sequence of varint lists: [version, hasReportedSpeed], the gap indices, each
 * fix column, and for each acceleration segment [isFromMotion, startT, intervalMs], accX and accY.
 */
export async function serializeTrack(
  track: Track,
  yieldControl: YieldControl = continueImmediately,
): Promise<Uint8Array> {
  const packed = await packTrack(track, yieldControl);
  const lists = [
    [packed.version, Number(packed.hasReportedSpeed)],
    packed.gapIndices,
    ...FIX_COLUMNS.map((name) => packed.fixes[name]),
    ...packed.acceleration.flatMap(({ source, startT, intervalMs, accX, accY }) => [
      [Number(source === 'motion'), startT, intervalMs],
      accX,
      accY,
    ]),
  ];
  return encodeLists(lists, yieldControl);
}

export async function deserializeTrack(
  bytes: Uint8Array,
  yieldControl: YieldControl = continueImmediately,
): Promise<Track> {
  const lists = await decodeLists(bytes, yieldControl);
  let listIndex = 0;
  const readList = () => {
    if (listIndex < lists.length) return lists[listIndex++];
    throw new Error(`Stored track is truncated after ${lists.length} lists`);
  };
  const [version, hasReportedSpeed] = readList().map(Number);
  assertTrackVersion(version);
  const gapIndices = readList().map(Number);
  const fixes = await mapFixColumns(async () => readList());
  const acceleration: PackedSegment[] = [];
  while (listIndex < lists.length) {
    const [isFromMotion, startT, intervalMs] = readList().map(Number);
    const source = isFromMotion ? 'motion' : 'gps';
    acceleration.push({ source, startT, intervalMs, accX: readList(), accY: readList() });
  }
  return unpackTrack(
    { version, fixes, gapIndices, hasReportedSpeed: hasReportedSpeed === 1, acceleration },
    yieldControl,
  );
}
