import type { AllTimeLeaderboard } from '../../../src/api/socialTypes';
import { addDays, getLocalDate, getWeekStart } from '../../../src/utils/calendar';
import type { Handlers } from '../handlerTypes';
import { requireValue } from '../HttpError';
import { listPosts, sumTotals } from '../social/posts';
import { getFollowStatus, listFollowees, toUserSummary } from '../social/users';
import type { ServerState, StoredUser } from '../state';

function buildLeaderboard(
  state: ServerState,
  viewer: StoredUser,
  isInPeriod: (startedAt: string) => boolean,
): AllTimeLeaderboard {
  const mutualFollowers = listFollowees(state, viewer).filter(
    (followee) => getFollowStatus(state, followee, viewer) === 'accepted',
  );
  const entries = [viewer, ...mutualFollowers]
    .map((member) => {
      const posts = listPosts(state, viewer, [member]).filter(
        ({ drive }) =>
          drive.flowScore !== null && drive.source === 'recorded' && isInPeriod(drive.startedAt),
      );
      return { user: toUserSummary(member), totals: sumTotals(posts) };
    })
    .sort((first, second) => second.totals.distanceKm - first.totals.distanceKm)
    .map((entry, index) => ({ ...entry, rank: index + 1 }));
  const viewerEntry = requireValue(entries.find(({ user }) => user.id === viewer.me.id));
  return { entries, viewerEntry };
}

export const leaderboardHandlers = {
  getWeeklyLeaderboard({ state, user, query: { timeZone } }) {
    const weekStart = getWeekStart(getLocalDate(state.getTimeMs(), timeZone));
    const isInWeek = (startedAt: string) =>
      getWeekStart(getLocalDate(startedAt, timeZone)) === weekStart;
    return { ...buildLeaderboard(state, user, isInWeek), weekStart, weekEnd: addDays(weekStart, 6) };
  },

  getAllTimeLeaderboard: ({ state, user }) => buildLeaderboard(state, user, () => true),
} satisfies Partial<Handlers>;
