import { io, type Socket } from 'socket.io-client';

import type { DeviceServices } from '../platform/deviceServices';
import { ApiError } from './apiError';
import type { CommentAdded, CommentDeleted, LikeEvent } from './socialTypes';

const CONNECT_TIMEOUT_MS = 15_000;

export interface ServerEvents {
  'like.added'(event: LikeEvent): void;
  'like.removed'(event: LikeEvent): void;
  'comment.added'(event: CommentAdded): void;
  'comment.deleted'(event: CommentDeleted): void;
}

export interface ClientEvents {
  /** Adds the events of one drive whose owner the user does not follow. Null ends that. */
  'post.watch'(request: { driveId: string | null }): void;
}

export type EventSocket = Socket<ServerEvents, ClientEvents>;

/** Creates an unconnected socket for one connection. Reconnecting is the caller's job. */
export function createSocket(
  { apiUrl, transport }: Pick<DeviceServices, 'apiUrl' | 'transport'>,
  accessToken: string,
): EventSocket {
  return io(apiUrl, {
    transports: [transport.SocketTransport],
    auth: { token: accessToken },
    timeout: CONNECT_TIMEOUT_MS,
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
}

/** Rejects with an ApiError: `unauthorized` for a refused token, otherwise a connection error. */
export function connectSocket(socket: EventSocket, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    function failConnection(error: ApiError): void {
      signal.removeEventListener('abort', cancelConnection);
      reject(error);
      socket.disconnect();
    }

    function cancelConnection(): void {
      failConnection(new ApiError('cancelled', 'The socket connection was cancelled'));
    }

    if (signal.aborted) return cancelConnection();
    signal.addEventListener('abort', cancelConnection);
    socket.once('connect', () => {
      signal.removeEventListener('abort', cancelConnection);
      resolve();
    });
    socket.once('connect_error', ({ message }) => {
      const code = message === 'unauthorized' ? message : 'network_error';
      failConnection(new ApiError(code, `The socket connection failed: ${message}`));
    });
    // A transport that closes during the handshake emits no `connect_error`.
    socket.io.once('close', (reason) => {
      failConnection(new ApiError('network_error', `The socket transport closed: ${reason}`));
    });
    socket.connect();
  });
}
