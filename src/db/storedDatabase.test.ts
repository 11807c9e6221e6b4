import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { launchApp } from '../../dev/testing/testPhone';
import { type Database, getDatabase } from './database';

/*
 * The fixture was written at user_version 1 and is never regenerated: every later version must
 * open it. It has an uploaded drive with an unsent edit, an unsent drive, a car, a road and an
 * interrupted recording.
 */
async function launchOnFixture() {
  const databaseBytes = readFileSync(join(__dirname, 'fixtures/database-v1.sqlite'));
  const timeMs = Date.parse('2025-06-16T09:00:00Z');
  const { services } = await launchApp(await createFakeDevice({ databaseBytes, timeMs }));
  return services.session.store.getState().account!;
}

function readSchema(database: Database) {
  return database.selectRows('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

it('migrates to the schema of a new installation', async () => {
  const { database } = await launchOnFixture();

  const { sql } = await createFakeDevice();

  expect(await readSchema(database)).toEqual(await readSchema(getDatabase(sql)));
});

it('restores the signed-in account', async () => {
  const { profile } = await launchOnFixture();

  expect(profile.getMe()).toMatchObject({ nickname: 'fixture', tier: 'pro' });
});

it('keeps the drives and their unsent changes', async () => {
  const { drives } = await launchOnFixture();

  expect(await drives.listDrives({ limit: 10 })).toMatchObject([
    { title: 'Unsent', revision: 0, upload: { status: 'pending' } },
    { title: 'Uploaded', audience: 'private', upload: { status: 'pending' } },
  ]);
});

it('keeps a drive’s moments and track', async () => {
  const { drives, tracks } = await launchOnFixture();
  const [{ id, distanceM }] = await drives.listDrives({ limit: 1 });

  const { fixes } = await tracks.loadTrack(id);

  expect(fixes.distanceM.at(-1)).toBeCloseTo(distanceM, -1);
  expect((await drives.listMoments(id)).map(({ kind }) => kind)).toContain('hardBrake');
});

it('keeps the car, the road and its run', async () => {
  const { cars, roads } = await launchOnFixture();

  expect(await cars.listCars()).toMatchObject([{ model: 'MX-5', statistics: { driveCount: 2 } }]);
  expect(await roads.listRoads()).toMatchObject([{ name: 'Quarry Pass' }]);
  expect(await roads.listRuns()).toMatchObject([{ flowScore: 95, isBrakingOnly: false }]);
});

it('recovers the interrupted recording up to its last sample', async () => {
  const { recording } = await launchOnFixture();

  await recording.waitUntilLoaded();

  const state = recording.store.getState();
  expect(state.phase).toBe('stopped');
  expect(state.recording?.stoppedAtMs).toBeGreaterThan(Date.parse('2025-06-15T09:00:08Z'));
});
