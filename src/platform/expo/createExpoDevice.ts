import type { DeviceServices } from '../deviceServices';
import { expoCrypto } from './crypto';
import { expoFiles } from './files';
import { expoClock, getDeviceLocale } from './locale';
import { expoLocation } from './location';
import { NativeMap } from './map/NativeMap';
import { expoMotion } from './motion';
import { createExpoNetwork, createExpoTransport } from './network';
import { expoPhotos } from './photos';
import { createExpoSqlConnection } from './sql';
import { expoKeyValueStorage, expoSecureStorage } from './storage';
import { createExpoSharing, expoHaptics, expoLifecycle, expoLinks } from './system';

/** Opens no file and starts no sensor, because a headless launch also runs it. */
export function createExpoDevice({
  apiUrl,
  billing,
}: Pick<DeviceServices, 'apiUrl' | 'billing'>): DeviceServices {
  return {
    apiUrl,
    billing,
    locale: getDeviceLocale(),
    clock: expoClock,
    crypto: expoCrypto,
    location: expoLocation,
    motion: expoMotion,
    sql: createExpoSqlConnection(),
    secureStorage: expoSecureStorage,
    keyValueStorage: expoKeyValueStorage,
    files: expoFiles,
    photos: expoPhotos,
    sharing: createExpoSharing(),
    links: expoLinks,
    haptics: expoHaptics,
    network: createExpoNetwork(),
    transport: createExpoTransport(),
    lifecycle: expoLifecycle,
    Map: NativeMap,
  };
}
