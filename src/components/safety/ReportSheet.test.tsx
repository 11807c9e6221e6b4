import { screen, waitFor } from '@testing-library/react-native';

import { type Community, startCommunity, storeComment } from '../../../dev/testing/community';
import { relaunchPhone } from '../../../dev/testing/testPhone';
import { enterText, pressControl, renderApp } from '../../../dev/testing/renderApp';

const NOTE_LABEL = 'Add a note (optional)';

async function openForDrive() {
  const community = await startCommunity();
  const view = renderApp(community, 'FeedTab');
  await pressControl('Options for mara_k’s drive');
  return { ...community, view };
}

/** Fails every later read, so that only an edit of the cache can change a screen. */
function failReads({ server }: Community) {
  const operationIds = [
    'getFeed',
    'getComments',
    'getActivity',
    'getFollowing',
    'searchUsers',
    'getWeeklyLeaderboard',
  ] as const;
  operationIds.forEach((operationId) => server.failRequests(operationId, 'dropRequest'));
}

async function sendReport() {
  await pressControl('Unsafe driving', 'radio');
  await pressControl('Send report');
}

async function confirmBlock() {
  await pressControl('Block mara_k');
  await pressControl('Block');
  await screen.findByText('mara_k is blocked.');
}

test('needs a reason', async () => {
  await openForDrive();

  expect(await screen.findByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('sends the target, the reason and the note', async () => {
  const { post, server } = await openForDrive();
  await enterText(NOTE_LABEL, ' Overtook on a bend ');

  await sendReport();

  await screen.findByText(/^Thanks/);
  expect(server.listRequests('createReport')[0].body).toEqual({
    targetType: 'drive',
    targetId: post.id,
    reason: 'unsafeDriving',
    note: 'Overtook on a bend',
  });
});

test('keeps the note when sending fails', async () => {
  const { device } = await openForDrive();
  await enterText(NOTE_LABEL, 'Overtook on a bend');
  device.network.setOnline(false);

  await sendReport();

  expect(await screen.findByText(/can’t reach Legato/)).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Overtook on a bend');
});

test('asks before closing with a typed note', async () => {
  await openForDrive();
  await enterText(NOTE_LABEL, 'Half a thought');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a reported drive leaves the cached feed', async () => {
  failReads(await openForDrive());

  await sendReport();

  expect(await screen.findByText('Better with company')).toBeOnTheScreen();
});

test('a reported comment leaves the cached thread', async () => {
  const community = await startCommunity();
  storeComment(community, community.friend.user, 'Rude');
  renderApp(community, 'Comments', { driveId: community.post.id });
  await pressControl('Options for mara_k’s comment');
  failReads(community);

  await sendReport();

  await waitFor(() => expect(screen.queryByText('Rude')).toBeNull());
});

test('a blocked user’s drives stay out of the feed after an offline relaunch', async () => {
  const community = await openForDrive();
  failReads(community);
  await confirmBlock();
  community.view.unmount();
  community.device.network.setOnline(false);

  renderApp(await relaunchPhone(community), 'FeedTab');

  expect(await screen.findByText('Better with company')).toBeOnTheScreen();
});

test.each<[string, (community: Community) => unknown]>([
  ['activity', (community) => renderApp(community, 'Activity')],
  ['leaderboard', (community) => renderApp(community, 'Leaderboard')],
  [
    'following list',
    (community) =>
      renderApp(community, 'FollowList', { userId: community.user.me.id, relation: 'following' }),
  ],
  [
    'search results',
    (community) => {
      renderApp(community, 'Search');
      return enterText('Search by nickname', 'ma');
    },
  ],
])('a block removes the user from the cached %s', async (_name, openScreen) => {
  const community = await startCommunity();
  await openScreen(community);
  await pressControl('Options for mara_k');
  failReads(community);

  await confirmBlock();

  await waitFor(() => expect(screen.queryByText('mara_k')).toBeNull());
});

test('a block from a profile closes that profile', async () => {
  const community = await startCommunity();
  renderApp(community, 'FeedTab');
  await pressControl(/^mara_k, /);
  await pressControl('Options for mara_k');

  await confirmBlock();

  expect(await screen.findByText('Better with company')).toBeOnTheScreen();
});
