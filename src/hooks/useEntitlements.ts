import { useCallback, useSyncExternalStore } from 'react';

import { type Entitlements, getRemainingProTimeMs } from '../services/entitlements/entitlements';
import { useMe } from './useMe';
import { useAccountServices } from './useServices';

/** A longer delay overflows the 32 bits of a timer. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Re-renders when the tier changes and at the moment that Pro expires. */
export function useEntitlements(): Entitlements {
  const { device, profile } = useAccountServices();
  const me = useMe();

  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function checkExpiry(): void {
        clearTimeout(timer);
        notify();
        const remainingMs = getRemainingProTimeMs(me, device.clock.getTimeMs());
        if (remainingMs === 0) return;
        timer = setTimeout(checkExpiry, Math.min(remainingMs, MAX_TIMER_DELAY_MS));
      }
      checkExpiry();
      // Timers do not run in the background.
      const unsubscribe = device.lifecycle.subscribe(checkExpiry);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [device, me],
  );

  return useSyncExternalStore(subscribe, profile.getEntitlements);
}
