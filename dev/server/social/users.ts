import type { FollowStatus, RelatedUser, UserSummary } from '../../../src/api/socialTypes';
import { requireValue } from '../HttpError';
import { getThumbnailUrl } from '../handlers/media';
import { getTimestamp, type ServerState, type StoredUser } from '../state';
import type { StoredFollow } from './socialState';

/** Returns undefined for a deleted user, and when either has blocked the other. */
function findUser(
  state: ServerState,
  viewer: StoredUser,
  userId: string,
): StoredUser | undefined {
  const isBlocked = state.social.blocks.some(
    ({ blockerId, blockedId }) =>
      (blockerId === viewer.me.id && blockedId === userId) ||
      (blockerId === userId && blockedId === viewer.me.id),
  );
  return isBlocked ? undefined : state.users.get(userId);
}

export function requireUser(state: ServerState, viewer: StoredUser, userId: string): StoredUser {
  return requireValue(findUser(state, viewer, userId));
}

export function findUsers(state: ServerState, viewer: StoredUser, userIds: string[]): StoredUser[] {
  return userIds.flatMap((userId) => findUser(state, viewer, userId) ?? []);
}

export function findFollow(
  state: ServerState,
  followerId: string,
  followeeId: string,
): StoredFollow | undefined {
  return state.social.follows.find(
    (follow) => follow.followerId === followerId && follow.followeeId === followeeId,
  );
}

export function getFollowStatus(
  state: ServerState,
  follower: StoredUser,
  followee: StoredUser,
): FollowStatus {
  const follow = findFollow(state, follower.me.id, followee.me.id);
  if (!follow) return 'none';
  return follow.acceptedAt ? 'accepted' : 'pending';
}

export function addFollow(
  state: ServerState,
  follower: StoredUser,
  followee: StoredUser,
  status: 'pending' | 'accepted' = 'accepted',
): void {
  if (findFollow(state, follower.me.id, followee.me.id)) return;
  const createdAt = getTimestamp(state);
  state.social.follows.push({
    followerId: follower.me.id,
    followeeId: followee.me.id,
    createdAt,
    acceptedAt: status === 'accepted' ? createdAt : null,
    wasRequested: status === 'pending',
  });
}

export function removeFollow(state: ServerState, followerId: string, followeeId: string): void {
  const removedFollow = findFollow(state, followerId, followeeId);
  state.social.follows = state.social.follows.filter((follow) => follow !== removedFollow);
}

export function listFollowers(state: ServerState, user: StoredUser): StoredUser[] {
  return [...state.users.values()].filter(
    (other) => getFollowStatus(state, other, user) === 'accepted',
  );
}

export function listFollowees(state: ServerState, user: StoredUser): StoredUser[] {
  return [...state.users.values()].filter(
    (other) => getFollowStatus(state, user, other) === 'accepted',
  );
}

/** Newest first. */
export function listFollowRequests(state: ServerState, user: StoredUser): StoredFollow[] {
  return state.social.follows
    .filter(({ followerId, followeeId, acceptedAt }) =>
      Boolean(followeeId === user.me.id && !acceptedAt && state.users.has(followerId)),
    )
    .reverse();
}

export function toUserSummary({ me }: StoredUser): UserSummary {
  return { id: me.id, nickname: me.nickname ?? '', avatarUrl: getThumbnailUrl(me.avatarUrl) };
}

export function toRelatedUser(state: ServerState, viewer: StoredUser, user: StoredUser): RelatedUser {
  return {
    ...toUserSummary(user),
    isPublic: user.me.isPublic,
    followStatus: getFollowStatus(state, viewer, user),
    isFollower: getFollowStatus(state, user, viewer) === 'accepted',
  };
}
