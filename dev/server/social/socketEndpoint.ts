import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';

import { authenticate } from '../authentication';
import { HttpError } from '../HttpError';
import type { ServerState, StoredUser } from '../state';
import { addComment, setLike } from './engagement';
import { listFeedPosts } from './posts';

/** Something that another user does to the first card of the connected user's feed. */
export interface ScriptedEvent {
  /** Counted from the user's first connection. */
  delayMs: number;
  nickname: string;
  /** The text of a comment. Without it the event is a like. */
  comment?: string;
}

export interface SocketEndpoint {
  countConnections(): number;
  listWatchedDriveIds(): string[];
  /** Disconnects every socket, as the real server does when an access token expires. */
  disconnectAll(): void;
  close(): void;
}

function playEvent(state: ServerState, viewer: StoredUser, { nickname, comment }: ScriptedEvent) {
  const actor = [...state.users.values()].find(({ me }) => me.nickname === nickname);
  const driveId = listFeedPosts(state, viewer).at(0)?.drive.id;
  if (!actor || actor === viewer || !driveId) return;
  if (comment) addComment(state, actor, { driveId, body: comment });
  else setLike(state, actor, driveId, true);
}

/** Broadcasts every like and comment to every socket, and replays `script` once for each user. */
export function attachSocketEndpoint(
  httpServer: HttpServer,
  state: ServerState,
  script: readonly ScriptedEvent[] = [],
): SocketEndpoint {
  const io = new Server(httpServer, { transports: ['websocket'], serveClient: false });
  const scriptedUsers = new Set<StoredUser>();
  const timers: NodeJS.Timeout[] = [];
  state.social.emitEvent = (name, ...payload) => io.emit(name, ...payload);

  function replayScript(user: StoredUser): void {
    if (scriptedUsers.has(user)) return;
    scriptedUsers.add(user);
    timers.push(...script.map((event) => setTimeout(playEvent, event.delayMs, state, user, event)));
  }

  io.use((socket, next) => {
    try {
      replayScript(authenticate(state, socket.handshake.auth.token));
      next();
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      next(new Error(error.code));
    }
  });

  io.on('connection', (socket) =>
    socket.on('post.watch', ({ driveId }) => (socket.data.watchedDriveId = driveId)),
  );

  return {
    listWatchedDriveIds: () =>
      [...io.of('/').sockets.values()].flatMap((socket) => socket.data.watchedDriveId ?? []),
    countConnections: () => io.of('/').sockets.size,
    disconnectAll: () => io.disconnectSockets(true),
    close() {
      timers.forEach(clearTimeout);
      io.engine.close();
    },
  };
}
