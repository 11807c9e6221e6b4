import { readFileSync } from 'node:fs';
import path from 'node:path';

import JSZip from 'jszip';

import { simulateHardStop } from '../../../dev/simulator/scenarios';
import { analyzeDrive } from '../analyzeDrive';
import { editFixes, removeFixes, removeMotion } from '../../../dev/testing/analysisFixtures';
import type { Track } from '../types';
import { deserializeTrack, serializeTrack } from './trackBytes';
import { decodeTrackFile, encodeTrackFile } from './trackFile';

/** Has a gap, missing altitudes and both acceleration sources. */
async function buildTrack(): Promise<Track> {
  const drive = removeMotion(
    removeFixes(simulateHardStop({ durationS: 180 }), [100, 140]),
    [10, 20],
  );
  return (await analyzeDrive(editFixes(drive, [5, 8], () => ({ altM: null })))).track;
}

function expectWithin(actual: Float64Array, expected: Float64Array, tolerance: number): void {
  expect([...actual].map(Number.isNaN)).toEqual([...expected].map(Number.isNaN));
  const errors = actual.map((value, index) => Math.abs(value - expected[index]) || 0);
  expect(Math.max(...errors)).toBeLessThanOrEqual(tolerance);
}

/** The values that the version 1 fixtures were written from. */
const VERSION_1_TRACK: Track = {
  fixes: {
    t: Float64Array.of(1780821000000, 1780821001000, 1780821045000, 1780821046000),
    lat: Float64Array.of(48.62, 48.620004, 48.6261, 48.626099),
    lon: Float64Array.of(-8.21, -8.209773, -8.2044, -8.204179),
    altM: Float64Array.of(400.2, NaN, 399.5, 399.1),
    speedMs: Float64Array.of(16.67, 16.71, 2.1, 0),
    headingDeg: Float64Array.of(359, 2, NaN, NaN),
    distanceM: Float64Array.of(0, 16.7, 801.3, 802.4),
  },
  gapIndices: [2],
  hasReportedSpeed: true,
  acceleration: [
    {
      source: 'motion',
      startT: 1780821000000,
      intervalMs: 200,
      accX: Float64Array.of(0.05, -4.9),
      accY: Float64Array.of(0, 1.25),
    },
    {
      source: 'gps',
      startT: 1780821045000,
      intervalMs: 200,
      accX: Float64Array.of(-2.1),
      accY: Float64Array.of(0),
    },
  ],
};

describe.each([
  {
    name: 'the stored track',
    encode: serializeTrack,
    decode: deserializeTrack,
    fixture: 'track-v1.bin',
  },
  {
    name: 'the track file',
    encode: encodeTrackFile,
    decode: decodeTrackFile,
    fixture: 'track-v1.zip',
  },
])('$name', ({ encode, decode, fixture }) => {
  it('keeps every value within its quantisation step', async () => {
    const track = await buildTrack();

    const decoded = await decode(await encode(track));

    expect(decoded).toMatchObject({ gapIndices: track.gapIndices, fixes: { t: track.fixes.t } });
    expectWithin(decoded.fixes.lat, track.fixes.lat, 1e-6);
    expectWithin(decoded.fixes.altM, track.fixes.altM, 0.1);
    expectWithin(decoded.fixes.speedMs, track.fixes.speedMs, 0.01);
    expect(decoded.acceleration.map(({ source }) => source)).toEqual(
      track.acceleration.map(({ source }) => source),
    );
    decoded.acceleration.forEach(({ accX }, index) =>
      expectWithin(accX, track.acceleration[index].accX, 0.05),
    );
  });

  it('opens when it was written in version 1', async () => {
    const bytes = readFileSync(path.join(__dirname, 'fixtures', fixture));

    expect(await decode(bytes)).toEqual(VERSION_1_TRACK);
  });

  it('is rejected when it is truncated', async () => {
    const bytes = await encode(await buildTrack());

    await expect(decode(bytes.subarray(0, bytes.length - 30))).rejects.toThrow(
      /truncated|corrupt|end of/i,
    );
  });
});

it('gives a phone that downloads a track the values of the phone that recorded it', async () => {
  const stored = await deserializeTrack(await serializeTrack(await buildTrack()));

  expect(await decodeTrackFile(await encodeTrackFile(stored))).toEqual(stored);
});

it('names the version of a track file from a newer app', async () => {
  const bytes = await new JSZip()
    .file('track.json', '{"version":2}')
    .generateAsync({ type: 'uint8array' });

  await expect(decodeTrackFile(bytes)).rejects.toThrow('Unsupported track version 2');
});
