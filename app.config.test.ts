import { execFileSync } from 'node:child_process';

interface ManifestElement {
  $: Record<string, string>;
}

interface IntrospectedConfig {
  extra: { apiUrl: string };
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown> };
      android: {
        manifest: {
          manifest: {
            'uses-permission': ManifestElement[];
            application: (ManifestElement & { 'meta-data': ManifestElement[] })[];
          };
        };
      };
    };
  };
}

const config: IntrospectedConfig = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        LEGATO_API_URL: 'https://api.example.com/',
        GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key',
      },
    },
  ),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

function listPermissions({ isRemoved }: { isRemoved: boolean }): string[] {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

test('takes the API address from the environment, without a trailing slash', () => {
  expect(config.extra.apiUrl).toBe('https://api.example.com');
});

describe('Android', () => {
  test('declares the permissions that the app needs and no others', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the unused permissions that library manifests would merge in', () => {
    expect(listPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining([
        'ACTIVITY_RECOGNITION',
        'CAMERA',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'RECORD_AUDIO',
      ]),
    );
  });

  test('disables backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('takes the Maps key from the environment', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });
});

describe('iOS', () => {
  // expo-dev-client adds the local network entry, and removes it from release builds.
  const purposeKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  test('has the location background mode', () => {
    expect(infoPlist.UIBackgroundModes).toContain('location');
  });

  test('states a purpose for location, motion and photos only', () => {
    expect([...purposeKeys].sort()).toEqual([
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationAlwaysUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(purposeKeys)('replaces the default text of %s', (key) => {
    expect(infoPlist[key]).toMatch(/^Legato /);
  });
});
