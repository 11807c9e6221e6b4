import { getAllTimeLeaderboard, getWeeklyLeaderboard } from '../../api/leaderboards';
import type { AllTimeLeaderboard, WeeklyLeaderboard } from '../../api/socialTypes';
import { useDevice } from '../useDevice';
import { useApi } from '../useServices';
import { socialKeys } from './socialKeys';
import { type RemoteValue, useRemoteQuery } from './useRemoteQuery';

export type LeaderboardPeriod = 'weekly' | 'allTime';
export type Leaderboard = WeeklyLeaderboard | AllTimeLeaderboard;

export function useLeaderboard(period: LeaderboardPeriod): RemoteValue<Leaderboard> {
  const api = useApi();
  const timeZone = useDevice().clock.getTimeZone();
  return useRemoteQuery<Leaderboard>({
    queryKey: socialKeys.leaderboard(period, timeZone),
    queryFn: ({ signal }) =>
      period === 'weekly'
        ? getWeeklyLeaderboard(api, timeZone, signal)
        : getAllTimeLeaderboard(api, signal),
  });
}
