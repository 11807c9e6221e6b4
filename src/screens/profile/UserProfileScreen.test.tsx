import { screen } from '@testing-library/react-native';

import { publishDrive, startCommunity } from '../../../dev/testing/community';
import { addCar, PRO_SUBSCRIPTION } from '../../../dev/testing/factories';
import { startPhone } from '../../../dev/testing/testPhone';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

test('shows a followed user’s counts and drives', async () => {
  const community = await startCommunity({ summary: { distanceM: 72_400 } });

  renderApp(community, 'UserProfile', { userId: community.friend.user.me.id });

  expect(await screen.findByText('Over the ridge')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Followers, 1' })).toBeOnTheScreen();
});

test('shows a stranger only the nickname and follow button of a private profile', async () => {
  const phone = await startPhone();
  const stranger = phone.server.addUser({ nickname: 'maja' });

  renderApp(phone, 'UserProfile', { userId: stranger.me.id });

  expect(await screen.findByRole('button', { name: 'Follow maja' })).toBeOnTheScreen();
  expect(screen.queryByText('Followers')).toBeNull();
  expect(phone.server.listRequests('getUserPosts')).toEqual([]);
});

test('closes a private profile after an unfollow', async () => {
  const community = await startCommunity();
  renderApp(community, 'UserProfile', { userId: community.friend.user.me.id });

  await pressControl('Unfollow mara_k');
  await pressControl('Unfollow');

  expect(await screen.findByText('This profile is private')).toBeOnTheScreen();
});

test('says when the profile is unavailable', async () => {
  renderApp(await startPhone(), 'UserProfile', { userId: 'deleted' });

  expect(await screen.findByText('This profile isn’t available')).toBeOnTheScreen();
});

test('compares the user’s cars', async () => {
  const community = await startCommunity();
  const { friend } = community;
  Object.assign(friend.user.me, PRO_SUBSCRIPTION);
  await friend.account.profile.refresh();
  await addCar(friend.account);
  await publishDrive(friend, {
    carId: await addCar(friend.account, { make: 'BMW', model: '430i' }),
  });
  renderApp(community, 'UserProfile', { userId: friend.user.me.id });

  await pressControl('Compare');

  expect(await screen.findByText('BMW 430i')).toBeOnTheScreen();
});
