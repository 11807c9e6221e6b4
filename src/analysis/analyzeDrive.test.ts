import {
  simulateCruise,
  simulateHardStop,
  simulateManoeuvres,
  type Manoeuvre,
} from '../../dev/simulator/scenarios';
import { simulateDrive } from '../../dev/simulator/simulateDrive';
import { analyzeDrive } from './analyzeDrive';
import { previewDrive } from './previewDrive';
import { toMotionColumns } from './samples';
import { expectBetween } from '../../dev/testing/expectBetween';
import {
  editFixes,
  editMotion,
  listPenalties,
  listSamples,
  removeFixes,
  removeMotion,
} from '../../dev/testing/analysisFixtures';

const THROTTLE_STAB: Manoeuvre = { startS: 30, durationS: 2.5, rampS: 0.15, forwardG: 0.38 };
const SWERVE: Manoeuvre[] = [
  { startS: 80, durationS: 1.2, rampS: 0.4, leftG: 0.3 },
  { startS: 81.2, durationS: 1.2, rampS: 0.4, leftG: -0.3 },
];
const brakeAt = (startS: number): Manoeuvre => ({
  startS,
  durationS: 1.5,
  rampS: 0.3,
  forwardG: -0.5,
});

describe('the score', () => {
  it('is the same for identical smooth inputs at different speeds', async () => {
    const inputs: Manoeuvre[] = [
      { startS: 10, durationS: 8, rampS: 2, forwardG: 0.1 },
      { startS: 40, durationS: 10, rampS: 3, leftG: 0.2 },
      { startS: 80, durationS: 6, rampS: 2, forwardG: -0.15 },
    ];

    const slow = await analyzeDrive(simulateManoeuvres(inputs, { speedKmh: 40 }));
    const fast = await analyzeDrive(simulateManoeuvres(inputs, { speedKmh: 130 }));

    expect([slow.summary.flowScore, fast.summary.flowScore]).toEqual([100, 100]);
  });

  it('loses 3.5 points at one hardBrake moment for a 0.5 g stop', async () => {
    const analysis = await analyzeDrive(simulateHardStop({ noiseScale: 0 }));

    const [penalty, ...others] = listPenalties(analysis);
    expect(others).toEqual([]);
    expect(penalty).toMatchObject({
      kind: 'hardBrake',
      category: 'braking',
      valueG: 0.5,
      pointsLost: 3.5,
    });
    expect(analysis.summary).toMatchObject({ flowScore: 97, brakeScore: 97, throttleScore: 100 });
  });

  it('loses one point for a stab of the throttle', async () => {
    const analysis = await analyzeDrive(simulateManoeuvres([THROTTLE_STAB]));

    expect(listPenalties(analysis)).toMatchObject([
      { kind: 'penalty', category: 'throttle', pointsLost: 1 },
    ]);
  });

  it('loses one point for a lateral reversal', async () => {
    const analysis = await analyzeDrive(simulateManoeuvres(SWERVE));

    expect(listPenalties(analysis)).toMatchObject([
      { kind: 'penalty', category: 'cornering', pointsLost: 1 },
    ]);
  });

  it('loses nothing for an S-bend with a gradual transition', async () => {
    const bends = [0.3, -0.3].map((leftG, index) => ({
      startS: 40 + 8 * index,
      durationS: 8,
      rampS: 3,
      leftG,
    }));

    expect(listPenalties(await analyzeDrive(simulateManoeuvres(bends)))).toEqual([]);
  });

  it('counts two hard brakes within 2 s as one event', async () => {
    const analysis = await analyzeDrive(
      simulateManoeuvres([brakeAt(50), brakeAt(52.5)], { speedKmh: 90 }),
    );

    expect(listPenalties(analysis)).toHaveLength(1);
  });

  it('counts a brake on the boundary between two blocks once', async () => {
    const analysis = await analyzeDrive(simulateManoeuvres([brakeAt(199)], { durationS: 400 }));

    expect(listPenalties(analysis)).toHaveLength(1);
  });

  it('falls from the smooth driving style to the rough one', async () => {
    const smooth = await analyzeDrive(simulateDrive({ style: 'smooth' }));
    const rough = await analyzeDrive(simulateDrive({ style: 'rough' }));

    expectBetween(smooth.summary.flowScore, 90, 100);
    expectBetween(rough.summary.flowScore, 40, 80);
  });
});

