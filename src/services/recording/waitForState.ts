import type { StoreApi } from 'zustand/vanilla';

/** Resolves when the store's state meets `condition`, or after `timeoutMs` if one is given. */
export function waitForState<State>(
  store: StoreApi<State>,
  condition: (state: State) => boolean,
  timeoutMs?: number,
): Promise<void> {
  if (condition(store.getState())) return Promise.resolve();
  return new Promise((resolve) => {
    const finishWaiting = () => {
      clearTimeout(timeout);
      unsubscribe();
      resolve();
    };
    const timeout = timeoutMs === undefined ? undefined : setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = store.subscribe((state) => {
      if (condition(state)) finishWaiting();
    });
  });
}
