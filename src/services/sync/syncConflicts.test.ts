import type { DriveFields } from '../../models/drive';
import { addCar, addDrive, addRoad } from '../../../dev/testing/factories';
import {
  editOffline,
  reconnect,
  relaunchPhone,
  startPhone,
  startSecondPhone,
  type TestPhone,
  waitUntil,
} from '../../../dev/testing/testPhone';

async function startPhonesWithDrive(fields: Partial<DriveFields> = {}) {
  const first = await startPhone();
  const driveId = await addDrive(first.account, fields);
  await first.account.sync.synchronize();
  return { first, second: await startSecondPhone(first), driveId };
}

async function editAndSync({ account }: TestPhone, id: string, changes: Partial<DriveFields>) {
  await account.drives.updateDrive(id, changes);
  await account.sync.synchronize();
}

describe('concurrent edits', () => {
  it('merges edits to different fields', async () => {
    const { first, second, driveId } = await startPhonesWithDrive();
    await editOffline(first, () => first.account.drives.updateDrive(driveId, { title: 'Coast' }));
    await editAndSync(second, driveId, { audience: 'everyone' });

    await reconnect(first);

    expect(await first.account.drives.getDrive(driveId)).toMatchObject({
      title: 'Coast',
      audience: 'everyone',
    });
  });

  it('does not let a stale edit make a drive more public', async () => {
    const { first, second, driveId } = await startPhonesWithDrive({ audience: 'followers' });
    await editOffline(first, async () => {
      await first.account.drives.updateDrive(driveId, { title: 'Coast' });
      await first.account.drives.updateDrive(driveId, {
        audience: 'everyone',
        showRouteEnds: true,
      });
    });
    await editAndSync(second, driveId, { audience: 'private' });

    await reconnect(first);

    const expected = { audience: 'private', showRouteEnds: false };
    expect(first.user.drives.get(driveId)).toMatchObject(expected);
    expect(await first.account.drives.getDrive(driveId)).toMatchObject(expected);
  });

  it('keeps a pending field during a pull and takes the other fields', async () => {
    const { first, second, driveId } = await startPhonesWithDrive();
    await editAndSync(second, driveId, { title: 'Theirs', audience: 'private' });
    first.server.failRequests('patchDrive', { status: 500, code: 'internal_error' });

    await editAndSync(first, driveId, { title: 'Mine' });

    expect(await first.account.drives.getDrive(driveId)).toMatchObject({
      title: 'Mine',
      audience: 'private',
    });
  });

  it('applies a wider audience chosen while the previous edit is in flight', async () => {
    const { first, driveId } = await startPhonesWithDrive();
    const release = first.server.holdRequests('patchDrive');
    await first.account.drives.updateDrive(driveId, { audience: 'private' });
    await waitUntil(() => first.server.listRequests('patchDrive').length === 1);

    await first.account.drives.updateDrive(driveId, { audience: 'everyone' });
    release();
    await first.account.sync.synchronize();

    expect(first.user.drives.get(driveId)?.audience).toBe('everyone');
  });

  it('applies a wider audience chosen while the drive is uploading', async () => {
    const { account, server, user } = await startPhone();
    const release = server.holdRequests('uploadMedia');
    const driveId = await addDrive(account, { audience: 'followers' });
    await waitUntil(() => server.listRequests('uploadMedia').length === 1);

    await account.drives.updateDrive(driveId, { audience: 'everyone' });
    release();
    await account.sync.synchronize();

    expect(user.drives.get(driveId)?.audience).toBe('everyone');
  });

  it('never publishes a drive that was made private while its track was uploading', async () => {
    const { account, server } = await startPhone();
    const release = server.holdRequests('uploadMedia');
    const driveId = await addDrive(account, { audience: 'everyone' });
    await waitUntil(() => server.listRequests('uploadMedia').length === 1);

    await account.drives.updateDrive(driveId, { audience: 'private' });
    release();
    await account.sync.synchronize();

    expect(server.listRequests('putDrive')).toMatchObject([{ body: { audience: 'private' } }]);
  });
});

describe('deletions', () => {
  it('removes a drive and its runs from the other phone, and keeps the road', async () => {
    const { first, second, driveId } = await startPhonesWithDrive();
    await addRoad(second.account, driveId);
    await second.account.sync.synchronize();

    await first.account.drives.deleteDrive(driveId);
    await first.account.sync.synchronize();
    await second.account.sync.synchronize();

    expect(await second.account.drives.getDrive(driveId)).toBeNull();
    expect(await second.account.roads.listRuns()).toEqual([]);
    expect(await second.account.roads.listRoads()).toHaveLength(1);
  });

  it('does not bring a deleted drive back through an offline edit', async () => {
    const { first, second, driveId } = await startPhonesWithDrive();
    await editOffline(first, () => first.account.drives.updateDrive(driveId, { title: 'Coast' }));
    await second.account.drives.deleteDrive(driveId);
    await second.account.sync.synchronize();

    await reconnect(first);

    expect(first.user.drives.size).toBe(0);
    expect(await first.account.drives.getDrive(driveId)).toBeNull();
    expect(await first.account.sync.countUnsentEntities()).toBe(0);
  });

  it('does not bring a drive back by a pull while its deletion is pending', async () => {
    const { first, second, driveId } = await startPhonesWithDrive();
    await editAndSync(second, driveId, { title: 'Theirs' });
    first.server.failRequests('deleteDrive', { status: 500, code: 'internal_error' });

    await first.account.drives.deleteDrive(driveId);
    await first.account.sync.synchronize();

    expect(await first.account.drives.getDrive(driveId)).toBeNull();
  });

  it('deletes a drive whose creation is in flight', async () => {
    const { account, server, user } = await startPhone();
    const release = server.holdRequests('putDrive');
    const driveId = await addDrive(account);
    await waitUntil(() => server.listRequests('putDrive').length === 1);

    await account.drives.deleteDrive(driveId);
    release();
    await account.sync.synchronize();

    expect(user.drives.size).toBe(0);
    expect(await account.drives.getDrive(driveId)).toBeNull();
  });

  it('keeps a deleted road absent after a sync and a relaunch', async () => {
    const { first, driveId } = await startPhonesWithDrive();
    const roadId = await addRoad(first.account, driveId);
    await first.account.sync.synchronize();

    await first.account.roads.deleteRoad(roadId);
    await first.account.sync.synchronize();
    const { account } = await relaunchPhone(first);
    await account.sync.synchronize();

    expect(await account.roads.listRoads()).toEqual([]);
  });

  it('uploads a drive whose car the other phone deleted, without that car', async () => {
    const first = await startPhone();
    const carId = await addCar(first.account);
    const driveId = await editOffline(first, () => addDrive(first.account, { carId }));
    const second = await startSecondPhone(first);
    await second.account.cars.removeCar(carId);
    await second.account.sync.synchronize();

    await reconnect(first);
    await first.account.sync.synchronize();

    expect(await first.account.drives.getDrive(driveId)).toMatchObject({
      carId: null,
      upload: { status: 'uploaded' },
    });
  });

  it('brings a deleted car back as archived when the other phone had driven it', async () => {
    const first = await startPhone();
    const carId = await addCar(first.account);
    await editOffline(first, () => first.account.cars.removeCar(carId));
    const second = await startSecondPhone(first);
    await addDrive(second.account, { carId });
    await second.account.sync.synchronize();

    await reconnect(first);

    expect(await first.account.cars.listCars()).toMatchObject([
      { id: carId, archivedAt: expect.any(String), statistics: { driveCount: 1 } },
    ]);
  });
});
