import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import {
  acceptFollower,
  followUser,
  getFollowList,
  getFollowRequests,
  removeFollower,
  unfollowUser,
} from '../../api/follows';
import type {
  FollowRelation,
  FollowRequest,
  FollowStatus,
  PostCard,
  Profile,
  RelatedUser,
  UserSummary,
} from '../../api/socialTypes';
import { useAccountServices, useApi } from '../useServices';
import { removeCachedItems, updateCachedItems } from './pagedData';
import { socialKeys } from './socialKeys';
import { useShowActionError } from './useActionError';
import { type PagedList, usePagedQuery } from './usePagedQuery';

const FOLLOW_MUTATION_KEY = ['follow'];

interface FollowChange {
  user: RelatedUser;
  isFollowing: boolean;
}

interface FollowerDecision {
  user: UserSummary;
  isAccepted: boolean;
}

export function useFollowList(userId: string, relation: FollowRelation): PagedList<RelatedUser> {
  const api = useApi();
  return usePagedQuery({
    queryKey: socialKeys.followList(userId, relation),
    loadPage: (request) => getFollowList(api, userId, relation, request),
  });
}

export function useFollowRequests(): PagedList<FollowRequest> {
  const api = useApi();
  return usePagedQuery({
    queryKey: socialKeys.followRequests,
    loadPage: (request) => getFollowRequests(api, request),
    staleTime: 0,
  });
}

function setCachedFollowStatus(
  queryClient: QueryClient,
  userId: string,
  followStatus: FollowStatus,
) {
  updateCachedItems<RelatedUser>(queryClient, socialKeys.userLists, (users) =>
    users.map((user) => (user.id === userId ? { ...user, followStatus } : user)),
  );
  queryClient.setQueryData<Profile>(
    socialKeys.profile(userId),
    (profile) => profile && { ...profile, followStatus },
  );
}

/** Open user lists keep their rows until the next visit, so a mistaken unfollow can be undone. */
function invalidateAfterFollowChange(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: socialKeys.userLists, refetchType: 'none' });
  for (const queryKey of [socialKeys.postLists, socialKeys.profiles, socialKeys.leaderboards]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Shows the new status in every cached list and profile at once, and reverts it on failure. */
export function useChangeFollow(): UseMutationResult<FollowStatus, Error, FollowChange> {
  const api = useApi();
  const queryClient = useQueryClient();
  const showActionError = useShowActionError();
  return useMutation({
    // One at a time, so that a quick follow and unfollow reach the server in order.
    scope: { id: 'follow' },
    mutationKey: FOLLOW_MUTATION_KEY,
    mutationFn: ({ user, isFollowing }) => (isFollowing ? followUser : unfollowUser)(api, user.id),
    onMutate({ user, isFollowing }) {
      const statusAfterFollowing = user.isPublic ? 'accepted' : 'pending';
      setCachedFollowStatus(queryClient, user.id, isFollowing ? statusAfterFollowing : 'none');
    },
    onSuccess(followStatus, { user }) {
      if (followStatus === 'none') {
        removeCachedItems<PostCard>(
          queryClient,
          socialKeys.feed,
          ({ author }) => author.id === user.id,
        );
      }
      // A later tap has already set the status that it expects.
      if (queryClient.isMutating({ mutationKey: FOLLOW_MUTATION_KEY }) > 1) return;
      setCachedFollowStatus(queryClient, user.id, followStatus);
      invalidateAfterFollowChange(queryClient);
    },
    onError(error, { user }) {
      setCachedFollowStatus(queryClient, user.id, user.followStatus);
      // The server may have acted although its response was lost.
      invalidateAfterFollowChange(queryClient);
      showActionError(error);
    },
  });
}

/** Accepts or declines a request. Declining an accepted follower removes them. */
export function useDecideFollower(): UseMutationResult<void, Error, FollowerDecision> {
  const { api, accountId } = useAccountServices();
  const queryClient = useQueryClient();
  const showActionError = useShowActionError();
  return useMutation({
    mutationFn: ({ user, isAccepted }) =>
      (isAccepted ? acceptFollower : removeFollower)(api, user.id),
    onSuccess(_result, { user, isAccepted }) {
      removeCachedItems<FollowRequest>(
        queryClient,
        socialKeys.followRequests,
        (request) => request.user.id === user.id,
      );
      if (!isAccepted) {
        const followersKey = socialKeys.followList(accountId, 'followers');
        removeCachedItems<RelatedUser>(queryClient, followersKey, ({ id }) => id === user.id);
      }
      invalidateAfterFollowChange(queryClient);
    },
    onError: (error) => showActionError(error),
    // Also after an error: the request may have been cancelled meanwhile.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: socialKeys.notifications }),
  });
}