describe('moments', () => {
  it('give the speed before and after a brake', async () => {
    const [penalty] = listPenalties(await analyzeDrive(simulateHardStop()));

    expectBetween(penalty.speedBeforeKmh, 52, 61);
    expectBetween(penalty.speedAfterKmh, 0, 5);
  });

  it('mark the hardest braking with 0 points when it is under the threshold', async () => {
    const { moments } = await analyzeDrive(
      simulateHardStop({ decelerationG: 0.25, noiseScale: 0 }),
    );

    const brakes = moments.filter((moment) => moment.kind === 'hardBrake');
    expect(brakes).toMatchObject([{ valueG: expect.closeTo(0.25, 1), pointsLost: 0 }]);
  });

  it('mark the top speed and the peak cornering load with 0 points', async () => {
    const bend = { startS: 40, durationS: 8, rampS: 3, leftG: -0.4 };

    const { moments, summary } = await analyzeDrive(simulateManoeuvres([bend]));

    expect(moments.find(({ kind }) => kind === 'topSpeed')).toMatchObject({
      speedKmh: summary.topSpeedKmh,
      pointsLost: 0,
    });
    expect(moments.find(({ kind }) => kind === 'peakCorner')).toMatchObject({
      valueG: expect.closeTo(0.4, 1),
      pointsLost: 0,
    });
  });

  it.each([0, 1.5])('keep their peak with a GPS latency of %d s', async (gpsLatencyS) => {
    const [penalty] = listPenalties(await analyzeDrive(simulateHardStop({ gpsLatencyS })));

    expectBetween(penalty.valueG, 0.48, 0.54);
    expectBetween(penalty.speedBeforeKmh, 52, 61);
  });
});

describe('missing motion samples', () => {
  it('leave braking scored from GPS, and the other categories not measured', async () => {
    const { summary } = await analyzeDrive(simulateHardStop({ hasMotion: false }));

    expect(summary).toMatchObject({ motionCoverage: 0, throttleScore: null, cornerScore: null });
    expectBetween(summary.brakePointsLost, 3, 4);
  });

  it('lower the coverage by the time that they are missing', async () => {
    const { summary } = await analyzeDrive(removeMotion(simulateCruise(), [30, 90]));

    expectBetween(summary.motionCoverage, 0.47, 0.53);
  });

  it('do not hide a brake that happens meanwhile', async () => {
    const analysis = await analyzeDrive(removeMotion(simulateHardStop(), [45, 58]));

    expect(listPenalties(analysis)).toMatchObject([{ kind: 'hardBrake' }]);
  });

  it('include those of an accelerometer that repeats one reading', async () => {
    const recording = editMotion(simulateHardStop(), [0, 121], () => ({
      accelX: 0,
      accelY: 0,
      accelZ: 9.81,
    }));

    const analysis = await analyzeDrive(recording);

    expect(analysis.summary.motionCoverage).toBe(0);
    expect(listPenalties(analysis)).toMatchObject([{ kind: 'hardBrake' }]);
  });

  it('do not include those of a phone without a gyroscope', async () => {
    const recording = editMotion(simulateCruise(), [0, 121], () => ({
      gyroX: NaN,
      gyroY: NaN,
      gyroZ: NaN,
    }));

    expect((await analyzeDrive(recording)).summary.motionCoverage).toBe(1);
  });
});

describe('an unscored drive', () => {
  it.each([
    ['under 500 m', { speedKmh: 14, durationS: 120 }],
    ['under 60 s', { speedKmh: 100, durationS: 50 }],
  ])('is one %s', async (_, options) => {
    const { summary } = await analyzeDrive(simulateCruise(options));

    expect(summary).toMatchObject({
      flowScore: null,
      brakeScore: null,
      unscoredReason: 'tooShort',
    });
  });

  it('is one without reported speed, and has no penalty', async () => {
    const analysis = await analyzeDrive(
      editFixes(simulateHardStop(), [0, 121], () => ({ speedMs: null })),
    );

    expect(analysis.summary).toMatchObject({ flowScore: null, unscoredReason: 'noSpeedData' });
    expect(listPenalties(analysis)).toEqual([]);
  });
});

describe('analyzeDrive', () => {
  it('takes no event from a GPS gap', async () => {
    expect(listPenalties(await analyzeDrive(removeFixes(simulateHardStop(), [45, 80])))).toEqual(
      [],
    );
  });

  it('takes a brake from the accelerometer during a short loss of GPS', async () => {
    const recording = simulateManoeuvres([THROTTLE_STAB, brakeAt(60)]);

    const analysis = await analyzeDrive(removeFixes(recording, [55, 66]));

    expect(listPenalties(analysis).map(({ category }) => category)).toEqual([
      'throttle',
      'braking',
    ]);
  });

  it('gives the same result for reordered and repeated samples', async () => {
    const recording = simulateHardStop();
    const fixes = [...recording.fixes, ...recording.fixes].reverse();
    const motion = toMotionColumns(listSamples(recording).reverse());

    expect(await analyzeDrive({ ...recording, fixes, motion })).toEqual(
      await analyzeDrive(recording),
    );
  });

  it('reports increasing progress that ends at 1', async () => {
    const fractions: number[] = [];

    await analyzeDrive(simulateCruise(), { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  it('stops when yieldControl rejects', async () => {
    const yieldControl = () => Promise.reject(new Error('cancelled'));

    await expect(analyzeDrive(simulateCruise(), { yieldControl })).rejects.toThrow('cancelled');
  });

  it('agrees with the preview of the save sheet', async () => {
    const recording = simulateHardStop();

    const { isTooShort, ...preview } = await previewDrive(recording);

    expect((await analyzeDrive(recording)).summary).toMatchObject(preview);
    expect(isTooShort).toBe(false);
  });
});
