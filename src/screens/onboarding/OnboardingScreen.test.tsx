import { screen, waitFor } from '@testing-library/react-native';

import { relaunchPhone, startPhone } from '../../../dev/testing/testPhone';
import { enterText, pressControl, renderApp } from '../../../dev/testing/renderApp';

const STEP_TITLES = ['Pick a nickname', 'Who sees your drives?', 'Allow location', 'Add your car'];

async function openStep(title: string) {
  const phone = await startPhone({ nickname: null, onboardingCompleted: false });
  renderApp(phone);
  await enterText('Nickname', 'new_driver');
  for (const nextTitle of STEP_TITLES.slice(1, STEP_TITLES.indexOf(title) + 1)) {
    await pressControl('Continue');
    await screen.findByText(nextTitle);
  }
  return phone;
}

async function saveCar() {
  await enterText('Make', 'Lexus');
  await enterText('Model', 'RC 300');
  await enterText('Year', '2021');
  await pressControl('Save car');
}

test('refuses a nickname that is taken in another case', async () => {
  const { server } = await openStep('Pick a nickname');
  server.addUser({ nickname: 'Alex' });

  await enterText('Nickname', 'alex');

  expect(await screen.findByText('That one’s taken. Try another.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('names the characters that a nickname can have', async () => {
  await openStep('Pick a nickname');

  await enterText('Nickname', 'alex!');

  expect(await screen.findByText(/Use only letters/)).toBeOnTheScreen();
});

test('saves a nickname without a leading @ and a trailing space', async () => {
  const { user } = await openStep('Pick a nickname');

  await enterText('Nickname', '@alex ');
  await pressControl('Continue');

  await waitFor(() => expect(user.me.nickname).toBe('alex'));
});

test('preselects followers as the default audience', async () => {
  await openStep('Who sees your drives?');

  expect(screen.getByRole('radio', { name: /Followers/ })).toBeChecked();
});

test('saves the chosen default audience', async () => {
  const { user } = await openStep('Who sees your drives?');

  await pressControl(/Only me/, 'radio');
  await pressControl('Continue');

  await waitFor(() => expect(user.me.defaultAudience).toBe('private'));
});

test('continues after location is denied', async () => {
  const { device } = await openStep('Allow location');
  device.location.updateState({ permission: 'undetermined', dialogAnswer: 'denied' });

  await pressControl('Continue');

  expect(await screen.findByText('Each drive is saved to a car.')).toBeOnTheScreen();
});

test('resumes at the same step after a relaunch', async () => {
  const phone = await openStep('Allow location');
  screen.unmount();

  renderApp(await relaunchPhone(phone));

  expect(await screen.findByLabelText('Step 3 of 4')).toBeOnTheScreen();
});

test('leads to Record when the car is skipped', async () => {
  await openStep('Add your car');

  await pressControl('Skip for now');

  expect(await screen.findByText(/Start while parked/)).toBeOnTheScreen();
});

test('adds one car when the last step is repeated after a failure', async () => {
  const { account, server } = await openStep('Add your car');
  server.failRequests('patchMe', { status: 503, code: 'service_unavailable' }, { count: 1 });
  await saveCar();
  await screen.findByText(/Something went wrong/);

  await pressControl('Save car');

  await screen.findByText(/Start while parked/);
  expect(await account.cars.listCars()).toMatchObject([{ make: 'Lexus' }]);
});
