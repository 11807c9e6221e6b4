import { useFocusEffect } from '@react-navigation/native';
import {
  hashKey,
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { hasErrorCode } from '../../api/apiError';
import { useIsOnline } from '../useIsOnline';

/** `unavailable` is a 404: deleted, or no longer visible to this user. It outranks cached data. */
export type RemoteStatus = 'loading' | 'offline' | 'error' | 'unavailable' | 'ready';

export interface RemoteState {
  status: RemoteStatus;
  /** True only during `refresh`, so that background refetches show no spinner. */
  isRefreshing: boolean;
  /** Restarts a request in flight. Resolves to whether the new one succeeded. */
  refresh(): Promise<boolean>;
}

export interface RemoteValue<Data> extends RemoteState {
  data: Data | undefined;
}

interface ObservedQuery extends Pick<UseQueryResult, 'data' | 'error' | 'isFetching'> {
  refetch(): Promise<{ isError: boolean }>;
}

function getRemoteStatus(query: ObservedQuery, isOnline: boolean): RemoteStatus {
  if (hasErrorCode(query.error, 'not_found')) return 'unavailable';
  if (query.data !== undefined) return 'ready';
  if (!isOnline) return 'offline';
  return query.error && !query.isFetching ? 'error' : 'loading';
}

/** Derives what a screen shows from a query, and refetches stale data when the screen is focused. */
export function useRemoteState(queryKey: QueryKey, query: ObservedQuery): RemoteState {
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const queryHash = hashKey(queryKey);

  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { stale: true, predicate: (candidate) => candidate.queryHash === queryHash },
        { cancelRefetch: false },
      );
    }, [queryClient, queryHash]),
  );

  async function refresh(): Promise<boolean> {
    if (!isOnline) return false;
    setIsRefreshing(true);
    // `refetch` alone would join a first load that is still in flight.
    await queryClient.cancelQueries({ queryKey, exact: true });
    const { isError } = await query.refetch();
    setIsRefreshing(false);
    return !isError;
  }

  return {
    status: getRemoteStatus(query, isOnline),
    isRefreshing: isRefreshing && isOnline,
    refresh,
  };
}

export function useRemoteQuery<Data>(options: UseQueryOptions<Data>): RemoteValue<Data> {
  const query = useQuery(options);
  const state = useRemoteState(options.queryKey, query);
  return { ...state, data: state.status === 'ready' ? query.data : undefined };
}

/** The state of `primary`, whose `refresh` also refreshes `secondary`. */
export function combineRefreshes(primary: RemoteState, secondary: RemoteState): RemoteState {
  return {
    status: primary.status,
    isRefreshing: primary.isRefreshing || secondary.isRefreshing,
    refresh: async () =>
      (await Promise.all([primary.refresh(), secondary.refresh()])).every(Boolean),
  };
}
