import fc from 'fast-check';

import { getPost } from '../../api/posts';
import {
  reconnect,
  relaunchPhone,
  type TestPhone,
  waitUntil,
} from '../../../dev/testing/testPhone';
import { type Community, startCommunity } from '../../../dev/testing/community';

const SERVICE_UNAVAILABLE = { status: 503, code: 'service_unavailable' } as const;
const NOT_FOUND = { status: 404, code: 'not_found' } as const;

function getDisplayedLike({ account, post }: TestPhone & Pick<Community, 'post'>) {
  return account.social.likes.getDisplayedLike(post);
}

async function toggleAndSend({ account, post }: Community) {
  await account.social.likes.toggleLike(post);
  await account.outbox.flush();
}

test('counts a like before the server answers', async () => {
  const community = await startCommunity();
  const releaseRequests = community.server.holdRequests('likePost');

  await community.account.social.likes.toggleLike(community.post);

  expect(getDisplayedLike(community)).toMatchObject({ isLiked: true, likeCount: 1 });
  releaseRequests();
});

test.each([
  { tapCount: 6, expectedCount: 0 },
  { tapCount: 7, expectedCount: 1 },
])('$tapCount rapid taps leave $expectedCount likes', async ({ tapCount, expectedCount }) => {
  const community = await startCommunity();
  const { account, post, server } = community;

  await Promise.all(Array.from({ length: tapCount }, () => account.social.likes.toggleLike(post)));
  await account.outbox.flush();

  expect(getDisplayedLike(community).likeCount).toBe(expectedCount);
  expect(server.state.social.likes).toHaveLength(expectedCount);
});

test('sends only the last of the taps made offline', async () => {
  const community = await startCommunity();
  const { account, device, post, server } = community;
  device.network.setOnline(false);
  for (let tap = 0; tap < 3; tap += 1) await account.social.likes.toggleLike(post);

  await reconnect(community);

  expect(server.listRequests('likePost')).toHaveLength(1);
  expect(server.listRequests('unlikePost')).toHaveLength(0);
});

test('never counts a like twice while its echo, response and removal from the queue arrive', async () => {
  const community = await startCommunity();
  const { account, server } = community;
  const { engagement, likes, liveUpdates } = account.social;
  liveUpdates.subscribe({ onReconnect: jest.fn(), onInteraction: jest.fn() });
  await waitUntil(() => server.sockets.countConnections() === 1);
  const displayedCounts = new Set<number>();
  const recordCount = () => displayedCounts.add(getDisplayedLike(community).likeCount);
  engagement.store.subscribe(recordCount);
  likes.queue.store.subscribe(recordCount);

  await toggleAndSend(community);

  expect([...displayedCounts]).toEqual([1]);
});

test('counts a like once when its response is lost and the post is loaded again', async () => {
  const community = await startCommunity();
  const { account, post, server } = community;
  server.failRequests('likePost', 'loseResponse');
  await toggleAndSend(community);

  const reloadedPost = await getPost(account.api, post.id);

  expect(account.social.likes.getDisplayedLike(reloadedPost)).toEqual({
    isLiked: true,
    likeCount: 1,
    hasLikeFailed: false,
  });
});

test('marks a like as failed until a retry succeeds', async () => {
  const community = await startCommunity();
  const { account, post, server } = community;
  const stopFailing = server.failRequests('likePost', SERVICE_UNAVAILABLE);
  await toggleAndSend(community);
  expect(getDisplayedLike(community).hasLikeFailed).toBe(true);
  stopFailing();

  await account.social.likes.queue.retry(post.id);
  await account.outbox.flush();

  expect(getDisplayedLike(community)).toEqual({
    isLiked: true,
    likeCount: 1,
    hasLikeFailed: false,
  });
});

test('undoes a refused like without a request', async () => {
  const community = await startCommunity();
  community.server.failRequests('likePost', NOT_FOUND);
  await toggleAndSend(community);

  await toggleAndSend(community);

  expect(await community.account.social.likes.queue.listEntries()).toEqual([]);
  expect(community.server.listRequests('unlikePost')).toHaveLength(0);
});

test('sends a like that was queued before a relaunch', async () => {
  const community = await startCommunity();
  community.device.network.setOnline(false);
  await community.account.social.likes.toggleLike(community.post);

  await reconnect(await relaunchPhone(community));

  expect(community.server.state.social.likes).toHaveLength(1);
});

test('drops a like of a drive that is gone at the next launch', async () => {
  const community = await startCommunity();
  community.friend.user.drives.clear();
  await toggleAndSend(community);

  const { account } = await relaunchPhone(community);

  await waitUntil(async () => (await account.social.likes.queue.listEntries()).length === 0);
});

test('any order of taps, outages and lost responses ends with the last tap on the server', async () => {
  const community = await startCommunity();
  const { account, device, post, server } = community;
  const steps = {
    tap: () => account.social.likes.toggleLike(post),
    flush: () => account.outbox.flush(),
    goOffline: () => device.network.setOnline(false),
    goOnline: () => device.network.setOnline(true),
    loseLike: () => server.failRequests('likePost', 'loseResponse', { count: 1 }),
    loseUnlike: () => server.failRequests('unlikePost', 'loseResponse', { count: 1 }),
  };
  const stepLists = fc.array(fc.constantFrom(...Object.values(steps)), { maxLength: 12 });
  let isLiked = false;

  const property = fc.asyncProperty(stepLists, async (stepList) => {
    for (const runStep of stepList) {
      await runStep();
      if (runStep === steps.tap) isLiked = !isLiked;
      expect(getDisplayedLike(community)).toMatchObject({ isLiked, likeCount: Number(isLiked) });
    }
    while ((await account.social.likes.queue.listEntries()).length > 0) await reconnect(community);
    expect(server.state.social.likes).toHaveLength(Number(isLiked));
  });

  await fc.assert(property, { seed: 5, numRuns: 40, endOnFailure: true });
});
