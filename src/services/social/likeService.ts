import { setLike } from '../../api/posts';
import type { PostCard } from '../../api/socialTypes';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { AccountScope } from '../account/accountScope';
import type { Outbox } from '../outbox/outbox';
import type { OutboxQueue } from '../outbox/outboxQueue';
import { reportBackgroundError } from '../reportBackgroundError';
import { type EngagementStore, selectConfirmedEngagement } from './engagementStore';

/** Queued under the drive's id, so the last of several taps replaces the others. */
interface QueuedLike {
  isLiked: boolean;
}

export interface DisplayedLike {
  isLiked: boolean;
  likeCount: number;
  hasLikeFailed: boolean;
}

export interface LikeService {
  queue: OutboxQueue<QueuedLike>;
  getDisplayedLike(post: PostCard): DisplayedLike;
  /** Resolves once the tap is stored, and sends it in the background. */
  toggleLike(post: PostCard): Promise<void>;
}

export function createLikeService(
  { api }: AccountScope,
  outbox: Outbox,
  engagement: EngagementStore,
): LikeService {
  const enqueueJob = createSerialQueue();
  const queue = outbox.createQueue<QueuedLike>({
    kind: 'like',
    async send(like, driveId) {
      const { isLiked, likeCount } = await setLike(api, driveId, like.isLiked);
      engagement.recordChange(driveId, { isLiked, likeCount });
    },
  });

  /** A like of a drive that is gone shows its error until the next launch, and then has no card. */
  async function removeOrphanedLikes(): Promise<void> {
    for (const { id, errorCode } of await queue.listEntries()) {
      if (errorCode === 'not_found') await queue.remove(id);
    }
  }
  removeOrphanedLikes().catch(reportBackgroundError);

  const findEntry = (driveId: string) =>
    queue.store.getState().entries.find((entry) => entry.id === driveId);

  /** A queued tap moves the count only while the server still reports the opposite state. */
  function getDisplayedLike(post: PostCard): DisplayedLike {
    const { isLiked, likeCount } = selectConfirmedEngagement(engagement.store.getState(), post);
    const entry = findEntry(post.id);
    if (!entry || entry.payload.isLiked === isLiked) {
      return { isLiked, likeCount, hasLikeFailed: false };
    }
    return {
      isLiked: entry.payload.isLiked,
      likeCount: Math.max(0, likeCount + (entry.payload.isLiked ? 1 : -1)),
      hasLikeFailed: entry.hasFailedAttempt,
    };
  }

  // Serial, so that each tap sees the stored result of the previous one.
  const toggleLike = (post: PostCard) =>
    enqueueJob(() => {
      const { isLiked, hasLikeFailed } = getDisplayedLike(post);
      // The server never applied a refused tap, so undoing it needs no request.
      if (hasLikeFailed && findEntry(post.id)?.errorCode) return queue.remove(post.id);
      return queue.enqueue(post.id, { isLiked: !isLiked });
    });

  return { queue, getDisplayedLike, toggleLike };
}
