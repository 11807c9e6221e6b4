import type { UseQueryResult } from '@tanstack/react-query';

import { computeInsights, type Insights } from '../services/insights/insights';
import { getWeekStarts } from '../services/insights/weeks';
import { addDays, getLocalDate } from '../utils/calendar';
import { useDevice } from './useDevice';
import { useLocalQuery } from './useLocalQuery';
import { useAccountServices } from './useServices';

export function useInsights(): UseQueryResult<Insights> {
  const { clock } = useDevice();
  const { drives } = useAccountServices();
  const timeZone = clock.getTimeZone();
  const today = getLocalDate(clock.getTimeMs(), timeZone);

  return useLocalQuery({
    key: ['insights', today, timeZone],
    topics: ['drives'],
    async read() {
      // The range is in UTC, so it starts a day early to cover every time zone's Monday.
      const from = new Date(addDays(getWeekStarts(today)[0], -1)).toISOString();
      return computeInsights(await drives.listDriveStatistics({ from }), today, timeZone);
    },
  });
}
