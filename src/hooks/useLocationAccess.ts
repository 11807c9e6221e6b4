import { useCallback, useEffect, useRef, useState } from 'react';

import type { LocationAccess } from '../platform/location';
import {
  findLocationProblem,
  requestPreciseLocation,
  type LocationProblem,
} from '../services/recording/locationProblem';
import { useDevice } from './useDevice';

export interface LocationAccessControls {
  /** Null until the first check returns. */
  access: LocationAccess | null;
  /** What prevents recording; null when nothing does, or before the first check. */
  problem: LocationProblem | null;
  /** Reads the access again. A return to the foreground does this by itself. */
  refreshAccess(): Promise<void>;
  /** Asks for precise location if the system still can, and resolves to the remaining problem. */
  requestAccess(): Promise<LocationProblem | null>;
  /** Asks for "Always". Recording never depends on the answer. Explain it to the user first. */
  requestBackgroundAccess(): Promise<void>;
  /** Opens the settings page that fixes `problem`. */
  openSettings(): Promise<void>;
}

export function useLocationAccess(): LocationAccessControls {
  const { location, lifecycle, links } = useDevice();
  const [access, setAccess] = useState<LocationAccess | null>(null);
  const pendingRequestRef = useRef<Promise<LocationAccess>>(null);
  const problem = access && findLocationProblem(access);

  const refreshAccess = useCallback(() => location.getAccess().then(setAccess), [location]);

  useEffect(() => {
    void refreshAccess();
    return lifecycle.subscribe((isForeground) => {
      if (isForeground) void refreshAccess();
    });
  }, [lifecycle, refreshAccess]);

  return {
    access,
    problem,
    refreshAccess,
    async requestAccess() {
      // A double tap must not open a second system dialog.
      pendingRequestRef.current ??= requestPreciseLocation(location).finally(() => {
        pendingRequestRef.current = null;
      });
      const newAccess = await pendingRequestRef.current;
      setAccess(newAccess);
      return findLocationProblem(newAccess);
    },
    requestBackgroundAccess: () => location.requestBackgroundPermission().then(setAccess),
    openSettings: () =>
      problem === 'servicesOff' ? links.openLocationSettings() : links.openAppSettings(),
  };
}
