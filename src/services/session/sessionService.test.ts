import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { addCar, addDrive } from '../../../dev/testing/factories';
import {
  editOffline,
  launchApp,
  relaunchApp,
  relaunchPhone,
  signIn,
  startPhone,
  type TestApp,
  waitUntil,
} from '../../../dev/testing/testPhone';

const getSession = ({ services }: TestApp) => services.session.store.getState();
const waitUntilSignedOut = (app: TestApp) =>
  waitUntil(() => getSession(app).status === 'signedOut');

describe('restoring', () => {
  it('starts signed out on a new installation', async () => {
    const app = await launchApp(await createFakeDevice());

    expect(getSession(app)).toEqual({ status: 'signedOut', account: null, signOutReason: null });
  });

  it('restores the account and its latest profile offline', async () => {
    const phone = await startPhone();
    await phone.account.profile.update({ defaultAudience: 'private' });
    phone.device.network.setOnline(false);

    const { account } = await relaunchPhone(phone);

    expect(account.profile.getMe().defaultAudience).toBe('private');
  });

  it('stays signed in while the keychain is locked, and syncs once it is unlocked', async () => {
    const phone = await startPhone();
    await editOffline(phone, () => addCar(phone.account));
    const relaunched = await relaunchPhone(phone);
    relaunched.device.secureStorage.isLocked = true;
    relaunched.device.network.setOnline(true);
    await relaunched.account.sync.synchronize();
    expect(getSession(relaunched).status).toBe('signedIn');

    relaunched.device.secureStorage.isLocked = false;
    await relaunched.account.sync.synchronize();

    expect(phone.user.cars.size).toBe(1);
  });

  it('reports a database that cannot be opened, and recovers on a retry', async () => {
    const device = await createFakeDevice();
    device.disk.isFull = true;
    const app = await launchApp(device);
    expect(getSession(app).status).toBe('failed');

    device.disk.isFull = false;
    await app.services.session.restore();

    expect(getSession(app).status).toBe('signedOut');
  });
});

describe('refreshing tokens', () => {
  it('shares one refresh between concurrent requests', async () => {
    const { account, server } = await startPhone();
    server.expireAccessTokens();

    await Promise.all([1, 2, 3].map(() => account.api.get('/v1/me')));

    expect(server.listRequests('refreshSession')).toHaveLength(1);
  });

  it('uses the rotated tokens after a relaunch', async () => {
    const phone = await startPhone();
    phone.server.expireAccessTokens();
    await phone.account.profile.refresh();
    phone.server.expireAccessTokens();

    const { account } = await relaunchPhone(phone);

    await expect(account.profile.refresh()).resolves.toMatchObject({ id: phone.user.me.id });
  });

  it('stores rotated tokens later when the keychain refused the write', async () => {
    const phone = await startPhone();
    phone.server.expireAccessTokens();
    phone.device.secureStorage.isLocked = true;
    await phone.account.profile.refresh();
    phone.device.secureStorage.isLocked = false;
    await phone.account.profile.refresh();

    const { account } = await relaunchPhone(phone);

    await expect(account.profile.refresh()).resolves.toMatchObject({ id: phone.user.me.id });
  });

  it.each([
    ['a dropped request', 'dropRequest'],
    ['a server error', { status: 503, code: 'service_unavailable' }],
    ['a rate limit', { status: 429, code: 'rate_limited' }],
  ] as const)('stays signed in when the refresh meets %s', async (_name, failure) => {
    const phone = await startPhone();
    phone.server.expireAccessTokens();
    const stopFailing = phone.server.failRequests('refreshSession', failure);
    await expect(phone.account.profile.refresh()).rejects.toMatchObject({ isTransient: true });

    stopFailing();

    await expect(phone.account.profile.refresh()).resolves.toBeDefined();
  });
});

describe('an expired session', () => {
  it('signs out and uploads the unsent drive at the next sign-in', async () => {
    const phone = await startPhone();
    phone.server.revokeSessions();
    const driveId = await addDrive(phone.account);
    await waitUntilSignedOut(phone);
    expect(getSession(phone).signOutReason).toBe('expired');

    await signIn(phone, phone.server, phone.user);

    expect([...phone.user.drives.keys()]).toEqual([driveId]);
  });

  it('signs out only after deferring work has finished', async () => {
    const phone = await startPhone();
    let finishWork = () => {};
    phone.account.deferExpiry(() => new Promise((resolve) => (finishWork = resolve)));
    phone.server.revokeSessions();
    await phone.account.sync.synchronize();
    await addDrive(phone.account);
    expect(getSession(phone).status).toBe('signedIn');

    finishWork();

    await waitUntilSignedOut(phone);
  });
});

describe('signing out', () => {
  it('revokes the session and erases the tokens', async () => {
    const { services, server, device } = await startPhone();

    await services.session.signOut();

    expect(server.state.sessions).toEqual([]);
    expect(device.disk.secureItems.size).toBe(0);
  });

  it('works offline and lasts across a relaunch', async () => {
    const phone = await startPhone();
    phone.device.network.setOnline(false);

    await phone.services.session.signOut();

    expect(getSession(await relaunchApp(phone)).status).toBe('signedOut');
  });

  it('neither shows nor uploads the previous account’s data for the next account', async () => {
    const phone = await startPhone();
    const driveId = await editOffline(phone, async () => {
      await phone.account.storage.setItem('draft', 'text');
      return addDrive(phone.account, { carId: await addCar(phone.account) });
    });
    await phone.services.session.signOut();
    phone.device.network.setOnline(true);

    const { account, user } = await signIn(phone, phone.server, phone.server.addUser());

    expect(await account.drives.listDrives({ limit: 10 })).toEqual([]);
    expect(await account.drives.getDrive(driveId)).toBeNull();
    expect(await account.drives.listMoments(driveId)).toEqual([]);
    expect(await account.cars.listCars()).toEqual([]);
    expect(await account.storage.getItem('draft')).toBeNull();
    expect(user.revision).toBe(0);
  });
});

describe('suspension', () => {
  it('loads the reason when any request is refused for it', async () => {
    const { account, user } = await startPhone();
    user.me.suspensionReason = 'Spam';

    await account.sync.synchronize();

    await waitUntil(() => account.profile.getMe().suspensionReason === 'Spam');
  });
});
