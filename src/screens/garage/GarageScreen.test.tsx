import { act, screen, waitFor } from '@testing-library/react-native';

import { addCar, addDrive, PRO_SUBSCRIPTION } from '../../../dev/testing/factories';
import { editOffline, pickTestPhoto, startPhone } from '../../../dev/testing/testPhone';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

const GOLF = { make: 'Volkswagen', model: 'Golf' };

describe('the list', () => {
  it('invites the user to add a car when it is empty', async () => {
    renderApp(await startPhone(), 'GarageTab');

    expect(await screen.findByText('Your garage is empty')).toBeOnTheScreen();
  });

  it('shows a car’s specification and statistics', async () => {
    const phone = await startPhone();
    const carId = await addCar(phone.account);
    await addDrive(phone.account, { carId, summary: { flowScore: 80, distanceM: 12_000 } });
    await addDrive(phone.account, { carId, summary: { flowScore: 90, distanceM: 30_000 } });
    await phone.account.sync.synchronize();

    renderApp(phone, 'GarageTab');

    expect(await screen.findByText('2019 · 135 kW · RWD')).toBeOnTheScreen();
    for (const label of ['Avg score, 85', 'Drives, 2', 'Distance, 42 km']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('says that a car added offline is waiting, until the phone reconnects', async () => {
    const phone = await startPhone();
    await editOffline(phone, () => addCar(phone.account));
    renderApp(phone, 'GarageTab');
    expect(await screen.findByText(/Waiting to sync/)).toBeOnTheScreen();

    act(() => phone.device.network.setOnline(true));

    await waitFor(() => expect(phone.user.cars.size).toBe(1));
    expect(screen.queryByText(/Waiting to sync/)).toBeNull();
  });

  it('shows a refused car and sends it again on Retry', async () => {
    const phone = await startPhone();
    phone.server.failRequests('putCar', { status: 403, code: 'car_limit_reached' }, { count: 1 });
    await addCar(phone.account);
    await phone.account.sync.synchronize();
    renderApp(phone, 'GarageTab');
    expect(await screen.findByText(/The free plan has one car/)).toBeOnTheScreen();

    await pressControl('Retry');

    await waitFor(() => expect(phone.user.cars.size).toBe(1));
  });

  it.each([
    [413, 'payload_too_large', /too large/],
    [415, 'unsupported_media_type', /format can’t be used/],
  ] as const)('explains a photo refused with status %i', async (status, code, expectedText) => {
    const phone = await startPhone();
    phone.server.failRequests('uploadMedia', { status, code });
    await phone.account.carPhotos.setPhoto(await addCar(phone.account), await pickTestPhoto(phone));
    await Promise.all([phone.account.outbox.flush(), phone.account.sync.synchronize()]);

    renderApp(phone, 'GarageTab');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the free tier', () => {
  it('shows the upsell on Add car and saves no second car', async () => {
    const phone = await startPhone();
    await addCar(phone.account);
    renderApp(phone, 'GarageTab');
    await screen.findByText('MX-5');

    await pressControl('Add car');

    expect(await screen.findByText('Room for every car')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Make')).toBeNull();
    expect(await phone.account.cars.listCars()).toHaveLength(1);
  });

  it('keeps every car after Pro expires offline, with one active', async () => {
    const phone = await startPhone(PRO_SUBSCRIPTION);
    await editOffline(phone, async () => {
      await addCar(phone.account);
      await addCar(phone.account, GOLF);
    });
    renderApp(phone, 'GarageTab');
    await screen.findByText('Golf');

    act(() => {
      phone.device.lifecycle.setForeground(false);
      phone.device.clock.setTimeMs(Date.parse(PRO_SUBSCRIPTION.proExpiresAt));
      phone.device.lifecycle.setForeground(true);
    });

    expect(await screen.findByText('Inactive')).toBeOnTheScreen();
    expect(screen.getByText('MX-5')).toBeOnTheScreen();
  });

  it('lets the user choose the active car after a downgrade', async () => {
    const phone = await startPhone();
    await addCar(phone.account);
    const golfId = await addCar(phone.account, GOLF);
    await phone.account.sync.synchronize();
    renderApp(phone, 'GarageTab');

    await pressControl('More options for Volkswagen Golf');
    await pressControl(/Use for new drives/);

    expect(await screen.findByText('New drives now go to your Volkswagen Golf.')).toBeOnTheScreen();
    expect(phone.user.me.activeCarId).toBe(golfId);
  });

  it('shows the upsell instead of restoring an archived car beside another', async () => {
    const phone = await startPhone();
    const carId = await addCar(phone.account);
    await addDrive(phone.account, { carId });
    await phone.account.cars.removeCar(carId);
    await addCar(phone.account, GOLF);
    await phone.account.sync.synchronize();
    renderApp(phone, 'GarageTab');

    await pressControl('More options for Mazda MX-5');
    await pressControl(/Bring back to garage/);

    expect(await screen.findByText('Room for every car')).toBeOnTheScreen();
  });
});

describe('removing', () => {
  it('deletes a car without drives after a confirmation', async () => {
    const phone = await startPhone();
    await editOffline(phone, () => addCar(phone.account));
    renderApp(phone, 'GarageTab');

    await pressControl('More options for Mazda MX-5');
    await pressControl(/Delete car/);
    await pressControl('Delete');

    expect(await screen.findByText('Your garage is empty')).toBeOnTheScreen();
  });

  it('archives a car with drives, and brings it back', async () => {
    const phone = await startPhone();
    await editOffline(phone, async () =>
      addDrive(phone.account, { carId: await addCar(phone.account) }),
    );
    renderApp(phone, 'GarageTab');
    await pressControl('More options for Mazda MX-5');
    await pressControl(/Archive car/);
    await pressControl('Archive');
    await screen.findByText('Archived');

    await pressControl('More options for Mazda MX-5');
    await pressControl(/Bring back to garage/);

    expect(await screen.findByText('Current car')).toBeOnTheScreen();
  });
});

describe('comparing', () => {
  it('names the smoothest car and shows each car’s score, drives and distance', async () => {
    const phone = await startPhone(PRO_SUBSCRIPTION);
    await editOffline(phone, async () => {
      await addCar(phone.account);
      const carId = await addCar(phone.account, GOLF);
      await addDrive(phone.account, { carId, summary: { flowScore: 88, distanceM: 12_000 } });
    });
    renderApp(phone, 'GarageTab');

    await pressControl('Compare');

    expect(await screen.findByText('Volkswagen Golf')).toBeOnTheScreen();
    for (const label of [
      'Volkswagen Golf, 2019 · RWD, Avg score, 88',
      'Mazda MX-5, 2019 · RWD, Avg score, No score yet',
      'Golf, Drives, 1',
      'Golf, Distance, 12 km',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });
});
