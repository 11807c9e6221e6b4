import { createFakeDevice, type FakeDevice, relaunchFakeDevice } from '../fakes/createFakeDevice';
import { type InMemoryServer, startInMemoryServer } from '../server/startInMemoryServer';
import type { StoredUser } from '../server/state';
import type { Me } from '../../src/api/types';
import type { AccountServices } from '../../src/services/account/createAccountServices';
import { type AppServices, createAppServices } from '../../src/services/createAppServices';

export interface TestApp {
  device: FakeDevice;
  services: AppServices;
}

export interface TestPhone extends TestApp {
  server: InMemoryServer;
  /** The account as the server stores it. */
  user: StoredUser;
  account: AccountServices;
}

const cleanups: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** Starts the services, which are disposed after the test. */
export async function launchApp(device: FakeDevice): Promise<TestApp> {
  const services = createAppServices(device);
  cleanups.push(services.dispose);
  await services.session.waitUntilRestored();
  return { device, services };
}

/** Signs in through the code flow and waits for the first sync. */
export async function signIn(
  app: TestApp,
  server: InMemoryServer,
  user: StoredUser,
): Promise<TestPhone> {
  const { session } = app.services;
  const challengeId = await session.requestCode(user.me.email);
  const account = await session.signIn(challengeId, server.getMailedCode(user.me.email));
  await Promise.all([account.sync.synchronize(), account.profile.refresh()]);
  return { ...app, server, user, account };
}

/** A new phone, signed in to the same account as another. */
export async function startSecondPhone({
  server,
  user,
}: Pick<TestPhone, 'server' | 'user'>): Promise<TestPhone> {
  return signIn(await launchApp(await createFakeDevice({ apiUrl: server.url })), server, user);
}

/** A signed-in phone with its own in-memory server. */
export async function startPhone(me: Partial<Me> = {}): Promise<TestPhone> {
  const server = await startInMemoryServer();
  cleanups.push(server.close);
  return startSecondPhone({ server, user: server.addUser(me) });
}

/** Stops the app and starts it again on the same storage. */
export async function relaunchApp({ device, services }: TestApp): Promise<TestApp> {
  await services.dispose();
  return launchApp(await relaunchFakeDevice(device));
}

export async function relaunchPhone(phone: TestPhone): Promise<TestPhone> {
  const app = await relaunchApp(phone);
  const { account } = app.services.session.store.getState();
  if (!account) throw new Error('The relaunched app has no signed-in account');
  return { ...phone, ...app, account };
}

/** Runs `edit` offline, so that all of its changes are pending when the phone reconnects. */
export async function editOffline<Result>(
  { device, account }: TestPhone,
  edit: () => Promise<Result>,
): Promise<Result> {
  await account.sync.synchronize();
  device.network.setOnline(false);
  const result = await edit();
  await account.sync.synchronize();
  return result;
}

/** Goes online and waits for the sync pass and the outbox pass that this starts. */
export async function reconnect({ device, account }: TestPhone): Promise<void> {
  device.network.setOnline(true);
  await Promise.all([account.sync.synchronize(), account.outbox.flush()]);
}

const WAIT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 5;

export async function waitUntil(isMet: () => boolean | Promise<boolean>): Promise<void> {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isMet())) {
    if (Date.now() > deadlineMs) throw new Error(`${isMet} is false after ${WAIT_TIMEOUT_MS} ms`);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

export const TEST_PHOTO = { bytes: Uint8Array.of(0xff, 0xd8, 0xff), size: { width: 4, height: 3 } };

/** Picks a car photo from the library and resolves to the path of its draft. */
export function pickTestPhoto({ device, account }: TestPhone): Promise<string | null> {
  device.photos.nextPhoto = TEST_PHOTO;
  return account.carPhotos.pickPhoto();
}
