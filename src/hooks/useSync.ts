import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { SyncStatus } from '../services/sync/syncService';
import { useAccountServices } from './useServices';

export function useSyncStatus(): SyncStatus {
  return useStore(useAccountServices().sync.store);
}

/** For pull to refresh. The promise resolves when the pass ends and never rejects. */
export function useSynchronize(): () => Promise<void> {
  return useAccountServices().sync.synchronize;
}

/** Returns a function that sends the pending and refused changes of a drive, car or road now. */
export function useRetryUpload(): (entityId: string) => void {
  const { sync } = useAccountServices();
  return useMutation({ mutationFn: (entityId: string) => sync.retryItem(entityId) }).mutate;
}
