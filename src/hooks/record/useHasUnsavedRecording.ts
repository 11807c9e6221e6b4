import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '../useServices';

/** True from Start until the drive is saved or discarded. False when nobody is signed in. */
export function useHasUnsavedRecording(): boolean {
  const store = useStore(useAppServices().session.store, ({ account }) => account?.recording.store);
  const subscribe = useCallback(
    (listener: () => void) => store?.subscribe(listener) ?? (() => {}),
    [store],
  );
  return useSyncExternalStore(subscribe, () => Boolean(store?.getState().recording));
}
