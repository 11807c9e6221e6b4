import type { Comment, UserSummary } from '../../api/socialTypes';
import type { OutboxEntry } from '../outbox/outboxQueue';
import type { QueuedComment } from './commentService';
import type { CommentChange } from './engagementStore';

const MAX_COMMENT_LENGTH = 500;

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

/** Returns null for a comment that was discarded. */
export function convertQueuedComment(
  { id, payload: { driveId, draft }, hasFailedAttempt, errorCode }: OutboxEntry<QueuedComment>,
  author: UserSummary,
): ThreadComment | null {
  if (draft === null) return null;
  const { body, createdAt } = draft;
  const delivery = hasFailedAttempt ? 'failed' : 'sending';
  return { id, driveId, author, body, createdAt, isHiddenByModerator: false, delivery, errorCode };
}

/** Merges the loaded pages, later changes and the outbox by comment id, oldest first. */
export function buildCommentThread(sources: ThreadSources): ThreadComment[] {
  const { driveId, loadedComments, loadSequence, changes, queuedEntries, viewer } = sources;
  const commentsById = new Map<string, ThreadComment | null>();
  const addSentComment = (comment: Comment) =>
    commentsById.set(comment.id, { ...comment, delivery: 'sent', errorCode: null });

  [...loadedComments].reverse().forEach(addSentComment);

  for (const { comment, ...change } of changes) {
    // The pages already reflect an earlier change, and a moderator may have reversed it since.
    if (change.driveId !== driveId || change.sequence < loadSequence) continue;
    if (comment) addSentComment(comment);
    else commentsById.set(change.commentId, null);
  }

  for (const entry of queuedEntries) {
    if (entry.payload.driveId !== driveId) continue;
    const comment = convertQueuedComment(entry, viewer);
    if (comment === null || !commentsById.has(entry.id)) commentsById.set(entry.id, comment);
  }

  return [...commentsById.values()].filter((comment) => comment !== null);
}
