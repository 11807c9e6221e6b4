import type { DriveMeasurements, DriveTotals } from '../../models/drive';
import { addDays, getLocalDate, type LocalDate } from '../../utils/calendar';

type WeekDrive = Pick<DriveMeasurements, 'startedAt' | 'distanceM' | 'movingTimeS' | 'flowScore'>;

export interface WeekSummary extends DriveTotals {
  /** Monday to Sunday. */
  days: { date: LocalDate; distanceM: number }[];
}

const DAYS_PER_WEEK = 7;

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Drives outside the week are ignored. A drive belongs to the day of its start in `timeZone`. */
export function summarizeWeek(
  drives: readonly WeekDrive[],
  weekStart: LocalDate,
  timeZone: string,
): WeekSummary {
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
  const weekDrives = drives
    .map((drive) => ({ ...drive, date: getLocalDate(drive.startedAt, timeZone) }))
    .filter(({ date }) => dates.includes(date));
  const scores = weekDrives.flatMap(({ flowScore }) => flowScore ?? []);
  const sumDistanceM = (someDrives: WeekDrive[]) =>
    sumValues(someDrives.map(({ distanceM }) => distanceM));

  return {
    driveCount: weekDrives.length,
    distanceM: sumDistanceM(weekDrives),
    movingTimeS: sumValues(weekDrives.map(({ movingTimeS }) => movingTimeS)),
    avgScore: scores.length > 0 ? Math.round(sumValues(scores) / scores.length) : null,
    days: dates.map((date) => ({
      date,
      distanceM: sumDistanceM(weekDrives.filter((drive) => drive.date === date)),
    })),
  };
}
