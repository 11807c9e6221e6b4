import type { DriveMeasurements } from '../../models/drive';
import { addDays, getLocalDate, getWeekStart, type LocalDate } from '../../utils/calendar';

export const WEEK_COUNT = 12;

export interface Week {
  startDate: LocalDate;
  endDate: LocalDate;
  drives: DriveMeasurements[];
  distanceM: number;
}

/** Returns the Mondays of the last `WEEK_COUNT` weeks, ending with the week of `today`. */
export function getWeekStarts(today: LocalDate): LocalDate[] {
  const currentWeekStart = getWeekStart(today);
  return Array.from({ length: WEEK_COUNT }, (_, index) =>
    addDays(currentWeekStart, (index + 1 - WEEK_COUNT) * 7),
  );
}

/** Puts each drive in the week of its start in `timeZone`, and leaves out those of other weeks. */
export function groupByWeek(
  drives: DriveMeasurements[],
  today: LocalDate,
  timeZone: string,
): Week[] {
  const weeks = new Map<LocalDate, Week>(
    getWeekStarts(today).map((startDate) => [
      startDate,
      { startDate, endDate: addDays(startDate, 6), drives: [], distanceM: 0 },
    ]),
  );

  for (const drive of drives) {
    const week = weeks.get(getWeekStart(getLocalDate(drive.startedAt, timeZone)));
    if (!week) continue;
    week.drives.push(drive);
    week.distanceM += drive.distanceM;
  }
  return [...weeks.values()];
}
