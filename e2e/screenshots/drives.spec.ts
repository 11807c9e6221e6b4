import type { Page } from '@playwright/test';

import type { SyncStatus } from '../../src/services/sync/syncService';
import { signIn, signUp, synchronize } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { getButton, getVisibleText, pressButton } from '../support/controls';
import { saveDrives, type SimulatedDrive } from '../support/drives';
import { expect, test } from '../support/fixtures';

const LONGEST_TITLE =
  'The long way home over Großglockner, with every hairpin and a stop for coffee!!!';

async function openLastDrive(page: Page) {
  await pressButton(page, /( drive|coffee!!!).* km/);
  await expect(getVisibleText(page, 'Twist index')).toBeVisible();
}

async function scrollScreen(page: Page, distancePx: number) {
  await page.mouse.move(10, 300);
  await page.mouse.wheel(0, distancePx);
}

function addCar(page: Page) {
  return page.evaluate(async () => {
    const { cars } = await window.legato.getAccount();
    return cars.createCar({
      make: 'Lexus',
      model: 'RC 300',
      year: 2021,
      powerKw: 180,
      drivetrain: 'rwd',
    });
  });
}

function createHistory(driveCount: number, intervalDays: number): SimulatedDrive[] {
  const styles = ['smooth', 'average', 'average', 'rough'] as const;
  return Array.from({ length: driveCount }, (_, index) => ({
    daysAgo: 0.1 + index * intervalDays,
    routeIndex: index % 6,
    seed: index + 1,
    style: styles[Math.min(3, (index % 2) + Math.floor((3 * index) / driveCount))],
    durationS: 300 + ((index * 137) % 400),
  }));
}

test('Drive Detail with Pro', async ({ page }) => {
  await signUp(page, { isPro: true });
  await saveDrives(page, [{ style: 'rough', fields: { carId: await addCar(page) } }]);
  await synchronize(page);
  await openLastDrive(page);
  await captureScreen(page, 'drive-detail', { isMain: true });

  await scrollScreen(page, 640);
  await captureScreen(page, 'drive-detail-scrolled', { isMain: true });
  await scrollScreen(page, 2000);
  await page.getByRole('slider').click({ position: { x: 170, y: 60 } });
  await captureScreen(page, 'drive-detail-performance', { isMain: true });

  await getButton(page, /Hard braking/)
    .first()
    .click();
  await pressButton(page, 'Next moment');
  await captureScreen(page, 'drive-moment-next');
  await pressButton(page, 'Previous moment');
  await captureScreen(page, 'drive-moment', { isMain: true });
  await pressButton(page, 'Close');

  await pressButton(page, 'Open the full map');
  await captureScreen(page, 'drive-map');
});

test('Drive Detail sheets', async ({ page }) => {
  await signUp(page);
  await saveDrives(page, [
    { style: 'smooth', routeIndex: 1, fields: { carId: await addCar(page) } },
  ]);
  await openLastDrive(page);
  await scrollScreen(page, 2000);
  await captureScreen(page, 'drive-detail-free');

  await pressButton(page, /^Car,/);
  await captureScreen(page, 'drive-car-sheet');
  await page.getByRole('radio', { name: /Lexus/ }).click();
  await pressButton(page, /^Who can see it,/);
  await captureScreen(page, 'drive-audience-sheet');
  await page.getByRole('radio', { name: /Followers/ }).click();

  await pressButton(page, 'More options');
  await captureScreen(page, 'drive-menu');
  await pressButton(page, 'Edit title');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.keyboard.type('Larch Pass at dawn');
  await captureScreen(page, 'drive-title-sheet');
  await pressButton(page, 'Close');
  await captureScreen(page, 'drive-title-discard');
  await pressButton(page, 'Discard');

  await pressButton(page, 'More options');
  await pressButton(page, 'Delete drive');
  await captureScreen(page, 'drive-delete');
});

test('Drive Detail offline, braking only, with a GPS gap and the longest title', async ({
  page,
}) => {
  await signUp(page);
  await page.evaluate(async (title) => {
    const { device, saveDrive, simulator } = window.legato;
    device.network.setOnline(false);
    const recording = simulator.simulateDrive({ routeIndex: 2, style: 'rough', hasMotion: false });
    const fixes = recording.fixes.filter((_, index) => index < 200 || index > 290);
    await saveDrive({ ...recording, fixes }, { title });
  }, LONGEST_TITLE);
  await openLastDrive(page);
  await captureScreen(page, 'drive-detail-offline', { isMain: true });
  await scrollScreen(page, 2000);
  await captureScreen(page, 'drive-detail-braking-only', { isMain: true });
});

