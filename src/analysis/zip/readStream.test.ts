import JSZip from 'jszip';

import { createRandom } from '../../../dev/simulator/random';
import { generateZipBytes } from './readStream';

function createLargeZip(): JSZip {
  const random = createRandom(1);
  return new JSZip().file(
    'noise',
    new Uint8Array(200_000).map(() => random.drawUniform(0, 256)),
  );
}

it('yields while one large entry is compressed', async () => {
  const yieldControl = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 0)));

  const bytes = await generateZipBytes(createLargeZip(), yieldControl);

  expect(yieldControl.mock.calls.length).toBeGreaterThan(3);
  await expect(JSZip.loadAsync(bytes, { checkCRC32: true })).resolves.toBeDefined();
});

it('stops when yieldControl rejects', async () => {
  const yieldControl = () => Promise.reject(new Error('cancelled'));

  await expect(generateZipBytes(createLargeZip(), yieldControl)).rejects.toThrow('cancelled');
});
