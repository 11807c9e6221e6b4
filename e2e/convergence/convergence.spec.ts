import { expect, test } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createRandom, type Random } from '../../dev/simulator/random';
import type { AccountServices } from '../../src/services/account/createAccountServices';
import { createNickname } from '../support/accounts';
import { getStack, queryDatabase } from '../support/stack';
import { History, isWider } from './History';
import { drawItem, OPERATIONS } from './operations';
import { SimulatedPhone } from './SimulatedPhone';

const SEED = Number(process.env.CONVERGENCE_SEED ?? 1);
const OPERATION_COUNT = 600;
const ALL_DRIVES = { limit: OPERATION_COUNT };

async function readAccountData({ cars, drives, roads }: AccountServices) {
  const driveIds = (await drives.listDrives(ALL_DRIVES)).map(({ id }) => id);
  return {
    cars: (await cars.listCars()).sort((first, second) => first.id.localeCompare(second.id)),
    drives: await Promise.all(driveIds.map(async (id) => (await drives.getDrive(id))!)),
    moments: await Promise.all(driveIds.map((id) => drives.listMoments(id))),
    roads: await roads.listRoads(),
    runs: await roads.listRuns(),
  };
}

/** Returns a check that throws when a drive or road that the phone once lost is back. */
function createResurrectionCheck(phone: SimulatedPhone): () => Promise<void> {
  const removedIds = new Set<string>();
  let previousIds: string[] = [];
  return async () => {
    const { drives, roads } = await phone.getAccount();
    const items = [...(await drives.listDrives(ALL_DRIVES)), ...(await roads.listRoads())];
    const ids = items.map(({ id }) => id);
    const resurrectedId = ids.find((id) => removedIds.has(id));
    if (resurrectedId) throw new Error(`${resurrectedId} came back on phone ${phone.name}`);
    previousIds.filter((id) => !ids.includes(id)).forEach((id) => removedIds.add(id));
    previousIds = ids;
  };
}

/** Lets background sync advance by a random amount, or interrupts it. */
async function disturbPhone(phone: SimulatedPhone, random: Random): Promise<void> {
  const draw = random.drawUniform(0, 1);
  if (draw < 0.05) await phone.restart();
  else if (draw < 0.12) phone.device.network.setOnline(false);
  else if (draw < 0.3) phone.device.network.setOnline(true);
  else if (draw < 0.7) await (await phone.getAccount()).sync.synchronize();
  else await sleep(random.drawUniform(0, 30));
}

async function synchronizeUntilSettled(phones: SimulatedPhone[]): Promise<void> {
  for (const phone of phones) {
    phone.network.isFaulty = false;
    phone.device.network.setOnline(true);
  }
  await expect(async () => {
    for (const phone of [...phones, ...phones]) {
      const { sync } = await phone.getAccount();
      await sync.synchronize();
      expect(sync.store.getState().hasFailed).toBe(false);
      expect(await sync.countUnsentEntities()).toBe(0);
    }
  }).toPass({ timeout: 120_000 });
}

test('two phones and the server converge through random edits and network faults', async () => {
  test.setTimeout(900_000);
  const random = createRandom(SEED);
  const history = new History();
  const email = `${createNickname()}@example.com`;
  const phones: SimulatedPhone[] = [];
  async function startPhone(name: string) {
    const phone = new SimulatedPhone({
      name,
      email,
      device: await createFakeDevice({ apiUrl: getStack().apiUrl }),
      random: createRandom(SEED + phones.length + 1),
      observeDriveWrite: history.createWriteObserver(name),
    });
    phones.push(phone);
    return phone.getAccount();
  }

  try {
    const { accountId, subscription, profile } = await startPhone('first');
    await subscription.purchaseProduct('legato.pro.annual');
    await expect.poll(() => profile.getMe().tier).toBe('pro');
    await startPhone('second');
    const resurrectionChecks = phones.map(createResurrectionCheck);

    phones.forEach((phone) => (phone.network.isFaulty = true));
    for (let step = 0; step < OPERATION_COUNT;) {
      const phone = drawItem(random, phones);
      const account = await phone.getAccount();
      const context = { phoneName: phone.name, account, history, random, step };
      if (await drawItem(random, OPERATIONS)(context)) step += 1;
      for (const checkResurrection of resurrectionChecks) await checkResurrection();
      await disturbPhone(drawItem(random, phones), random);
    }
    await synchronizeUntilSettled(phones);

    await test.step('every kind of fault occurred', () => {
      for (const { network, restartCount } of phones) {
        expect([restartCount, ...Object.values(network.faultCounts)]).not.toContain(0);
      }
    });

    const newPhoneAccount = await startPhone('new');
    await newPhoneAccount.sync.synchronize();
    const serverData = await readAccountData(newPhoneAccount);

    await test.step('both phones hold what a new phone restores', async () => {
      for (const phone of phones) {
        expect(await readAccountData(await phone.getAccount())).toEqual(serverData);
      }
    });

    await test.step('no drive is lost, duplicated or resurrected', () => {
      const expectedIds = [...history.createdDriveIds].filter((id) => !history.deletedIds.has(id));
      const rows = queryDatabase<{ id: string }>(
        'SELECT id FROM drives WHERE owner_id = %s AND track_id IS NOT NULL',
        accountId,
      );
      expect(rows.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
      expect(serverData.drives.map(({ id }) => id).sort()).toEqual(expectedIds);
      expect(serverData.roads.filter(({ id }) => history.deletedIds.has(id))).toEqual([]);
    });

    await test.step('no stale edit made a drive more public', () => {
      expect(history.findStaleWidenings()).toEqual([]);
    });

    await test.step('no title and no narrowing edit is lost', () => {
      for (const { id, title, audience } of serverData.drives) {
        const titles = history.listLastChoices(id, 'title');
        if (titles.length > 0) expect(titles).toContain(title);
        const audiences = history.listLastChoices(id, 'audience');
        const isWiderThanChosen = audiences.every((choice) => isWider(audience, choice));
        expect(audiences.length > 0 && isWiderThanChosen, `audience of ${id}`).toBe(false);
      }
    });
  } finally {
    await Promise.all(phones.map((phone) => phone.dispose()));
  }
});
