import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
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
  return { httpAdapter: axios.getAdapter('xhr'), SocketTransport: WebSocket };
}
