import { randomUUID } from 'node:crypto';

import type { Comment, CommentAdded, CommentDeleted, LikeState } from '../../../src/api/socialTypes';
import { getTimestamp, type ServerState, type StoredUser } from '../state';
import { countByDrive } from './posts';
import type { StoredComment } from './socialState';
import { toUserSummary } from './users';

/* Each write is idempotent, and emits its socket event only when it changes something. */

export function setLike(
  state: ServerState,
  { me }: StoredUser,
  driveId: string,
  isLiked: boolean,
): LikeState {
  const { social } = state;
  const index = social.likes.findIndex((like) => like.driveId === driveId && like.userId === me.id);
  const isChange = isLiked !== index >= 0;
  if (isChange && isLiked) social.likes.push({ driveId, userId: me.id, createdAt: getTimestamp(state) });
  if (isChange && !isLiked) social.likes.splice(index, 1);

  const likeCount = countByDrive(social.likes, driveId);
  if (isChange) {
    social.emitEvent(isLiked ? 'like.added' : 'like.removed', { driveId, userId: me.id, likeCount });
  }
  return { driveId, likeCount, isLiked };
}

export function toComment({ id, driveId, body, createdAt }: StoredComment, author: StoredUser): Comment {
  return { id, driveId, body, createdAt, author: toUserSummary(author), isHiddenByModerator: false };
}

export function addComment(
  state: ServerState,
  author: StoredUser,
  { driveId, body, id = randomUUID() }: { driveId: string; body: string; id?: string },
): CommentAdded {
  const { social } = state;
  const storedComment = social.comments.find((comment) => comment.id === id);
  const comment = storedComment ?? {
    id,
    driveId,
    body,
    userId: author.me.id,
    createdAt: getTimestamp(state),
  };
  if (!storedComment) social.comments.push(comment);

  const commentCount = countByDrive(social.comments, driveId);
  const event = { driveId, commentCount, comment: toComment(comment, author) };
  if (!storedComment) social.emitEvent('comment.added', event);
  return event;
}

export function removeComment({ social }: ServerState, driveId: string, commentId: string): CommentDeleted {
  const isStored = social.comments.some(({ id }) => id === commentId);
  social.comments = social.comments.filter(({ id }) => id !== commentId);
  social.deletedCommentIds.add(commentId);

  const event = { driveId, commentId, commentCount: countByDrive(social.comments, driveId) };
  if (isStored) social.emitEvent('comment.deleted', event);
  return event;
}
