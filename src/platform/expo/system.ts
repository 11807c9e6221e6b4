import * as Haptics from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';

import type {
  HapticKind,
  HapticService,
  LifecycleService,
  LinkService,
  SharingService,
} from '../system';

export const expoLifecycle: LifecycleService = {
  // iOS is `inactive` behind its own dialogs, where the app still runs as usual.
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    let wasForeground = expoLifecycle.isForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};

export function createExpoSharing(): SharingService {
  let openSheet: Promise<void> | null = null;
  return {
    shareFile(uri, mimeType) {
      // Android rejects a second call while its share sheet is open.
      openSheet ??= shareAsync(uri, { mimeType }).finally(() => (openSheet = null));
      return openSheet;
    },
  };
}

export const expoLinks: LinkService = {
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  openDirections({ lat, lon }) {
    const destination = `${lat.toFixed(6)},${lon.toFixed(6)}`;
    return Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${destination}&dirflg=d`
        : `geo:${destination}?q=${destination}`,
    );
  },
};

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  heavy: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const expoHaptics: HapticService = {
  // A phone that cannot vibrate is no reason to fail the action.
  playFeedback: (kind) => void HAPTIC_PLAYERS[kind]().catch(() => {}),
};
