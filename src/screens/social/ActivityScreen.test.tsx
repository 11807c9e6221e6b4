import { screen, waitFor } from '@testing-library/react-native';

import { addComment, setLike } from '../../../dev/server/social/engagement';
import { addFollow, getFollowStatus } from '../../../dev/server/social/users';
import { publishDrive, startCommunity } from '../../../dev/testing/community';
import { startPhone, waitUntil } from '../../../dev/testing/testPhone';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

async function startWithRequest() {
  const phone = await startPhone();
  const requester = phone.server.addUser({ nickname: 'elena' });
  addFollow(phone.server.state, requester, phone.user, 'pending');
  return { ...phone, getStatus: () => getFollowStatus(phone.server.state, requester, phone.user) };
}

test('says when there is nothing yet', async () => {
  renderApp(await startPhone(), 'Activity');

  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
});

test.each([
  { action: 'Accept elena', expectedStatus: 'accepted' },
  { action: 'Decline elena', expectedStatus: 'none' },
])('"$action" settles the request as $expectedStatus', async ({ action, expectedStatus }) => {
  const phone = await startWithRequest();
  renderApp(phone, 'Activity');

  await pressControl(action);

  await waitFor(() => expect(screen.queryByText('Follow requests')).toBeNull());
  expect(phone.getStatus()).toBe(expectedStatus);
});

test('opens a comment’s thread', async () => {
  const community = await startCommunity();
  const driveId = await publishDrive(community);
  addComment(community.server.state, community.friend.user, { driveId, body: 'So tidy' });
  renderApp(community, 'Activity');

  await pressControl(/“So tidy”/);

  expect(await screen.findByLabelText('Add a comment')).toBeOnTheScreen();
});

test('a visit clears the feed’s unread dot', async () => {
  renderApp(await startWithRequest(), 'FeedTab');
  await pressControl('Activity, something new');
  await screen.findByText('elena');

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Activity' })).toBeOnTheScreen();
});

test('a like of the user’s drive lights the unread dot as it happens', async () => {
  const phone = await startPhone();
  const { server } = phone;
  const driveId = await publishDrive(phone);
  renderApp(phone, 'FeedTab');
  await screen.findByRole('button', { name: 'Like, 0 likes' });
  await waitUntil(() => server.sockets.countConnections() === 1);

  setLike(server.state, server.addUser(), driveId, true);

  expect(await screen.findByRole('button', { name: 'Activity, something new' })).toBeOnTheScreen();
});

test('keeps a comment whose drive is gone until the user discards it', async () => {
  const { friend, post, ...phone } = await startCommunity();
  friend.user.drives.clear();
  await phone.account.social.comments.addComment(post, 'Too late');
  renderApp(phone, 'Activity');
  await screen.findByText('This drive is no longer available.');

  await pressControl('Options for alex_r’s comment');
  await pressControl('Discard');

  await waitFor(() => expect(screen.queryByText('Too late')).toBeNull());
});
