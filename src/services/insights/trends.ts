import { computePointsPerHour } from '../../analysis/score';
import type { PenaltyCategory } from '../../analysis/types';
import type { Week } from './weeks';

/** These weeks are compared with the ones before them. */
const RECENT_WEEK_COUNT = 4;
/** A period with less measured driving gives a rate that one event dominates. */
const MIN_COMPARED_TIME_S = 15 * 60;
/** A smaller difference in points per hour, or as a share of the earlier rate, is noise. */
export const MIN_RATE_CHANGE = 0.5;
const MIN_RELATIVE_CHANGE = 0.1;

const POINTS_FIELDS = {
  braking: 'brakePointsLost',
  throttle: 'throttlePointsLost',
  cornering: 'cornerPointsLost',
} as const;

export type RateChange =
  | { direction: 'better'; percent: number }
  | { direction: 'worse'; rateIncrease: number }
  | { direction: 'steady' };

/** Rates are points lost per hour of moving time, and null where the category was not measured. */
export interface Trend {
  category: PenaltyCategory;
  weeklyRates: (number | null)[];
  /** The rate of the recent weeks, or of all weeks when the recent ones measured nothing. */
  currentRate: number | null;
  /** The number of weeks that `currentRate` covers. */
  currentWeekCount: number;
  /** Null unless both periods have enough measured driving. */
  change: RateChange | null;
}

function measureRate(weeks: Week[], category: PenaltyCategory) {
  let pointsLost = 0;
  let movingTimeS = 0;
  for (const drive of weeks.flatMap(({ drives }) => drives)) {
    const drivePoints = drive[POINTS_FIELDS[category]];
    if (drivePoints === null) continue;
    pointsLost += drivePoints;
    movingTimeS += drive.movingTimeS;
  }
  return { rate: computePointsPerHour(pointsLost, movingTimeS), movingTimeS };
}

function compareRates(earlierRate: number, recentRate: number): RateChange {
  const difference = recentRate - earlierRate;
  if (Math.abs(difference) < Math.max(MIN_RATE_CHANGE, earlierRate * MIN_RELATIVE_CHANGE))
    return { direction: 'steady' };
  return difference < 0
    ? { direction: 'better', percent: Math.round((-difference / earlierRate) * 100) }
    : { direction: 'worse', rateIncrease: difference };
}

export function computeTrend(weeks: Week[], category: PenaltyCategory): Trend {
  const earlier = measureRate(weeks.slice(0, -RECENT_WEEK_COUNT), category);
  const recent = measureRate(weeks.slice(-RECENT_WEEK_COUNT), category);
  const isComparable = Math.min(earlier.movingTimeS, recent.movingTimeS) >= MIN_COMPARED_TIME_S;

  return {
    category,
    weeklyRates: weeks.map((week) => measureRate([week], category).rate),
    currentRate: recent.rate ?? earlier.rate,
    currentWeekCount: recent.rate === null ? weeks.length : RECENT_WEEK_COUNT,
    change:
      isComparable && earlier.rate !== null && recent.rate !== null
        ? compareRates(earlier.rate, recent.rate)
        : null,
  };
}
