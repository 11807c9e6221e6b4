import type { ApiClient } from './client';
import type {
  FollowRelation,
  FollowRequest,
  FollowStatus,
  Page,
  PageRequest,
  RelatedUser,
} from './socialTypes';

export function getFollowList(
  api: ApiClient,
  userId: string,
  relation: FollowRelation,
  { cursor, signal }: PageRequest,
): Promise<Page<RelatedUser>> {
  return api.get(`/v1/users/{userId}/${relation}`, { path: { userId }, query: { cursor }, signal });
}

/** Resolves to `pending` when the profile is private. */
export async function followUser(api: ApiClient, userId: string): Promise<FollowStatus> {
  return (await api.put('/v1/users/{userId}/follow', { path: { userId } })).followStatus;
}

/** Also cancels a pending request. */
export async function unfollowUser(api: ApiClient, userId: string): Promise<FollowStatus> {
  return (await api.delete('/v1/users/{userId}/follow', { path: { userId } })).followStatus;
}

export function getFollowRequests(
  api: ApiClient,
  { cursor, signal }: PageRequest,
): Promise<Page<FollowRequest>> {
  return api.get('/v1/me/follow-requests', { query: { cursor }, signal });
}

export function acceptFollower(api: ApiClient, userId: string): Promise<void> {
  return api.put('/v1/me/followers/{userId}', { path: { userId } });
}

/** Also declines a pending request. */
export function removeFollower(api: ApiClient, userId: string): Promise<void> {
  return api.delete('/v1/me/followers/{userId}', { path: { userId } });
}
