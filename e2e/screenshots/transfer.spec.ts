import { createGpxText } from '../../dev/testing/createGpxText';
import { signIn, signUp, synchronize } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { getVisibleText, pressButton } from '../support/controls';
import { saveDrives } from '../support/drives';
import { expect, test } from '../support/fixtures';
import { chooseFiles, openExport, openImport } from '../support/transfer';

test('Export', async ({ page: firstPhone, openSecondPhone }) => {
  const me = await signUp(firstPhone, { isPro: true });
  const [, , oldestId] = await saveDrives(
    firstPhone,
    [1, 2, 3].map((daysAgo) => ({ daysAgo, durationS: 120 })),
  );
  await synchronize(firstPhone);
  const page = await openSecondPhone();
  await signIn(page, me.email);
  await synchronize(page);
  await openExport(page);
  await captureScreen(page, 'export', { isMain: true });
  await page.evaluate(() => window.legato.device.network.setOnline(false));
  await captureScreen(page, 'export-offline');
  await page.evaluate(() => window.legato.device.network.setOnline(true));

  let releaseTrack = () => {};
  const isReleased = new Promise<void>((resolve) => (releaseTrack = resolve));
  await page.route(`**/drives/${oldestId}/track`, async (route) => {
    await isReleased;
    await route.fulfill({ response: await route.fetch(), body: 'not a ZIP' });
  });
  await pressButton(page, 'Export');
  await expect(getVisibleText(page, '2 of 3 drives')).toBeVisible();
  await captureScreen(page, 'export-running');
  await pressButton(page, 'Back');
  await captureScreen(page, 'export-leave');
  await pressButton(page, 'Keep exporting');
  releaseTrack();
  await expect(getVisibleText(page, 'The export didn’t finish')).toBeVisible();
  await captureScreen(page, 'export-failed');

  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await expect(getVisibleText(page, 'Your export is ready')).toBeVisible();
  await captureScreen(page, 'export-finished', { isMain: true });
});

test('Import', async ({ page }) => {
  await signUp(page);
  await saveDrives(page, [{ durationS: 30 }]);
  await openImport(page);
  await captureScreen(page, 'import', { isMain: true });

  const scored = await createGpxText('Larch Pass', { durationS: 500 });
  const unscored = await createGpxText('', { routeIndex: 3, durationS: 400 });
  // The third file's hash is held back, which keeps the import running for a screenshot.
  const releaseHash = await page.evaluateHandle(() => {
    const { crypto } = window.legato.device;
    const computeSha256 = crypto.computeSha256.bind(crypto);
    let release = () => {};
    const isReleased = new Promise<void>((resolve) => (release = resolve));
    let callCount = 0;
    crypto.computeSha256 = async (bytes) => {
      if (++callCount === 3) await isReleased;
      return computeSha256(bytes);
    };
    return release;
  });
  await chooseFiles(page, {
    'larch-pass.gpx': scored,
    '2026-06-07_0830_Sunday_Schwarzwaldhochstrasse_dashcam_front_camera.gpx': unscored.replace(
      /<extensions>.*<\/extensions>/g,
      '',
    ),
    'larch-pass copy.gpx': scored,
    'alps-plan.gpx': '<gpx><rte/></gpx>',
    'holiday.kml': '<kml/>',
  });
  await expect(getVisibleText(page, '2 of 5 files imported')).toBeVisible();
  await captureScreen(page, 'import-running');
  await pressButton(page, 'Back');
  await captureScreen(page, 'import-leave');
  await pressButton(page, 'Keep importing');
  await releaseHash.evaluate((release) => release());
  await expect(getVisibleText(page, 'This isn’t a GPX file.')).toBeVisible();
  await captureScreen(page, 'import-results', { isMain: true });
});
