import { addCar, addDrive, addRoad, getSampleAnalysis } from '../../../dev/testing/factories';
import {
  editOffline,
  reconnect,
  relaunchPhone,
  startPhone,
  startSecondPhone,
  waitUntil,
} from '../../../dev/testing/testPhone';

describe('uploading', () => {
  it('sends a saved drive with its moments and track without being asked', async () => {
    const { account, user } = await startPhone();

    const driveId = await addDrive(account);

    await waitUntil(() => user.drives.has(driveId));
    expect(user.drives.get(driveId)).toMatchObject({
      ...(await getSampleAnalysis()).summary,
      moments: await account.drives.listMoments(driveId),
      trackUrl: expect.stringContaining('/v1/media/tracks/'),
    });
  });

  it('shows a drive as pending offline and as uploaded after reconnecting', async () => {
    const phone = await startPhone();
    const driveId = await editOffline(phone, () => addDrive(phone.account));
    const getStatus = async () => (await phone.account.drives.getDrive(driveId))?.upload.status;
    expect(await getStatus()).toBe('pending');

    phone.device.network.setOnline(true);

    await waitUntil(async () => (await getStatus()) === 'uploaded');
  });

  it('sends a car, then its drive, then the road and its runs', async () => {
    const phone = await startPhone();
    await editOffline(phone, async () => {
      const driveId = await addDrive(phone.account);
      await addRoad(phone.account, driveId);
      await phone.account.drives.updateDrive(driveId, { carId: await addCar(phone.account) });
    });

    await reconnect(phone);

    const operationIds = phone.server.listRequests().map(({ operationId }) => operationId);
    expect(operationIds.filter((id) => /^(put|patch)/.test(id))).toEqual([
      'putCar',
      'putDrive',
      'putRoad',
      'putRoadRuns',
    ]);
  });

  it('makes a drive private before it uploads older drives', async () => {
    const phone = await startPhone();
    const uploadedId = await addDrive(phone.account);
    await editOffline(phone, async () => {
      await addDrive(phone.account);
      await phone.account.drives.updateDrive(uploadedId, { audience: 'private' });
    });
    const earlierRequestCount = phone.server.listRequests().length;

    await reconnect(phone);

    const writes = phone.server
      .listRequests()
      .slice(earlierRequestCount)
      .filter(({ operationId }) => !operationId.startsWith('get'));
    expect(writes[0].operationId).toBe('patchDrive');
  });

  it('sends only the changed fields of an edit', async () => {
    const { account, server } = await startPhone();
    const driveId = await addDrive(account, { audience: 'followers' });
    await account.sync.synchronize();

    await account.drives.updateDrive(driveId, { title: 'Coast', audience: 'followers' });
    await account.sync.synchronize();

    expect(server.listRequests('patchDrive').map(({ body }) => body)).toEqual([
      { title: 'Coast', baseRevision: 1 },
    ]);
  });

  it('keeps unsent changes across a restart', async () => {
    const phone = await startPhone();
    const driveId = await editOffline(phone, () => addDrive(phone.account));

    await reconnect(await relaunchPhone(phone));

    expect([...phone.user.drives.keys()]).toEqual([driveId]);
  });

  it('sends again when the app returns to the foreground', async () => {
    const { account, device, server, user } = await startPhone();
    const stopFailing = server.failRequests('putCar', 'dropRequest');
    await addCar(account);
    await account.sync.synchronize();
    stopFailing();
    device.lifecycle.setForeground(false);

    device.lifecycle.setForeground(true);

    await waitUntil(() => user.cars.size === 1);
  });
});

describe('restoring on a new phone', () => {
  it('brings back cars, drives, moments, roads and runs', async () => {
    const first = await startPhone();
    const driveId = await addDrive(first.account, { carId: await addCar(first.account) });
    await addRoad(first.account, driveId);
    await first.account.sync.synchronize();
    first.server.state.syncPageSize = 1;

    const second = await startSecondPhone(first);

    const [expected, actual] = await Promise.all(
      [first, second].map(async ({ account }) => ({
        cars: await account.cars.listCars(),
        drive: await account.drives.getDrive(driveId),
        moments: await account.drives.listMoments(driveId),
        roads: await account.roads.listRoads(),
        runs: await account.roads.listRuns(),
      })),
    );
    expect(actual).toEqual(expected);
    expect(actual.runs).toHaveLength(1);
  });

  it('reports progress, and resumes an interrupted restore at the next page', async () => {
    const first = await startPhone();
    for (let index = 0; index < 3; index += 1) await addDrive(first.account);
    await first.account.sync.synchronize();
    first.server.state.syncPageSize = 2;
    const stopFailing = first.server.failRequests('getSyncPage', 'dropRequest', {
      matches: ({ query }) => query.cursor === '2',
    });
    const { account } = await startSecondPhone(first);
    expect(account.sync.store.getState()).toMatchObject({
      isRestored: false,
      restoreProgress: { restoredCount: 2, totalCount: 3 },
    });

    stopFailing();
    await account.sync.synchronize();

    expect(account.sync.store.getState()).toMatchObject({ isRestored: true, hasFailed: false });
    expect((await account.drives.getTotals()).driveCount).toBe(3);
  });

  it('downloads a track when it is first needed, and only once', async () => {
    const first = await startPhone();
    const driveId = await addDrive(first.account);
    await first.account.sync.synchronize();
    const { account, server } = await startSecondPhone(first);
    expect(server.listRequests('getDriveTrack')).toHaveLength(0);

    await account.tracks.loadTrack(driveId);
    const track = await account.tracks.loadTrack(driveId);

    expect(track).toEqual(await first.account.tracks.loadTrack(driveId));
    expect(server.listRequests('getDriveTrack')).toHaveLength(1);
  });

  it('reports the error code of a refused track download', async () => {
    const first = await startPhone();
    const driveId = await addDrive(first.account);
    await first.account.sync.synchronize();
    const { account, server } = await startSecondPhone(first);
    server.failRequests('getDriveTrack', { status: 403, code: 'pro_required' });

    await expect(account.tracks.loadTrack(driveId)).rejects.toMatchObject({ code: 'pro_required' });
  });
});
