import { simulateCruise, simulateManoeuvres } from '../../../dev/simulator/scenarios';
import { analyzeDrive } from '../analyzeDrive';
import { computeDistanceM } from '../geo';
import type { Recording } from '../samples';
import { expectBetween } from '../../../dev/testing/expectBetween';
import {
  followWaypoints,
  offsetCoordinate,
  removeFixes,
} from '../../../dev/testing/analysisFixtures';
import { buildRoad, findRoadRangeProblem } from './buildRoad';
import { findTwistiestRange } from './findTwistiestRange';

const buildTrack = async (recording: Recording) => (await analyzeDrive(recording)).track;

/** 10 km, with four bends between 6 and 7.2 km, on a 2% climb. */
function simulateBendsAt6Km(): Recording {
  const bends = [0.25, -0.25, 0.25, -0.25].map((leftG, index) => ({
    startS: 360 + 20 * index,
    durationS: 8,
    leftG,
  }));
  const getAltitudeM = (distanceM: number) => 400 + distanceM * 0.02;
  return simulateManoeuvres(bends, { durationS: 600, hasMotion: false, getAltitudeM });
}

describe('buildRoad', () => {
  it('interpolates both ends between fixes', async () => {
    const track = await buildTrack(
      followWaypoints([
        [0, 0],
        [2000, 0],
      ]),
    );

    const road = buildRoad(track, { startM: 210, endM: 1505 });

    expect(road.lengthM).toBe(1295);
    expect(
      computeDistanceM({ lat: road.startLat, lon: road.startLon }, offsetCoordinate([210, 0])),
    ).toBeLessThan(1);
    expect(
      computeDistanceM({ lat: road.endLat, lon: road.endLon }, offsetCoordinate([1505, 0])),
    ).toBeLessThan(1);
  });

  it('measures the corners and the climb of its range alone', async () => {
    const road = buildRoad(await buildTrack(simulateBendsAt6Km()), { startM: 5000, endM: 6600 });

    expect(road.cornerCount).toBe(2);
    expectBetween(road.elevGainM, 30, 34);
  });

  it('rejects a range of under 500 m', async () => {
    const track = await buildTrack(simulateCruise({ hasMotion: false }));

    expect(() => buildRoad(track, { startM: 100, endM: 590 })).toThrow('tooShort');
  });

  it('rejects a range that crosses a GPS gap', async () => {
    const track = await buildTrack(removeFixes(simulateCruise({ hasMotion: false }), [40, 80]));

    expect(() => buildRoad(track, { startM: 100, endM: 1900 })).toThrow('crossesGap');
  });
});

describe('findTwistiestRange', () => {
  it('contains the bends of an otherwise straight drive', async () => {
    const range = findTwistiestRange(await buildTrack(simulateBendsAt6Km()));

    expectBetween(range?.startM, 3000, 6000);
    expectBetween(range?.endM, 7100, 10_100);
  });

  it('suggests a valid road in a drive with a GPS gap', async () => {
    const track = await buildTrack(removeFixes(simulateBendsAt6Km(), [300, 355]));

    expect(findRoadRangeProblem(track, findTwistiestRange(track)!)).toBeNull();
  });

  it('suggests nothing in a drive that is shorter than a road', async () => {
    expect(findTwistiestRange(await buildTrack(simulateCruise({ durationS: 20 })))).toBeNull();
  });
});
