import { Accelerometer, Gyroscope } from 'expo-sensors';
import { Platform } from 'react-native';

import type { MotionSample } from '../../analysis/samples';
import { expoMotion } from './motion';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
  return { Accelerometer: createSensor(), Gyroscope: createSensor() };
});

const BOOT_TIME_MS = 1_780_000_000_000;
const PLATFORM_SIGN = Platform.OS === 'ios' ? -1 : 1;
let samples: MotionSample[];
let unsubscribe: () => void;

function emitMeasurement(sensor: typeof Accelerometer, measurement: object, latencyMs = 0) {
  const event = { x: 0, y: 0, z: 0, timestamp: 100, ...measurement };
  jest.spyOn(Date, 'now').mockReturnValue(BOOT_TIME_MS + event.timestamp * 1000 + latencyMs);
  jest.mocked(sensor.addListener).mock.lastCall![0](event);
}

beforeEach(() => {
  jest.clearAllMocks();
  samples = [];
  unsubscribe = expoMotion.subscribe((sample) => samples.push(sample));
});

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('reports acceleration in m/s², with z positive when face up', () => {
  emitMeasurement(Accelerometer, {
    x: 0.1 * PLATFORM_SIGN,
    y: -0.2 * PLATFORM_SIGN,
    z: PLATFORM_SIGN,
  });

  expect(samples[0]).toMatchObject({
    accelX: expect.closeTo(0.98),
    accelY: expect.closeTo(-1.96),
    accelZ: expect.closeTo(9.81),
  });
});

test('converts seconds since boot to epoch milliseconds, without the delivery delay', () => {
  emitMeasurement(Accelerometer, { timestamp: 100 });
  emitMeasurement(Accelerometer, { timestamp: 100.05 }, 400);

  expect(samples.map(({ t }) => t - BOOT_TIME_MS)).toEqual([100_000, 100_050]);
});

test('corrects the clock offset after a delayed first sample', () => {
  emitMeasurement(Accelerometer, { timestamp: 100 }, 300);
  emitMeasurement(Accelerometer, { timestamp: 101 });

  expect(samples[1].t - BOOT_TIME_MS).toBe(101_000);
});

test('attaches the latest rotation rate with its sign unchanged', () => {
  emitMeasurement(Gyroscope, { x: 0.1, y: 0.2, z: -0.3 });
  emitMeasurement(Accelerometer, { timestamp: 100.02 });

  expect(samples[0]).toMatchObject({ gyroX: 0.1, gyroY: 0.2, gyroZ: -0.3 });
});

test('reports NaN rotation on a phone without a gyroscope', () => {
  emitMeasurement(Accelerometer, {});

  expect(samples[0]).toMatchObject({ gyroX: NaN, gyroY: NaN, gyroZ: NaN });
});

test('does not repeat a stale rotation rate', () => {
  emitMeasurement(Gyroscope, { x: 0.1 });
  emitMeasurement(Accelerometer, { timestamp: 102 });

  expect(samples[0].gyroX).toBeNaN();
});

test('asks for at least 20 Hz', () => {
  expect(jest.mocked(Accelerometer.setUpdateInterval).mock.lastCall?.[0]).toBeLessThanOrEqual(50);
});

test('removes both listeners, so that the next subscription restarts the sensors', () => {
  unsubscribe();

  for (const sensor of [Accelerometer, Gyroscope]) {
    expect(jest.mocked(sensor.addListener).mock.results[0].value.remove).toHaveBeenCalled();
  }
});
