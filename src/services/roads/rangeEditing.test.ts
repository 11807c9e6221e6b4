import {
  followWaypoints,
  type Offset,
  offsetCoordinate,
} from '../../../dev/testing/analysisFixtures';
import { analyzeDrive } from '../../analysis/analyzeDrive';
import { getTrackLengthM } from '../../analysis/track/trackLookup';
import { buildOutline, moveBound, snapToOutline } from './rangeEditing';

async function buildTrack(...waypoints: Offset[]) {
  return (await analyzeDrive(followWaypoints(waypoints))).track;
}

it.each([
  ['startM', -50, { startM: 0, endM: 900 }],
  ['startM', 950, { startM: 900, endM: 900 }],
  ['endM', 50, { startM: 100, endM: 100 }],
  ['endM', 5000, { startM: 100, endM: 1000 }],
] as const)('limits a move of %s to %i m', (bound, distanceM, expectedRange) => {
  expect(moveBound({ startM: 100, endM: 900 }, bound, distanceM, 1000)).toEqual(expectedRange);
});

it('snaps a point beside the route to the nearest position on it', async () => {
  const outline = buildOutline(await buildTrack([0, 0], [2000, 0]));

  expect(snapToOutline(outline, offsetCoordinate([1210, 80]), 300)).toBeCloseTo(1210, -1);
});

it('keeps a handle on its own pass where the drive returns along the same road', async () => {
  const outline = buildOutline(await buildTrack([0, 0], [2000, 0], [2000, 10], [0, 10]));

  expect(snapToOutline(outline, offsetCoordinate([600, 12]), 500)).toBeCloseTo(600, -1);
});

it('bounds the outline of a long drive and keeps its end', async () => {
  const track = await buildTrack([0, 0], [100_000, 0]);

  const outline = buildOutline(track);

  expect(outline).toHaveLength(3600);
  expect(outline.at(-1)?.distanceM).toBe(getTrackLengthM(track));
});
