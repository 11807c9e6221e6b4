import { useSyncExternalStore } from 'react';

import { useDevice } from './useDevice';

export function useIsForeground(): boolean {
  const { lifecycle } = useDevice();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
}
