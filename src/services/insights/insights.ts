import type { PenaltyCategory } from '../../analysis/types';
import type { DriveMeasurements } from '../../models/drive';
import type { LocalDate } from '../../utils/calendar';
import { computeTrend, MIN_RATE_CHANGE, type Trend } from './trends';
import { groupByWeek, type Week } from './weeks';

const MIN_SCORED_DRIVE_COUNT = 3;
const CATEGORIES: PenaltyCategory[] = ['braking', 'throttle', 'cornering'];

export type Takeaway =
  | { kind: 'improved'; category: PenaltyCategory; percent: number }
  | { kind: 'practise'; category: PenaltyCategory }
  | { kind: 'flawless' };

export interface Insights {
  /** Oldest first; the last is the current week. */
  weeks: Week[];
  driveCount: number;
  distanceM: number;
  /** Over the weeks since the first one with a drive. */
  avgWeeklyDistanceM: number;
  /** How many more scored drives the trends and the takeaway need. */
  missingDriveCount: number;
  trends: Trend[];
  takeaway: Takeaway;
}

/** Prefers the largest improvement, and otherwise names the category that costs the most. */
function chooseTakeaway(trends: Trend[]): Takeaway {
  const improvements = trends.flatMap(({ category, change }) =>
    change?.direction === 'better' ? [{ category, percent: change.percent }] : [],
  );
  const largestImprovement = improvements
    .sort((first, second) => second.percent - first.percent)
    .at(0);
  if (largestImprovement) return { kind: 'improved', ...largestImprovement };

  const [costliest] = [...trends].sort(
    (first, second) => (second.currentRate ?? 0) - (first.currentRate ?? 0),
  );
  return (costliest.currentRate ?? 0) < MIN_RATE_CHANGE
    ? { kind: 'flawless' }
    : { kind: 'practise', category: costliest.category };
}

export function computeInsights(
  allDrives: DriveMeasurements[],
  today: LocalDate,
  timeZone: string,
): Insights {
  const weeks = groupByWeek(allDrives, today, timeZone);
  const drives = weeks.flatMap((week) => week.drives);
  const distanceM = weeks.reduce((total, week) => total + week.distanceM, 0);
  const activeWeekCount = weeks.length - weeks.findIndex((week) => week.drives.length > 0);
  const scoredDriveCount = drives.filter(({ flowScore }) => flowScore !== null).length;
  const trends = CATEGORIES.map((category) => computeTrend(weeks, category));

  return {
    weeks,
    driveCount: drives.length,
    distanceM,
    avgWeeklyDistanceM: distanceM / activeWeekCount,
    missingDriveCount: Math.max(0, MIN_SCORED_DRIVE_COUNT - scoredDriveCount),
    trends,
    takeaway: chooseTakeaway(trends),
  };
}
