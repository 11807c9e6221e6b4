import type { DriveMeasurements } from '../../models/drive';
import { addDays } from '../../utils/calendar';
import { computeInsights } from './insights';

const TODAY = '2026-06-14';

/** A one-hour drive, so that its points lost equal its rate. */
function createDrive(
  weeksAgo: number,
  overrides: Partial<DriveMeasurements> = {},
): DriveMeasurements {
  return {
    id: 'drive',
    carId: null,
    source: 'recorded',
    startedAt: `${addDays(TODAY, -7 * weeksAgo)}T10:00:00.000Z`,
    timeZone: 'UTC',
    distanceM: 50_000,
    movingTimeS: 3600,
    elevGainM: 0,
    cornerCount: 0,
    twistIndex: 0,
    flowScore: 90,
    brakePointsLost: 0,
    throttlePointsLost: 0,
    cornerPointsLost: 0,
    motionCoverage: 1,
    ...overrides,
  };
}

const BRAKING_ONLY = { throttlePointsLost: null, cornerPointsLost: null, motionCoverage: 0 };
const UNSCORED = { ...BRAKING_ONLY, flowScore: null, brakePointsLost: null };

function analyzeDrives(...drives: DriveMeasurements[]) {
  return computeInsights(drives, TODAY, 'UTC');
}

describe('distance', () => {
  test('is summed by week, ending with the current one', () => {
    const { weeks } = analyzeDrives(createDrive(1), createDrive(0), createDrive(0, UNSCORED));

    expect(weeks.slice(-3).map(({ distanceM }) => distanceM)).toEqual([0, 50_000, 100_000]);
  });

  test('leaves out drives before the twelfth week', () => {
    expect(analyzeDrives(createDrive(12), createDrive(11)).distanceM).toBe(50_000);
  });

  test('uses the weeks of the given time zone', () => {
    const mondayInBrisbane = createDrive(0, { startedAt: '2026-06-07T20:00:00.000Z' });

    const { weeks } = computeInsights([mondayInBrisbane], TODAY, 'Australia/Brisbane');

    expect(weeks.at(-1)?.drives).toHaveLength(1);
  });

  test('is averaged from the first week with a drive', () => {
    expect(analyzeDrives(createDrive(1)).avgWeeklyDistanceM).toBe(25_000);
  });
});

describe('a trend', () => {
  test('weights drives by their moving time', () => {
    const [braking] = analyzeDrives(
      createDrive(0, { brakePointsLost: 6, movingTimeS: 1800 }),
      createDrive(0, { movingTimeS: 5400 }),
    ).trends;

    expect(braking.currentRate).toBe(3);
  });

  test('does not count unmeasured driving as smooth', () => {
    const [, throttle] = analyzeDrives(
      createDrive(0, { throttlePointsLost: 4 }),
      createDrive(0, BRAKING_ONLY),
    ).trends;

    expect(throttle.currentRate).toBe(4);
  });

  test('has no rate for a week without measured drives', () => {
    const [braking] = analyzeDrives(createDrive(1, UNSCORED), createDrive(0)).trends;

    expect(braking.weeklyRates.slice(-2)).toEqual([null, 0]);
  });

  test('has no change when the recent weeks did not measure its category', () => {
    const [, throttle] = analyzeDrives(
      createDrive(8, { throttlePointsLost: 9 }),
      createDrive(0, BRAKING_ONLY),
    ).trends;

    expect(throttle.change).toBeNull();
  });

  test('has no change when one period has only minutes of driving', () => {
    const [braking] = analyzeDrives(
      createDrive(8, { brakePointsLost: 9 }),
      createDrive(0, { movingTimeS: 120 }),
    ).trends;

    expect(braking.change).toBeNull();
  });

  test.each([
    [10, 6, { direction: 'better', percent: 40 }],
    [10, 9.5, { direction: 'steady' }],
    [0, 2, { direction: 'worse', rateIncrease: 2 }],
  ])('from %d to %d points an hour is %j', (earlierRate, recentRate, expectedChange) => {
    const [braking] = analyzeDrives(
      createDrive(4, { brakePointsLost: earlierRate }),
      createDrive(3, { brakePointsLost: recentRate }),
    ).trends;

    expect(braking.change).toEqual(expectedChange);
  });
});

describe('the takeaway', () => {
  test('names the largest improvement', () => {
    const { takeaway } = analyzeDrives(
      createDrive(8, { brakePointsLost: 10, cornerPointsLost: 4 }),
      createDrive(0, { brakePointsLost: 8, cornerPointsLost: 1 }),
    );

    expect(takeaway).toEqual({ kind: 'improved', category: 'cornering', percent: 75 });
  });

  test('names the costliest category when nothing improved', () => {
    const { takeaway } = analyzeDrives(
      createDrive(0, { brakePointsLost: 2, throttlePointsLost: 5 }),
    );

    expect(takeaway).toEqual({ kind: 'practise', category: 'throttle' });
  });

  test('has nothing to practise when no points are lost', () => {
    expect(analyzeDrives(createDrive(0)).takeaway).toEqual({ kind: 'flawless' });
  });
});

test('unscored drives do not count towards the three that the trends need', () => {
  expect(analyzeDrives(createDrive(0), createDrive(0, UNSCORED)).missingDriveCount).toBe(2);
});
