import { addCar } from '../../../dev/testing/factories';
import {
  editOffline,
  pickTestPhoto,
  reconnect,
  relaunchPhone,
  startPhone,
  startSecondPhone,
  TEST_PHOTO,
  type TestPhone,
  waitUntil,
} from '../../../dev/testing/testPhone';

async function setCarPhoto(phone: TestPhone, carId: string): Promise<void> {
  await phone.account.carPhotos.setPhoto(carId, await pickTestPhoto(phone));
}

async function sendEverything({ account }: TestPhone): Promise<void> {
  await account.outbox.flush();
  await account.sync.synchronize();
}

async function startPhoneWithCar() {
  const phone = await startPhone();
  const carId = await addCar(phone.account);
  await phone.account.sync.synchronize();
  return { ...phone, carId };
}

describe('car photos', () => {
  it('uploads a photo that was picked offline, after a restart', async () => {
    const phone = await startPhoneWithCar();
    await editOffline(phone, () => setCarPhoto(phone, phone.carId));

    await reconnect(await relaunchPhone(phone));

    await waitUntil(() => Boolean(phone.user.cars.get(phone.carId)?.photoUrl));
  });

  it('keeps the local file after the upload, for offline use', async () => {
    const phone = await startPhoneWithCar();

    await setCarPhoto(phone, phone.carId);
    await sendEverything(phone);

    const car = await phone.account.cars.getCar(phone.carId);
    expect(phone.device.files.listPaths()).toEqual([car?.photoPath]);
    expect(car?.photoThumbnailUrl).not.toBeNull();
  });

  it('uploads only the last of several offline picks and deletes the other files', async () => {
    const phone = await startPhoneWithCar();
    await editOffline(phone, async () => {
      await setCarPhoto(phone, phone.carId);
      await setCarPhoto(phone, phone.carId);
    });

    await reconnect(phone);

    expect(phone.server.listRequests('uploadMedia')).toHaveLength(1);
    expect(phone.device.files.listPaths()).toHaveLength(1);
  });

  it('removes a photo on the phone and on the server', async () => {
    const phone = await startPhoneWithCar();
    await setCarPhoto(phone, phone.carId);
    await sendEverything(phone);

    await phone.account.carPhotos.setPhoto(phone.carId, null);
    await sendEverything(phone);

    expect(phone.user.cars.get(phone.carId)?.photoUrl).toBeNull();
    expect(phone.device.files.listPaths()).toEqual([]);
  });

  it('drops the file and the refused upload of a deleted car', async () => {
    const phone = await startPhoneWithCar();
    phone.server.failRequests('uploadMedia', { status: 413, code: 'payload_too_large' });
    await setCarPhoto(phone, phone.carId);
    await sendEverything(phone);

    await phone.account.cars.removeCar(phone.carId);

    await waitUntil(() => phone.device.files.listPaths().length === 0);
    expect(phone.account.outbox.store.getState().entryCount).toBe(0);
  });

  it('shows the photo that another phone chose later', async () => {
    const first = await startPhoneWithCar();
    await setCarPhoto(first, first.carId);
    await sendEverything(first);
    const second = await startSecondPhone(first);
    await setCarPhoto(second, first.carId);
    await sendEverything(second);

    await first.account.sync.synchronize();

    expect(await first.account.cars.getCar(first.carId)).toMatchObject({
      photoPath: null,
      photoUrl: (await second.account.cars.getCar(first.carId))?.photoUrl,
    });
  });

  it('uploads the photo again when the server reports it missing', async () => {
    const phone = await startPhoneWithCar();
    const fields = { photoUrl: 'Not stored.' };
    const failure = { status: 422, code: 'media_missing', fields } as const;
    phone.server.failRequests('patchCar', failure, { count: 1 });

    await setCarPhoto(phone, phone.carId);

    await waitUntil(() => Boolean(phone.user.cars.get(phone.carId)?.photoUrl));
    expect(phone.server.listRequests('uploadMedia')).toHaveLength(2);
  });
});

describe('avatars', () => {
  it('uploads an avatar that was picked offline, then deletes the file', async () => {
    const phone = await startPhone();
    phone.device.photos.nextPhoto = TEST_PHOTO;
    await editOffline(phone, () => phone.account.avatar.pickAvatar());

    await reconnect(phone);

    expect(phone.account.profile.getMe().avatarUrl).toContain('/v1/media/images/');
    await waitUntil(() => phone.device.files.listPaths().length === 0);
  });

  it('queues nothing when the picker is cancelled', async () => {
    const { account } = await startPhone();

    await account.avatar.pickAvatar();

    expect(await account.avatar.queue.listEntries()).toEqual([]);
  });

  it('removes the avatar', async () => {
    const { account, user } = await startPhone({ avatarUrl: '/v1/media/images/old' });

    await account.avatar.removeAvatar();
    await account.outbox.flush();

    expect(user.me.avatarUrl).toBeNull();
  });
});
