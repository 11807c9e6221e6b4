import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Comment, CommentAdded, CommentDeleted, PostCard } from '../../api/socialTypes';

/** Bounds memory: the socket reports comments on every followed user's drives. */
const MAX_COMMENT_CHANGE_COUNT = 200;

export type Engagement = Pick<PostCard, 'isLiked' | 'likeCount' | 'commentCount'>;

/** Orders what the server said: of two values, the one with the higher sequence is newer. */
export interface Sequenced<Value> {
  value: Value;
  sequence: number;
}

type SequencedEngagement = { [Field in keyof Engagement]?: Sequenced<Engagement[Field]> };

export interface CommentChange {
  driveId: string;
  commentId: string;
  /** Null when the comment was deleted. */
  comment: Comment | null;
  sequence: number;
}

export interface EngagementState {
  byDriveId: Record<string, SequencedEngagement | undefined>;
  /** Oldest first, with at most one change for each comment. */
  commentChanges: CommentChange[];
}

export interface EngagementStore {
  store: StoreApi<EngagementState>;
  /** Call before sending a read, so that changes which arrive meanwhile outrank its response. */
  createSequence(): number;
  recordPosts(posts: PostCard[], sequence: number): void;
  recordChange(driveId: string, change: Partial<Engagement>): void;
  recordCommentAdded(event: CommentAdded): void;
  recordCommentDeleted(event: CommentDeleted): void;
  /** Drops added comments that the user may no longer see, after a block or a report. */
  forgetComments(isHidden: (comment: Comment) => boolean): void;
}

/**
 * Holds the likes and comment counts that the server has confirmed, once for each drive, so every
 * cached copy of a post shows the same numbers. All counts are absolute: a response and its socket
 * echo can both be recorded.
 */
export function createEngagementStore(): EngagementStore {
  const store = createStore<EngagementState>(() => ({ byDriveId: {}, commentChanges: [] }));
  let lastSequence = 0;
  const createSequence = () => ++lastSequence;

  function recordPosts(posts: PostCard[], sequence: number): void {
    const byDriveId = { ...store.getState().byDriveId };
    for (const post of posts) {
      byDriveId[post.id] = mergeEngagement(byDriveId[post.id], post, sequence);
    }
    store.setState({ byDriveId });
  }

  function mergeChange(driveId: string, change: Partial<Engagement>): EngagementState['byDriveId'] {
    const { byDriveId } = store.getState();
    const merged = mergeEngagement(byDriveId[driveId], change, createSequence());
    return { ...byDriveId, [driveId]: merged };
  }

  function recordCommentChange(event: CommentDeleted, comment: Comment | null): void {
    const { driveId, commentId, commentCount } = event;
    const { commentChanges } = store.getState();
    const previous = commentChanges.find((change) => change.commentId === commentId);
    // The second of a response and its echo may carry an outdated count; a deletion is final.
    if (previous && (comment !== null || previous.comment === null)) return;

    store.setState({
      byDriveId: mergeChange(driveId, { commentCount }),
      commentChanges: [
        ...commentChanges.filter((change) => change !== previous),
        { driveId, commentId, comment, sequence: createSequence() },
      ].slice(-MAX_COMMENT_CHANGE_COUNT),
    });
  }

  return {
    store,
    createSequence,
    recordPosts,
    recordChange: (driveId, change) => store.setState({ byDriveId: mergeChange(driveId, change) }),
    recordCommentAdded: ({ comment, ...counts }) =>
      recordCommentChange({ ...counts, commentId: comment.id }, comment),
    recordCommentDeleted: (event) => recordCommentChange(event, null),
    forgetComments: (isHidden) =>
      store.setState(({ commentChanges }) => ({
        commentChanges: commentChanges.filter(({ comment }) => !comment || !isHidden(comment)),
      })),
  };
}

/** Falls back to the post's own numbers for any that the server has not reported since launch. */
export function selectConfirmedEngagement(state: EngagementState, post: PostCard): Engagement {
  const recorded = state.byDriveId[post.id];
  return {
    isLiked: recorded?.isLiked?.value ?? post.isLiked,
    likeCount: recorded?.likeCount?.value ?? post.likeCount,
    commentCount: recorded?.commentCount?.value ?? post.commentCount,
  };
}

function mergeEngagement(
  recorded: SequencedEngagement | undefined,
  change: Partial<Engagement>,
  sequence: number,
): SequencedEngagement {
  function selectNewer<Value>(current?: Sequenced<Value>, value?: Value) {
    if (value === undefined || (current && current.sequence > sequence)) return current;
    return { value, sequence };
  }
  return {
    isLiked: selectNewer(recorded?.isLiked, change.isLiked),
    likeCount: selectNewer(recorded?.likeCount, change.likeCount),
    commentCount: selectNewer(recorded?.commentCount, change.commentCount),
  };
}
