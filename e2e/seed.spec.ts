import { expect, test } from '@playwright/test';

import { type Inbox, startInbox } from '../dev/mail/inbox';
import { DEMO_ACCOUNTS } from '../dev/seed/demoAccounts';
import { seedCommunity } from '../dev/seed/seedCommunity';
import { type InMemoryServer, startInMemoryServer } from '../dev/server/startInMemoryServer';

let inbox: Inbox;
let server: InMemoryServer;

const runSeed = () => seedCommunity({ apiUrl: server.url, inboxUrl: inbox.url });
const listUsers = () => [...server.state.users.values()];
const findUser = (email: string) => listUsers().find(({ me }) => me.email === email)!;

function countRecords() {
  const { follows, likes, comments } = server.state.social;
  const ownedCounts = listUsers().map(({ cars, drives, roads }) => [
    cars.size,
    drives.size,
    roads.size,
  ]);
  return [follows.length, likes.length, comments.length, ownedCounts];
}

test.beforeAll(async () => {
  inbox = await startInbox();
  server = await startInMemoryServer({ onCode: inbox.addCode });
  await runSeed();
});

test.afterAll(async () => {
  await server.close();
  inbox.stop();
});

test('the free demo account has more drives than its history shows', () => {
  const { me, drives } = findUser(DEMO_ACCOUNTS.free.email);

  expect(me.tier).toBe('free');
  expect(drives.size).toBeGreaterThan(15);
});

test('the Pro demo account has three cars with photos', () => {
  const { me, cars } = findUser(DEMO_ACCOUNTS.pro.email);

  expect(me.tier).toBe('pro');
  expect([...cars.values()].filter(({ photoUrl }) => photoUrl)).toHaveLength(3);
});

test('the Pro demo account has three roads with several runs each', () => {
  const { roads, roadRuns } = findUser(DEMO_ACCOUNTS.pro.email);

  const runCounts = [...roads.keys()].map(
    (id) => roadRuns.filter(({ roadId }) => roadId === id).length,
  );
  expect(runCounts).toHaveLength(3);
  expect(Math.min(...runCounts)).toBeGreaterThan(2);
});

test('a second run signs in once and writes nothing', async () => {
  const requestCount = server.listRequests().length;

  await runSeed();

  const operationIds = server.listRequests().map(({ operationId }) => operationId);
  expect(operationIds.slice(requestCount).filter((id) => !id.startsWith('get'))).toEqual([
    'requestCode',
    'signIn',
  ]);
});

test('a run after an interrupted one duplicates nothing', async () => {
  const expectedCounts = countRecords();
  listUsers().forEach(({ me }) => (me.onboardingCompleted = false));

  await runSeed();

  expect(countRecords()).toEqual(expectedCounts);
});
