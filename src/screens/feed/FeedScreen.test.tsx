import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { setLike } from '../../../dev/server/social/engagement';
import * as iconModule from '../../components/common/Icon';
import { publishDrive, startCommunity } from '../../../dev/testing/community';
import { relaunchPhone, startPhone, waitUntil } from '../../../dev/testing/testPhone';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

const SERVICE_UNAVAILABLE = { status: 503, code: 'service_unavailable' } as const;
const LATER_START = { startedAt: '2025-06-15T09:00:00.000Z' };

function findCard(title: string) {
  return screen.findByRole('button', { name: new RegExp(`^${title} by `) });
}

async function openFeed(driveOverrides?: Parameters<typeof startCommunity>[0]) {
  const community = await startCommunity(driveOverrides);
  const view = renderApp(community, 'FeedTab');
  await findCard('Over the ridge');
  return { ...community, view };
}

test('shows a followed user’s drive with its whole kilometres and score', async () => {
  await openFeed({ summary: { distanceM: 72_400, flowScore: 94 } });

  expect(await findCard('Over the ridge')).toHaveAccessibleName(
    'Over the ridge by mara_k, 72 km, smoothness 94',
  );
});

test('labels a score that measured only braking', async () => {
  await openFeed({ summary: { motionCoverage: 0.2 } });

  expect(screen.getByText('Braking only')).toBeOnTheScreen();
});

test('gives the reason that a drive has no score', async () => {
  await openFeed({ summary: { flowScore: null, unscoredReason: 'tooShort' } });

  expect(screen.getByText('Too short to score')).toBeOnTheScreen();
});

test('shows a drive that rounds to 0 km as under 1 km', async () => {
  await openFeed({ summary: { distanceM: 300 } });

  expect(await findCard('Over the ridge')).toHaveAccessibleName(/, <1 km, /);
});

test('suggests finding friends when it is empty', async () => {
  renderApp(await startPhone(), 'FeedTab');

  await pressControl('Find friends');

  expect(await screen.findByLabelText('Search by nickname')).toBeOnTheScreen();
});

test('loads on a retry after a failure', async () => {
  const community = await startCommunity();
  const stopFailing = community.server.failRequests('getFeed', 'dropRequest');
  renderApp(community, 'FeedTab');
  await screen.findByText('Couldn’t load your feed');
  stopFailing();

  await pressControl('Try again');

  expect(await findCard('Over the ridge')).toBeOnTheScreen();
});

test('loads the next page when the end of the list is near', async () => {
  const community = await startCommunity();
  await publishDrive(community.friend, { title: 'Newer', summary: LATER_START });
  community.server.state.social.pageSize = 1;

  renderApp(community, 'FeedTab');

  expect(await findCard('Over the ridge')).toBeOnTheScreen();
  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('shows a new drive after a pull to refresh', async () => {
  const { friend } = await openFeed();
  await publishDrive(friend, { title: 'Newer', summary: LATER_START });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await findCard('Newer')).toBeOnTheScreen();
});

test('shows the user’s own drive once it has uploaded', async () => {
  const community = await openFeed();

  await publishDrive(community, { title: 'Mine', summary: LATER_START });

  expect(await findCard('Mine')).toBeOnTheScreen();
});

test('counts a like before the server answers', async () => {
  const { server } = await openFeed();
  const releaseRequests = server.holdRequests('likePost');

  await pressControl('Like, 0 likes');

  expect(await screen.findByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
  releaseRequests();
});

test('a like re-renders the buttons of one card only', async () => {
  const renderIcon = jest.spyOn(iconModule, 'Icon');
  const community = await startCommunity();
  const { account, friend, post, server } = community;
  await publishDrive(friend, { title: 'Newer', summary: LATER_START });
  renderApp(community, 'FeedTab');
  await findCard('Over the ridge');
  await screen.findByRole('button', { name: 'Activity, something new' });
  renderIcon.mockClear();

  await account.social.likes.toggleLike(post);
  await waitUntil(() => server.state.social.likes.length === 1);
  await screen.findByRole('button', { name: 'Unlike, 1 like' });

  const renderedIcons = new Set(renderIcon.mock.calls.map(([{ name }]) => name));
  expect([...renderedIcons]).toEqual(['heart', 'chatbubble-outline']);
  renderIcon.mockRestore();
});

test('sends a failed like again when its notice is tapped', async () => {
  const { server } = await openFeed();
  const stopFailing = server.failRequests('likePost', { status: 403, code: 'forbidden' });
  await pressControl('Like, 0 likes');
  await screen.findByText('Not sent, tap to retry');
  stopFailing();

  await pressControl('Not sent, tap to retry');

  await waitFor(() => expect(server.state.social.likes).toHaveLength(1));
  expect(screen.queryByText('Not sent, tap to retry')).toBeNull();
});

test('shows another user’s like as it happens', async () => {
  const { friend, post, server } = await openFeed();
  await waitUntil(() => server.sockets.countConnections() === 1);

  setLike(server.state, friend.user, post.id, true);

  expect(await screen.findByRole('button', { name: 'Like, 1 like' })).toBeOnTheScreen();
});

test('refreshes when the socket reconnects', async () => {
  const { friend, server } = await openFeed();
  await waitUntil(() => server.sockets.countConnections() === 1);
  await publishDrive(friend, { title: 'Newer', summary: LATER_START });

  server.sockets.disconnectAll();

  expect(await findCard('Newer')).toBeOnTheScreen();
});

test('keeps its cards when a refresh fails', async () => {
  const { server } = await openFeed();
  server.failRequests('getFeed', SERVICE_UNAVAILABLE);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText(/Couldn’t refresh/)).toBeOnTheScreen();
  expect(await findCard('Over the ridge')).toBeOnTheScreen();
});

test('shows the cached cards, their likes and a banner after an offline relaunch', async () => {
  const community = await openFeed();
  await pressControl('Like, 0 likes');
  await screen.findByRole('button', { name: 'Unlike, 1 like' });
  await community.account.outbox.flush();
  community.view.unmount();
  community.device.network.setOnline(false);

  renderApp(await relaunchPhone(community), 'FeedTab');

  expect(await screen.findByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('vibrates lightly for a like, and again when it fails', async () => {
  const { device, server } = await openFeed();
  server.failRequests('likePost', SERVICE_UNAVAILABLE);

  await pressControl('Like, 0 likes');

  await waitFor(() => expect(device.haptics.playedKinds).toEqual(['light', 'error']));
});
