import { screen } from '@testing-library/react-native';

import { publishDrive, startCommunity } from '../../../dev/testing/community';
import { startPhone } from '../../../dev/testing/testPhone';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

/** The sample drives are from Saturday 14 June 2025. */
const SUNDAY_MS = Date.parse('2025-06-15T12:00:00Z');

async function startWithTwoDrivers() {
  const community = await startCommunity({ summary: { distanceM: 72_400, flowScore: 94 } });
  await publishDrive(community, { summary: { distanceM: 30_000, flowScore: 80 } });
  return community;
}

test('ranks the week by distance, with each average score and the week’s dates', async () => {
  const community = await startWithTwoDrivers();
  community.server.state.getTimeMs = () => SUNDAY_MS;

  renderApp(community, 'Leaderboard');

  expect(
    await screen.findByLabelText('Rank 1, mara_k, 72 km, average smoothness 94'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Rank 2, alex_r, 30 km, average smoothness 80')).toBeOnTheScreen();
  expect(screen.getByText(/^9–15 June/)).toBeOnTheScreen();
});

test('asks for the week in the phone’s time zone', async () => {
  const phone = await startPhone();
  phone.device.clock.timeZone = 'Australia/Brisbane';

  renderApp(phone, 'Leaderboard');

  await screen.findByText('It takes two');
  expect(phone.server.listRequests('getWeeklyLeaderboard')[0].query).toEqual({
    timeZone: 'Australia/Brisbane',
  });
});

test('counts earlier weeks only in the all-time view', async () => {
  renderApp(await startWithTwoDrivers(), 'Leaderboard');
  await screen.findByLabelText('mara_k, no drives yet');

  await pressControl('All time', 'radio');

  expect(await screen.findByLabelText(/^Rank 1, mara_k/)).toBeOnTheScreen();
});

test('says which drives count', async () => {
  renderApp(await startPhone(), 'Leaderboard');

  expect(await screen.findByText(/Only me drives are left out/)).toBeOnTheScreen();
});
