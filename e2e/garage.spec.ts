import type { Page } from '@playwright/test';

import { signIn, signUp, synchronize } from './support/accounts';
import { getButton, getVisibleText, openTab, pressButton } from './support/controls';
import { expect, relaunchApp, test } from './support/fixtures';
import { pickPhoto, saveCar } from './support/garage';
import { setOnline } from './support/social';
import { queryDatabase } from './support/stack';

function listStoredModels(ownerId: string): string[] {
  const statement = 'SELECT model FROM cars WHERE owner_id = %s';
  return queryDatabase<{ model: string }>(statement, ownerId).map(({ model }) => model);
}

async function fillCarForm(page: Page) {
  await page.getByLabel('Make').fill(' Volkswagen ');
  await page.getByLabel('Model').fill('Golf');
  await page.getByLabel('Year').fill('2018');
  await page.getByLabel('Power (optional)').fill('110,3');
}

test('a free account with one car gets the upsell on Add car, and no car is saved', async ({
  page,
}) => {
  const me = await signUp(page);
  await saveCar(page);
  await openTab(page, 'Garage');
  await expect(getButton(page, 'Edit Lexus RC 300')).toBeVisible();

  await pressButton(page, 'Add car');

  await expect(getVisibleText(page, 'Room for every car')).toBeVisible();
  await synchronize(page);
  expect(listStoredModels(me.id)).toEqual(['RC 300']);
});

test('a car and photo added offline survive a relaunch and reach another phone', async ({
  page,
  openSecondPhone,
}) => {
  const me = await signUp(page);
  await setOnline(page, false);
  await openTab(page, 'Garage');
  await pressButton(page, 'Add car');
  await fillCarForm(page);
  await pickPhoto(page, 'Add photo', 'silver-hatch.jpg');
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await pressButton(page, 'Save car');
  await expect(getVisibleText(page, 'Waiting to sync')).toBeVisible();

  await relaunchApp(page);
  await setOnline(page, true);
  await synchronize(page);

  const secondPage = await openSecondPhone();
  await signIn(secondPage, me.email);
  await openTab(secondPage, 'Garage');
  await expect(getVisibleText(secondPage, '2018 · 110 kW')).toBeVisible();
  const photo = getButton(secondPage, 'Edit Volkswagen Golf').locator('img[src*="/v1/media/"]');
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('when two phones of a free account each add a car, the second is kept and shown as refused', async ({
  page,
  openSecondPhone,
}) => {
  const me = await signUp(page);
  await setOnline(page, false);
  await saveCar(page, { model: 'Offline' });
  const secondPage = await openSecondPhone();
  await signIn(secondPage, me.email);
  await saveCar(secondPage, { model: 'Online' });
  await synchronize(secondPage);

  await setOnline(page, true);
  await openTab(page, 'Garage');

  await expect(getVisibleText(page, 'Remove another or get Legato Pro')).toBeVisible();
  await expect(getButton(page, 'Edit Lexus Offline')).toBeVisible();
  expect(listStoredModels(me.id)).toEqual(['Online']);
});
