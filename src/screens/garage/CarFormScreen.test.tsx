import { act, screen, waitFor } from '@testing-library/react-native';

import { addCar } from '../../../dev/testing/factories';
import { startPhone, TEST_PHOTO, type TestPhone } from '../../../dev/testing/testPhone';
import { enterText, pressControl, renderApp } from '../../../dev/testing/renderApp';

async function startOfflinePhone(): Promise<TestPhone> {
  const phone = await startPhone();
  phone.device.network.setOnline(false);
  return phone;
}

async function enterRequiredFields() {
  await enterText('Make', ' Lexus ');
  await enterText('Model', 'RC 300');
  await enterText('Year', '2021');
}

async function saveAndWaitUntilClosed() {
  await pressControl('Save car');
  await waitFor(() => expect(screen.queryByLabelText('Make')).toBeNull());
}

it('adds a car offline and shows it in the garage', async () => {
  renderApp(await startOfflinePhone(), 'GarageTab');
  await pressControl('Add car');
  await enterRequiredFields();
  await enterText('Power (optional)', '180,4');
  await pressControl('RWD', 'radio');

  await saveAndWaitUntilClosed();

  expect(await screen.findByText('2021 · 180 kW · RWD')).toBeOnTheScreen();
});

it('names each problem and saves nothing', async () => {
  const phone = await startOfflinePhone();
  renderApp(phone, 'CarForm');
  await enterText('Year', '21');
  await enterText('Power (optional)', 'lots');

  await pressControl('Save car');

  for (const text of [/Enter the make/, /Enter the model/, /from 1886 to/, /Use a number/]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(await phone.account.cars.listCars()).toEqual([]);
});

it('saves a picked photo with the car', async () => {
  const phone = await startOfflinePhone();
  phone.device.photos.nextPhoto = TEST_PHOTO;
  renderApp(phone, 'CarForm');
  await enterRequiredFields();
  await pressControl('Add photo');
  await screen.findByRole('button', { name: 'Remove photo' });

  await saveAndWaitUntilClosed();

  const [{ photoPath }] = await phone.account.cars.listCars();
  expect(await phone.device.files.readBytes(String(photoPath))).toEqual(TEST_PHOTO.bytes);
});

it('says when a picked photo cannot be opened', async () => {
  const phone = await startOfflinePhone();
  jest.spyOn(phone.device.photos, 'pickPhoto').mockRejectedValue(new Error('Cannot decode'));
  renderApp(phone, 'CarForm');

  await pressControl('Add photo');

  expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
});

it('clears the drivetrain on a second tap', async () => {
  const phone = await startOfflinePhone();
  const carId = await addCar(phone.account, { drivetrain: 'rwd' });
  renderApp(phone, 'CarForm', { carId });
  await pressControl('RWD', 'radio');

  await saveAndWaitUntilClosed();

  expect((await phone.account.cars.getCar(carId))?.drivetrain).toBeNull();
});

it('does not undo a change that arrived while the form was open', async () => {
  const phone = await startOfflinePhone();
  const carId = await addCar(phone.account);
  renderApp(phone, 'CarForm', { carId });
  await enterText('Model', 'Miata');
  await act(() => phone.account.cars.updateCar(carId, { year: 2020 }));

  await saveAndWaitUntilClosed();

  expect(await phone.account.cars.getCar(carId)).toMatchObject({ model: 'Miata', year: 2020 });
});

it('keeps the input when the save fails', async () => {
  const phone = await startOfflinePhone();
  renderApp(phone, 'CarForm');
  await enterRequiredFields();
  phone.device.disk.isFull = true;

  await pressControl('Save car');

  expect(await screen.findByText(/That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('RC 300');
});

it('refuses a second car that a free account gained while the form was open', async () => {
  const phone = await startOfflinePhone();
  renderApp(phone, 'CarForm');
  await enterRequiredFields();
  await act(() => addCar(phone.account));

  await pressControl('Save car');

  expect(await screen.findByText(/The free plan has one car/)).toBeOnTheScreen();
  expect(await phone.account.cars.listCars()).toHaveLength(1);
});

it('asks before closing with typed text', async () => {
  renderApp(await startOfflinePhone(), 'CarForm');
  await enterText('Make', 'Lexus');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('explains that the car is gone when it was deleted elsewhere', async () => {
  renderApp(await startOfflinePhone(), 'CarForm', { carId: 'deleted' });

  expect(await screen.findByText('This car is gone')).toBeOnTheScreen();
});
