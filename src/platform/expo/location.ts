import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import type { LocationFix } from '../../analysis/samples';
import type { LocationService } from '../location';
import {
  getAccess,
  requestBackgroundPermission,
  requestForegroundPermission,
} from './locationAccess';
import { toLocationFix } from './locationFix';

/** The system stores this name with the registration, so it must not change between releases. */
const TASK_NAME = 'legato-record-drive';

const SAMPLING_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...SAMPLING_OPTIONS,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // The native default is true, and nothing resumes the updates after a pause.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // Each batch costs an Android job, but a kill loses the unreported one: this leaves room for
  // the app's own commit interval within the 5 s that a kill may lose.
  deferredUpdatesInterval: 2000,
};

/** Call this at module scope of the entry point: an event for an undefined task unregisters it. */
export function defineLocationTask(handleBatch: (fixes: LocationFix[]) => Promise<void>): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) =>
    // iOS reports a lost signal as an error with no locations, and then keeps trying.
    handleBatch((data?.locations ?? []).map(toLocationFix)),
  );
}

export const expoLocation: LocationService = {
  getAccess,
  requestForegroundPermission,
  requestBackgroundPermission,

  async startUpdates({ title, body }) {
    await waitUntilActive();
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...TASK_OPTIONS,
      foregroundService: { notificationTitle: title, notificationBody: body },
    });
  },

  async stopUpdates() {
    // Stopping a task that is not registered rejects.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  watchPosition(listener) {
    const subscription = Location.watchPositionAsync(
      { ...SAMPLING_OPTIONS, mayShowUserSettingsDialog: false },
      (location) => listener(toLocationFix(location)),
      // A watch that cannot start yields no fixes, which the caller already shows as no signal.
    ).catch(() => null);
    return () => void subscription.then((started) => started?.remove());
  },
};

/** Android rejects a start while the activity is paused, as it is just after a system dialog. */
function waitUntilActive(): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}
