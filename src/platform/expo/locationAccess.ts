import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';

import type { LocationAccess } from '../location';

const FIRST_ANDROID_API_LEVEL_WITH_NOTIFICATION_PERMISSION = 33;

export async function getAccess(): Promise<LocationAccess> {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    permission: toPermission(foreground),
    canAskAgain: foreground.canAskAgain,
    hasBackgroundPermission: background.granted,
    areServicesEnabled,
  };
}

export async function requestForegroundPermission(): Promise<LocationAccess> {
  const response = await Location.requestForegroundPermissionsAsync();
  if (toPermission(response) === 'precise') await requestNotificationPermission();
  return getAccess();
}

export async function requestBackgroundPermission(): Promise<LocationAccess> {
  await Location.requestBackgroundPermissionsAsync();
  return getAccess();
}

/** `granted` is also true for approximate location, whose fixes are too inaccurate to keep. */
function toPermission(response: Location.LocationPermissionResponse): LocationAccess['permission'] {
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!response.granted) return 'denied';
  const isPrecise = response.android?.accuracy === 'fine' || response.ios?.accuracy === 'full';
  return isPrecise ? 'precise' : 'approximate';
}

/** A refusal only hides the notification of the foreground service; recording still works. */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS !== 'android') return;
  if (Platform.Version < FIRST_ANDROID_API_LEVEL_WITH_NOTIFICATION_PERMISSION) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
}
