import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Track } from '../analysis/types';
import type {
  Drive,
  DriveCursor,
  DriveFields,
  DriveListItem,
  DriveMeasurements,
  DriveTotals,
  Moment,
  TimeRange,
} from '../models/drive';
import { DRIVE_PAGE_SIZE } from '../services/drives/driveService';
import { isDriveLocked } from '../services/entitlements/entitlements';
import { useEntitlements } from './useEntitlements';
import { getLocalQueryOptions, useLocalQuery } from './useLocalQuery';
import { useAccountServices } from './useServices';

/** A decoded track takes about 1 MB per hour, so it is not cached for long. */
const TRACK_CACHE_TIME_MS = 30_000;

export type WithLock<Item> = Item & { isLocked: boolean };

/** The history, newest first, as one flat list. */
export function useDriveList(): UseInfiniteQueryResult<WithLock<DriveListItem>[]> {
  const { drives } = useAccountServices();
  const entitlements = useEntitlements();
  const select = useCallback(
    ({ pages }: InfiniteData<DriveListItem[]>) =>
      pages
        .flat()
        .map((drive, index) => ({ ...drive, isLocked: isDriveLocked(entitlements, index) })),
    [entitlements],
  );

  return useInfiniteQuery({
    ...getLocalQueryOptions(['drives'], ['drives', 'uploads']),
    queryFn: ({ pageParam }) => drives.listDrives({ after: pageParam, limit: DRIVE_PAGE_SIZE }),
    initialPageParam: null as DriveCursor | null,
    getNextPageParam(page) {
      if (page.length < DRIVE_PAGE_SIZE) return null;
      const { startedAt, id } = page[page.length - 1];
      return { startedAt, id };
    },
    select,
  });
}

/** `data` is null when the drive does not exist, for example after another phone deleted it. */
export function useDrive(id: string): UseQueryResult<WithLock<Drive> | null> {
  const { drives } = useAccountServices();
  const { driveHistoryLimit } = useEntitlements();
  return useLocalQuery({
    key: ['drive', id, driveHistoryLimit],
    topics: ['drives', 'uploads'],
    async read() {
      const drive = await drives.getDrive(id);
      if (!drive) return null;
      const isLocked =
        driveHistoryLimit !== null && !(await drives.isAmongNewest(id, driveHistoryLimit));
      return { ...drive, isLocked };
    },
  });
}

export function useMoments(driveId: string): UseQueryResult<Moment[]> {
  const { drives } = useAccountServices();
  return useLocalQuery({
    key: ['moments', driveId],
    topics: ['drives'],
    read: () => drives.listMoments(driveId),
  });
}

/** Downloads the track of a drive from another phone, so it can fail with an ApiError. */
export function useTrack(
  driveId: string,
  { enabled = true }: { enabled?: boolean } = {},
): UseQueryResult<Track> {
  const { tracks } = useAccountServices();
  return useQuery({
    queryKey: ['track', driveId],
    queryFn: ({ signal }) => tracks.loadTrack(driveId, signal),
    enabled,
    staleTime: Infinity,
    gcTime: TRACK_CACHE_TIME_MS,
    structuralSharing: false,
  });
}

/** Locked drives count. Without a range, the totals are all-time. */
export function useDriveTotals(range?: TimeRange): UseQueryResult<DriveTotals> {
  const { drives } = useAccountServices();
  return useLocalQuery({
    key: ['driveTotals', range],
    topics: ['drives'],
    read: () => drives.getTotals(range),
  });
}

/** One small row per drive, oldest first. */
export function useDriveStatistics(range?: TimeRange): UseQueryResult<DriveMeasurements[]> {
  const { drives } = useAccountServices();
  return useLocalQuery({
    key: ['driveStatistics', range],
    topics: ['drives'],
    read: () => drives.listDriveStatistics(range),
  });
}

type DriveUpdate = { id: string; changes: Partial<DriveFields> };

export function useUpdateDrive(): UseMutationResult<void, Error, DriveUpdate> {
  const { drives } = useAccountServices();
  return useMutation({ mutationFn: ({ id, changes }) => drives.updateDrive(id, changes) });
}

export function useDeleteDrive(): UseMutationResult<void, Error, string> {
  const { drives } = useAccountServices();
  return useMutation({ mutationFn: (id) => drives.deleteDrive(id) });
}
