import JSZip from 'jszip';

import { continueImmediately } from '../scheduling';
import type { Track, YieldControl } from '../types';
import { generateZipBytes, readStream } from '../zip/readStream';
import { assertTrackVersion, packTrack, unpackTrack, type PackedTrack } from './packedTrack';

const ENTRY_NAME = 'track.json';
/** A fixed date makes the same track give the same bytes. */
const ENTRY_DATE = new Date(Date.UTC(2020, 0, 1));

/** Encodes a track for upload: a ZIP with one entry, which holds a PackedTrack as JSON. */
export async function encodeTrackFile(
  track: Track,
  yieldControl: YieldControl = continueImmediately,
): Promise<Uint8Array> {
  const json = JSON.stringify(await packTrack(track, yieldControl));
  await yieldControl();
  const zip = new JSZip().file(ENTRY_NAME, new TextEncoder().encode(json), { date: ENTRY_DATE });
  return generateZipBytes(zip, yieldControl);
}

export async function decodeTrackFile(
  bytes: Uint8Array,
  yieldControl: YieldControl = continueImmediately,
): Promise<Track> {
  const entry = (await JSZip.loadAsync(bytes)).file(ENTRY_NAME);
  if (!entry) throw new Error(`Track file has no entry ${ENTRY_NAME}`);
  let json = '';
  await readStream(entry.internalStream('string'), yieldControl, (chunk) => (json += chunk));
  const packed: PackedTrack = JSON.parse(json);
  assertTrackVersion(packed.version);
  return unpackTrack(packed, yieldControl);
}
