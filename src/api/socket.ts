import { io, type Socket } from 'socket.io-client';

import type { DeviceServices } from '../platform/deviceServices';
import { ApiError } from './apiError';
import type { CommentAdded, CommentDeleted, LikeEvent } from './socialTypes';

const CONNECT_TIMEOUT_MS = 15_000;
/** Refreshing the token either replaces it or ends the session for the right reason. */
const REFUSED_TOKEN_CODES = ['unauthorized', 'account_deleted'];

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
    function finishConnecting(error?: ApiError): void {
      signal.removeEventListener('abort', handleAbort);
      socket.io.off('close', handleClose);
      if (!error) return resolve();
      socket.disconnect();
      reject(error);
    }

    function handleAbort(): void {
      finishConnecting(new ApiError('cancelled', 'The socket connection was cancelled'));
    }

    // A transport that closes during the handshake emits no `connect_error`.
    function handleClose(reason: string): void {
      // After a refusal the client closes the transport itself, and `connect_error` follows.
      if (reason === 'forced close') return;
      finishConnecting(new ApiError('network_error', `The socket transport closed: ${reason}`));
    }

    if (signal.aborted) return handleAbort();
    signal.addEventListener('abort', handleAbort);
    socket.io.on('close', handleClose);
    socket.once('connect', () => finishConnecting());
    socket.once('connect_error', ({ message }) => {
      const code = REFUSED_TOKEN_CODES.includes(message) ? 'unauthorized' : 'network_error';
      finishConnecting(new ApiError(code, `The socket connection failed: ${message}`));
    });
    socket.connect();
  });
}
