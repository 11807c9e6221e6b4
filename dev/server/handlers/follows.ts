import type { Handlers } from '../handlerTypes';
import { requireValue } from '../HttpError';
import { getItemId, takePage } from '../social/pagination';
import {
  addFollow,
  findFollow,
  getFollowStatus,
  listFollowees,
  listFollowers,
  listFollowRequests,
  removeFollow,
  requireUser,
  toRelatedUser,
  toUserSummary,
} from '../social/users';
import { getTimestamp } from '../state';

export const followHandlers = {
  getFollowers({ state, user, path, query }) {
    const followers = listFollowers(state, requireUser(state, user, path.userId));
    const items = followers.map((follower) => toRelatedUser(state, user, follower));
    return takePage(state, items, query, getItemId);
  },

  getFollowing({ state, user, path, query }) {
    const followees = listFollowees(state, requireUser(state, user, path.userId));
    const items = followees.map((followee) => toRelatedUser(state, user, followee));
    return takePage(state, items, query, getItemId);
  },

  followUser({ state, user, path }) {
    const followee = requireUser(state, user, path.userId);
    addFollow(state, user, followee, followee.me.isPublic ? 'accepted' : 'pending');
    return { followStatus: getFollowStatus(state, user, followee) };
  },

  unfollowUser({ state, user, path }) {
    removeFollow(state, user.me.id, path.userId);
    return { followStatus: 'none' };
  },

  getFollowRequests({ state, user, query }) {
    const requests = listFollowRequests(state, user).map(({ followerId, createdAt }) => ({
      user: toUserSummary(requireUser(state, user, followerId)),
      createdAt,
    }));
    return takePage(state, requests, query, (request) => request.user.id);
  },

  acceptFollower({ state, user, path }) {
    requireValue(findFollow(state, path.userId, user.me.id)).acceptedAt ??= getTimestamp(state);
  },

  removeFollower: ({ state, user, path }) => removeFollow(state, path.userId, user.me.id),
} satisfies Partial<Handlers>;
