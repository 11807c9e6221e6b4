import type { Page } from '@playwright/test';

import { signIn, signUp, synchronize } from './support/accounts';
import { getButton, getVisibleText, openTab, pressButton } from './support/controls';
import { saveDrives } from './support/drives';
import { expect, relaunchApp, test } from './support/fixtures';
import {
  dragElement,
  getRunRows,
  getSliderHandle,
  openRoadEditor,
  saveRoad,
} from './support/roads';
import { queryDatabase } from './support/stack';

const DURATION_S = 300;

async function signUpWithDrive(page: Page) {
  const me = await signUp(page, { isPro: true });
  await saveDrives(page, [{ daysAgo: 3, style: 'rough', durationS: DURATION_S }]);
  await openRoadEditor(page);
  return me;
}

function listStoredRuns(ownerId: string) {
  const statement =
    'SELECT name FROM road_runs JOIN roads ON roads.id = road_id WHERE roads.owner_id = %s';
  return queryDatabase(statement, ownerId);
}

test('a road made from a drive has two pins and one run, and the drive shows that run', async ({
  page,
}) => {
  const me = await signUpWithDrive(page);

  await saveRoad(page, 'Larch Pass');

  await expect(page.getByRole('img', { name: /^(Start|End) of the road/ })).toHaveCount(2);
  await expect(getRunRows(page)).toHaveCount(1);
  await getRunRows(page).click();
  await expect(getVisibleText(page, 'Your first run')).toBeVisible();
  await expect(page.getByText('Never run')).toHaveCount(0);
  await synchronize(page);
  expect(listStoredRuns(me.id)).toEqual([{ name: 'Larch Pass' }]);
});

test('a deleted road is absent after a sync and a relaunch, and on another phone', async ({
  page,
  openSecondPhone,
}) => {
  const me = await signUpWithDrive(page);
  await saveRoad(page, 'Larch Pass');
  await synchronize(page);
  const secondPage = await openSecondPhone();
  await signIn(secondPage, me.email);
  await openTab(secondPage, 'Roads');
  await expect(getVisibleText(secondPage, 'Larch Pass')).toBeVisible();

  await pressButton(page, 'More options');
  await pressButton(page, 'Delete road');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'Road deleted')).toBeVisible();
  await synchronize(page);
  await relaunchApp(page);

  for (const phonePage of [page, secondPage]) {
    await synchronize(phonePage);
    await openTab(phonePage, 'Roads');
    await expect(getVisibleText(phonePage, 'Keep the roads you love')).toBeVisible();
  }
});

test('a road made on a new phone gets the runs of drives that are only on the server', async ({
  page,
  openSecondPhone,
}) => {
  const me = await signUp(page, { isPro: true });
  await saveDrives(page, [
    { daysAgo: 2, seed: 1 },
    { daysAgo: 1, seed: 2 },
  ]);
  await synchronize(page);
  const secondPage = await openSecondPhone();
  await signIn(secondPage, me.email);

  await openRoadEditor(secondPage);
  await saveRoad(secondPage, 'Larch Pass');

  await expect(getRunRows(secondPage)).toHaveCount(2);
  await pressButton(secondPage, 'Back');
  await expect(getButton(secondPage, /Larch Pass.*2 runs/)).toBeVisible();
});

test('dragging a handle on the slider or on the map moves the other', async ({ page }) => {
  await signUpWithDrive(page);
  const mapHandle = page.getByRole('img', { name: 'Start of the road' });
  const sliderHandle = getSliderHandle(page, 'Start');
  await mapHandle.hover();
  const initialBox = (await mapHandle.boundingBox())!;

  await dragElement(sliderHandle, 50);

  await expect.poll(() => mapHandle.boundingBox()).not.toEqual(initialBox);
  const movedValue = (await sliderHandle.getAttribute('aria-valuetext'))!;
  const movedBox = (await mapHandle.boundingBox())!;

  await dragElement(mapHandle, initialBox.x - movedBox.x, initialBox.y - movedBox.y);

  await expect(sliderHandle).not.toHaveAttribute('aria-valuetext', movedValue);
});
