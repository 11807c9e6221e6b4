import type { UseQueryResult } from '@tanstack/react-query';

import { computeInsights, type Insights } from '../services/insights/insights';
import { getWeekStarts } from '../services/insights/weeks';
import { getTimestampBefore } from '../utils/calendar';
import { useLocalQuery } from './useLocalQuery';
import { useAccountServices } from './useServices';
import { useToday } from './useToday';

export function useInsights(): UseQueryResult<Insights> {
  const { drives } = useAccountServices();
  const { today, timeZone } = useToday();

  return useLocalQuery({
    key: ['insights', today, timeZone],
    topics: ['drives'],
    async read() {
      const from = getTimestampBefore(getWeekStarts(today)[0]);
      return computeInsights(await drives.listDriveStatistics({ from }), today, timeZone);
    },
  });
}
