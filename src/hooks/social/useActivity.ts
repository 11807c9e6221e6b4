import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { getActivity, hasUnreadActivity, markActivityRead } from '../../api/activity';
import type { FollowRequest } from '../../api/socialTypes';
import {
  findLatestTimestamp,
  groupActivities,
  type GroupedActivity,
} from '../../services/social/activityGroups';
import { useDevice } from '../useDevice';
import { useApi } from '../useServices';
import { socialKeys } from './socialKeys';
import { useFollowRequests } from './useFollows';
import { type PagedList, usePagedQuery } from './usePagedQuery';
import { combineRefreshes, useRemoteQuery } from './useRemoteQuery';

interface ActivityLists {
  activity: Omit<PagedList<GroupedActivity>, 'firstPage'>;
  requests: PagedList<FollowRequest>;
}

export function useHasUnreadActivity(): boolean {
  const api = useApi();
  const { data } = useRemoteQuery({
    queryKey: socialKeys.hasUnreadActivity,
    queryFn: ({ signal }) => hasUnreadActivity(api, signal),
    // A follow request has no socket event, so each visit to the feed asks again.
    staleTime: 0,
  });
  return data ?? false;
}

function useMarkActivityRead(readUntil: string | undefined): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const { mutate } = useMutation({
    mutationFn: (timestamp: string) => markActivityRead(api, timestamp),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: socialKeys.hasUnreadActivity }),
  });
  useEffect(() => {
    if (isFocused && readUntil) mutate(readUntil);
  }, [isFocused, readUntil, mutate]);
}

/** Marks what it returns as read while its screen is focused. */
export function useActivity(): ActivityLists {
  const api = useApi();
  const { clock } = useDevice();
  const requests = useFollowRequests();
  const { items, ...activity } = usePagedQuery({
    queryKey: socialKeys.activity,
    loadPage: (request) => getActivity(api, request),
    // A cached copy would show items as unread on the next visit too.
    gcTime: 0,
    staleTime: 0,
  });

  const [unreadSince, setUnreadSince] = useState<string | null>(null);
  const oldestUnread = items.filter(({ isUnread }) => isUnread).at(-1);
  if (oldestUnread && unreadSince === null) setUnreadSince(oldestUnread.createdAt);

  const isLoaded = activity.status === 'ready' && requests.status === 'ready';
  const newestTimestamps = [items.at(0)?.createdAt, requests.items.at(0)?.createdAt];
  useMarkActivityRead(isLoaded ? findLatestTimestamp(newestTimestamps) : undefined);

  return {
    requests,
    activity: {
      ...activity,
      ...combineRefreshes(activity, requests),
      items: useMemo(() => groupActivities(items, unreadSince, clock), [items, unreadSince, clock]),
    },
  };
}
