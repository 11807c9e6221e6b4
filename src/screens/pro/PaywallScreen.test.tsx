import { screen } from '@testing-library/react-native';

import { PRO_SUBSCRIPTION } from '../../../dev/testing/factories';
import { relaunchPhone, startPhone } from '../../../dev/testing/testPhone';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

const START_TRIAL = 'Start 7-day free trial';

async function openPaywall() {
  const phone = await startPhone();
  renderApp(phone, 'Paywall');
  await screen.findByText(START_TRIAL);
  return phone;
}

test('switches Pro on after a verified purchase', async () => {
  await openPaywall();

  await pressControl(START_TRIAL);

  expect(await screen.findByText('Pro is on')).toBeOnTheScreen();
});

test('states the store price of the selected plan', async () => {
  await openPaywall();

  await pressControl(/Monthly/, 'radio');

  expect(await screen.findByText(/^€3\.99 a month\. Renews/)).toBeOnTheScreen();
});

test('offers no second trial', async () => {
  renderApp(await startPhone({ isTrialAvailable: false }), 'Paywall');

  await screen.findByRole('button', { name: 'Subscribe' });

  expect(screen.queryByText(/days free/)).toBeNull();
});

test.each([
  ['cancelled', /haven’t been charged/],
  ['failed', /didn’t go through/],
  ['invalid', /couldn’t verify/],
] as const)('stays free and explains a purchase that is %s', async (outcome, expectedMessage) => {
  const { account, device } = await openPaywall();
  device.billing.nextOutcome = outcome;

  await pressControl(START_TRIAL);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(account.profile.getEntitlements().isPro).toBe(false);
});

test('shows "Checking purchase" while the server has no answer', async () => {
  const { server } = await openPaywall();
  server.state.isStoreSlow = true;

  await pressControl(START_TRIAL);

  expect(await screen.findByText('Checking purchase')).toBeOnTheScreen();
});

test('sends an unanswered receipt again after a relaunch', async () => {
  const phone = await openPaywall();
  const stopFailing = phone.server.failRequests('submitReceipt', 'dropRequest');
  await pressControl(START_TRIAL);
  await screen.findByText('Checking purchase');
  screen.unmount();
  await phone.services.dispose();
  stopFailing();

  renderApp(await relaunchPhone(phone), 'Paywall');

  expect(await screen.findByText('Pro is on')).toBeOnTheScreen();
});

test('restores an earlier purchase', async () => {
  const { device } = await openPaywall();
  device.billing.receipts.push({ store: 'apple', receipt: 'fake:legato.pro.monthly:1' });

  await pressControl('Restore purchases');

  expect(await screen.findByText('Pro is on')).toBeOnTheScreen();
});

test('loads the prices again after the store was unreachable', async () => {
  const phone = await startPhone();
  phone.device.billing.isStoreReachable = false;
  renderApp(phone, 'Paywall');
  await screen.findByText('The store didn’t answer');
  phone.device.billing.isStoreReachable = true;

  await pressControl('Try again');

  expect(await screen.findByText(START_TRIAL)).toBeOnTheScreen();
});

test('says that purchases are unavailable without a store adapter', async () => {
  const phone = await startPhone();
  Object.assign(phone.device, { billing: null });

  renderApp(phone, 'Paywall');

  expect(await screen.findByText('Purchases are unavailable in this build')).toBeOnTheScreen();
});

test('links a subscriber to the store', async () => {
  const phone = await startPhone(PRO_SUBSCRIPTION);
  renderApp(phone, 'Subscription');

  await pressControl('Manage in the store');

  expect(phone.device.links.openedUrls).toEqual([phone.device.billing.managementUrl]);
});
