import JSZip from 'jszip';

import { continueImmediately } from '../../analysis/scheduling';
import { ExportArchive } from './ExportArchive';

const JSZIP_BLOCK_LENGTH = 16 * 1024;

it('keeps an emoji that spans two blocks of a long text', async () => {
  const text = `${'a'.repeat(JSZIP_BLOCK_LENGTH - 1)}🏔`;
  const archive = new ExportArchive(continueImmediately);
  const chunks: Uint8Array[] = [];

  await archive.addText('comments.json', text);
  await archive.writeTo({ writeBytes: (chunk) => chunks.push(chunk), close() {} }, () => {});

  const zip = await JSZip.loadAsync(Buffer.concat(chunks));
  expect(await zip.file('comments.json')!.async('string')).toBe(text);
});
