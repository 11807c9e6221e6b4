import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getFeed, getPost, getUserPosts } from '../../api/posts';
import type { Page, Post, PostCard } from '../../api/socialTypes';
import type { EngagementStore } from '../../services/social/engagementStore';
import { useAccountServices } from '../useServices';
import { type PagedData, removeCachedItems, takePages } from './pagedData';
import { MAX_CACHED_FEED_PAGE_COUNT } from './persistedQueries';
import { socialKeys } from './socialKeys';
import { type PagedList, usePagedQuery } from './usePagedQuery';
import { type RemoteState, useRemoteQuery } from './useRemoteQuery';

export interface RemotePost extends RemoteState {
  post: Post | undefined;
  /** The post, or its card from a cached list while it loads and when offline. */
  card: PostCard | undefined;
}

async function loadPostPage(
  engagement: EngagementStore,
  sendRequest: () => Promise<Page<PostCard>>,
): Promise<Page<PostCard>> {
  const sequence = engagement.createSequence();
  const page = await sendRequest();
  engagement.recordPosts(page.items, sequence);
  return page;
}

export function useFeed(): PagedList<PostCard> {
  const { api, social } = useAccountServices();
  const queryClient = useQueryClient();
  const feed = usePagedQuery({
    queryKey: socialKeys.feed,
    loadPage: (request) => loadPostPage(social.engagement, () => getFeed(api, request)),
  });

  // A refetch requests every loaded page in turn, and a pull only happens at the top.
  function refresh(): Promise<boolean> {
    queryClient.setQueryData<PagedData<PostCard>>(socialKeys.feed, (data) =>
      data && data.pages.length > MAX_CACHED_FEED_PAGE_COUNT
        ? takePages(data, MAX_CACHED_FEED_PAGE_COUNT)
        : undefined,
    );
    return feed.refresh();
  }

  return { ...feed, refresh };
}

export function useUserPosts(userId: string, isEnabled: boolean): PagedList<PostCard> {
  const { api, social } = useAccountServices();
  return usePagedQuery({
    queryKey: socialKeys.userPosts(userId),
    loadPage: (request) =>
      loadPostPage(social.engagement, () => getUserPosts(api, userId, request)),
    isEnabled,
  });
}

function findCachedCard(queryClient: QueryClient, driveId: string): PostCard | undefined {
  return queryClient
    .getQueriesData<PagedData<PostCard>>({ queryKey: socialKeys.postLists })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find((card) => card.id === driveId);
}

/** Also keeps the post's likes and comments live while the caller is mounted. */
export function usePost(driveId: string): RemotePost {
  const { api, social } = useAccountServices();
  const queryClient = useQueryClient();
  const { data: post, ...state } = useRemoteQuery({
    queryKey: socialKeys.post(driveId),
    staleTime: 0,
    async queryFn({ signal }) {
      const sequence = social.engagement.createSequence();
      const loadedPost = await getPost(api, driveId, signal);
      social.engagement.recordPosts([loadedPost], sequence);
      return loadedPost;
    },
  });
  useEffect(() => social.liveUpdates.watchPost(driveId), [social, driveId]);

  const isUnavailable = state.status === 'unavailable';
  useEffect(() => {
    if (!isUnavailable) return;
    removeCachedItems<PostCard>(queryClient, socialKeys.postLists, ({ id }) => id === driveId);
  }, [queryClient, driveId, isUnavailable]);

  if (isUnavailable) return { ...state, post: undefined, card: undefined };
  return { ...state, post, card: post ?? findCachedCard(queryClient, driveId) };
}
