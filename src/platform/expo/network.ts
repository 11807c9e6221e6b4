import NetInfo from '@react-native-community/netinfo';
import axios, { type AxiosAdapter, AxiosError } from 'axios';
import { WebSocket } from 'engine.io-client';

import type { NetworkService } from '../system';
import type { NetworkTransport } from '../transport';

export function createExpoNetwork(): NetworkService {
  // By default NetInfo polls a Google address from iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    // Null means not known yet, and then a request is worth trying.
    const isNowOnline = isConnected !== false;
    if (isNowOnline === isOnline) return;
    isOnline = isNowOnline;
    [...listeners].forEach((listener) => listener(isOnline));
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createExpoTransport(): NetworkTransport {
  // Expo's fetch rejects the `{ uri }` parts of an upload, so axios stays on XMLHttpRequest.
  return { httpAdapter: detectTimeouts(axios.getAdapter('xhr')), SocketTransport: WebSocket };
}

/**
 * Android reports an expired timeout as a network error: React Native flags only a
 * SocketTimeoutException as a timeout, and OkHttp's call timeout throws an InterruptedIOException.
 */
function detectTimeouts(adapter: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    const { timeout: timeoutMs } = config;
    const startTimeMs = performance.now();
    try {
      return await adapter(config);
    } catch (error) {
      const isNetworkError = axios.isAxiosError(error) && error.code === AxiosError.ERR_NETWORK;
      if (isNetworkError && timeoutMs && performance.now() - startTimeMs >= timeoutMs) {
        throw new AxiosError(`No response within ${timeoutMs} ms`, AxiosError.ETIMEDOUT, config);
      }
      throw error;
    }
  };
}
