import type { Comment, UserSummary } from '../../api/socialTypes';
import type { OutboxEntry } from '../outbox/outboxQueue';
import type { QueuedComment } from './commentService';
import type { CommentChange } from './engagementStore';

export const MAX_COMMENT_LENGTH = 500;

export interface ThreadComment extends Comment {
  delivery: 'sent' | 'sending' | 'failed';
  /** Why the server refused a failed comment. Null after a connection or server error. */
  errorCode: string | null;
}

interface ThreadSources {
  driveId: string;
  /** Newest first, as the server pages them. */
  loadedComments: Comment[];
  /** The engagement sequence at which the first page was requested. */
  loadSequence: number;
  changes: CommentChange[];
  queuedEntries: OutboxEntry<QueuedComment>[];
  viewer: UserSummary;
}

/** Counts code points of the trimmed text, as the server does. Negative when it is too long. */
export function countRemainingCharacters(body: string): number {
  return MAX_COMMENT_LENGTH - [...body.trim()].length;
}

/** Merges the loaded pages, later changes and the outbox by comment id, oldest first. */
export function buildCommentThread(sources: ThreadSources): ThreadComment[] {
  const { driveId, loadedComments, loadSequence, changes, queuedEntries, viewer } = sources;
  const commentsById = new Map<string, ThreadComment | null>();
  const addSentComment = (comment: Comment) =>
    commentsById.set(comment.id, { ...comment, delivery: 'sent', errorCode: null });

  [...loadedComments].reverse().forEach(addSentComment);

  for (const { comment, ...change } of changes) {
    if (change.driveId !== driveId) continue;
    if (comment === null) commentsById.set(change.commentId, null);
    else if (change.sequence > loadSequence) addSentComment(comment);
  }

  for (const { id, payload, hasFailedAttempt, errorCode } of queuedEntries) {
    if (payload.driveId !== driveId) continue;
    if (payload.draft === null) commentsById.set(id, null);
    else if (!commentsById.has(id)) {
      const { body, createdAt } = payload.draft;
      const delivery = hasFailedAttempt ? 'failed' : 'sending';
      const comment = { id, driveId, author: viewer, body, createdAt, isHiddenByModerator: false };
      commentsById.set(id, { ...comment, delivery, errorCode });
    }
  }

  return [...commentsById.values()].filter((comment) => comment !== null);
}
