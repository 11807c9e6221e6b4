import { createRandom } from '../../../dev/simulator/random';
import {
  simulateCruise,
  simulateManoeuvres,
  type Manoeuvre,
  type ScenarioOptions,
} from '../../../dev/simulator/scenarios';
import { analyzeDrive } from '../analyzeDrive';
import type { Recording } from '../samples';
import { expectBetween } from '../../../dev/testing/expectBetween';
import { editFixes } from '../../../dev/testing/analysisFixtures';
import { GRAVITY_MS2, KMH_PER_MS, RADIANS_PER_DEGREE } from '../units';

const summarise = async (recording: Recording) => (await analyzeDrive(recording)).summary;

function simulateStop(stopS: number): Recording {
  const stop = { startS: 50, durationS: 12, forwardG: -0.2 };
  const restart = { startS: 59 + stopS, durationS: 9.5, forwardG: 0.2 };
  return simulateManoeuvres([stop, restart], { durationS: 120 + stopS, hasMotion: false });
}

/** A bend at a constant speed. Its ramps add 1 s to the duration. */
function createBend(startS: number, turnDeg: number, lengthM: number, speedKmh = 60): Manoeuvre {
  const speedMs = speedKmh / KMH_PER_MS;
  const leftG = (speedMs ** 2 * turnDeg * RADIANS_PER_DEGREE) / lengthM / GRAVITY_MS2;
  return { startS, durationS: lengthM / speedMs + 1, leftG };
}

const simulateBends = (bends: Manoeuvre[], options: ScenarioOptions = {}) =>
  simulateManoeuvres(bends, { hasMotion: false, ...options });

describe('moving time', () => {
  it('includes a stop of under 60 s', async () => {
    expect((await summarise(simulateStop(40))).movingTimeS).toBe(160);
  });

  it('leaves out a stop of over 60 s whole', async () => {
    expectBetween((await summarise(simulateStop(90))).movingTimeS, 118, 122);
  });

  it('leaves out the night before a recording is resumed', async () => {
    const dayMs = 86_400_000;
    const drive = editFixes(simulateCruise({ hasMotion: false }), [60, 121], ({ t }) => ({
      t: t + dayMs,
    }));

    const summary = await summarise({ ...drive, endedAt: drive.endedAt + dayMs });

    expectBetween(summary.movingTimeS, 118, 125);
    expectBetween(summary.avgSpeedKmh, 57, 61);
  });
});

describe('corners', () => {
  it('are counted once for each direction of an S-bend', async () => {
    const bends = [createBend(30, 90, 120), createBend(40, -90, 120)];

    expect((await summarise(simulateBends(bends))).cornerCount).toBe(2);
  });

  it.each([
    ['turns by less than 30°', createBend(30, 22, 60), 60],
    ['needs more than 150 m for 30°', createBend(30, 60, 450), 60],
    ['is taken below 20 km/h', createBend(30, 90, 40, 15), 15],
  ])('exclude a bend that %s', async (_, bend, speedKmh) => {
    expect((await summarise(simulateBends([bend], { speedKmh }))).cornerCount).toBe(0);
  });

  it('are counted once each in a drive that is measured in several chunks', async () => {
    const bends = Array.from({ length: 100 }, (_, index) => createBend(16 + 20 * index, 60, 120));

    expect((await summarise(simulateBends(bends, { durationS: 2040 }))).cornerCount).toBe(100);
  });
});

it('gives the twist index in degrees per kilometre', async () => {
  const bends = [createBend(30, 90, 120), createBend(60, -110, 150)];

  expectBetween((await summarise(simulateBends(bends, { noiseScale: 0 }))).twistIndex, 98, 102);
});

describe.each([
  ['uniform', (random: ReturnType<typeof createRandom>) => random.drawUniform(-4, 4)],
  ['normal', (random: ReturnType<typeof createRandom>) => random.drawNormal(4)],
])('elevation gain over 30 minutes with ±4 m of %s noise', (_, drawNoiseM) => {
  async function measureGainM(climbM: number, seed: number): Promise<number> {
    const getAltitudeM = (distanceM: number) => 400 + (climbM * distanceM) / 30_000;
    const drive = simulateCruise({ durationS: 1800, hasMotion: false, getAltitudeM });
    const random = createRandom(seed);
    const noisy = editFixes(drive, [0, 1801], ({ altM }) => ({
      altM: Number(altM) + drawNoiseM(random),
    }));
    return (await summarise(noisy)).elevGainM;
  }

  it.each([1, 2, 3])('is under 15 m on a flat road (seed %d)', async (seed) => {
    expect(await measureGainM(0, seed)).toBeLessThan(15);
  });

  it.each([1, 2, 3])('is within a tenth of a steady 200 m climb (seed %d)', async (seed) => {
    expectBetween(await measureGainM(200, seed), 180, 220);
  });
});

it('adds up each of several small hills when the altitude is clean', async () => {
  const getAltitudeM = (distanceM: number) => 400 - 5 * Math.cos((2 * Math.PI * distanceM) / 1000);

  const summary = await summarise(
    simulateCruise({ durationS: 300, hasMotion: false, getAltitudeM }),
  );

  expectBetween(summary.elevGainM, 46, 52);
});
