import JSZip from 'jszip';

import { continueImmediately } from '../scheduling';
import type { Track, YieldControl } from '../types';
import { generateZipBytes, readStream } from '../zip/readStream';
import { assertTrackVersion, packTrack, unpackTrack, type PackedTrack } from './packedTrack';

const ENTRY_NAME = 'track.json';
/** A fixed date makes the same track give the same bytes. */
const ENTRY_DATE = new Date(Date.UTC(2020, 0, 1));

function isColumn(value: unknown): boolean {
  return Array.isArray(value) && (value[0] === null || typeof value[0] === 'number');
}

/** Like JSON.stringify, but yields after each column: a 10-hour track has 600,000 values. */
async function stringifyByColumn(value: unknown, yieldControl: YieldControl): Promise<string> {
  if (typeof value !== 'object' || value === null || isColumn(value)) {
    await yieldControl();
    return JSON.stringify(value);
  }
  const parts: string[] = [];
  for (const [key, item] of Object.entries(value)) {
    const json = await stringifyByColumn(item, yieldControl);
    parts.push(Array.isArray(value) ? json : `${JSON.stringify(key)}:${json}`);
  }
  return Array.isArray(value) ? `[${parts.join(',')}]` : `{${parts.join(',')}}`;
}

/** Encodes a track for upload: a ZIP with one entry, which holds a PackedTrack as JSON. */
export async function encodeTrackFile(
  track: Track,
  yieldControl: YieldControl = continueImmediately,
): Promise<Uint8Array> {
  const json = await stringifyByColumn(await packTrack(track, yieldControl), yieldControl);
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
