import { createEngagementStore, selectConfirmedEngagement } from './engagementStore';
import { createComment, createPostCard } from '../../../dev/testing/socialFactories';

const post = createPostCard({ likeCount: 3, commentCount: 1 });

function createStore() {
  const engagement = createEngagementStore();
  const getConfirmed = () => selectConfirmedEngagement(engagement.store.getState(), post);
  return { ...engagement, getConfirmed };
}

test('an older copy of a post shows the numbers of the newest response', () => {
  const { recordPosts, createSequence, getConfirmed } = createStore();

  recordPosts([{ ...post, likeCount: 7 }], createSequence());

  expect(getConfirmed().likeCount).toBe(7);
});

test('a response does not undo a like that was confirmed while it was in flight', () => {
  const { recordPosts, recordChange, createSequence, getConfirmed } = createStore();
  const requestSequence = createSequence();
  recordChange(post.id, { isLiked: true, likeCount: 4 });

  recordPosts([{ ...post, commentCount: 2 }], requestSequence);

  expect(getConfirmed()).toEqual({ isLiked: true, likeCount: 4, commentCount: 2 });
});

test('a response to a later request replaces an earlier change', () => {
  const { recordPosts, recordChange, createSequence, getConfirmed } = createStore();
  recordChange(post.id, { isLiked: true, likeCount: 4 });

  recordPosts([post], createSequence());

  expect(getConfirmed()).toMatchObject({ isLiked: false, likeCount: 3 });
});

test('a late echo of a comment does not restore its outdated count', () => {
  const { recordCommentAdded, getConfirmed } = createStore();
  const ownEvent = { driveId: post.id, comment: createComment('own'), commentCount: 2 };
  recordCommentAdded(ownEvent);
  recordCommentAdded({ driveId: post.id, comment: createComment('other'), commentCount: 3 });

  recordCommentAdded(ownEvent);

  expect(getConfirmed().commentCount).toBe(3);
});

test('a late echo does not bring a deleted comment back', () => {
  const { recordCommentAdded, recordCommentDeleted, store } = createStore();
  recordCommentDeleted({ driveId: post.id, commentId: 'own', commentCount: 1 });

  recordCommentAdded({ driveId: post.id, comment: createComment('own'), commentCount: 2 });

  expect(store.getState().commentChanges).toMatchObject([{ commentId: 'own', comment: null }]);
});

test('keeps only the latest 200 comment changes', () => {
  const { recordCommentAdded, store } = createStore();

  for (let count = 1; count <= 250; count += 1) {
    recordCommentAdded({
      driveId: post.id,
      comment: createComment(`${count}`),
      commentCount: count,
    });
  }

  expect(store.getState().commentChanges).toHaveLength(200);
  expect(store.getState().commentChanges.at(-1)?.commentId).toBe('250');
});
