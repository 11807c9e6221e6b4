import { hasErrorCode, isRefusal } from '../../api/apiError';
import { type CommentPath, deleteComment, putComment } from '../../api/posts';
import type { PostCard } from '../../api/socialTypes';
import type { AccountScope } from '../account/accountScope';
import type { Outbox } from '../outbox/outbox';
import type { OutboxEntry, OutboxQueue } from '../outbox/outboxQueue';
import { type EngagementStore, selectConfirmedEngagement } from './engagementStore';

interface CommentDraft {
  body: string;
  createdAt: string;
  /** The drive's count with this comment in it, as it was displayed when the user sent it. */
  expectedCommentCount: number;
}

/** Queued under the comment's id. */
export interface QueuedComment {
  driveId: string;
  /** Null once discarded: an attempt may have reached the server, so the id is deleted there. */
  draft: CommentDraft | null;
}

export interface CommentService {
  queue: OutboxQueue<QueuedComment>;
  getDisplayedCommentCount(post: PostCard): number;
  /** Resolves once the comment is stored, and sends it in the background. */
  addComment(post: PostCard, body: string): Promise<void>;
  /** Withdraws a comment that is still queued. */
  discardComment(path: CommentPath): Promise<void>;
  /** Deletes a comment that the server has. Needs a connection. */
  deleteComment(path: CommentPath): Promise<void>;
}

export function createCommentService(
  { api, device }: AccountScope,
  outbox: Outbox,
  engagement: EngagementStore,
): CommentService {
  async function deleteOnServer(path: CommentPath): Promise<void> {
    engagement.recordCommentDeleted(await deleteComment(api, path));
  }

  const queue = outbox.createQueue<QueuedComment>({
    kind: 'comment',
    getOrderKey: ({ driveId }) => driveId,
    async send({ driveId, draft }, commentId) {
      const path = { driveId, commentId };
      try {
        if (draft) engagement.recordCommentAdded(await putComment(api, path, draft.body));
        else await deleteOnServer(path);
      } catch (error) {
        // `gone`: an earlier attempt arrived, and the drive's owner has deleted the comment since.
        const isObsolete = draft ? hasErrorCode(error, 'gone') : isRefusal(error);
        if (!isObsolete) throw error;
      }
    },
  });

  /**
   * After a lost response the confirmed count already includes a queued comment. Capping the sum
   * at the count that the comment expected keeps it from counting twice.
   */
  function getDisplayedCommentCount(post: PostCard): number {
    const { commentCount } = selectConfirmedEngagement(engagement.store.getState(), post);
    const expectedCounts = listSendingDrafts(queue.store.getState().entries, post.id).map(
      (draft) => draft.expectedCommentCount,
    );
    return Math.min(
      commentCount + expectedCounts.length,
      Math.max(commentCount, ...expectedCounts),
    );
  }

  return {
    queue,
    getDisplayedCommentCount,
    deleteComment: deleteOnServer,
    discardComment: ({ driveId, commentId }) => queue.enqueue(commentId, { driveId, draft: null }),
    addComment: (post, body) =>
      queue.enqueue(device.crypto.createUuid(), {
        driveId: post.id,
        draft: {
          body,
          createdAt: new Date(device.clock.getTimeMs()).toISOString(),
          expectedCommentCount: getDisplayedCommentCount(post) + 1,
        },
      }),
  };
}

/** A comment that shows as not sent is left out of the count. */
function listSendingDrafts(entries: OutboxEntry<QueuedComment>[], driveId: string): CommentDraft[] {
  return entries.flatMap(({ payload, hasFailedAttempt }) =>
    payload.driveId === driveId && payload.draft && !hasFailedAttempt ? [payload.draft] : [],
  );
}
