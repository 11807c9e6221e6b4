import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { publishDrive, startCommunity } from '../../../dev/testing/community';
import { addCar, addDrive } from '../../../dev/testing/factories';
import { relaunchPhone, startPhone } from '../../../dev/testing/testPhone';
import { enterText, pressControl, renderApp } from '../../../dev/testing/renderApp';

const PHOTO = { bytes: new Uint8Array([1, 2, 3]), size: { width: 1, height: 1 } };

async function setPublicSwitch(value: boolean) {
  fireEvent(await screen.findByLabelText('Public profile'), 'valueChange', value);
}

test('shows the counts, cars and recent drives after an offline relaunch', async () => {
  const community = await startCommunity();
  const carId = await addCar(community.account);
  await addDrive(community.account, { carId, title: 'Quarry run' });
  const view = renderApp(community, 'ProfileTab');
  await screen.findByRole('button', { name: 'Followers, 1' });
  view.unmount();
  community.device.network.setOnline(false);

  renderApp(await relaunchPhone(community), 'ProfileTab');

  expect(await screen.findByRole('button', { name: 'Followers, 1' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Mazda MX-5/ })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Quarry run/ })).toBeOnTheScreen();
});

test('going public first counts the drives that it exposes', async () => {
  const phone = await startPhone();
  for (const audience of ['everyone', 'followers', 'followers', 'private'] as const) {
    await publishDrive(phone, { audience });
  }
  renderApp(phone, 'ProfileTab');

  await setPublicSwitch(true);

  expect(await screen.findByText(/^1 drive set to Everyone/)).toBeOnTheScreen();
  expect(screen.getByText(/^2 drives set to Followers/)).toBeOnTheScreen();
  expect(phone.user.me.isPublic).toBe(false);
});

test('goes public on confirmation', async () => {
  const phone = await startPhone();
  renderApp(phone, 'ProfileTab');
  await setPublicSwitch(true);

  await pressControl('Make public');

  expect(await screen.findByText('On. Anyone can follow you.')).toBeOnTheScreen();
  expect(phone.user.me.isPublic).toBe(true);
});

test('goes private without a confirmation', async () => {
  const phone = await startPhone({ isPublic: true });
  renderApp(phone, 'ProfileTab');

  await setPublicSwitch(false);

  expect(await screen.findByText('Off. You approve each follower.')).toBeOnTheScreen();
});

test('stays public, and says why, when going private fails', async () => {
  const phone = await startPhone({ isPublic: true });
  phone.device.network.setOnline(false);
  renderApp(phone, 'ProfileTab');

  await setPublicSwitch(false);

  expect(await screen.findByText(/can’t reach Legato/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true));
});

test('changes the nickname', async () => {
  renderApp(await startPhone(), 'ProfileTab');
  await pressControl('Edit profile');
  await pressControl('Change nickname');

  await enterText('Nickname', 'new_name');
  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'new_name' })).toBeOnTheScreen();
});

test('uploads a chosen photo', async () => {
  const phone = await startPhone();
  phone.device.photos.nextPhoto = PHOTO;
  renderApp(phone, 'ProfileTab');

  await pressControl('Edit profile');
  await pressControl('Choose a photo');

  await waitFor(() => expect(phone.user.me.avatarUrl).not.toBeNull());
});

test('says why a photo was refused', async () => {
  const phone = await startPhone();
  phone.device.photos.nextPhoto = PHOTO;
  phone.server.failRequests('uploadMedia', { status: 413, code: 'payload_too_large' });
  renderApp(phone, 'ProfileTab');

  await pressControl('Edit profile');
  await pressControl('Choose a photo');

  expect(await screen.findByText(/too large/)).toBeOnTheScreen();
});
