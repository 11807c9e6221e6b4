import type { PickedDocument } from '../../platform/files';
import { startPhone, startSecondPhone, type TestPhone } from '../../../dev/testing/testPhone';
import { importGpxFile } from './importGpxFile';
import { createGpxFile, createGpxText } from '../../../dev/testing/createGpxText';

function createDocument(text: string): PickedDocument {
  const { name, bytes } = createGpxFile('drive.gpx', text);
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

const importText = ({ account }: TestPhone, text: string) =>
  importGpxFile(account, createDocument(text));
const listDrives = ({ account }: TestPhone) => account.drives.listDrives({ limit: 10 });

describe('an imported drive', () => {
  it('is private, marked as imported and named after its track', async () => {
    const phone = await startPhone({ defaultAudience: 'everyone' });

    await importText(phone, await createGpxText('Larch Pass'));

    expect(await listDrives(phone)).toMatchObject([
      { audience: 'private', source: 'imported', title: 'Larch Pass' },
    ]);
  });

  it('is scored for braking only when the file has speeds', async () => {
    const result = await importText(await startPhone(), await createGpxText());

    expect(result).toMatchObject({
      drive: { flowScore: expect.any(Number), throttleScore: null, motionCoverage: 0 },
    });
  });

  it('is unscored when the file has positions only', async () => {
    const text = (await createGpxText()).replace(/<extensions>.*<\/extensions>/g, '');

    const result = await importText(await startPhone(), text);

    expect(result).toMatchObject({ drive: { flowScore: null, unscoredReason: 'noSpeedData' } });
  });

  it('has a title of at most 80 whole characters', async () => {
    const result = await importText(await startPhone(), await createGpxText('🏔'.repeat(100)));

    expect(result).toMatchObject({ drive: { title: '🏔'.repeat(80) } });
  });
});

describe('importing a file again', () => {
  it('makes no second drive, even when its line ends differ', async () => {
    const phone = await startPhone();
    const text = await createGpxText();
    await importText(phone, text);

    expect(await importText(phone, text.replaceAll('\n', '\r\n'))).toEqual({ status: 'duplicate' });
    expect(await listDrives(phone)).toHaveLength(1);
  });

  it('makes no second drive on another phone', async () => {
    const phone = await startPhone();
    const text = await createGpxText();
    await importText(phone, text);
    await phone.account.sync.synchronize();

    expect(await importText(await startSecondPhone(phone), text)).toEqual({ status: 'duplicate' });
  });

  it('works after its drive was deleted', async () => {
    const phone = await startPhone();
    const text = await createGpxText();
    await importText(phone, text);
    await phone.account.drives.deleteDrive((await listDrives(phone))[0].id);

    expect(await importText(phone, text)).toMatchObject({ status: 'imported' });
  });
});

describe('no drive is saved', () => {
  const ONE_POINT =
    '<gpx><trk><trkseg><trkpt lat="48" lon="8"><time>2026-06-07T08:30:00Z</time></trkpt></trkseg></trk></gpx>';

  it.each<[string, () => Promise<PickedDocument>]>([
    [
      'noTimedPoints',
      async () => createDocument((await createGpxText()).replace(/<time>.*<\/time>/g, '')),
    ],
    ['noMovement', async () => createDocument(ONE_POINT)],
    [
      'invalidDate',
      async () => createDocument(await createGpxText('Pass', { startedAt: Date.UTC(2150, 0) })),
    ],
    ['tooLarge', async () => ({ ...createDocument(ONE_POINT), sizeBytes: 60e6 })],
    [
      'unreadable',
      async () => ({ ...createDocument(''), readBytes: () => Promise.reject(new Error('ENOENT')) }),
    ],
  ])('from a file with the problem %s', async (problem, buildDocument) => {
    const phone = await startPhone();

    expect(await importGpxFile(phone.account, await buildDocument())).toEqual({
      status: 'failed',
      problem,
    });
    expect(await listDrives(phone)).toEqual([]);
  });

  it('on a full disk', async () => {
    const phone = await startPhone();
    phone.device.disk.isFull = true;

    expect(await importText(phone, await createGpxText())).toEqual({
      status: 'failed',
      problem: 'storageFull',
    });
  });

  it('when the import is cancelled', async () => {
    const phone = await startPhone();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    const result = await importGpxFile(
      phone.account,
      createDocument(await createGpxText()),
      options,
    );

    expect(result).toEqual({ status: 'cancelled' });
    expect(await listDrives(phone)).toEqual([]);
  });
});
