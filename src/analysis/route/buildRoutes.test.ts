import fc from 'fast-check';

import { DEFAULT_ORIGIN } from '../../../dev/simulator/sensors';
import { simulateDrive } from '../../../dev/simulator/simulateDrive';
import { analyzeDrive } from '../analyzeDrive';
import { computeDistanceM } from '../geo';
import { decodeRoute } from '../polyline';
import { projectOnSegment } from '../roads/segmentDistance';
import type { Coordinate, Recording } from '../samples';
import { expectBetween } from '../../../dev/testing/expectBetween';
import {
  createRecording,
  followWaypoints,
  offsetCoordinate,
  type Offset,
} from '../../../dev/testing/analysisFixtures';
import { getHiddenZone } from './hideRouteEnds';

const summarise = async (recording: Recording) => (await analyzeDrive(recording)).summary;

function measureDistanceM(point: Coordinate, route: string[]): number {
  const distancesM = decodeRoute(route).flatMap((line) =>
    line.slice(1).map((to, index) => projectOnSegment(point, line[index], to).distanceM),
  );
  return Math.min(...distancesM);
}

describe('the shared route', () => {
  it('stays 400 m to 1.2 km from both ends, anywhere on Earth', async () => {
    const degrees = (limit: number) =>
      fc.noBias(fc.integer({ min: -limit * 1e4, max: limit * 1e4 })).map((value) => value / 1e4);
    const origins = fc.record({
      lat: degrees(80),
      lon: fc.oneof(degrees(180), fc.constant(179.999)),
    });
    const property = fc.asyncProperty(origins, async (origin) => {
      const recording = followWaypoints(
        [
          [0, 0],
          [2000, 1000],
          [3000, 4000],
        ],
        20,
        origin,
      );

      const { sharedPolyline } = await summarise(recording);

      expectBetween(measureDistanceM(recording.fixes[0], sharedPolyline), 399, 1200);
      expectBetween(measureDistanceM(recording.fixes.at(-1)!, sharedPolyline), 399, 1200);
    });
    await fc.assert(property, { seed: 20260607, numRuns: 30 });
  });

  it('also hides a pass by the start in the middle of the drive', async () => {
    const waypoints: Offset[] = [
      [0, 0],
      [3000, 0],
      [3000, 100],
      [-4000, 100],
    ];

    const { sharedPolyline, sharedThumbnailPolyline } = await summarise(followWaypoints(waypoints));

    expect(sharedPolyline).toHaveLength(2);
    expect(measureDistanceM(DEFAULT_ORIGIN, sharedPolyline)).toBeGreaterThan(399);
    expect(measureDistanceM(DEFAULT_ORIGIN, sharedThumbnailPolyline)).toBeGreaterThan(399);
  });

  it('starts at the same point for any two addresses in one cell', async () => {
    const { centre } = getHiddenZone(DEFAULT_ORIGIN);
    const findSharedStart = async (eastM: number) => {
      const { sharedPolyline } = await summarise(
        followWaypoints(
          [
            [eastM, 0],
            [5000, 0],
          ],
          20,
          centre,
        ),
      );
      return decodeRoute(sharedPolyline)[0][0];
    };

    expect(await findSharedStart(-170)).toEqual(await findSharedStart(155));
  });

  it('is empty for a drive that stays near its ends', async () => {
    const summary = await summarise(
      followWaypoints([
        [0, 0],
        [350, 0],
        [350, 350],
      ]),
    );

    expect(summary).toMatchObject({ sharedPolyline: [], sharedThumbnailPolyline: [] });
  });
});

describe('the full route', () => {
  it('keeps the first and the last fix', async () => {
    const [line] = decodeRoute(
      (
        await summarise(
          followWaypoints([
            [0, 0],
            [1000, 0],
            [1000, 1000],
          ]),
        )
      ).polyline,
    );

    expect(computeDistanceM(line[0], DEFAULT_ORIGIN)).toBeLessThan(1);
    expect(computeDistanceM(line.at(-1)!, offsetCoordinate([1000, 1000]))).toBeLessThan(1);
  });

  it('has a thumbnail of at most 60 points', async () => {
    const { thumbnailPolyline } = await summarise(simulateDrive({ hasMotion: false }));

    expectBetween(decodeRoute(thumbnailPolyline).flat().length, 30, 60);
  });

  it('has at most 4,000 points however much the drive turns', async () => {
    const zigzag = Array.from({ length: 5000 }, (_, index): Offset => [
      40 * index,
      index % 2 ? 10 + (index % 47) : 0,
    ]);

    const { polyline } = await summarise(followWaypoints(zigzag));

    expectBetween(decodeRoute(polyline).flat().length, 1000, 4000);
  });

  it('has at most 200 lines however many gaps the drive has', async () => {
    const { fixes } = followWaypoints([
      [0, 0],
      [300_000, 0],
    ]);

    const { polyline } = await summarise(
      createRecording(fixes.filter((_, index) => index % 40 < 4)),
    );

    expect(polyline).toHaveLength(200);
  });
});
