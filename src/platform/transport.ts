import type { AxiosAdapter } from 'axios';
import type { WebSocket } from 'engine.io-client';

/** The platform's network stack, below the API client and the socket. */
export interface NetworkTransport {
  /** The `adapter` option of axios. */
  httpAdapter: AxiosAdapter;
  /** The one entry of the `transports` option of Socket.IO. */
  SocketTransport: typeof WebSocket;
}
