import { screen } from '@testing-library/react-native';

import { launchApp, startPhone } from '../../../dev/testing/testPhone';
import { enterText, pressControl, renderApp } from '../../../dev/testing/renderApp';

const CODE_LABEL = '6-digit code we just sent you';

async function openSignIn() {
  const phone = await startPhone();
  await phone.services.session.signOut();
  renderApp(await launchApp(phone.device));
  return { ...phone, email: phone.user.me.email };
}

async function requestCode(email: string) {
  await enterText('Email', email);
  await pressControl('Send code');
}

test('signs in when the last digit of the mailed code is entered', async () => {
  const { server, email } = await openSignIn();
  await requestCode(email);
  await screen.findByLabelText(CODE_LABEL);

  await enterText(CODE_LABEL, server.getMailedCode(email));

  expect(await screen.findByLabelText('Garage')).toBeOnTheScreen();
});

test('accepts a code that is pasted with spaces', async () => {
  const { server, email } = await openSignIn();
  await requestCode(email);
  await screen.findByLabelText(CODE_LABEL);
  const code = server.getMailedCode(email);

  await enterText(CODE_LABEL, ` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(await screen.findByLabelText('Garage')).toBeOnTheScreen();
});

test.each([
  ['code_incorrect', /not the code/],
  ['code_expired', /no longer works/],
] as const)('explains the refusal %s', async (code, expectedMessage) => {
  const { server, email } = await openSignIn();
  server.failRequests('signIn', { status: 422, code });
  await requestCode(email);

  await enterText(CODE_LABEL, '000000');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('keeps the address when the server is unreachable', async () => {
  const { device, email } = await openSignIn();
  device.network.setOnline(false);

  await requestCode(email);

  expect(await screen.findByText(/can’t reach Legato/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

test('offers a new code after the countdown', async () => {
  const { device, email } = await openSignIn();
  await requestCode(email);
  await screen.findByText(/Send a new code in/);

  device.clock.advanceTimeMs(30_000);

  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

test('says that drives are safe when the session expires', async () => {
  const phone = await startPhone();
  renderApp(phone);

  phone.server.revokeSessions();
  await phone.account.sync.synchronize();

  expect(await screen.findByText('Your drives are safe on this phone.')).toBeOnTheScreen();
});
