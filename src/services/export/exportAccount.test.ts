import JSZip from 'jszip';

import { parseGpxIndependently } from '../../../dev/testing/parseGpxIndependently';
import { addCar, addDrive, addRoad, PRO_SUBSCRIPTION } from '../../../dev/testing/factories';
import {
  pickTestPhoto,
  startPhone,
  startSecondPhone,
  TEST_PHOTO,
  type TestPhone,
} from '../../../dev/testing/testPhone';
import { exportAccount } from './exportAccount';
import type { ExportOptions, ExportProgress } from './exportContext';

const UNAVAILABLE = { status: 503, code: 'service_unavailable' } as const;
const ALWAYS = { count: Infinity };

function runExport({ account }: TestPhone, options: Partial<ExportOptions> = {}) {
  return exportAccount(account, { getDriveTitle: ({ title }) => title ?? 'Drive', ...options });
}

async function openExport(phone: TestPhone) {
  const { path } = await runExport(phone);
  const zip = await JSZip.loadAsync(await phone.device.files.readBytes(path), { checkCRC32: true });
  const readText = (entryPath: string) => zip.file(entryPath)!.async('string');
  return {
    zip,
    readText,
    readJson: async (entryPath: string) => JSON.parse(await readText(entryPath)),
  };
}

const listExportPaths = ({ device }: TestPhone) =>
  device.files.listPaths().filter((path) => path.includes('export'));

describe('the archive', () => {
  it('holds the user, cars, drives, moments, roads, runs and comments as JSON', async () => {
    const phone = await startPhone(PRO_SUBSCRIPTION);
    const carId = await addCar(phone.account);
    const driveId = await addDrive(phone.account, { carId });
    const roadId = await addRoad(phone.account, driveId);

    const { readJson } = await openExport(phone);

    expect(await readJson('user.json')).toMatchObject({ email: phone.user.me.email });
    expect(await readJson('cars.json')).toMatchObject([{ id: carId, make: 'Mazda' }]);
    expect(await readJson('drives.json')).toMatchObject([{ id: driveId, carId }]);
    expect(await readJson('moments.json')).toContainEqual(
      expect.objectContaining({ driveId, kind: 'hardBrake' }),
    );
    expect(await readJson('roads.json')).toMatchObject([{ id: roadId }]);
    expect(await readJson('roadRuns.json')).toMatchObject([{ roadId, driveId }]);
    expect(await readJson('comments.json')).toEqual([]);
  });

  it("holds a GPX file for each drive, which keeps the user's text", async () => {
    const phone = await startPhone(PRO_SUBSCRIPTION);
    const carId = await addCar(phone.account, { make: 'R&D', model: '<GT>' });
    await addDrive(phone.account, { carId, title: 'Großglockner 🏔' });
    await addDrive(phone.account, { summary: { startedAt: '2025-01-01T09:00:00.000Z' } });

    const { zip, readJson, readText } = await openExport(phone);

    const [newest] = await readJson('drives.json');
    const { properties, geometry } = parseGpxIndependently(await readText(newest.gpxFile));
    expect(zip.file(/\.gpx$/)).toHaveLength(2);
    expect(properties).toMatchObject({ name: 'Großglockner 🏔', desc: 'R&D <GT>' });
    expect(geometry).toMatchObject({ coordinates: { length: 121 } });
  });

  it('holds the acceleration, which GPX cannot', async () => {
    const phone = await startPhone(PRO_SUBSCRIPTION);
    await addDrive(phone.account);

    const { readJson } = await openExport(phone);

    const [{ trackFile }] = await readJson('drives.json');
    const { acceleration } = await readJson(trackFile);
    expect(acceleration).toContainEqual(expect.objectContaining({ source: 'motion' }));
  });

  it('holds a drive and a photo that are not uploaded yet', async () => {
    const phone = await startPhone(PRO_SUBSCRIPTION);
    phone.server.failRequests('uploadMedia', UNAVAILABLE, ALWAYS);
    const carId = await addCar(phone.account);
    await phone.account.carPhotos.setPhoto(carId, await pickTestPhoto(phone));
    const driveId = await addDrive(phone.account);

    const { zip, readJson } = await openExport(phone);

    const [{ photoFile }] = await readJson('cars.json');
    expect(await zip.file(photoFile)!.async('uint8array')).toEqual(TEST_PHOTO.bytes);
    expect(await readJson('drives.json')).toMatchObject([{ id: driveId, revision: 0 }]);
  });

  it('holds the tracks and the latest drives of another phone', async () => {
    const firstPhone = await startPhone(PRO_SUBSCRIPTION);
    const secondPhone = await startSecondPhone(firstPhone);
    await addDrive(firstPhone.account);
    await firstPhone.account.sync.synchronize();

    const { zip } = await openExport(secondPhone);

    expect(zip.file(/\.gpx$/)).toHaveLength(1);
  });
});

describe('an export fails, and leaves no file,', () => {
  it('naming the drive whose track cannot be fetched', async () => {
    const firstPhone = await startPhone(PRO_SUBSCRIPTION);
    const id = await addDrive(firstPhone.account);
    await firstPhone.account.sync.synchronize();
    const phone = await startSecondPhone(firstPhone);
    phone.server.failRequests('getDriveTrack', UNAVAILABLE, ALWAYS);

    await expect(runExport(phone)).rejects.toMatchObject({
      failure: { reason: 'track', drive: { id } },
    });
    expect(listExportPaths(phone)).toEqual([]);
  });

  it.each<[string, string, (phone: TestPhone) => unknown]>([
    ['offline', 'connection', ({ device }) => device.network.setOnline(false)],
    [
      'when the latest changes cannot be pulled',
      'server',
      ({ server }) => server.failRequests('getSyncPage', UNAVAILABLE, ALWAYS),
    ],
    [
      "without the server's records",
      'server',
      ({ server }) => server.failRequests('getExport', UNAVAILABLE, ALWAYS),
    ],
    [
      'when the disk fills up',
      'storage',
      ({ device }) => {
        const openWriter = device.files.openWriter.bind(device.files);
        device.files.openWriter = (path) => {
          device.disk.isFull = true;
          return openWriter(path);
        };
      },
    ],
  ])('%s', async (_, reason, arrange) => {
    const phone = await startPhone(PRO_SUBSCRIPTION);
    arrange(phone);

    await expect(runExport(phone)).rejects.toMatchObject({ failure: { reason } });
    expect(listExportPaths(phone)).toEqual([]);
  });

  it('on the free tier', async () => {
    await expect(runExport(await startPhone())).rejects.toMatchObject({
      failure: { reason: 'proRequired' },
    });
  });

  it.each(['drives', 'file'])('when it is cancelled in the stage "%s"', async (cancelledStage) => {
    const phone = await startPhone(PRO_SUBSCRIPTION);
    await addDrive(phone.account);
    const controller = new AbortController();
    const onProgress = ({ stage }: ExportProgress) =>
      stage === cancelledStage && controller.abort();

    await expect(runExport(phone, { signal: controller.signal, onProgress })).rejects.toThrow();
    expect(listExportPaths(phone)).toEqual([]);
  });
});

it('reports increasing progress that ends at 1', async () => {
  const phone = await startPhone(PRO_SUBSCRIPTION);
  await addDrive(phone.account);
  const fractions: number[] = [];

  await runExport(phone, { onProgress: ({ fraction }) => fractions.push(fraction) });

  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});
