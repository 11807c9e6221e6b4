import type { ExpoConfig } from 'expo/config';

export interface AppConfigOptions {
  apiUrl?: string;
  /** Relative to the Expo project that uses the config. */
  assetsDirectory: string;
  applicationId: string;
}

const OBSIDIAN = '#050505';
const ORANGE = '#FF7A33';

const BACKGROUND_LOCATION_PURPOSE =
  'Legato keeps recording a drive you started while the screen is off, and picks it up again if the app is closed. It never records at any other time.';

const ANDROID_PERMISSIONS = [
  // expo-task-manager schedules persisted jobs; without this the first fix crashes the process.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  // Without it, Android 12 and later deliver motion at about 5 Hz.
  'android.permission.HIGH_SAMPLING_RATE_SENSORS',
  // Shows the notification of the recording's foreground service.
  'android.permission.POST_NOTIFICATIONS',
];

/** Added by the project template or by a library's manifest, and never used. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

function createPlugins(assetsDirectory: string): ExpoConfig['plugins'] {
  const motionPurpose =
    'Legato uses the motion sensors during a drive to score how smoothly you brake, accelerate and corner.';
  const photosPurpose = 'Legato uses a photo you choose for your car, profile or share card.';
  return [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Legato uses your location to draw the route and score the drives you record.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_PURPOSE,
        locationAlwaysPermission: BACKGROUND_LOCATION_PURPOSE,
        motionUsagePermission: motionPurpose,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-sensors', { motionPermission: motionPurpose }],
    [
      'expo-image-picker',
      { photosPermission: photosPurpose, cameraPermission: false, microphonePermission: false },
    ],
    [
      'expo-media-library',
      {
        photosPermission: photosPurpose,
        savePhotosPermission: 'Legato saves the share cards you make to your photos.',
        granularPermissions: [],
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
    [
      'expo-splash-screen',
      { image: `${assetsDirectory}/splash-icon.png`, imageWidth: 120, backgroundColor: OBSIDIAN },
    ],
  ];
}

export function createAppConfig(options: AppConfigOptions): ExpoConfig {
  const { apiUrl, assetsDirectory, applicationId } = options;
  return {
    name: 'Legato',
    slug: 'legato',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetsDirectory}/icon.png`,
    ios: { bundleIdentifier: applicationId, config: { usesNonExemptEncryption: false } },
    android: {
      package: applicationId,
      // A restored backup would bring back the location task's registration without its drive.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        backgroundColor: ORANGE,
      },
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: createPlugins(assetsDirectory),
    extra: { apiUrl },
  };
}

export default createAppConfig({
  apiUrl: process.env.LEGATO_API_URL?.replace(/\/+$/, ''),
  assetsDirectory: './assets',
  applicationId: 'app.legato',
});
