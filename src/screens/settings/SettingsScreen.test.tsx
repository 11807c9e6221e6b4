import { screen, waitFor } from '@testing-library/react-native';

import { addDrive } from '../../../dev/testing/factories';
import { startPhone } from '../../../dev/testing/testPhone';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

async function openSettings() {
  const phone = await startPhone();
  renderApp(phone, 'Settings');
  return phone;
}

test('changes the default audience', async () => {
  const { user } = await openSettings();

  await pressControl(/Default audience/);
  await pressControl(/Only me/, 'radio');

  await waitFor(() => expect(user.me.defaultAudience).toBe('private'));
});

test('keeps the default audience and says why when offline', async () => {
  const { device } = await openSettings();
  device.network.setOnline(false);

  await pressControl(/Default audience/);
  await pressControl(/Only me/, 'radio');

  expect(await screen.findByText(/can’t reach Legato/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Followers/ })).toBeChecked();
});

test('shows distances in the chosen units', async () => {
  const { account } = await openSettings();
  await addDrive(account, { summary: { distanceM: 16_093 } });

  await pressControl(/Units/);
  await pressControl('Miles', 'radio');
  await pressControl('Back');

  expect(await screen.findByText(/· 10,0 mi/)).toBeOnTheScreen();
});

test('opens the paywall when a free account taps export', async () => {
  await openSettings();

  await pressControl(/Export my data/);

  expect(await screen.findByText(/Pro adds the rest/)).toBeOnTheScreen();
});

test('warns of an unsent drive before signing out', async () => {
  const { account, device } = await openSettings();
  device.network.setOnline(false);
  await addDrive(account);

  await pressControl(/Sign out/);

  expect(await screen.findByText(/1 item hasn’t been sent yet/)).toBeOnTheScreen();
});

test('deletes the account in two taps', async () => {
  const { server } = await openSettings();

  await pressControl('Delete account');
  await pressControl('Confirm');

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  expect(server.state.users.size).toBe(0);
});

test('keeps the drives when the server does not confirm a deletion', async () => {
  const { account, server } = await openSettings();
  const driveId = await addDrive(account);
  server.failRequests('deleteAccount', { status: 503, code: 'service_unavailable' });

  await pressControl('Delete account');
  await pressControl('Confirm');

  await screen.findByText(/Something went wrong/);
  expect(await account.drives.getDrive(driveId)).toMatchObject({ id: driveId });
});

test('shows a suspended user the reason and lets them delete the account', async () => {
  renderApp(await startPhone({ suspensionReason: 'Repeated spam' }));

  expect(await screen.findByText('Repeated spam')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeOnTheScreen();
});
