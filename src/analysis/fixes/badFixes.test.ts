import { simulateCruise, simulateManoeuvres } from '../../../dev/simulator/scenarios';
import { DEFAULT_ORIGIN } from '../../../dev/simulator/sensors';
import { analyzeDrive } from '../analyzeDrive';
import { computeDistanceM } from '../geo';
import { decodePolyline, decodeRoute } from '../polyline';
import type { LocationFix } from '../samples';
import { expectBetween } from '../../../dev/testing/expectBetween';
import {
  createRecording,
  editFixes,
  listPenalties,
  offsetCoordinate,
  removeFixes,
} from '../../../dev/testing/analysisFixtures';

describe('a first fix that is 5 km away', () => {
  it.each([
    ['10 minutes before Start', -600_000, 0],
    ['with a fresh timestamp', -1000, -1000],
    ['with a fresh timestamp and no other fix for 90 s', -90_000, -90_000],
  ])('is dropped when it comes %s', async (_, fixOffsetMs, startOffsetMs) => {
    const drive = simulateCruise();
    const cachedFix = {
      ...drive.fixes[0],
      ...offsetCoordinate([0, 5000]),
      t: drive.startedAt + fixOffsetMs,
      accuracyM: 10,
    };

    const { summary } = await analyzeDrive({
      ...drive,
      startedAt: drive.startedAt + startOffsetMs,
      fixes: [cachedFix, ...drive.fixes],
    });

    expectBetween(summary.distanceM, 1960, 2040);
    expect(summary.polyline).toHaveLength(1);
    expect(computeDistanceM(decodePolyline(summary.polyline[0])[0], DEFAULT_ORIGIN)).toBeLessThan(
      20,
    );
  });
});

describe.each([
  ['with motion samples', true],
  ['with GPS alone', false],
])('%s', (_, hasMotion) => {
  it.each([1, 4])('ignores %d fixes that are 300 m off the road at 400 km/h', async (fixCount) => {
    const drive = simulateCruise({ speedKmh: 50, hasMotion });
    const recording = editFixes(drive, [60, 60 + fixCount], (fix) => ({
      ...offsetCoordinate([0, 300], fix),
      speedMs: 111,
      accuracyM: 8,
    }));

    const { summary } = await analyzeDrive(recording);

    expect(summary).toMatchObject({ cornerCount: 0, flowScore: 100 });
    expectBetween(summary.topSpeedKmh, 49, 52);
    expectBetween(summary.distanceM, 1650, 1685);
    expect(
      decodeRoute(summary.polyline)
        .flat()
        .filter(({ lat }) => lat > DEFAULT_ORIGIN.lat + 0.001),
    ).toEqual([]);
  });

  it.each<[string, Partial<LocationFix>]>([
    ['0, as Android reports them', { speedMs: 0, headingDeg: 0, altM: 0 }],
    ['-1, as iOS reports them', { speedMs: -1, headingDeg: -1, altM: null }],
    ['far too high', { speedMs: 45, headingDeg: 270, altM: 900 }],
  ])(
    'treats five speeds, headings and altitudes as missing when they are %s',
    async (_, values) => {
      const recording = editFixes(
        simulateCruise({ speedKmh: 80, hasMotion }),
        [60, 65],
        () => values,
      );

      const { summary } = await analyzeDrive(recording);

      expect(summary).toMatchObject({ flowScore: 100, cornerCount: 0, elevGainM: 0 });
      expectBetween(summary.distanceM, 2640, 2695);
      expectBetween(summary.topSpeedKmh, 79, 82);
    },
  );

  it('gives no penalty when speed and position freeze under a bridge', async () => {
    const drive = simulateCruise({ speedKmh: 80, hasMotion });
    const { lat, lon } = drive.fixes[59];

    const analysis = await analyzeDrive(
      editFixes(drive, [60, 64], () => ({ lat, lon, speedMs: 0 })),
    );

    expect(listPenalties(analysis)).toEqual([]);
    expectBetween(analysis.summary.distanceM, 2600, 2720);
  });

  it('gives no penalty when a fix has the wrong timestamp', async () => {
    const drive = simulateCruise({ speedKmh: 80, hasMotion });

    const { summary } = await analyzeDrive(
      editFixes(drive, [60, 61], ({ t }) => ({ t: t - 30_250 })),
    );

    expect(summary.flowScore).toBe(100);
    expectBetween(summary.distanceM, 2640, 2695);
  });
});

describe('inaccurate fixes', () => {
  it('at the start do not cause the good ones to be rejected', async () => {
    const drive = simulateCruise({ durationS: 319 });
    const recording = editFixes(drive, [0, 20], (fix) => ({
      ...offsetCoordinate([0, 900], fix),
      accuracyM: 80,
    }));

    expect((await analyzeDrive(recording)).track.fixes.t).toHaveLength(300);
  });

  it('throughout give a drive that is too short to score', async () => {
    const { summary, moments } = await analyzeDrive(
      editFixes(simulateCruise(), [0, 121], () => ({ accuracyM: 80 })),
    );

    expect(summary).toMatchObject({
      unscoredReason: 'tooShort',
      distanceM: 0,
      avgSpeedKmh: 0,
      twistIndex: 0,
      polyline: [],
    });
    expect(moments).toEqual([]);
  });
});

describe('a loss of GPS', () => {
  it('for over 30 s splits the route, and adds its chord to the distance', async () => {
    const { summary, track } = await analyzeDrive(removeFixes(simulateCruise(), [40, 80]));

    expect(track.gapIndices).toEqual([40]);
    expect(summary.polyline).toHaveLength(2);
    expectBetween(summary.distanceM, 1980, 2020);
  });

  it('for under 30 s is not marked', async () => {
    expect((await analyzeDrive(removeFixes(simulateCruise(), [40, 60]))).track.gapIndices).toEqual(
      [],
    );
  });

  it('is not marked between the regular fixes of a sparse track', async () => {
    const fixes = simulateCruise({ durationS: 600, hasMotion: false }).fixes.filter(
      (_, index) => index % 60 === 0,
    );

    expect((await analyzeDrive(createRecording(fixes))).track.gapIndices).toEqual([]);
  });
});

it('trims the stationary head and tail of a recording', async () => {
  const start = { startS: 100, durationS: 12, forwardG: 0.15 };
  const stop = { startS: 200, durationS: 15, forwardG: -0.15 };
  const recording = simulateManoeuvres([start, stop], {
    speedKmh: 0,
    durationS: 600,
    hasMotion: false,
  });

  const { summary } = await analyzeDrive(recording);

  expectBetween(Date.parse(summary.startedAt) - recording.startedAt, 99_000, 102_000);
  expectBetween(Date.parse(summary.endedAt) - recording.startedAt, 210_000, 214_000);
});

it('takes no top speed from a logger that skips a position but not its timestamp', async () => {
  const { fixes } = simulateCruise({ hasMotion: false });
  const logged = fixes
    .filter((_, index) => index % 30 !== 15)
    .map((fix, index) => ({ ...fix, t: fixes[index].t, speedMs: null }));

  expectBetween((await analyzeDrive(createRecording(logged))).summary.topSpeedKmh, 59, 66);
});
