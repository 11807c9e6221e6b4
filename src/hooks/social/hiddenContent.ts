import type { QueryClient } from '@tanstack/react-query';

import type {
  Activity,
  AllTimeLeaderboard,
  Comment,
  FollowRequest,
  Post,
  PostCard,
  RelatedUser,
} from '../../api/socialTypes';
import type { EngagementStore } from '../../services/social/engagementStore';
import { removeCachedItems } from './pagedData';
import { socialKeys } from './socialKeys';

/* Removes blocked and reported content from every cached screen without waiting for a refetch. */

export interface SocialCache {
  queryClient: QueryClient;
  engagement: EngagementStore;
}

function removePosts({ queryClient }: SocialCache, isHidden: (post: PostCard) => boolean): void {
  removeCachedItems(queryClient, socialKeys.postLists, isHidden);
  const cachedPosts = queryClient.getQueriesData<Post>({ queryKey: socialKeys.posts });
  for (const [queryKey, post] of cachedPosts) {
    if (post && isHidden(post)) void queryClient.resetQueries({ queryKey });
  }
}

function removeComments(cache: SocialCache, isHidden: (comment: Comment) => boolean): void {
  removeCachedItems(cache.queryClient, socialKeys.commentLists, isHidden);
  cache.engagement.forgetComments(isHidden);
}

function removeActivity({ queryClient }: SocialCache, isHidden: (item: Activity) => boolean): void {
  removeCachedItems(queryClient, socialKeys.activity, isHidden);
}

export function removeCachedDrive(cache: SocialCache, driveId: string): void {
  removePosts(cache, ({ id }) => id === driveId);
}

export function removeCachedComment(cache: SocialCache, commentId: string): void {
  removeComments(cache, ({ id }) => id === commentId);
  removeActivity(cache, ({ comment }) => comment?.id === commentId);
}

export function removeCachedUser(cache: SocialCache, userId: string): void {
  const { queryClient } = cache;
  removePosts(cache, ({ author }) => author.id === userId);
  removeComments(cache, ({ author }) => author.id === userId);
  removeActivity(cache, ({ actor }) => actor.id === userId);
  removeCachedItems<RelatedUser>(queryClient, socialKeys.userLists, ({ id }) => id === userId);
  removeCachedItems<FollowRequest>(
    queryClient,
    socialKeys.followRequests,
    ({ user }) => user.id === userId,
  );
  queryClient.setQueriesData<AllTimeLeaderboard>(
    { queryKey: socialKeys.leaderboards },
    (leaderboard) =>
      leaderboard && {
        ...leaderboard,
        entries: leaderboard.entries.filter(({ user }) => user.id !== userId),
      },
  );
  void queryClient.resetQueries({ queryKey: socialKeys.profile(userId) });
}
