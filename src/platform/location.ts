import type { LocationFix } from '../analysis/samples';
import type { Unsubscribe } from './subscription';

export interface LocationAccess {
  permission: 'undetermined' | 'denied' | 'approximate' | 'precise';
  /** False when only the system settings can change `permission`. */
  canAskAgain: boolean;
  hasBackgroundPermission: boolean;
  areServicesEnabled: boolean;
}

export interface RecordingNotification {
  title: string;
  body: string;
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<LocationAccess>;
  requestBackgroundPermission(): Promise<LocationAccess>;
  /** Starts the background task, whose batches go to the handler that the entry point defined. */
  startUpdates(notification: RecordingNotification): Promise<void>;
  stopUpdates(): Promise<void>;
  /** Foreground fixes, for showing GPS readiness. They are never recorded. */
  watchPosition(listener: (fix: LocationFix) => void): Unsubscribe;
}
