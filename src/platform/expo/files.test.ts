import { getDocumentAsync } from 'expo-document-picker';

import { expoFiles, getFile } from './files';

// jest-expo provides an in-memory expo-file-system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);
const readNumbers = async (path: string) => [...(await expoFiles.readBytes(path))];

test('creates the parent directories of a written file', async () => {
  await expoFiles.writeBytes('documents/account/photos/car.jpg', BYTES);

  expect(await readNumbers('documents/account/photos/car.jpg')).toEqual([1, 2, 3]);
});

test('replaces a longer file with the chunks of a writer', async () => {
  await expoFiles.writeBytes('cache/export.zip', new Uint8Array(20));

  const writer = expoFiles.openWriter('cache/export.zip');
  writer.writeBytes(BYTES);
  writer.writeBytes(BYTES);
  writer.close();

  expect(await readNumbers('cache/export.zip')).toEqual([1, 2, 3, 1, 2, 3]);
});

test.each(['documents/old/track.zip', 'documents/old', 'documents/old/'])(
  'deletes the file within %s',
  async (path) => {
    await expoFiles.writeBytes('documents/old/track.zip', BYTES);

    await expoFiles.deletePath(path);

    expect(getFile('documents/old/track.zip').exists).toBe(false);
  },
);

test('accepts deleting a missing path', async () => {
  await expect(expoFiles.deletePath('cache/missing')).resolves.toBeUndefined();
});

test('rejects a path outside the two roots', () => {
  expect(() => expoFiles.getUri('library/car.jpg')).toThrow('got library/car.jpg');
});

test('appends a file to a form by URI, with the type that Android requires', async () => {
  const append = jest.fn();

  await expoFiles.appendToForm({ append } as never, 'file', 'cache/car.jpg', 'image/jpeg');

  const uri = expoFiles.getUri('cache/car.jpg');
  expect(append).toHaveBeenCalledWith('file', { uri, name: 'car.jpg', type: 'image/jpeg' });
});

test('returns no documents from a cancelled picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoFiles.pickDocuments('cache/import')).toEqual([]);
});

test("moves the picker's copy of a document into the output directory", async () => {
  await expoFiles.writeBytes('cache/picker/drive.gpx', BYTES);
  const uri = expoFiles.getUri('cache/picker/drive.gpx');
  const assets = [{ name: 'drive.gpx', uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  const [document] = await expoFiles.pickDocuments('cache/import');

  expect([...(await document.readBytes())]).toEqual([1, 2, 3]);
  expect(getFile('cache/picker/drive.gpx').exists).toBe(false);
});
