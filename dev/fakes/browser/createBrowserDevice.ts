import axios from 'axios';
import { WebSocket } from 'engine.io-client';
import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import { expoCrypto } from '../../../src/platform/expo/crypto';
import { getDeviceLocale } from '../../../src/platform/expo/locale';
import { assembleFakeDevice, type FakeDevice } from '../assembleFakeDevice';
import { FakeBilling } from '../FakeBilling';
import { FakeClock } from '../FakeClock';
import type { FakeDisk } from '../FakeDisk';
import { GRANTED_LOCATION_STATE, type FakeLocationState } from '../FakeLocationService';
import { FakeMap } from '../map/FakeMap';
import { InMemorySqlConnection } from '../InMemorySqlConnection';
import { BrowserFileStorage } from './BrowserFileStorage';
import { BrowserPhotoService } from './BrowserPhotoService';
import { BrowserSharingService } from './BrowserSharingService';
import { PersistentMap } from './PersistentMap';

export interface BrowserDevice extends FakeDevice {
  /** Resolves when a reload would lose nothing that is committed. */
  saveSnapshot(): Promise<void>;
}

interface Snapshot {
  databaseBytes: Uint8Array;
  locationState: FakeLocationState;
  clockOffsetMs: number;
}

const SNAPSHOT_KEY = 'latest';
const SNAPSHOT_DELAY_MS = 200;
const FRESH_LOCATION_STATE: FakeLocationState = {
  ...GRANTED_LOCATION_STATE,
  permission: 'undetermined',
  hasBackgroundPermission: false,
};

/** Creates the preview's phone. Reloading the page is a kill and a relaunch. */
export async function createBrowserDevice(apiUrl: string): Promise<BrowserDevice> {
  const [{ Database }, snapshots, storedFiles, secureItems, keyValueItems] = await Promise.all([
    initSqlJs({ locateFile: () => Asset.fromModule(sqliteWasm).uri }),
    PersistentMap.load<Snapshot>('snapshots'),
    PersistentMap.load<Uint8Array>('files'),
    PersistentMap.load<string>('secure-items'),
    PersistentMap.load<string>('key-value-items'),
  ]);
  const snapshot = snapshots.get(SNAPSHOT_KEY);
  const disk: FakeDisk = { isFull: false, files: storedFiles, secureItems, keyValueItems };
  const files = new BrowserFileStorage(disk);
  const device = assembleFakeDevice(
    {
      apiUrl,
      disk,
      files,
      locale: getDeviceLocale(),
      crypto: expoCrypto,
      clock: new FakeClock(Intl.DateTimeFormat().resolvedOptions().timeZone),
      sql: new InMemorySqlConnection(new Database(snapshot?.databaseBytes), disk),
      photos: new BrowserPhotoService(files),
      sharing: new BrowserSharingService(files),
      billing: new FakeBilling(),
      Map: FakeMap,
    },
    { httpAdapter: axios.getAdapter('xhr'), SocketTransport: WebSocket },
    snapshot?.locationState ?? FRESH_LOCATION_STATE,
  );
  device.clock.offsetMs = snapshot?.clockOffsetMs ?? 0;

  const saveSnapshot = async () => {
    while (device.sql.isInTransaction) await new Promise((resolve) => setTimeout(resolve));
    snapshots.set(SNAPSHOT_KEY, {
      databaseBytes: device.sql.exportBytes(),
      locationState: device.location.getState(),
      clockOffsetMs: device.clock.offsetMs,
    });
    const maps = [snapshots, storedFiles, secureItems, keyValueItems];
    await Promise.all(maps.map((map) => map.waitForWrites()));
  };
  const scheduleSnapshot = throttleCalls(saveSnapshot, SNAPSHOT_DELAY_MS);
  device.sql.onWrite = scheduleSnapshot;
  device.location.state.subscribe(scheduleSnapshot);
  return Object.assign(device, { saveSnapshot });
}

function throttleCalls(action: () => void, delayMs: number): () => void {
  let isScheduled = false;
  return () => {
    if (isScheduled) return;
    isScheduled = true;
    setTimeout(() => {
      isScheduled = false;
      action();
    }, delayMs);
  };
}