test('Drive Detail of an imported drive that is too short to score', async ({ page }) => {
  await signUp(page);
  await saveDrives(page, [
    {
      durationS: 35,
      fields: { source: 'imported', importHash: 'a'.repeat(64), audience: 'private' },
    },
  ]);
  await openLastDrive(page);
  await captureScreen(page, 'drive-detail-unscored');
});

test('Drive Detail before its track is downloaded', async ({ page, openSecondPhone }) => {
  const me = await signUp(page, { isPro: true });
  await saveDrives(page, [{ durationS: 200 }]);
  await synchronize(page);
  const secondPhone = await openSecondPhone();
  await signIn(secondPhone, me.email);
  await synchronize(secondPhone);
  await secondPhone.evaluate(() => window.legato.device.network.setOnline(false));
  await openLastDrive(secondPhone);
  await getVisibleText(secondPhone, /Connect to download/).scrollIntoViewIfNeeded();
  await captureScreen(secondPhone, 'drive-detail-track-offline');
});

test('Drive List and Insights', async ({ page }) => {
  await signUp(page);
  await pressButton(page, /This week/);
  await captureScreen(page, 'insights-empty');
  await pressButton(page, 'Back');

  await saveDrives(page, [{ durationS: 35, daysAgo: 1.4 }]);
  await pressButton(page, /This week/);
  await captureScreen(page, 'insights-too-few');
  await saveDrives(page, createHistory(22, 3.7));
  await synchronize(page);
  await captureScreen(page, 'insights', { isMain: true });
  await scrollScreen(page, 2000);
  await captureScreen(page, 'insights-trends', { isMain: true });
  await pressButton(page, 'Back');

  await pressButton(page, 'All drives');
  await captureScreen(page, 'drive-list', { isMain: true });
  await scrollScreen(page, 950);
  await captureScreen(page, 'drive-list-locked');
  await getButton(page, /locked$/)
    .first()
    .click();
  await captureScreen(page, 'drive-locked', { isMain: true });
});

test('Drive List offline, then empty', async ({ page }) => {
  await signUp(page);
  await synchronize(page);
  await page.evaluate(() => window.legato.device.network.setOnline(false));
  const [driveId] = await saveDrives(page, [{ durationS: 200, fields: { title: LONGEST_TITLE } }]);
  await pressButton(page, 'All drives');
  await captureScreen(page, 'drive-list-offline');

  await page.evaluate(async (id) => {
    window.legato.device.network.setOnline(true);
    await (await window.legato.getAccount()).drives.deleteDrive(id);
  }, driveId);
  await captureScreen(page, 'drive-list-empty', { isMain: true });
});

test('Drive Detail with a refused upload and no route, then deleted', async ({ page }) => {
  await signUp(page);
  await page.route('**/v1/drives/*', (route) =>
    route.fulfill({
      status: 413,
      headers: { 'access-control-allow-origin': '*' },
      json: { code: 'payload_too_large', message: 'The body is larger than 4 MB' },
    }),
  );
  const driveId = await page.evaluate(() => {
    const { saveDrive, simulator } = window.legato;
    return saveDrive({ ...simulator.simulateCruise(), fixes: [] });
  });
  await synchronize(page);
  await openLastDrive(page);
  await captureScreen(page, 'drive-detail-refused');

  await page.evaluate(
    async (id) => (await window.legato.getAccount()).drives.deleteDrive(id),
    driveId,
  );
  await captureScreen(page, 'drive-detail-deleted');
});

test('Drive List during a restore, and after one that failed', async ({ page }) => {
  await signUp(page);
  await synchronize(page);
  await pressButton(page, 'All drives');
  const setSyncStatus = (status: Partial<SyncStatus>) =>
    page.evaluate(
      async (changes) => (await window.legato.getAccount()).sync.store.setState(changes),
      status,
    );

  await setSyncStatus({
    isRestored: false,
    isSyncing: true,
    restoreProgress: { restoredCount: 150, totalCount: 420 },
  });
  await captureScreen(page, 'drive-list-restoring');
  await setSyncStatus({ isSyncing: false, hasFailed: true, restoreProgress: null });
  await captureScreen(page, 'drive-list-error');
});
