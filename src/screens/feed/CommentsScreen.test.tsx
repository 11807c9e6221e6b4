import { screen, waitFor } from '@testing-library/react-native';

import { type Community, startCommunity, storeComment } from '../../../dev/testing/community';
import { waitUntil } from '../../../dev/testing/testPhone';
import { enterText, pressControl, renderApp } from '../../../dev/testing/renderApp';

const BLOCKED_TERM = { status: 422, code: 'blocked_term' } as const;

async function openComments(community: Community, phone: Community['friend'] = community) {
  renderApp(phone, 'Comments', { driveId: community.post.id });
  await screen.findByLabelText('Add a comment');
  return community;
}

async function sendComment(body: string) {
  await enterText('Add a comment', body);
  await pressControl('Send comment');
}

function waitForStoredBodies({ server }: Community, expectedBodies: string[]) {
  return waitFor(() =>
    expect(server.state.social.comments.map(({ body }) => body)).toEqual(expectedBodies),
  );
}

test('shows and counts a comment before the server answers', async () => {
  const { server } = await openComments(await startCommunity());
  const releaseRequests = server.holdRequests('putComment');

  await sendComment('  <b>Nice</b> & tidy  ');

  expect(await screen.findByText('<b>Nice</b> & tidy')).toBeOnTheScreen();
  expect(screen.getByText('1 comment')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
  releaseRequests();
});

test.each([
  { description: 'only spaces', body: '   ' },
  { description: '501 characters', body: 'a'.repeat(501) },
])('does not send $description', async ({ body }) => {
  await openComments(await startCommunity());

  await enterText('Add a comment', body);

  expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

test('sends 500 characters', async () => {
  const community = await openComments(await startCommunity());

  await sendComment('a'.repeat(500));

  await waitForStoredBodies(community, ['a'.repeat(500)]);
});

test('queues a comment offline and sends it when the connection returns', async () => {
  const community = await openComments(await startCommunity());
  community.device.network.setOnline(false);
  await sendComment('From the tunnel');
  await screen.findByText('Sends when you’re back online');

  community.device.network.setOnline(true);

  await waitForStoredBodies(community, ['From the tunnel']);
});

test('sends a failed comment again when its row is tapped', async () => {
  const community = await openComments(await startCommunity());
  community.server.failRequests('putComment', BLOCKED_TERM, { count: 1 });
  await sendComment('Second try');

  await pressControl(/Not sent, tap to retry/);

  await waitForStoredBodies(community, ['Second try']);
});

test('returns a refused comment to the input for editing', async () => {
  const { server } = await openComments(await startCommunity());
  server.failRequests('putComment', BLOCKED_TERM);
  await sendComment('Rude words');
  await screen.findByText('It contains a word that isn’t allowed.');

  await pressControl('Options for alex_r’s comment');
  await pressControl('Edit');

  await waitFor(() => expect(screen.queryByText('Not sent, tap to retry')).toBeNull());
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Rude words');
});

test('shows another user’s comment as it happens', async () => {
  const community = await openComments(await startCommunity());
  await waitUntil(() => community.server.sockets.countConnections() === 1);

  storeComment(community, community.friend.user, 'Live');

  expect(await screen.findByText('Live')).toBeOnTheScreen();
});

test('loads earlier comments on request', async () => {
  const community = await startCommunity();
  community.server.state.social.pageSize = 1;
  storeComment(community, community.friend.user, 'Earlier');
  storeComment(community, community.friend.user, 'Later');
  await openComments(community);

  await pressControl('Show earlier comments');

  expect(await screen.findByText('Earlier')).toBeOnTheScreen();
});

test.each(['author', 'drive’s owner'])('lets the %s delete a comment', async (role) => {
  const community = await startCommunity();
  storeComment(community, community.user, 'Oops');
  await openComments(community, role === 'author' ? community : community.friend);

  await pressControl('Options for alex_r’s comment');
  await pressControl('Delete comment');
  await pressControl('Delete');

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

test('offers anyone else only a report', async () => {
  const community = await startCommunity();
  storeComment(community, community.friend.user, 'Thanks');
  await openComments(community);

  await pressControl('Options for mara_k’s comment');

  expect(await screen.findByText('Report this comment')).toBeOnTheScreen();
  expect(screen.queryByText('Delete comment')).toBeNull();
});

test('asks before leaving with a typed comment', async () => {
  await openComments(await startCommunity());
  await enterText('Add a comment', 'Half a thought');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
