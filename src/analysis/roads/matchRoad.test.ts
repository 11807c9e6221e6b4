import { simulateHardStop } from '../../../dev/simulator/scenarios';
import { DEFAULT_ORIGIN, DEFAULT_STARTED_AT } from '../../../dev/simulator/sensors';
import { simulateDrive } from '../../../dev/simulator/simulateDrive';
import { analyzeDrive } from '../analyzeDrive';
import { decodeRoute, encodePolyline } from '../polyline';
import type { Recording } from '../samples';
import { expectBetween } from '../../../dev/testing/expectBetween';
import {
  editFixes,
  followWaypoints,
  offsetCoordinate,
  removeFixes,
  removeMotion,
  type Offset,
} from '../../../dev/testing/analysisFixtures';
import { buildRoad } from './buildRoad';
import { isRoadCandidate } from './candidates';
import { matchRoads } from './matchRoad';

const ROAD: Offset[] = [
  [0, 0],
  [1800, 0],
  [1800, 1800],
];
const LOOP: Offset[] = [
  [0, 0],
  [600, 0],
  [600, 600],
  [0, 600],
  [0, 0],
];

const encodeOffsets = (offsets: Offset[], origin = DEFAULT_ORIGIN) =>
  encodePolyline(offsets.map((offset) => offsetCoordinate(offset, origin)));
const reverse = (offsets: Offset[]) => [...offsets].reverse();

async function findRuns(polyline: string, recording: Recording) {
  const { track, moments, summary } = await analyzeDrive(recording);
  return matchRoads([{ id: 'road', polyline }], { track, moments, flowScore: summary.flowScore });
}

describe('matching', () => {
  it('finds no run in a drive that follows the road backwards', async () => {
    expect(await findRuns(encodeOffsets(ROAD), followWaypoints(reverse(ROAD)))).toEqual([]);
  });

  it('finds one run of 180 s when the drive goes backwards first, turns and comes back', async () => {
    const drive = followWaypoints([...reverse(ROAD), [-2000, 0], ...ROAD]);

    const runs = await findRuns(encodeOffsets(ROAD), drive);

    expect(runs).toMatchObject([{ roadId: 'road', lapIndex: 0, durationS: 180 }]);
  });

  it('interpolates the start between fixes that are 36 m before and after it', async () => {
    const drive = removeFixes(
      followWaypoints(
        [
          [-360, 0],
          [3000, 0],
        ],
        36,
      ),
      [10, 11],
    );

    const [run] = await findRuns(
      encodeOffsets([
        [0, 0],
        [2160, 0],
      ]),
      drive,
    );

    expectBetween(Date.parse(run.startedAt) - DEFAULT_STARTED_AT, 9950, 10_050);
    expect(run.durationS).toBe(60);
  });

  it('finds one run for each lap of a loop', async () => {
    const drive = followWaypoints([...LOOP, ...LOOP.slice(1), ...LOOP.slice(1)]);

    const runs = await findRuns(encodeOffsets(LOOP), drive);

    expect(runs).toMatchObject([0, 1, 2].map((lapIndex) => ({ lapIndex, durationS: 120 })));
  });

  it('finds no run in a loop driven the other way round', async () => {
    expect(await findRuns(encodeOffsets(LOOP), followWaypoints(reverse(LOOP)))).toEqual([]);
  });

  it.each([
    [25, 1],
    [35, 0],
  ])('finds in a drive that passes %d m from the ends %d runs', async (northM, runCount) => {
    const drive = followWaypoints([
      [-100, northM],
      [2100, northM],
    ]);

    expect(
      await findRuns(
        encodeOffsets([
          [0, 0],
          [2000, 0],
        ]),
        drive,
      ),
    ).toHaveLength(runCount);
  });

  it.each([
    [300, 1],
    [700, 0],
  ])('finds in a drive that bypasses %d m of 4 km %d runs', async (bypassM, runCount) => {
    const drive = followWaypoints([
      [0, 0],
      [1000, 0],
      [1000, 200],
      [1000 + bypassM, 200],
      [1000 + bypassM, 0],
      [4000, 0],
    ]);

    expect(
      await findRuns(
        encodeOffsets([
          [0, 0],
          [4000, 0],
        ]),
        drive,
      ),
    ).toHaveLength(runCount);
  });

  it('finds no run across a GPS gap', async () => {
    const drive = removeFixes(
      followWaypoints([
        [0, 0],
        [4000, 0],
      ]),
      [50, 150],
    );

    expect(
      await findRuns(
        encodeOffsets([
          [0, 0],
          [4000, 0],
        ]),
        drive,
      ),
    ).toEqual([]);
  });

  it('finds a run across the antimeridian', async () => {
    const origin = { lat: -16.8, lon: 179.99 };

    expect(
      await findRuns(encodeOffsets(ROAD, origin), followWaypoints(ROAD, 20, origin)),
    ).toHaveLength(1);
  });

  it.each([0, 1, 2, 3, 4, 5])(
    'finds the source drive and a later one on winding route %d',
    async (routeIndex) => {
      const source = simulateDrive({ routeIndex, hasMotion: false });
      const later = simulateDrive({ routeIndex, hasMotion: false, seed: 9, style: 'rough' });
      const { polyline } = buildRoad((await analyzeDrive(source)).track, { startM: 0, endM: 6000 });

      expect(await findRuns(polyline, source)).toHaveLength(1);
      expect(await findRuns(polyline, later)).toHaveLength(1);
    },
  );
});

describe("a run's score", () => {
  const BEFORE_STOP = encodeOffsets([
    [50, 0],
    [700, 0],
  ]);
  const AROUND_STOP = encodeOffsets([
    [500, 0],
    [1400, 0],
  ]);

  it('counts only the penalties on the road', async () => {
    const drive = simulateHardStop({ noiseScale: 0 });

    expect(await findRuns(BEFORE_STOP, drive)).toMatchObject([
      { flowScore: 100, isBrakingOnly: false },
    ]);
    expect(await findRuns(AROUND_STOP, drive)).toMatchObject([
      { flowScore: 97, isBrakingOnly: false },
    ]);
  });

  it('is braking only when motion samples are missing on the road', async () => {
    const runs = await findRuns(BEFORE_STOP, removeMotion(simulateHardStop(), [15, 30]));

    expect(runs).toMatchObject([{ isBrakingOnly: true }]);
  });

  it('is missing when the drive is unscored', async () => {
    const drive = editFixes(simulateHardStop(), [0, 121], () => ({ speedMs: null }));

    expect(await findRuns(BEFORE_STOP, drive)).toMatchObject([
      { flowScore: null, isBrakingOnly: false },
    ]);
  });
});

describe('a candidate', () => {
  const route = decodeRoute([encodeOffsets(ROAD)]);
  const createEnds = (start: Offset, end: Offset) => {
    const [from, to] = [offsetCoordinate(start), offsetCoordinate(end)];
    return { startLat: from.lat, startLon: from.lon, endLat: to.lat, endLon: to.lon };
  };

  it('has both ends near the route, also between its points', () => {
    expect(isRoadCandidate(createEnds([900, 20], [1820, 900]), route)).toBe(true);
  });

  it('is not a road whose end the route passes before its start', () => {
    expect(isRoadCandidate(createEnds([1820, 900], [900, 20]), route)).toBe(false);
  });

  it('is not a road with one end away from the route', () => {
    expect(isRoadCandidate(createEnds([900, 20], [900, 900]), route)).toBe(false);
  });
});
