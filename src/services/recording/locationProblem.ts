import type { LocationAccess, LocationService } from '../../platform/location';

export type LocationProblem = 'servicesOff' | 'undetermined' | 'denied' | 'approximate';

/** Background permission is not required: a recording started in the foreground works without. */
export function findLocationProblem(access: LocationAccess): LocationProblem | null {
  // First, because iOS reports every permission as denied while location services are off.
  if (!access.areServicesEnabled) return 'servicesOff';
  return access.permission === 'precise' ? null : access.permission;
}

/** Shows the system's dialog if it can still grant precise location. */
export async function requestPreciseLocation(location: LocationService): Promise<LocationAccess> {
  const access = await location.getAccess();
  const isDialogUseful =
    access.areServicesEnabled && access.permission !== 'precise' && access.canAskAgain;
  return isDialogUseful ? location.requestForegroundPermission() : access;
}
