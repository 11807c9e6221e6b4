import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { MemberSession } from './memberSession';
import { seedDrives } from './seedDrives';
import { seedRoads } from './seedRoads';

const PHOTO_SIZE = { width: 1600, height: 1600 };
const RECEIPT_POLL_INTERVAL_MS = 200;
const RECEIPT_TIMEOUT_MS = 60_000;

async function buyPro({ account, device }: MemberSession): Promise<void> {
  const { api, accountId } = account;
  const receipt = await device.billing.purchase('legato.pro.annual', accountId);
  if (!receipt) throw new Error('The fake store returned no receipt');

  const deadlineMs = Date.now() + RECEIPT_TIMEOUT_MS;
  let { id, status } = await api.post('/v1/subscription/receipts', { body: receipt });
  while (status === 'pending' && Date.now() < deadlineMs) {
    await sleep(RECEIPT_POLL_INTERVAL_MS);
    ({ id, status } = await api.get('/v1/subscription/receipts/{id}', { path: { id } }));
  }
  if (status !== 'verified') throw new Error(`Expected a verified receipt, got status=${status}`);
  await account.profile.refresh();
}

async function seedCars({ member, account, device }: MemberSession): Promise<void> {
  const storedCarCount = (await account.cars.listCars()).length;
  for (const { photoName, ...fields } of member.cars.slice(storedCarCount)) {
    const carId = await account.cars.createCar(fields);
    const bytes = await readFile(join(__dirname, '../assets', `${photoName}.jpg`));
    device.photos.nextPhoto = { bytes, size: PHOTO_SIZE };
    await account.carPhotos.setPhoto(carId, await account.carPhotos.pickPhoto());
  }
  await account.outbox.flush();
  await account.sync.synchronize();
}

async function requireUploaded({ member, account }: MemberSession): Promise<void> {
  const drives = await account.drives.listDrives({ limit: member.driveDaysAgo.length });
  const unsentItem = [
    ...(await account.cars.listCars()),
    ...drives,
    ...(await account.roads.listRoads()),
  ].find(({ upload }) => upload.status !== 'uploaded');
  if (!unsentItem) return;
  throw new Error(
    `An item of ${member.nickname} did not upload: ${JSON.stringify(unsentItem.upload)}`,
  );
}

/** Gives a member their profile, tier, cars, drives and roads. It continues an interrupted run. */
export async function seedMember(session: MemberSession): Promise<void> {
  const { member, account } = session;
  await account.profile.update({
    nickname: member.nickname,
    isPublic: member.isPublic,
    defaultAudience: member.isPublic ? 'everyone' : 'followers',
  });
  if (member.isPro && account.profile.getMe().tier !== 'pro') await buyPro(session);
  await account.sync.synchronize();
  await seedCars(session);
  await seedDrives(session);
  await seedRoads(session);
  await requireUploaded(session);
}
