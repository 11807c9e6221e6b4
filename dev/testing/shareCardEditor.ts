import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { Me } from '../../src/api/types';
import { addCar, addDrive } from './factories';
import { pressControl, renderApp } from './renderApp';
import { pickTestPhoto, startPhone, type TestPhone } from './testPhone';

type DriveOverrides = Parameters<typeof addDrive>[1];

/** The inside of a card is hidden from screen readers. */
export const HIDDEN = { includeHiddenElements: true };

async function layOutPreview() {
  const layout = { x: 0, y: 0, width: 350, height: 400 };
  fireEvent(await screen.findByTestId('card-preview-area'), 'layout', { nativeEvent: { layout } });
  await screen.findByLabelText(/ card: /);
}

export async function openEditor(phone: TestPhone, overrides?: DriveOverrides) {
  renderApp(phone, 'ShareCard', { driveId: await addDrive(phone.account, overrides) });
  await layOutPreview();
  return phone.device;
}

export async function openEditorOffline(overrides?: DriveOverrides, me?: Partial<Me>) {
  const phone = await startPhone(me);
  phone.device.network.setOnline(false);
  return openEditor(phone, overrides);
}

export async function openEditorWithCarPhoto() {
  const phone = await startPhone();
  phone.device.network.setOnline(false);
  const carId = await addCar(phone.account);
  await phone.account.carPhotos.setPhoto(carId, await pickTestPhoto(phone));
  await openEditor(phone, { carId });
  await screen.findByText('Loading your photo…');
}

export const getPreview = () => within(screen.getByLabelText(/ card: /));
export const getPreviewPhoto = () => getPreview().getByTestId('card-image', HIDDEN);

export async function findCaptureImages() {
  const capture = await screen.findByTestId('card-capture', HIDDEN);
  return within(capture).getAllByTestId('card-image', HIDDEN);
}

export async function exportCard(buttonName: string) {
  await pressControl(buttonName);
  for (const image of await findCaptureImages()) fireEvent(image, 'display');
  await waitFor(() => expect(screen.queryByTestId('card-capture', HIDDEN)).not.toBeOnTheScreen());
}

export async function chooseStyle(name: string) {
  await pressControl(new RegExp(`^${name}`), 'radio');
  await screen.findByLabelText(new RegExp(`^${name} card: `));
}
