import { useMemo } from 'react';

import { summarizeWeek, type WeekSummary } from '../../services/recording/summarizeWeek';
import { addDays, getLocalDate, getWeekStart, type LocalDate } from '../../utils/calendar';
import { useDevice } from '../useDevice';
import { useDriveStatistics } from '../useDrives';
import { useIsForeground } from '../useIsForeground';

/** `summary` is undefined while it loads. */
export function useWeekSummary(): { summary: WeekSummary | undefined; today: LocalDate } {
  const { clock } = useDevice();
  // The date may have changed while the app was in the background.
  useIsForeground();
  const timeZone = clock.getTimeZone();
  const today = getLocalDate(clock.getTimeMs(), timeZone);
  const weekStart = getWeekStart(today);

  // One day earlier in UTC precedes the week's start in every time zone.
  const { data: drives } = useDriveStatistics({
    from: new Date(addDays(weekStart, -1)).toISOString(),
  });
  const summary = useMemo(
    () => drives && summarizeWeek(drives, weekStart, timeZone),
    [drives, weekStart, timeZone],
  );
  return { summary, today };
}
