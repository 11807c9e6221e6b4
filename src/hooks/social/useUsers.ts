import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Profile, ProfileDetails, PublicExposure, RelatedUser } from '../../api/socialTypes';
import { getProfile, getPublicExposure, searchUsers } from '../../api/users';
import { useAccountServices, useApi } from '../useServices';
import { socialKeys } from './socialKeys';
import { type PagedList, usePagedQuery } from './usePagedQuery';
import { type RemoteValue, useRemoteQuery } from './useRemoteQuery';

export type FollowCounts = Pick<ProfileDetails, 'followerCount' | 'followingCount'>;

/** Disabled while `query` is empty. */
export function useUserSearch(query: string): PagedList<RelatedUser> {
  const api = useApi();
  return usePagedQuery({
    queryKey: socialKeys.search(query),
    loadPage: (request) => searchUsers(api, query, request),
    isEnabled: query !== '',
    keepsPreviousItems: query !== '',
  });
}

export function useProfile(userId: string): RemoteValue<Profile> {
  const api = useApi();
  return useRemoteQuery({
    queryKey: socialKeys.profile(userId),
    queryFn: ({ signal }) => getProfile(api, userId, signal),
  });
}

/** The only part of the user's own profile that is not in SQLite. It is persisted for offline use. */
export function useOwnFollowCounts(): RemoteValue<FollowCounts> {
  const { api, accountId } = useAccountServices();
  return useRemoteQuery({
    queryKey: socialKeys.ownFollowCounts,
    async queryFn({ signal }) {
      const { details } = await getProfile(api, accountId, signal);
      return {
        followerCount: details?.followerCount ?? 0,
        followingCount: details?.followingCount ?? 0,
      };
    },
  });
}

/** A mutation, so that the confirmation never shows cached counts. */
export function useLoadPublicExposure(): UseMutationResult<PublicExposure, Error, void> {
  const { api, sync } = useAccountServices();
  return useMutation({
    async mutationFn() {
      // Drives that are still waiting to upload would be exposed too.
      await sync.synchronize();
      return getPublicExposure(api);
    },
  });
}
