import fc from 'fast-check';

import { createRandom } from '../../dev/simulator/random';
import { simulateCruise, simulateManoeuvres, type Manoeuvre } from '../../dev/simulator/scenarios';
import { simulateDrive } from '../../dev/simulator/simulateDrive';
import { analyzeDrive } from './analyzeDrive';
import { toMotionColumns, type Recording } from './samples';
import { computeScore, sumPointsLost } from './score';
import { expectBetween } from '../../dev/testing/expectBetween';
import {
  editFixes,
  editMotion,
  listPenalties,
  rotateAcceleration,
} from '../../dev/testing/analysisFixtures';
import { deserializeTrack, serializeTrack } from './track/trackBytes';

const PARAMETERS = { seed: 20260607, numRuns: 15 };

const between = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: 0, max: 1000 })).map((step) => min + ((max - min) * step) / 1000);
const seeds = fc.integer({ min: 1, max: 1e6 });
const angles = between(-Math.PI, Math.PI);
const orientations = fc.record({ yawRad: angles, pitchRad: angles, rollRad: angles });

async function expectValidAnalysis(recording: Recording): Promise<void> {
  const { summary, moments, track } = await analyzeDrive(recording);
  const numbers = [summary, ...moments]
    .flatMap(Object.values)
    .filter((value) => typeof value === 'number');
  expect(numbers.filter((value) => !Number.isFinite(value))).toEqual([]);
  expectBetween(summary.topSpeedKmh, summary.avgSpeedKmh, 360);
  expectBetween(summary.twistIndex, 0, 999);
  expectBetween(summary.motionCoverage, 0, 1);
  expectBetween(summary.flowScore ?? 0, 0, 100);
  const durationS = (Date.parse(summary.endedAt) - Date.parse(summary.startedAt)) / 1000;
  expectBetween(summary.movingTimeS, 0, Math.ceil(durationS));
  expectBetween(summary.distanceM, 0, 100 * durationS + 0.1);
  expect(summary.flowScore === null).toBe(summary.unscoredReason !== null);
  expect((await deserializeTrack(await serializeTrack(track))).fixes.t).toEqual(track.fixes.t);
}

it('gives the same score under any phone rotation', async () => {
  const property = fc.asyncProperty(seeds, orientations, async (seed, orientation) => {
    const options = { seed, routeIndex: seed, style: 'rough', durationS: 150 } as const;

    const mounted = await analyzeDrive(simulateDrive(options));
    const rotated = await analyzeDrive(simulateDrive({ ...options, orientation }));

    expect(rotated.summary.flowScore).toBe(mounted.summary.flowScore);
  });
  await fc.assert(property, PARAMETERS);
});

it('gives the same score for the same inputs at any speed', async () => {
  const inputs = fc
    .tuple(between(0.1, 0.6), between(0.1, 0.45), between(0.05, 0.4))
    .map(([brakingG, throttleG, swerveG]): Manoeuvre[] => [
      { startS: 20, durationS: 2.5, rampS: 0.2, forwardG: throttleG },
      { startS: 50, durationS: 1.5, rampS: 0.3, forwardG: -brakingG },
      { startS: 80, durationS: 1.2, rampS: 0.4, leftG: swerveG },
      { startS: 81.2, durationS: 1.2, rampS: 0.4, leftG: -swerveG },
    ]);
  const property = fc.asyncProperty(inputs, between(35, 250), async (manoeuvres, speedKmh) => {
    const town = await analyzeDrive(
      simulateManoeuvres(manoeuvres, { speedKmh: 50, noiseScale: 0 }),
    );
    const other = await analyzeDrive(simulateManoeuvres(manoeuvres, { speedKmh, noiseScale: 0 }));

    expect(other.summary.flowScore).toBe(town.summary.flowScore);
  });
  await fc.assert(property, PARAMETERS);
});

it('has moments that add up to the points lost', async () => {
  const property = fc.asyncProperty(seeds, fc.boolean(), async (seed, hasMotion) => {
    const recording = simulateDrive({ seed, hasMotion, style: 'rough', durationS: 200 });

    const { summary, moments } = await analyzeDrive(recording);

    const { brakePointsLost, throttlePointsLost, cornerPointsLost } = summary;
    const totalPoints =
      (brakePointsLost ?? 0) + (throttlePointsLost ?? 0) + (cornerPointsLost ?? 0);
    expect(sumPointsLost(moments)).toBeCloseTo(totalPoints);
    expect(summary.flowScore).toBe(computeScore(sumPointsLost(moments)));
  });
  await fc.assert(property, PARAMETERS);
});

it('measures the same drive anywhere on Earth', async () => {
  const origins = fc.record({
    lat: between(-85, 85),
    lon: fc.oneof(between(-180, 180), between(179.98, 180)),
  });
  const property = fc.asyncProperty(origins, between(0, 360), async (origin, headingDeg) => {
    const { summary } = await analyzeDrive(simulateCruise({ origin, headingDeg }));

    expect(summary).toMatchObject({
      flowScore: 100,
      cornerCount: 0,
      polyline: [expect.any(String)],
    });
    expectBetween(summary.distanceM, 1980, 2020);
  });
  await fc.assert(property, PARAMETERS);
});

