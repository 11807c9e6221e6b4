import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import {
  blockUser,
  createReport,
  getBlockedUsers,
  type ReportSubmission,
  unblockUser,
} from '../../api/safety';
import type { BlockedUserPage, UserSummary } from '../../api/socialTypes';
import { useAccountServices, useApi } from '../useServices';
import {
  removeCachedComment,
  removeCachedDrive,
  removeCachedUser,
  type SocialCache,
} from './hiddenContent';
import { removeCachedItems } from './pagedData';
import { socialKeys } from './socialKeys';
import { type PagedList, usePagedQuery } from './usePagedQuery';

/** Returns a function that edits the cached screens, then refetches them. */
function useEditSocialCache(): (editCache: (cache: SocialCache) => void) => Promise<void> {
  const queryClient = useQueryClient();
  const { engagement } = useAccountServices().social;
  return async (editCache) => {
    // A response to an earlier request would bring the content back.
    await queryClient.cancelQueries({ queryKey: socialKeys.all });
    editCache({ queryClient, engagement });
    void queryClient.invalidateQueries({ queryKey: socialKeys.all });
  };
}

export function useCreateReport(): UseMutationResult<void, Error, ReportSubmission> {
  const api = useApi();
  const editSocialCache = useEditSocialCache();
  return useMutation({
    mutationFn: (report) => createReport(api, report),
    onSuccess: (_result, { targetType, targetId }) =>
      editSocialCache((cache) => {
        if (targetType === 'drive') removeCachedDrive(cache, targetId);
        if (targetType === 'comment') removeCachedComment(cache, targetId);
      }),
  });
}

export function useBlockUser(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const editSocialCache = useEditSocialCache();
  return useMutation({
    mutationFn: (userId) => blockUser(api, userId),
    onSuccess: (_result, userId) => editSocialCache((cache) => removeCachedUser(cache, userId)),
  });
}

export function useUnblockUser(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const editSocialCache = useEditSocialCache();
  return useMutation({
    mutationFn: (userId) => unblockUser(api, userId),
    onSuccess: (_result, userId) =>
      editSocialCache(({ queryClient }) =>
        removeCachedItems<UserSummary>(
          queryClient,
          socialKeys.blockedUsers,
          ({ id }) => id === userId,
        ),
      ),
  });
}

/** `firstPage.totalCount` is the number of blocked users. */
export function useBlockedUsers(): PagedList<UserSummary, BlockedUserPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: socialKeys.blockedUsers,
    loadPage: (request) => getBlockedUsers(api, request),
  });
}
