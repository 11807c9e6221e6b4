import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { createRoadFromDrive, type NewRoad } from '../../services/roads/createRoadFromDrive';
import {
  type DriveRoad,
  getRoadWithRuns,
  listDriveRoads,
  listRoadsWithRuns,
  type RoadWithRuns,
} from '../../services/roads/roadQueries';
import { useLocalQuery } from '../useLocalQuery';
import { useAccountServices } from '../useServices';

/** A pulled run is hidden until its drive arrives, so lists of runs also depend on `drives`. */
const ROAD_TOPICS = ['roads', 'drives', 'uploads'] as const;

export function useRoads(): UseQueryResult<RoadWithRuns[]> {
  const account = useAccountServices();
  return useLocalQuery({
    key: ['roads'],
    topics: ROAD_TOPICS,
    read: () => listRoadsWithRuns(account),
  });
}

/** `data` is null when the road does not exist, for example after another phone deleted it. */
export function useRoad(roadId: string): UseQueryResult<RoadWithRuns | null> {
  const account = useAccountServices();
  return useLocalQuery({
    key: ['road', roadId],
    topics: ROAD_TOPICS,
    read: () => getRoadWithRuns(account, roadId),
  });
}

export function useDriveRoads(driveId: string): UseQueryResult<DriveRoad[]> {
  const account = useAccountServices();
  return useLocalQuery({
    key: ['driveRoads', driveId],
    topics: ROAD_TOPICS,
    read: () => listDriveRoads(account, driveId),
  });
}

export function usePendingDriveCount(roadId: string): number {
  const { roadMatcher } = useAccountServices();
  const query = useLocalQuery({
    key: ['pendingDriveCount', roadId],
    topics: ['roads'],
    read: () => roadMatcher.countPendingDrives(roadId),
  });
  return query.data ?? 0;
}

export function useCreateRoad(): UseMutationResult<void, Error, NewRoad> {
  const account = useAccountServices();
  return useMutation({
    // Serial, so that a double tap finds the road that the first tap created.
    scope: { id: 'createRoad' },
    mutationFn: (road) => createRoadFromDrive(account, road),
  });
}

export function useRenameRoad(roadId: string): UseMutationResult<void, Error, string> {
  const { roads } = useAccountServices();
  return useMutation({ mutationFn: (name) => roads.renameRoad(roadId, name) });
}

export function useDeleteRoad(): UseMutationResult<void, Error, string> {
  const { roads } = useAccountServices();
  return useMutation({ mutationFn: (roadId) => roads.deleteRoad(roadId) });
}
