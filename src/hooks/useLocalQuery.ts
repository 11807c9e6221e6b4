import {
  type Query,
  type QueryClient,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ChangeTopic } from '../db/database';

interface LocalQueryOptions<Data> {
  key: QueryKey;
  /** The database changes that make the result stale. */
  topics: readonly ChangeTopic[];
  read(): Promise<Data>;
  enabled?: boolean;
}

interface CommonOptions {
  queryKey: QueryKey;
  meta: { topics: readonly ChangeTopic[] };
  staleTime: number;
}

export function getLocalQueryOptions(key: QueryKey, topics: readonly ChangeTopic[]): CommonOptions {
  return { queryKey: ['local', ...key], meta: { topics }, staleTime: Infinity };
}

export function isLocalQuery({ queryKey }: Query): boolean {
  return queryKey[0] === 'local';
}

export function refetchChangedQueries(
  queryClient: QueryClient,
  changedTopics: ReadonlySet<ChangeTopic>,
): void {
  function predicate(query: Query): boolean {
    const topics = query.meta?.topics;
    return Array.isArray(topics) && topics.some((topic) => changedTopics.has(topic));
  }
  // Invalidation does not restart a query's first read, which may predate the change.
  void queryClient.cancelQueries({ predicate });
  void queryClient.invalidateQueries({ predicate });
}

/** Reads SQLite, and again after each commit that touches one of `topics`. */
export function useLocalQuery<Data>({
  key,
  topics,
  read,
  enabled,
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({ ...getLocalQueryOptions(key, topics), queryFn: read, enabled });
}
