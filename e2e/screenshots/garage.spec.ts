import type { Page } from '@playwright/test';

import { DEMO_ACCOUNTS } from '../../dev/seed/demoAccounts';
import { signIn, signUp, synchronize } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { getButton, getVisibleText, openTab, pressButton } from '../support/controls';
import { saveDrives } from '../support/drives';
import { expect, test } from '../support/fixtures';
import { pickPhoto, saveCar } from '../support/garage';
import { setOnline } from '../support/social';
import { queryDatabase } from '../support/stack';

const LONGEST_NAMES = {
  make: 'Mercedes-Benz AMG High Performance Works',
  model: 'GT 63 S E Performance 4-Door Coupé F1 Ed',
};

async function closeSheet(page: Page, buttonName = 'Close') {
  await pressButton(page, buttonName);
  await expect(getButton(page, buttonName)).toBeHidden();
}

test('Garage and comparison with Pro', async ({ page }) => {
  await signIn(page, DEMO_ACCOUNTS.pro.email);
  await synchronize(page);
  await openTab(page, 'Garage');
  await captureScreen(page, 'garage', { isMain: true });

  await pressButton(page, 'Compare');
  await captureScreen(page, 'garage-comparison', { isMain: true });
});

test('Adding, archiving and deleting on the free tier', async ({ page }) => {
  await signUp(page);
  await openTab(page, 'Garage');
  await expect(getVisibleText(page, 'Your garage is empty')).toBeVisible();
  await captureScreen(page, 'garage-empty', { isMain: true });

  await pressButton(page, 'Add car');
  await captureScreen(page, 'garage-form-empty', { isMain: true });
  await page.getByLabel('Year').fill('21');
  await page.getByLabel('Power (optional)').fill('lots');
  await pressButton(page, 'Save car');
  await captureScreen(page, 'garage-form-problems', { isMain: true });
  await page.getByLabel('Make').fill('Volkswagen');
  await page.getByLabel('Model').fill('Golf');
  await page.getByLabel('Year').fill('2018');
  await page.getByLabel('Power (optional)').fill('110');
  await page.getByRole('radio', { name: 'FWD' }).click();
  await pickPhoto(page, 'Add photo', 'silver-hatch.jpg');
  await captureScreen(page, 'garage-form-filled');
  await pressButton(page, 'Close');
  await captureScreen(page, 'garage-form-discard');
  await closeSheet(page, 'Keep editing');

  await setOnline(page, false);
  await pressButton(page, 'Save car');
  await captureScreen(page, 'garage-offline');
  const json = { code: 'payload_too_large', message: 'The image is too large.' };
  await page.route('**/v1/media', (route) => route.fulfill({ status: 413, json }));
  await setOnline(page, true);
  await expect(getVisibleText(page, 'Photo not uploaded')).toBeVisible();
  await captureScreen(page, 'garage-photo-refused', { isMain: true });

  await pressButton(page, 'Add car');
  await captureScreen(page, 'garage-upsell');
  await closeSheet(page, 'Not now');
  await pressButton(page, 'More options for Volkswagen Golf');
  await pressButton(page, /Delete car/);
  await captureScreen(page, 'garage-delete');
});

test('After a downgrade, with long names and an archived car', async ({ page }) => {
  const me = await signUp(page, { isPro: true });
  const carIds = [
    await saveCar(page, LONGEST_NAMES),
    await saveCar(page),
    await saveCar(page, { make: 'Volvo', model: 'V60', powerKw: null, drivetrain: null }),
  ];
  await saveCar(page, { year: 2016 });
  await saveDrives(
    page,
    carIds.map((carId, index) => ({ daysAgo: index + 1, durationS: 200, fields: { carId } })),
  );
  await synchronize(page);
  queryDatabase('UPDATE users SET pro_expires_at = now() WHERE id = %s', me.id);
  await page.evaluate(
    async () => void (await (await window.legato.getAccount()).profile.refresh()),
  );
  await openTab(page, 'Garage');
  await captureScreen(page, 'garage-downgraded', { isMain: true });

  await pressButton(page, 'More options for Volvo V60');
  await captureScreen(page, 'garage-menu');
  await pressButton(page, /Archive car/);
  await captureScreen(page, 'garage-archive');
  await closeSheet(page, 'Archive');
  await getButton(page, 'More options for Volvo V60').scrollIntoViewIfNeeded();
  await captureScreen(page, 'garage-archived');

  await pressButton(page, 'Compare');
  await captureScreen(page, 'garage-comparison-many', { isMain: true });
});

test('Restoring on a new phone', async ({ page }) => {
  await page.route('**/v1/sync*', () => undefined);
  await signUp(page);
  await openTab(page, 'Garage');
  await captureScreen(page, 'garage-loading');
});
