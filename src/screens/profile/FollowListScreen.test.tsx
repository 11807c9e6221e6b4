import { screen } from '@testing-library/react-native';

import { addFollow } from '../../../dev/server/social/users';
import { startCommunity } from '../../../dev/testing/community';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

test('switches from followers to followed users', async () => {
  const community = await startCommunity();
  const { server, user } = community;
  addFollow(server.state, user, server.addUser({ nickname: 'theo' }));
  renderApp(community, 'FollowList', { userId: user.me.id, relation: 'followers' });
  await screen.findByText('mara_k');

  await pressControl('Following', 'radio');

  expect(await screen.findByText('theo')).toBeOnTheScreen();
});

test('removes a follower', async () => {
  const community = await startCommunity();
  renderApp(community, 'FollowList', { userId: community.user.me.id, relation: 'followers' });

  await pressControl('Options for mara_k');
  await pressControl(/Remove follower/);

  expect(await screen.findByText('No followers yet')).toBeOnTheScreen();
});

test('offers no follow or report for the user’s own row', async () => {
  const community = await startCommunity();

  renderApp(community, 'FollowList', {
    userId: community.friend.user.me.id,
    relation: 'followers',
  });

  expect(await screen.findByRole('button', { name: 'alex_r, You' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /(ollow|for) alex_r/ })).toBeNull();
});
