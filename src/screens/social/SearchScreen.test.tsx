import { screen, waitFor } from '@testing-library/react-native';

import { startCommunity } from '../../../dev/testing/community';
import { enterText, pressControl, renderApp } from '../../../dev/testing/renderApp';

async function searchFor(text: string) {
  const community = await startCommunity();
  community.server.addUser({ nickname: 'marco_gt', isPublic: true });
  community.server.addUser({ nickname: 'maja' });
  renderApp(community, 'Search');
  await enterText('Search by nickname', text);
  return community;
}

test('finds users by the start of their nickname, ignoring a leading @', async () => {
  await searchFor('@MAR');

  expect(await screen.findByText('marco_gt')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'mara_k, Follows you' })).toBeOnTheScreen();
  expect(screen.queryByText('maja')).toBeNull();
});

test('says when no one matches', async () => {
  await searchFor('zz');

  expect(await screen.findByText(/No nickname starts with “zz”/)).toBeOnTheScreen();
});

test('shows a follow of a public profile before the server answers', async () => {
  const { server } = await searchFor('marco');
  const releaseRequests = server.holdRequests('followUser');

  await pressControl('Follow marco_gt');

  expect(await screen.findByRole('button', { name: 'Unfollow marco_gt' })).toBeOnTheScreen();
  releaseRequests();
});

test('following a private profile makes a request, which can be cancelled', async () => {
  const { server } = await searchFor('maja');
  await pressControl('Follow maja');

  await pressControl('Cancel your request to follow maja');

  await waitFor(() => expect(server.listRequests('unfollowUser')).toHaveLength(1));
  expect(screen.getByRole('button', { name: 'Follow maja' })).toBeOnTheScreen();
});

test('reverts a follow that fails, and says so', async () => {
  const { server } = await searchFor('marco');
  server.failRequests('followUser', 'dropRequest');

  await pressControl('Follow marco_gt');

  expect(await screen.findByText(/can’t reach Legato/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Follow marco_gt' })).toBeOnTheScreen();
});

test('asks before unfollowing a private profile', async () => {
  const { server } = await searchFor('mara');

  await pressControl('Unfollow mara_k');

  expect(await screen.findByText('Unfollow mara_k?')).toBeOnTheScreen();
  expect(server.listRequests('unfollowUser')).toEqual([]);
});
