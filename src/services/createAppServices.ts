import { type Database, getDatabase } from '../db/database';
import type { DeviceServices } from '../platform/deviceServices';
import { createSessionService, type SessionService } from './session/sessionService';

export interface AppServices {
  device: DeviceServices;
  database: Database;
  session: SessionService;
  dispose(): Promise<void>;
}

/** Builds what exists with or without an account, and starts restoring the stored session. */
export function createAppServices(device: DeviceServices): AppServices {
  const session = createSessionService(device);
  void session.restore();
  return { device, database: getDatabase(device.sql), session, dispose: session.dispose };
}
