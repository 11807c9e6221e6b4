import { addCar, addDrive, addRoad, createRun } from '../../dev/testing/factories';
import { startPhone } from '../../dev/testing/testPhone';

async function startOfflinePhone() {
  const phone = await startPhone();
  phone.device.network.setOnline(false);
  return phone;
}

const onDay = (day: number) => `2025-06-0${day}T10:00:00.000Z`;

describe('drives', () => {
  it('stores a drive once when its save is repeated', async () => {
    const { account } = await startOfflinePhone();
    const id = await addDrive(account, { title: 'First' });

    await addDrive(account, { id, title: 'Repeat' });

    expect(await account.drives.listDrives({ limit: 10 })).toMatchObject([{ title: 'First' }]);
  });

  it('stores nothing when the disk is full', async () => {
    const { account, device } = await startOfflinePhone();
    device.disk.isFull = true;

    await expect(addDrive(account)).rejects.toThrow();

    expect((await account.drives.getTotals()).driveCount).toBe(0);
    expect(await account.sync.countUnsentEntities()).toBe(0);
  });

  it('pages newest first without skipping drives that started at the same time', async () => {
    const { account } = await startOfflinePhone();
    for (const day of [1, 2, 2, 2, 3]) {
      await addDrive(account, { summary: { startedAt: onDay(day) } });
    }

    const firstPage = await account.drives.listDrives({ limit: 2 });
    const secondPage = await account.drives.listDrives({ limit: 10, after: firstPage[1] });

    const drives = [...firstPage, ...secondPage];
    expect(drives.map(({ startedAt }) => startedAt)).toEqual([3, 2, 2, 2, 1].map(onDay));
    expect(new Set(drives.map(({ id }) => id)).size).toBe(5);
  });

  it('totals a time range and leaves unscored drives out of the average', async () => {
    const { account } = await startOfflinePhone();
    for (const [day, flowScore] of [
      [1, 10],
      [2, 80],
      [3, null],
      [4, 91],
      [5, 10],
    ] as const) {
      await addDrive(account, { summary: { startedAt: onDay(day), flowScore, distanceM: 1000 } });
    }

    const totals = await account.drives.getTotals({ from: onDay(2), to: '2025-06-05T10:00:00Z' });

    expect(totals).toMatchObject({ driveCount: 3, distanceM: 3000, avgScore: 86 });
  });

  it('keeps quotes and SQL in a title as text', async () => {
    const { account } = await startOfflinePhone();
    const id = await addDrive(account);
    const title = `'); DROP TABLE drives; -- 🚗`;

    await account.drives.updateDrive(id, { title });

    expect((await account.drives.getDrive(id))?.title).toBe(title);
  });
});

describe('cars', () => {
  it('computes each car’s statistics from its own drives', async () => {
    const { account } = await startOfflinePhone();
    const carId = await addCar(account);
    await addCar(account);
    const summary = { startedAt: onDay(1), flowScore: 80, distanceM: 1000 };
    await addDrive(account, { carId, summary });
    await addDrive(account, { carId, summary: { ...summary, flowScore: null } });

    const cars = await account.cars.listCars();

    expect(cars.map(({ statistics }) => statistics)).toEqual([
      { driveCount: 2, distanceM: 2000, avgScore: 80, lastDrivenAt: onDay(1) },
      { driveCount: 0, distanceM: 0, avgScore: null, lastDrivenAt: null },
    ]);
  });

  it('archives a car that has drives, and the drives keep it', async () => {
    const { account } = await startOfflinePhone();
    const carId = await addCar(account);
    const driveId = await addDrive(account, { carId });

    expect(await account.cars.removeCar(carId)).toBe('archived');

    expect((await account.drives.getDrive(driveId))?.carId).toBe(carId);
  });
});

describe('road runs', () => {
  it('stores each lap once', async () => {
    const { account } = await startOfflinePhone();
    const driveId = await addDrive(account);
    const roadId = await addRoad(account, driveId);

    await account.roads.addRuns([createRun(roadId, driveId, 0), createRun(roadId, driveId, 1)]);

    expect(await account.roads.listRunsOfRoad(roadId)).toHaveLength(2);
  });

  it('ignores a run whose road was deleted during matching', async () => {
    const { account } = await startOfflinePhone();
    const driveId = await addDrive(account);
    const roadId = await addRoad(account, driveId);
    await account.roads.deleteRoad(roadId);

    await account.roads.addRuns([createRun(roadId, driveId, 1)]);

    expect(await account.database.selectRows('SELECT 1 FROM road_runs')).toEqual([]);
  });
});
