import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, PermissionsAndroid, Platform, type AppStateStatus } from 'react-native';

import { defineLocationTask, expoLocation } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const isIos = Platform.OS === 'ios';
const NOTIFICATION = { title: 'Recording', body: 'Open the app to stop.' };
const COORDS = {
  latitude: 47.5,
  longitude: 11.25,
  altitude: 400,
  altitudeAccuracy: 3,
  accuracy: 5,
  speed: 22,
  heading: 90,
};

function setPermission(status: 'granted' | 'denied' | 'undetermined', isPrecise = false) {
  const details = isIos
    ? { ios: { scope: 'whenInUse', accuracy: isPrecise ? 'full' : 'reduced' } }
    : { android: { accuracy: isPrecise ? 'fine' : 'coarse' } };
  const response = { status, granted: status === 'granted', canAskAgain: true, ...details };
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response as never);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(response as never);
}

async function runTask(body: object) {
  const handleBatch = jest.fn();
  defineLocationTask(handleBatch);
  await jest.mocked(defineTask).mock.lastCall![1](body as never);
  return handleBatch.mock.lastCall[0];
}

const deliverCoords = (coords: object) =>
  runTask({ data: { locations: [{ timestamp: 1000.4, coords: { ...COORDS, ...coords } }] } });

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

describe('the location task', () => {
  test('passes on fixes with whole-millisecond times', async () => {
    expect(await deliverCoords({})).toEqual([
      { t: 1000, lat: 47.5, lon: 11.25, altM: 400, accuracyM: 5, speedMs: 22, headingDeg: 90 },
    ]);
  });

  test('replaces the markers for a missing altitude, heading and accuracy with null', async () => {
    const missingValues = isIos
      ? { altitudeAccuracy: -1, heading: -1, accuracy: -1 }
      : { altitude: 0, heading: 0, accuracy: 0 };

    const [fix] = await deliverCoords(missingValues);

    expect(fix).toMatchObject({ altM: null, headingDeg: null, accuracyM: null });
  });

  test('treats a negative speed as missing', async () => {
    expect((await deliverCoords({ speed: -1 }))[0].speedMs).toBeNull();
  });

  test('keeps the zero speed of a stopped car', async () => {
    expect((await deliverCoords({ speed: 0 }))[0].speedMs).toBe(0);
  });

  test('passes on an error as an empty batch', async () => {
    expect(await runTask({ data: null, error: { code: 0, message: 'unknown' } })).toEqual([]);
  });
});

describe('access', () => {
  test.each([
    ['undetermined', false, 'undetermined'],
    ['denied', false, 'denied'],
    ['granted', false, 'approximate'],
    ['granted', true, 'precise'],
  ] as const)('status %s with precision %s is %s', async (status, isPrecise, permission) => {
    setPermission(status, isPrecise);

    expect(await expoLocation.getAccess()).toMatchObject({ permission });
  });

  test('asks for notifications on Android 13 only', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
    const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    setPermission('granted', true);

    await expoLocation.requestForegroundPermission();

    expect(request.mock.calls).toEqual(isIos ? [] : [['android.permission.POST_NOTIFICATIONS']]);
  });
});

describe('updates', () => {
  test('start at 1 Hz for navigation, unpaused and with a foreground service', async () => {
    await expoLocation.startUpdates(NOTIFICATION);

    expect(jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall?.[1]).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.AutomotiveNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: 'Recording' },
    });
  });

  test('start only once the app is active again after a system dialog', async () => {
    let changeState: (state: AppStateStatus) => void = () => {};
    jest.mocked(AppState.addEventListener).mockImplementationOnce((_, listener) => {
      changeState = listener;
      return { remove: jest.fn() };
    });
    AppState.currentState = 'background';

    const starting = expoLocation.startUpdates(NOTIFICATION);
    await Promise.resolve();
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
    changeState('active');
    await starting;

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with a registration of %s stop %i times', async (isRegistered, expectedCallCount) => {
    jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(isRegistered);

    await expoLocation.stopUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
  });
});

test('removes a position watch that is cancelled before it has started', async () => {
  const removal = new Promise<void>((remove) => {
    jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove });
  });

  expoLocation.watchPosition(jest.fn())();

  await expect(removal).resolves.toBeUndefined();
});
