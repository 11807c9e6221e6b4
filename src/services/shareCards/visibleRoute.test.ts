import { simulateCruise } from '../../../dev/simulator/scenarios';
import { analyzeDrive } from '../../analysis/analyzeDrive';
import { computeDistanceM, METRES_PER_DEGREE } from '../../analysis/geo';
import { encodePolyline } from '../../analysis/polyline';
import { getTrackLengthM } from '../../analysis/track/trackLookup';
import { buildVisibleProfile, findDistanceMarks } from './visibleRoute';

const getCoordinateAtKm = (km: number) => ({ lat: (km * 1000) / METRES_PER_DEGREE, lon: 0 });
const createLine = (startKm: number, endKm: number) =>
  encodePolyline([getCoordinateAtKm(startKm), getCoordinateAtKm(endKm)]);

describe('findDistanceMarks', () => {
  test.each([
    [9, 'metric', []],
    [48, 'metric', [10, 20, 30, 40]],
    [48, 'imperial', [10, 20]],
    [1234, 'metric', [500, 1000]],
  ] as const)('marks a route of %i km in %s units at %j', (lengthKm, units, expected) => {
    const marks = findDistanceMarks([createLine(0, lengthKm)], units);

    expect(marks.map(({ distance }) => distance)).toEqual(expected);
  });

  test('counts only the visible lines, from the start of the first', () => {
    const [mark] = findDistanceMarks([createLine(1, 7), createLine(9, 20)], 'metric');

    expect(computeDistanceM(mark.coordinate, getCoordinateAtKm(13))).toBeLessThan(5);
  });
});

describe('buildVisibleProfile', () => {
  /** A level track, except within 350 m of each end, which is inside every hidden zone. */
  async function createTrackWithRaisedEnds() {
    const { track } = await analyzeDrive(simulateCruise({ durationS: 200 }));
    const lengthM = getTrackLengthM(track);
    track.fixes.altM = track.fixes.distanceM.map((distanceM) =>
      Math.min(distanceM, lengthM - distanceM) < 350 ? 900 : 100,
    );
    return track;
  }

  test('has no altitude from the hidden ends', async () => {
    const profile = buildVisibleProfile(await createTrackWithRaisedEnds(), false);

    expect(new Set(profile.map(({ altM }) => altM))).toEqual(new Set([100]));
  });

  test('counts distance from the first visible point', async () => {
    expect(buildVisibleProfile(await createTrackWithRaisedEnds(), false)[0].distanceM).toBe(0);
  });

  test('includes the ends when they are shown', async () => {
    const profile = buildVisibleProfile(await createTrackWithRaisedEnds(), true);

    expect([profile[0].altM, profile.at(-1)?.altM]).toEqual([900, 900]);
  });

  test('is empty for a track without altitudes', async () => {
    const track = await createTrackWithRaisedEnds();
    track.fixes.altM.fill(NaN);

    expect(buildVisibleProfile(track, true)).toEqual([]);
  });
});
