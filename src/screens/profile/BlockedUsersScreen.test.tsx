import { screen } from '@testing-library/react-native';

import { blockUser } from '../../api/safety';
import { startPhone } from '../../../dev/testing/testPhone';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

async function openWithBlockedUser() {
  const phone = await startPhone();
  await blockUser(phone.account.api, phone.server.addUser({ nickname: 'theo' }).me.id);
  renderApp(phone, 'BlockedUsers');
  return phone;
}

test('unblocks a user after a confirmation', async () => {
  const { server } = await openWithBlockedUser();

  await pressControl('Unblock theo');
  await pressControl('Unblock');

  expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
  expect(server.state.social.blocks).toEqual([]);
});

test('a blocked user can still be reported', async () => {
  await openWithBlockedUser();

  await pressControl('Options for theo');

  expect(await screen.findByText('Report theo')).toBeOnTheScreen();
  expect(screen.queryByText('Block theo')).toBeNull();
});
