import { removeComment } from '../../../dev/server/social/engagement';
import { getPost } from '../../api/posts';
import { reconnect } from '../../../dev/testing/testPhone';
import { type Community, startCommunity, storeComment } from '../../../dev/testing/community';

function listStoredBodies({ server }: Community) {
  return server.state.social.comments.map(({ body }) => body);
}

/** Resolves to the comment's id if it is still queued after one attempt. */
async function sendComment({ account, post }: Community, body: string) {
  await account.social.comments.addComment(post, body);
  await account.outbox.flush();
  return (await account.social.comments.queue.listEntries()).at(-1)?.id ?? '';
}

test('counts the comments that wait offline', async () => {
  const { account, device, post } = await startCommunity();
  device.network.setOnline(false);

  await account.social.comments.addComment(post, 'First');
  await account.social.comments.addComment(post, 'Second');

  expect(account.social.comments.getDisplayedCommentCount(post)).toBe(2);
});

test('sends queued comments in order, although the first attempt fails', async () => {
  const community = await startCommunity();
  community.device.network.setOnline(false);
  await sendComment(community, 'First');
  await sendComment(community, 'Second');
  community.server.failRequests(
    'putComment',
    { status: 503, code: 'service_unavailable' },
    { count: 1 },
  );

  await reconnect(community);
  await community.account.outbox.flush();

  expect(listStoredBodies(community)).toEqual(['First', 'Second']);
});

test('stores a comment once when its response is lost', async () => {
  const community = await startCommunity();
  community.server.failRequests('putComment', 'loseResponse', { count: 1 });
  await sendComment(community, 'Once');

  await community.account.outbox.flush();

  expect(listStoredBodies(community)).toEqual(['Once']);
});

test('counts a comment once while it is retried after a lost response and a reload', async () => {
  const community = await startCommunity();
  const { account, post, server } = community;
  server.failRequests('putComment', 'loseResponse');
  const commentId = await sendComment(community, 'Once');
  const reloadedPost = await getPost(account.api, post.id);
  const releaseRequests = server.holdRequests('putComment');

  await account.social.comments.queue.retry(commentId);

  expect(account.social.comments.getDisplayedCommentCount(reloadedPost)).toBe(1);
  releaseRequests();
});

test('keeps a refused comment, uncounted, and sends the next one', async () => {
  const community = await startCommunity();
  const { account, post, server } = community;
  server.failRequests('putComment', { status: 422, code: 'blocked_term' }, { count: 1 });

  await sendComment(community, 'Refused');
  await sendComment(community, 'Accepted');

  expect(await account.social.comments.queue.listEntries()).toMatchObject([
    { payload: { draft: { body: 'Refused' } }, errorCode: 'blocked_term' },
  ]);
  expect(account.social.comments.getDisplayedCommentCount(post)).toBe(1);
});

test('discarding a comment whose response was lost deletes it on the server', async () => {
  const community = await startCommunity();
  const { account, post, server } = community;
  server.failRequests('putComment', 'loseResponse');
  const commentId = await sendComment(community, 'Withdrawn');

  await account.social.comments.discardComment({ driveId: post.id, commentId });
  await account.outbox.flush();

  expect(listStoredBodies(community)).toEqual([]);
});

test('discarding a comment on a drive that is gone empties the queue', async () => {
  const community = await startCommunity();
  const { account, friend, post } = community;
  friend.user.drives.clear();
  const commentId = await sendComment(community, 'Too late');

  await account.social.comments.discardComment({ driveId: post.id, commentId });
  await account.outbox.flush();

  expect(await account.social.comments.queue.listEntries()).toEqual([]);
});

test('stops sending a comment that the drive’s owner has deleted meanwhile', async () => {
  const community = await startCommunity();
  const { account, post, server } = community;
  const stopFailing = server.failRequests('putComment', 'loseResponse');
  removeComment(server.state, post.id, await sendComment(community, 'Deleted'));
  stopFailing();

  await account.outbox.flush();

  expect(await account.social.comments.queue.listEntries()).toEqual([]);
});

test('deleting a comment lowers the count', async () => {
  const community = await startCommunity();
  const { account, user } = community;
  const commentId = storeComment(community, user, 'Stored');
  const post = await getPost(account.api, community.post.id);

  await account.social.comments.deleteComment({ driveId: post.id, commentId });

  expect(account.social.comments.getDisplayedCommentCount(post)).toBe(0);
});
