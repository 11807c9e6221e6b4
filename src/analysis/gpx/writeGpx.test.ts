import { simulateCruise } from '../../../dev/simulator/scenarios';
import { simulateDrive } from '../../../dev/simulator/simulateDrive';
import { analyzeDrive } from '../analyzeDrive';
import type { Recording } from '../samples';
import { expectBetween } from '../../../dev/testing/expectBetween';
import { parseGpxIndependently } from '../../../dev/testing/parseGpxIndependently';
import { editFixes, followWaypoints, removeFixes } from '../../../dev/testing/analysisFixtures';
import { readGpx } from './readGpx';
import { writeGpx, type GpxLabels } from './writeGpx';

async function exportGpx(recording: Recording, labels: Partial<GpxLabels> = {}): Promise<string> {
  const { track } = await analyzeDrive(recording);
  return writeGpx(track, { name: 'Pass', description: null, ...labels });
}

async function reimport(recording: Recording) {
  const bytes = new TextEncoder().encode(await exportGpx(recording));
  return (await analyzeDrive((await readGpx(bytes)).recording)).summary;
}

it('writes a line for each leg, which an independent parser reads', async () => {
  const { geometry, properties } = parseGpxIndependently(
    await exportGpx(removeFixes(simulateCruise(), [40, 80])),
  );

  expect(geometry).toMatchObject({
    type: 'MultiLineString',
    coordinates: [{ length: 40 }, { length: 41 }],
  });
  expect(properties?.coordinateProperties.times[0][0]).toBe('2026-06-07T08:30:00.000Z');
});

it('keeps text with markup characters', async () => {
  const labels = { name: 'Col "d\'Été" ]]> 🏔', description: 'R&D <GT>' };

  const { properties } = parseGpxIndependently(await exportGpx(simulateCruise(), labels));

  expect(properties).toMatchObject({ name: labels.name, desc: labels.description });
});

it('replaces the characters that XML cannot hold', async () => {
  const text = await exportGpx(simulateCruise(), { name: 'a\u0000b\uD800c' });

  expect(text).toContain('<name>a\uFFFDb\uFFFDc</name>');
});

it('writes a tiny longitude as a plain decimal with a dot', async () => {
  const recording = followWaypoints(
    [
      [0, 0],
      [0, 100],
    ],
    20,
    { lat: 51.5, lon: -0.0000002 },
  );

  expect(await exportGpx(recording)).toContain('<trkpt lat="51.500000" lon="0.000000">');
});

it.each<[string, (recording: Recording) => Recording]>([
  ['a recorded drive', (recording) => recording],
  ['a drive with a gap', (recording) => removeFixes(recording, [100, 160])],
  [
    'a drive without speeds',
    (recording) => editFixes(recording, [0, 1e4], () => ({ speedMs: null })),
  ],
])('keeps the distance of %s within a hundredth on import', async (_, edit) => {
  const recording = edit(simulateDrive({ hasMotion: false }));
  const { summary } = await analyzeDrive(recording);

  const imported = await reimport(recording);

  expectBetween(imported.distanceM / summary.distanceM, 0.99, 1.01);
  expect(imported.unscoredReason).toBe(summary.unscoredReason);
});
