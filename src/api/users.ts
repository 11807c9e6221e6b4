import type { ApiClient } from './client';
import type { Page, PageRequest, Profile, PublicExposure, RelatedUser } from './socialTypes';

export function searchUsers(
  api: ApiClient,
  query: string,
  { cursor, signal }: PageRequest,
): Promise<Page<RelatedUser>> {
  return api.get('/v1/users', { query: { query, cursor }, signal });
}

export function getProfile(api: ApiClient, userId: string, signal?: AbortSignal): Promise<Profile> {
  return api.get('/v1/users/{userId}', { path: { userId }, signal });
}

/** What making the profile public would expose. */
export function getPublicExposure(api: ApiClient): Promise<PublicExposure> {
  return api.get('/v1/me/public-exposure');
}
