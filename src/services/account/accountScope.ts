import { type AccountEvent, createAuthenticatedClient } from '../../api/authenticatedClient';
import type { ApiClient } from '../../api/client';
import { createRequestSender } from '../../api/requestSender';
import { type Database, getDatabase } from '../../db/database';
import type { DeviceServices } from '../../platform/deviceServices';
import type { KeyValueStorage } from '../../platform/storage';
import type { Unsubscribe } from '../../platform/subscription';
import { createTokenStore } from '../session/tokenStore';
import {
  type AccountDirectories,
  createAccountStorage,
  getAccountDirectories,
} from './accountStorage';

/** What every service of the signed-in account is built from. */
export interface AccountScope extends AccountDirectories {
  accountId: string;
  device: DeviceServices;
  database: Database;
  api: ApiClient;
  /** Visible to this account only, and wiped with it. */
  storage: KeyValueStorage;
  /** Aborts when the scope is disposed. */
  signal: AbortSignal;
  /** The cleanup runs on sign-out, expiry, account deletion and app disposal. */
  addCleanup(cleanup: () => void | Promise<void>): void;
  /** An expired session signs out only after the promise of each such function resolves. */
  deferExpiry(waitUntilIdle: () => Promise<void>): void;
  waitUntilIdle(): Promise<void>;
  subscribeToAccountEvents(listener: (event: AccountEvent) => void): Unsubscribe;
  /** Aborts requests in flight and awaits every cleanup. */
  dispose(): Promise<void>;
}

export function createAccountScope(device: DeviceServices, accountId: string): AccountScope {
  const controller = new AbortController();
  const { signal } = controller;
  const cleanups: (() => void | Promise<void>)[] = [];
  const expiryConditions: (() => Promise<void>)[] = [];
  const eventListeners = new Set<(event: AccountEvent) => void>();

  return {
    ...getAccountDirectories(accountId),
    accountId,
    device,
    signal,
    database: getDatabase(device.sql),
    storage: createAccountStorage(device.keyValueStorage, accountId, signal),
    api: createAuthenticatedClient({
      sendRequest: createRequestSender(device),
      tokenStore: createTokenStore(device.secureStorage, accountId),
      signal,
      onAccountEvent: (event) => eventListeners.forEach((listener) => listener(event)),
    }),
    addCleanup: (cleanup) => cleanups.push(cleanup),
    deferExpiry: (waitUntilIdle) => expiryConditions.push(waitUntilIdle),

    async waitUntilIdle() {
      await Promise.all(expiryConditions.map((waitUntilIdle) => waitUntilIdle()));
    },

    subscribeToAccountEvents(listener) {
      eventListeners.add(listener);
      return () => eventListeners.delete(listener);
    },

    async dispose() {
      controller.abort();
      eventListeners.clear();
      // One failing cleanup must neither skip the others nor prevent a sign-out or wipe.
      await Promise.allSettled(cleanups.splice(0).map(async (cleanup) => cleanup()));
    },
  };
}
