import { addCar, addDrive, addRoad } from '../../../dev/testing/factories';
import {
  editOffline,
  pickTestPhoto,
  relaunchApp,
  signIn,
  startPhone,
  startSecondPhone,
  type TestApp,
  type TestPhone,
  waitUntil,
} from '../../../dev/testing/testPhone';

const NO_DATA = { tablesWithRows: [], files: [], keys: [], secureKeys: [] };

/** The tables come from the schema, so a table that is added later is checked too. */
async function listStoredData({ services: { database }, device }: TestApp) {
  const tables = await database.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  const tablesWithRows = [];
  for (const { name } of tables) {
    if ((await database.selectRows(`SELECT 1 FROM ${name}`)).length > 0) tablesWithRows.push(name);
  }
  return {
    tablesWithRows,
    files: device.files.listPaths(),
    keys: [...device.disk.keyValueItems.keys()],
    secureKeys: [...device.disk.secureItems.keys()],
  };
}

async function startPhoneWithUnsentData(): Promise<TestPhone> {
  const phone = await startPhone();
  const { account, server } = phone;
  server.failRequests('uploadMedia', { status: 503, code: 'service_unavailable' });
  const carId = await addCar(account);
  await account.carPhotos.setPhoto(carId, await pickTestPhoto(phone));
  await addRoad(account, await addDrive(account, { carId, title: 'Secret lane' }));
  await account.storage.setItem('feed', '[]');
  return phone;
}

it('erases rows, queues, files, tokens and cached images after the server confirms', async () => {
  const phone = await startPhoneWithUnsentData();
  const clearImageCache = jest.spyOn(phone.device.photos, 'clearImageCache');

  await phone.services.session.deleteAccount();

  expect(await listStoredData(phone)).toEqual(NO_DATA);
  expect(clearImageCache).toHaveBeenCalled();
  expect(phone.services.session.store.getState().signOutReason).toBe('deleted');
});

it('leaves no deleted text in the database file', async () => {
  const phone = await startPhoneWithUnsentData();

  await phone.services.session.deleteAccount();

  expect(Buffer.from(phone.device.sql.exportBytes()).includes('Secret lane')).toBe(false);
});

it('stops a recording', async () => {
  const phone = await startPhone();
  await phone.account.recording.start(null);

  await phone.services.session.deleteAccount();

  expect(phone.device.location.getState().isTaskRegistered).toBe(false);
  expect(await listStoredData(phone)).toEqual(NO_DATA);
});

it('erases nothing without a connection', async () => {
  const phone = await startPhone();
  const driveId = await editOffline(phone, () => addDrive(phone.account));

  await expect(phone.services.session.deleteAccount()).rejects.toMatchObject({
    code: 'network_error',
  });

  expect(await phone.account.drives.getDrive(driveId)).not.toBeNull();
});

it('completes on the second attempt when the first response was lost', async () => {
  const phone = await startPhone();
  phone.server.failRequests('deleteAccount', 'loseResponse', { count: 1 });
  await expect(phone.services.session.deleteAccount()).rejects.toThrow();

  await phone.services.session.deleteAccount();

  expect(await listStoredData(phone)).toEqual(NO_DATA);
});

it('is not undone by an upload in flight', async () => {
  const phone = await startPhone();
  const release = phone.server.holdRequests('uploadMedia');
  await phone.account.carPhotos.setPhoto(await addCar(phone.account), await pickTestPhoto(phone));
  await addDrive(phone.account);
  await waitUntil(() => phone.server.listRequests('uploadMedia').length === 2);

  await phone.services.session.deleteAccount();
  release();
  await Promise.all([phone.account.sync.synchronize(), phone.account.outbox.flush()]);

  expect(await listStoredData(phone)).toEqual(NO_DATA);
});

it('wipes the account’s other phone at its next request', async () => {
  const phone = await startPhoneWithUnsentData();
  await (await startSecondPhone(phone)).services.session.deleteAccount();

  await phone.account.sync.synchronize();

  await waitUntil(() => phone.services.session.store.getState().status === 'signedOut');
  expect(await listStoredData(phone)).toEqual(NO_DATA);
});

it('keeps local drives when the server has lost the account and gives its address a new id', async () => {
  const phone = await startPhoneWithUnsentData();
  await phone.services.session.signOut();
  const newServerUser = phone.server.addUser({ email: phone.user.me.email });
  phone.server.state.users.delete(phone.user.me.id);

  const { account } = await signIn(phone, phone.server, newServerUser);

  expect(account.accountId).not.toBe(phone.account.accountId);
  expect((await listStoredData(phone)).tablesWithRows).toContain('drives');
});

it('finishes an interrupted wipe at the next launch', async () => {
  const phone = await startPhoneWithUnsentData();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(phone.device.photos, 'clearImageCache').mockRejectedValue(new Error('Interrupted'));
  await phone.services.session.deleteAccount();

  const app = await relaunchApp(phone);

  expect(await listStoredData(app)).toEqual(NO_DATA);
});

it('keeps the unsent drive of another account on the same phone', async () => {
  const phone = await startPhone();
  const driveId = await editOffline(phone, () => addDrive(phone.account));
  await phone.services.session.signOut();
  phone.device.network.setOnline(true);
  await signIn(phone, phone.server, phone.server.addUser());

  await phone.services.session.deleteAccount();
  await signIn(phone, phone.server, phone.user);

  expect([...phone.user.drives.keys()]).toEqual([driveId]);
});
