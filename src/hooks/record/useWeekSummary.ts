import { useMemo } from 'react';

import { summarizeWeek, type WeekSummary } from '../../services/recording/summarizeWeek';
import { getTimestampBefore, getWeekStart, type LocalDate } from '../../utils/calendar';
import { useDriveStatistics } from '../useDrives';
import { useToday } from '../useToday';

/** `summary` is undefined while it loads. */
export function useWeekSummary(): { summary: WeekSummary | undefined; today: LocalDate } {
  const { today, timeZone } = useToday();
  const weekStart = getWeekStart(today);

  const { data: drives } = useDriveStatistics({ from: getTimestampBefore(weekStart) });
  const summary = useMemo(
    () => drives && summarizeWeek(drives, weekStart, timeZone),
    [drives, weekStart, timeZone],
  );
  return { summary, today };
}
