import type { ApiClient } from './client';
import type { AllTimeLeaderboard, WeeklyLeaderboard } from './socialTypes';

export function getWeeklyLeaderboard(
  api: ApiClient,
  timeZone: string,
  signal?: AbortSignal,
): Promise<WeeklyLeaderboard> {
  return api.get('/v1/leaderboards/weekly', { query: { timeZone }, signal });
}

export function getAllTimeLeaderboard(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<AllTimeLeaderboard> {
  return api.get('/v1/leaderboards/all-time', { signal });
}