describe('any finite samples give a valid result', () => {
  const anyNumber = fc.oneof(
    fc.double({ noNaN: true, noDefaultInfinity: true }),
    between(-200, 400),
  );
  const anyValue = fc.option(anyNumber);
  const fixValues = {
    altM: anyValue,
    speedMs: anyValue,
    headingDeg: anyValue,
    accuracyM: fc.option(between(-5, 40)),
  };
  const sampleValues = {
    accelX: anyNumber,
    accelY: anyNumber,
    accelZ: anyNumber,
    gyroX: anyNumber,
    gyroY: anyNumber,
    gyroZ: anyNumber,
  };

  it('when every sample is arbitrary', async () => {
    const t = fc.oneof(between(0, 100_000), between(0, 1e12), anyNumber);
    const position = fc.oneof(between(10, 10.01), anyNumber);
    const fixLists = fc.array(fc.record({ t, lat: position, lon: position, ...fixValues }), {
      size: 'large',
      maxLength: 150,
    });
    const sampleLists = fc.array(fc.record({ t, ...sampleValues }));
    const property = fc.asyncProperty(fixLists, sampleLists, (fixes, samples) =>
      expectValidAnalysis({ startedAt: 0, endedAt: 1e12, fixes, motion: toMotionColumns(samples) }),
    );
    await fc.assert(property, { ...PARAMETERS, numRuns: 200 });
  });

  it('when a period of a real drive is arbitrary', async () => {
    const drive = simulateDrive({ style: 'rough', durationS: 120 });
    const periods = fc.tuple(between(0, 60), between(60, 121));
    const fixChanges = fc.record(
      { lat: anyNumber, lon: anyNumber, ...fixValues },
      { requiredKeys: [] },
    );
    const sampleChanges = fc.record(sampleValues, { requiredKeys: [] });
    const property = fc.asyncProperty(
      periods,
      fixChanges,
      periods,
      sampleChanges,
      (fixPeriod, fix, samplePeriod, sample) =>
        expectValidAnalysis(
          editMotion(
            editFixes(drive, fixPeriod, () => fix),
            samplePeriod,
            () => sample,
          ),
        ),
    );
    await fc.assert(property, { ...PARAMETERS, numRuns: 60 });
  });
});

describe('costs nothing', () => {
  it('to hit a pothole', async () => {
    const property = fc.asyncProperty(
      seeds,
      between(5, 115),
      between(5, 30),
      async (seed, startS, peakMs2) => {
        const faceUp = { yawRad: 0, pitchRad: 0, rollRad: 0 };
        const cruise = simulateCruise({ seed, orientation: faceUp });
        // The suspension rings at about 4 Hz, on every axis.
        const recording = editMotion(
          cruise,
          [startS, startS + 1],
          ({ t, accelX, accelY, accelZ }) => {
            const elapsedS = (t - cruise.startedAt) / 1000 - startS;
            const joltMs2 = peakMs2 * Math.exp(-4 * elapsedS) * Math.sin(8 * Math.PI * elapsedS);
            return {
              accelX: accelX - 0.6 * joltMs2,
              accelY: accelY + 0.4 * joltMs2,
              accelZ: accelZ + joltMs2,
            };
          },
        );

        expect(listPenalties(await analyzeDrive(recording))).toEqual([]);
      },
    );
    await fc.assert(property, PARAMETERS);
  });

  it.each([
    ['with a gyroscope', true],
    ['without a gyroscope', false],
  ])('to pick up the phone and put it back, %s', async (_, hasGyroscope) => {
    const tilts = between(0.6, 2.5);
    const property = fc.asyncProperty(
      seeds,
      between(2, 30),
      angles,
      tilts,
      async (seed, holdS, directionRad, tiltRad) => {
        const cruise = simulateCruise({ seed, durationS: 240 });
        const random = createRandom(seed);
        const recording = editMotion(cruise, [60, 60 + holdS], (sample) => {
          const elapsedS = (sample.t - cruise.startedAt) / 1000 - 60;
          const level = Math.min(1, elapsedS / 0.7, (holdS - elapsedS) / 0.7);
          const pitchRad = level * tiltRad * Math.cos(directionRad) + random.drawNormal(0.05);
          const rollRad = level * tiltRad * Math.sin(directionRad) + random.drawNormal(0.05);
          const gyroX = level < 1 ? tiltRad / 0.7 : random.drawNormal(0.2);
          return {
            ...rotateAcceleration(sample, { yawRad: 0, pitchRad, rollRad }),
            gyroX: hasGyroscope ? gyroX : NaN,
          };
        });

        expect(listPenalties(await analyzeDrive(recording))).toEqual([]);
      },
    );
    await fc.assert(property, PARAMETERS);
  });

  it('to move the phone to another position for the rest of the drive', async () => {
    const property = fc.asyncProperty(seeds, orientations, async (seed, orientation) => {
      const drive = simulateDrive({ seed, style: 'smooth', durationS: 80 });
      const recording = editMotion(drive, [40, 81], (sample) =>
        rotateAcceleration(sample, orientation),
      );

      expect(listPenalties(await analyzeDrive(recording))).toEqual([]);
    });
    await fc.assert(property, PARAMETERS);
  });
});
