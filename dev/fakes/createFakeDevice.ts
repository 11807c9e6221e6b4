import { createHash, randomUUID } from 'node:crypto';

// The Jest presets of the phone platforms resolve `axios` to a build that has no Node adapter.
import nodeAxios from 'axios/dist/node/axios.cjs';
import { NodeWebSocket } from 'engine.io-client';
import initSqlJs from 'sql.js';

import type { MapComponent } from '../../src/platform/map';
import type { CryptoService, DeviceLocale } from '../../src/platform/system';
import { assembleFakeDevice, type FakeDevice } from './assembleFakeDevice';
import { FakeBilling } from './FakeBilling';
import { FakeClock } from './FakeClock';
import { createFakeDisk } from './FakeDisk';
import { GRANTED_LOCATION_STATE, type FakeLocationState } from './FakeLocationService';
import { FakePhotoService } from './FakePhotoService';
import { FakeSharingService } from './fakeSystem';
import { InMemoryFileStorage } from './InMemoryFileStorage';
import { InMemorySqlConnection } from './InMemorySqlConnection';

export type { FakeDevice };

export interface FakeDeviceOptions {
  /** Without it the device starts offline. */
  apiUrl?: string;
  /** Freezes the clock at this time. Without it the clock follows `Date.now()`. */
  timeMs?: number;
  timeZone?: string;
  locale?: DeviceLocale;
  location?: Partial<FakeLocationState>;
  /** The contents of an existing SQLite file. */
  databaseBytes?: Uint8Array;
  Map?: MapComponent;
}

type PersistentParts = Pick<FakeDevice, 'apiUrl' | 'locale' | 'Map' | 'disk' | 'clock' | 'billing'>;

const nodeCrypto: CryptoService = {
  createUuid: () => randomUUID(),
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
};

/** Creates a freshly installed phone for Node and Jest. */
export async function createFakeDevice(options: FakeDeviceOptions = {}): Promise<FakeDevice> {
  const parts: PersistentParts = {
    apiUrl: options.apiUrl ?? 'http://api.invalid',
    locale: options.locale ?? { languageTag: 'en-GB', regionCode: 'DE' },
    Map: options.Map ?? (() => null),
    disk: createFakeDisk(),
    clock: new FakeClock(options.timeZone ?? 'UTC', options.timeMs),
    billing: new FakeBilling(),
  };
  const locationState = { ...GRANTED_LOCATION_STATE, ...options.location };
  const device = await launchDevice(parts, locationState, options.databaseBytes);
  device.network.setOnline(options.apiUrl !== undefined);
  return device;
}

/**
 * Kills the app on `device` and returns the same phone in a new process. Committed data, the
 * permissions and the location task's registration survive; the old device does no more I/O.
 */
export async function relaunchFakeDevice(device: FakeDevice): Promise<FakeDevice> {
  const { apiUrl, locale, Map, disk, clock, billing } = device;
  const wasOnline = device.network.isOnline();
  const databaseBytes = device.sql.terminate();
  device.network.setOnline(false);
  device.motion.dropSubscriptions();

  const parts = { apiUrl, locale, Map, disk, clock, billing };
  const relaunchedDevice = await launchDevice(parts, device.location.getState(), databaseBytes);
  relaunchedDevice.network.setOnline(wasOnline);
  return relaunchedDevice;
}

async function launchDevice(
  parts: PersistentParts,
  locationState: FakeLocationState,
  databaseBytes?: Uint8Array,
): Promise<FakeDevice> {
  const { Database } = await initSqlJs();
  const files = new InMemoryFileStorage(parts.disk);
  return assembleFakeDevice(
    {
      ...parts,
      crypto: nodeCrypto,
      sql: new InMemorySqlConnection(new Database(databaseBytes), parts.disk),
      files,
      photos: new FakePhotoService(files),
      sharing: new FakeSharingService(),
    },
    { httpAdapter: nodeAxios.getAdapter('http'), SocketTransport: NodeWebSocket },
    locationState,
  );
}
