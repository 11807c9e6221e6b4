import type { Page } from '@playwright/test';

import { signUp, synchronize } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { getVisibleText, pressButton } from '../support/controls';
import { saveDrives } from '../support/drives';
import { expect, test } from '../support/fixtures';

type DriveReadResult = 'pending' | 'rejected' | 'hidden' | 'malformed';

/** Replaces the read of a drive, for the states that a working database does not produce. */
function stubDriveRead(page: Page, result: DriveReadResult) {
  return page.evaluate(async (resultName) => {
    const { drives } = await window.legato.getAccount();
    const readDrive = drives.getDrive.bind(drives);
    drives.getDrive = async (id) => {
      drives.getDrive = readDrive;
      if (resultName === 'pending') return new Promise(() => undefined);
      if (resultName === 'rejected') throw new Error('disk I/O error');
      const drive = (await readDrive(id))!;
      return resultName === 'hidden'
        ? { ...drive, isHiddenByModerator: true }
        : { ...drive, startedAt: 'not a date' as never };
    };
  }, result);
}

async function openDrive(page: Page, result: DriveReadResult) {
  await signUp(page);
  await saveDrives(page, [{ durationS: 200 }]);
  await synchronize(page);
  await stubDriveRead(page, result);
  await pressButton(page, / drive.* km/);
}

test('Drive Detail while it loads', async ({ page }) => {
  await openDrive(page, 'pending');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'drive-detail-loading');
});

test('Drive Detail after a failed read', async ({ page }) => {
  await openDrive(page, 'rejected');
  await expect(getVisibleText(page, 'That didn’t load')).toBeVisible();
  await captureScreen(page, 'drive-detail-error');
});

test('Drive Detail hidden by a moderator', async ({ page }) => {
  await openDrive(page, 'hidden');
  await expect(getVisibleText(page, 'Hidden by a moderator')).toBeVisible();
  await captureScreen(page, 'drive-detail-hidden', { isMain: true });
});

test('the error boundary', async ({ page, appErrors }) => {
  await openDrive(page, 'malformed');
  await expect(getVisibleText(page, /a recording keeps going/)).toBeVisible();
  await captureScreen(page, 'app-crash');
  // React logs the error that the boundary caught.
  expect(appErrors.splice(0).join()).toContain('RangeError');
});

test('the storage failure', async ({ page }) => {
  await page.evaluate(async () => {
    const { session } = await window.legato.getServices();
    session.store.setState({ status: 'failed' });
  });
  await captureScreen(page, 'app-storage-failure');
});
