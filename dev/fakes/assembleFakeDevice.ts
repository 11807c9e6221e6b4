import type { DeviceServices } from '../../src/platform/deviceServices';
import type { NetworkTransport } from '../../src/platform/transport';
import { getSampleCollector } from '../../src/services/recording/SampleCollector';
import type { FakeBilling } from './FakeBilling';
import type { FakeClock } from './FakeClock';
import type { FakeDisk } from './FakeDisk';
import { FakeLocationService, type FakeLocationState } from './FakeLocationService';
import { FakeMotionService } from './FakeMotionService';
import { FakeNetwork } from './FakeNetwork';
import type { FakePhotoService } from './FakePhotoService';
import {
  FakeHapticService,
  FakeLifecycle,
  FakeLinkService,
  type FakeSharingService,
} from './fakeSystem';
import type { InMemoryFileStorage } from './InMemoryFileStorage';
import type { InMemorySqlConnection } from './InMemorySqlConnection';
import { InMemoryStorage } from './InMemoryStorage';

/** The parts that differ between Node and the browser. */
interface HostParts extends Pick<DeviceServices, 'apiUrl' | 'locale' | 'crypto' | 'Map'> {
  disk: FakeDisk;
  clock: FakeClock;
  sql: InMemorySqlConnection;
  files: InMemoryFileStorage;
  photos: FakePhotoService;
  sharing: FakeSharingService;
  billing: FakeBilling;
}

/** `DeviceServices` with the controls of each fake. */
export interface FakeDevice extends HostParts {
  location: FakeLocationService;
  motion: FakeMotionService;
  secureStorage: InMemoryStorage;
  keyValueStorage: InMemoryStorage;
  links: FakeLinkService;
  haptics: FakeHapticService;
  network: FakeNetwork;
  transport: NetworkTransport;
  lifecycle: FakeLifecycle;
}

export function assembleFakeDevice(
  parts: HostParts,
  realTransport: NetworkTransport,
  locationState: FakeLocationState,
): FakeDevice {
  const network = new FakeNetwork(realTransport);
  const device: FakeDevice = {
    ...parts,
    location: new FakeLocationService(locationState, parts.clock, (fixes) =>
      getSampleCollector(device).handleLocationBatch(fixes),
    ),
    motion: new FakeMotionService(),
    secureStorage: new InMemoryStorage(parts.disk.secureItems),
    keyValueStorage: new InMemoryStorage(parts.disk.keyValueItems),
    links: new FakeLinkService(),
    haptics: new FakeHapticService(),
    network,
    transport: network.transport,
    lifecycle: new FakeLifecycle(),
  };
  return device satisfies DeviceServices;
}
