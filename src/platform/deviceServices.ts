import type { BillingService } from './billing';
import type { Clock } from './clock';
import type { FileStorage } from './files';
import type { LocationService } from './location';
import type { MapComponent } from './map';
import type { MotionService } from './motion';
import type { PhotoService } from './photos';
import type { SqlConnection } from './sql';
import type { KeyValueStorage, SecureStorage } from './storage';
import type {
  CryptoService,
  DeviceLocale,
  HapticService,
  LifecycleService,
  LinkService,
  NetworkService,
  SharingService,
} from './system';
import type { NetworkTransport } from './transport';

/** Everything that the app takes from the phone. An entry point creates it. */
export interface DeviceServices {
  /** The server's origin, with no trailing slash. */
  apiUrl: string;
  locale: DeviceLocale;
  clock: Clock;
  crypto: CryptoService;
  location: LocationService;
  motion: MotionService;
  sql: SqlConnection;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  files: FileStorage;
  photos: PhotoService;
  sharing: SharingService;
  links: LinkService;
  haptics: HapticService;
  network: NetworkService;
  transport: NetworkTransport;
  lifecycle: LifecycleService;
  /** Null in a build that has no store adapter. */
  billing: BillingService | null;
  Map: MapComponent;
}
