import { simulateHardStop, simulateManoeuvres } from '../../../dev/simulator/scenarios';
import { simulateDrive } from '../../../dev/simulator/simulateDrive';
import { analyzeDrive } from '../analyzeDrive';
import { expectBetween } from '../../../dev/testing/expectBetween';
import { createRecording, listPenalties } from '../../../dev/testing/analysisFixtures';
import { KMH_PER_MS } from '../units';
import { buildForcePlot, buildProfile, getForceTrace } from './series';

const RIGHT_BEND = { startS: 40, durationS: 6, rampS: 2, leftG: -0.4 };

describe('getForceTrace', () => {
  it('covers 5 s on each side of a brake, with its peak as a negative value', async () => {
    const analysis = await analyzeDrive(simulateHardStop());
    const [brake] = listPenalties(analysis);

    const trace = getForceTrace(analysis.track, brake);

    expectBetween(trace[0].offsetS, -5, -4.8);
    expectBetween(trace.at(-1)?.offsetS, 4.8, 5);
    expect(Math.min(...trace.map(({ valueG }) => valueG))).toBeCloseTo(-brake.valueG, 1);
  });

  it('follows the lateral axis for a corner', async () => {
    const { track, moments } = await analyzeDrive(simulateManoeuvres([RIGHT_BEND]));

    const trace = getForceTrace(
      track,
      moments.find(({ kind }) => kind === 'peakCorner')!,
    );

    expect(Math.min(...trace.map(({ valueG }) => valueG))).toBeCloseTo(-0.4, 1);
  });
});

describe('buildProfile', () => {
  it('keeps the extremes of speed and altitude within its point limit', async () => {
    const { track } = await analyzeDrive(simulateDrive({ durationS: 1800, hasMotion: false }));

    const profile = buildProfile(track, 40);

    expectBetween(profile.length, 20, 40);
    expect(Math.max(...profile.map(({ speedKmh }) => speedKmh))).toBe(
      Math.max(...track.fixes.speedMs) * KMH_PER_MS,
    );
    expect(Math.min(...profile.map(({ altM }) => Number(altM)))).toBe(
      Math.min(...track.fixes.altM),
    );
  });

  it('is empty for a drive without fixes', async () => {
    const { track } = await analyzeDrive({ ...createRecording([]), startedAt: 0, endedAt: 0 });

    expect(buildProfile(track)).toEqual([]);
  });
});

describe('buildForcePlot', () => {
  it('keeps the peak of a right-hand bend within its point limit', async () => {
    const { track } = await analyzeDrive(simulateManoeuvres([RIGHT_BEND]));

    const { points, peakLateralG } = buildForcePlot(track, 10);

    expect(points.length).toBeLessThanOrEqual(10);
    expect(Math.max(...points.map(({ lateralG }) => lateralG))).toBe(peakLateralG);
    expect(peakLateralG).toBeCloseTo(0.4, 1);
  });
});
