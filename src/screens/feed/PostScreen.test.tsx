import { screen } from '@testing-library/react-native';

import { publishDrive, startCommunity, storeComment } from '../../../dev/testing/community';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

test('shows the numbers that viewers get, and no speed or time', async () => {
  const community = await startCommunity();

  renderApp(community, 'Post', { driveId: community.post.id });

  expect(await screen.findByLabelText(/^Twist index, /)).toBeOnTheScreen();
  expect(screen.getByText('Braking')).toBeOnTheScreen();
  expect(screen.queryByText(/km\/h|speed|moving time/i)).toBeNull();
});

test('says that the route’s ends are hidden', async () => {
  const community = await startCommunity();

  renderApp(community, 'Post', { driveId: community.post.id });

  expect(await screen.findByText(/start and end are hidden/)).toBeOnTheScreen();
});

test('shows the latest three comments', async () => {
  const community = await startCommunity();
  for (const body of ['One', 'Two', 'Three', 'Four']) {
    storeComment(community, community.friend.user, body);
  }

  renderApp(community, 'Post', { driveId: community.post.id });

  expect(await screen.findByText('Two')).toBeOnTheScreen();
  expect(screen.queryByText('One')).toBeNull();
});

test('a like also shows on the feed’s copy of the drive', async () => {
  const community = await startCommunity();
  renderApp(community, 'FeedTab');
  await pressControl(/^Over the ridge by /);
  await screen.findByLabelText(/^Twist index, /);
  community.device.network.setOnline(false);

  await pressControl('Like, 0 likes');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
});

test('opens offline from the feed’s cached card', async () => {
  const community = await startCommunity();
  renderApp(community, 'FeedTab');
  await screen.findByRole('button', { name: /^Over the ridge by / });
  community.device.network.setOnline(false);

  await pressControl(/^Over the ridge by /);

  expect(await screen.findByRole('heading', { name: 'Over the ridge' })).toBeOnTheScreen();
});

test('says that a drive is unavailable, and drops its card, once it is no longer shared', async () => {
  const community = await startCommunity();
  renderApp(community, 'FeedTab');
  await screen.findByRole('button', { name: /^Over the ridge by / });
  community.friend.user.drives.clear();

  await pressControl(/^Over the ridge by /);
  await screen.findByText('This drive isn’t available');
  await pressControl('Go back');

  expect(await screen.findByText('Better with company')).toBeOnTheScreen();
});

test('offers its owner the full drive, and no report', async () => {
  const community = await startCommunity();
  const driveId = await publishDrive(community);

  renderApp(community, 'Post', { driveId });

  expect(await screen.findByRole('button', { name: /Open full drive/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Options for/ })).toBeNull();
});
