import { hasErrorCode } from '../../api/apiError';
import { connectSocket, createSocket, type EventSocket } from '../../api/socket';
import type { LikeEvent } from '../../api/socialTypes';
import type { Unsubscribe } from '../../platform/subscription';
import type { AccountScope } from '../account/accountScope';
import { computeBackoffMs, createBackgroundTask } from '../account/backgroundTask';
import type { EngagementStore } from './engagementStore';

export interface LiveUpdateListener {
  /** Called on connecting after a drop or a failed attempt, when events may have been missed. */
  onReconnect(): void;
  /** Called when another user likes or comments on a drive. */
  onInteraction(driveId: string): void;
}

export interface LiveUpdates {
  /** The socket is open while there is a listener and the app is in the foreground. */
  subscribe(listener: LiveUpdateListener): Unsubscribe;
  /** Also receives the events of this drive, whoever owns it. The latest call wins. */
  watchPost(driveId: string): Unsubscribe;
}

export function createLiveUpdates(scope: AccountScope, engagement: EngagementStore): LiveUpdates {
  const { accountId, api, device, signal } = scope;
  const listeners = new Set<LiveUpdateListener>();
  const watchRequests: { driveId: string }[] = [];
  let socket: EventSocket | null = null;
  let hasMissedEvents = !device.network.isOnline();
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  const isSocketNeeded = () =>
    listeners.size > 0 && device.lifecycle.isForeground() && !signal.aborted;

  function notifyInteraction(driveId: string, userId: string): void {
    if (userId !== accountId) listeners.forEach((listener) => listener.onInteraction(driveId));
  }

  function recordLike({ driveId, userId, likeCount }: LikeEvent, isLiked: boolean): void {
    engagement.recordChange(driveId, userId === accountId ? { likeCount, isLiked } : { likeCount });
    notifyInteraction(driveId, userId);
  }

  function sendWatchRequest(): void {
    socket?.emit('post.watch', { driveId: watchRequests.at(-1)?.driveId ?? null });
  }

  function handleDisconnect(): void {
    socket = null;
    hasMissedEvents = true;
    // The delay spreads out the phones that a restarting server dropped together.
    if (isSocketNeeded()) reconnectTimer = setTimeout(requestConnection, computeBackoffMs(1));
  }

  async function openSocket(accessToken: string): Promise<void> {
    const newSocket = createSocket(device, accessToken)
      .on('like.added', (event) => recordLike(event, true))
      .on('like.removed', (event) => recordLike(event, false))
      .on('comment.deleted', engagement.recordCommentDeleted)
      .on('comment.added', (event) => {
        engagement.recordCommentAdded(event);
        notifyInteraction(event.driveId, event.comment.author.id);
      })
      .on('connect', () => {
        socket = newSocket.once('disconnect', handleDisconnect);
      });
    await connectSocket(newSocket, signal);
  }

  function closeUnneededSocket(): void {
    if (isSocketNeeded()) return;
    clearTimeout(reconnectTimer);
    socket?.disconnect();
  }

  const requestConnection = createBackgroundTask(scope, async () => {
    if (socket || !isSocketNeeded()) return;
    try {
      await openSocket(await api.getAccessToken());
    } catch (error) {
      hasMissedEvents = true;
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      await openSocket(await api.refreshAccessToken());
    }
    closeUnneededSocket();
    if (!socket) return;
    if (watchRequests.length > 0) sendWatchRequest();
    if (hasMissedEvents) listeners.forEach((listener) => listener.onReconnect());
    hasMissedEvents = false;
  });

  scope.addCleanup(device.lifecycle.subscribe(closeUnneededSocket));
  scope.addCleanup(closeUnneededSocket);

  return {
    subscribe(listener) {
      listeners.add(listener);
      void requestConnection();
      return () => {
        listeners.delete(listener);
        closeUnneededSocket();
      };
    },

    watchPost(driveId) {
      const request = { driveId };
      watchRequests.push(request);
      sendWatchRequest();
      return () => {
        watchRequests.splice(watchRequests.indexOf(request), 1);
        sendWatchRequest();
      };
    },
  };
}
