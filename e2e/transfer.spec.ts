import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import JSZip from 'jszip';

import { signIn, signUp, synchronize } from './support/accounts';
import { getVisibleText, pressButton } from './support/controls';
import { saveDrives } from './support/drives';
import { expect, test } from './support/fixtures';
import { queryDatabase } from './support/stack';
import { chooseFiles, openExport, openImport } from './support/transfer';

async function downloadExport(page: Page): Promise<JSZip> {
  await openExport(page);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export');
  return JSZip.loadAsync(await readFile(await (await download).path()), { checkCRC32: true });
}

const readJson = async (zip: JSZip, path: string) =>
  JSON.parse(await zip.file(path)!.async('string'));

test('a paid user exports JSON, GPX and photos on a new phone', async ({
  page,
  openSecondPhone,
}) => {
  const me = await signUp(page, { isPro: true });
  const [driveId] = await saveDrives(page, [{ durationS: 120 }]);
  await synchronize(page);
  await page.evaluate(async (id) => {
    const account = await window.legato.getAccount();
    const path = { driveId: id, commentId: crypto.randomUUID() };
    await account.api.put('/v1/posts/{driveId}/comments/{commentId}', {
      path,
      body: { body: 'Dry roads' },
    });
    const blob = await new OffscreenCanvas(8, 8)
      .getContext('2d')!
      .canvas.convertToBlob({ type: 'image/jpeg' });
    const photoPath = `${account.cacheDirectory}/avatar.jpg`;
    await account.device.files.writeBytes(photoPath, new Uint8Array(await blob.arrayBuffer()));
    await account.avatar.queue.enqueue('avatar', { path: photoPath });
    await account.outbox.flush();
  }, driveId);
  const newPhone = await openSecondPhone();
  await signIn(newPhone, me.email);

  const zip = await downloadExport(newPhone);

  const user = await readJson(zip, 'user.json');
  const [drive] = await readJson(zip, 'drives.json');
  expect(user.email).toBe(me.email);
  expect(await zip.file(drive.gpxFile)!.async('string')).toContain('<trkpt');
  expect(await readJson(zip, 'comments.json')).toMatchObject([{ driveId, body: 'Dry roads' }]);
  expect(Object.keys(zip.files)).toContain(`photos/${user.avatarUrl.split('/').at(-1)}`);
});

test('an exported drive is imported as a private drive of the same distance', async ({
  page,
  openSecondPhone,
}) => {
  await signUp(page, { isPro: true });
  await saveDrives(page, [{ durationS: 200, fields: { title: 'Larch Pass' } }]);
  const zip = await downloadExport(page);
  const [exported] = await readJson(zip, 'drives.json');
  const otherPhone = await openSecondPhone();
  const other = await signUp(otherPhone);
  await saveDrives(otherPhone, [{ durationS: 30 }]);

  await openImport(otherPhone);
  await chooseFiles(otherPhone, { 'pass.gpx': await zip.file(exported.gpxFile)!.async('string') });
  await expect(getVisibleText(otherPhone, '1 of 1 file imported')).toBeVisible();
  await synchronize(otherPhone);

  const rows = queryDatabase<{ distance_m: number }>(
    `SELECT title, audience, distance_m FROM drives
     WHERE owner_id = %s AND source = 'imported'`,
    other.id,
  );
  expect(rows).toMatchObject([{ title: 'Larch Pass', audience: 'private' }]);
  expect(Math.abs(rows[0].distance_m / exported.distanceM - 1)).toBeLessThan(0.01);
});
