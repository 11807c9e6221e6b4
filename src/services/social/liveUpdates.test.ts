import { setLike } from '../../../dev/server/social/engagement';
import { waitUntil } from '../../../dev/testing/testPhone';
import { type Community, startCommunity, storeComment } from '../../../dev/testing/community';

function subscribe({ account }: Community) {
  const listener = { onReconnect: jest.fn(), onInteraction: jest.fn() };
  return { ...listener, unsubscribe: account.social.liveUpdates.subscribe(listener) };
}

function waitForConnectionCount({ server }: Community, expectedCount: number) {
  return waitUntil(() => server.sockets.countConnections() === expectedCount);
}

async function startConnected() {
  const community = await startCommunity();
  const subscription = subscribe(community);
  await waitForConnectionCount(community, 1);
  return { ...community, ...subscription };
}

test('another user’s like raises the count and leaves the heart empty', async () => {
  const { account, friend, onInteraction, post, server } = await startConnected();

  setLike(server.state, friend.user, post.id, true);

  await waitUntil(() => onInteraction.mock.calls.length > 0);
  expect(account.social.likes.getDisplayedLike(post)).toMatchObject({
    isLiked: false,
    likeCount: 1,
  });
});

test('a like from the user’s other phone fills the heart', async () => {
  const { account, onInteraction, post, server, user } = await startConnected();

  setLike(server.state, user, post.id, true);

  await waitUntil(() => account.social.likes.getDisplayedLike(post).isLiked);
  expect(onInteraction).not.toHaveBeenCalled();
});

test('another user’s comment raises the count', async () => {
  const community = await startConnected();
  const { account, friend, onInteraction, post } = community;

  storeComment(community, friend.user, 'Live');

  await waitUntil(() => onInteraction.mock.calls.length > 0);
  expect(account.social.comments.getDisplayedCommentCount(post)).toBe(1);
});

test('the first connection is not reported as a reconnection', async () => {
  const community = await startConnected();

  storeComment(community, community.friend.user, 'Live');

  await waitUntil(() => community.onInteraction.mock.calls.length > 0);
  expect(community.onReconnect).not.toHaveBeenCalled();
});

test('refreshes an expired token and reconnects after the server disconnects', async () => {
  const { onReconnect, server } = await startConnected();
  server.expireAccessTokens();

  server.sockets.disconnectAll();

  await waitUntil(() => onReconnect.mock.calls.length > 0);
  expect(server.listRequests('refreshSession')).toHaveLength(1);
});

test('reconnects when the network returns', async () => {
  const community = await startConnected();
  community.device.network.setOnline(false);
  await waitForConnectionCount(community, 0);

  community.device.network.setOnline(true);

  await waitUntil(() => community.onReconnect.mock.calls.length > 0);
  expect(community.server.sockets.countConnections()).toBe(1);
});

test('is closed in the background and reconnects in the foreground', async () => {
  const community = await startConnected();
  community.device.lifecycle.setForeground(false);
  await waitForConnectionCount(community, 0);

  community.device.lifecycle.setForeground(true);

  await waitForConnectionCount(community, 1);
});

test('closes when the last listener unsubscribes', async () => {
  const community = await startConnected();

  community.unsubscribe();

  await waitForConnectionCount(community, 0);
});

test('closes on sign-out', async () => {
  const community = await startConnected();

  await community.services.session.signOut();

  await waitForConnectionCount(community, 0);
});

test('signs out when the session was revoked', async () => {
  const community = await startCommunity();
  community.server.revokeSessions();

  subscribe(community);

  await waitUntil(() => community.services.session.store.getState().status === 'signedOut');
});

test('asks again for the open post’s events after reconnecting', async () => {
  const { account, post, server } = await startConnected();
  account.social.liveUpdates.watchPost(post.id);
  await waitUntil(() => server.sockets.listWatchedDriveIds().length === 1);

  server.sockets.disconnectAll();

  await waitUntil(() => server.sockets.listWatchedDriveIds().length === 1);
  expect(server.sockets.listWatchedDriveIds()).toEqual([post.id]);
});
