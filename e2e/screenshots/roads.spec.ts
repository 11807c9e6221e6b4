import type { Page } from '@playwright/test';

import { signIn, signUp, synchronize, upgradeToPro } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { getButton, getVisibleText, openTab, pressButton } from '../support/controls';
import { saveDrives } from '../support/drives';
import { expect, test } from '../support/fixtures';
import {
  dragElement,
  getRunRows,
  getSliderHandle,
  openRoadEditor,
  saveRoad,
} from '../support/roads';
import { setOnline } from '../support/social';

const LONGEST_NAME = 'Großglockner Hochalpenstraße, north ramp';

async function expirePro(page: Page) {
  await page.evaluate(async () => {
    const { profile } = await window.legato.getAccount();
    profile.store.setState({ me: { ...profile.getMe(), tier: 'free' } });
  });
}

test('making roads and ranking their runs', async ({ page }) => {
  await signUp(page, { isPro: true });
  await saveDrives(page, [
    { daysAgo: 2, seed: 1, style: 'average' },
    { daysAgo: 4, routeIndex: 2, style: 'average' },
    { daysAgo: 6, routeIndex: 4, style: 'rough' },
    { daysAgo: 9, seed: 2, style: 'smooth' },
    { daysAgo: 16, seed: 3, style: 'rough' },
    { daysAgo: 23, seed: 4, hasMotion: false },
  ]);
  await openRoadEditor(page, 2);
  await saveRoad(page, LONGEST_NAME);
  await captureScreen(page, 'road-detail-long-name', { isMain: true });
  await pressButton(page, 'Back');
  await openRoadEditor(page, 1);
  await saveRoad(page, 'Reservoir road');
  await pressButton(page, 'Back');

  await pressButton(page, 'New from drive');
  await captureScreen(page, 'road-drive-picker');
  await pressButton(page, 'Close');
  await openRoadEditor(page);
  await page.getByLabel('Name').fill('Larch Pass');
  await captureScreen(page, 'road-new', { isMain: true });
  await saveRoad(page, 'Larch Pass');
  await expect(getRunRows(page)).toHaveCount(4);
  await captureScreen(page, 'road-detail', { isMain: true });

  await getButton(page, /Latest/).click();
  await getVisibleText(page, 'Roads on this drive').evaluate((heading) =>
    heading.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'road-drive-section');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureScreen(page, 'roads', { isMain: true });

  await expirePro(page);
  await captureScreen(page, 'roads-locked', { isMain: true });
});

test('empty states, problems and sheets', async ({ page }) => {
  await signUp(page);
  await openTab(page, 'Roads');
  await captureScreen(page, 'roads-upsell', { isMain: true });
  await upgradeToPro(page);
  await captureScreen(page, 'roads-empty');

  await saveDrives(page, [{ durationS: 20 }]);
  await page.evaluate(async () => {
    const { saveDrive, simulator } = window.legato;
    const recording = simulator.simulateDrive({ routeIndex: 1 });
    const fixes = recording.fixes.filter((_, index) => index < 60 || index > 110);
    await saveDrive({ ...recording, fixes });
  });
  await openRoadEditor(page);
  await captureScreen(page, 'road-new-unusable');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Close');

  await openRoadEditor(page, 1);
  await pressButton(page, 'Save road');
  await dragElement(getSliderHandle(page, 'Start'), -350);
  await captureScreen(page, 'road-new-gap');
  await dragElement(getSliderHandle(page, 'End'), -335);
  await expect(getVisibleText(page, /Move the ends/)).toBeVisible();
  await captureScreen(page, 'road-new-too-short');
  await dragElement(getSliderHandle(page, 'End'), 308);
  await dragElement(getSliderHandle(page, 'Start'), 130);

  await page.route('**/v1/roads/*', (route) =>
    route.request().method() === 'PUT'
      ? route.fulfill({
          status: 403,
          headers: { 'access-control-allow-origin': '*' },
          json: { code: 'pro_required', message: 'Pro is required' },
        })
      : route.fallback(),
  );
  await saveRoad(page, 'Old quarry climb');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'road-detail-refused');
  await pressButton(page, 'More options');
  await captureScreen(page, 'road-menu');
  await pressButton(page, 'Rename road');
  await captureScreen(page, 'road-rename');
  await pressButton(page, 'Save');
  await pressButton(page, 'More options');
  await pressButton(page, 'Delete road');
  await captureScreen(page, 'road-delete');
});

test('tracks that are only on the server', async ({ page, openSecondPhone }) => {
  const me = await signUp(page, { isPro: true });
  await saveDrives(page, [
    { daysAgo: 1, seed: 1 },
    { daysAgo: 2, seed: 2 },
  ]);
  await synchronize(page);
  const secondPage = await openSecondPhone();
  await signIn(secondPage, me.email);
  await synchronize(secondPage);

  await setOnline(secondPage, false);
  await openRoadEditor(secondPage);
  await captureScreen(secondPage, 'road-new-offline');
  await secondPage.route(
    '**/track',
    async (route) => {
      await captureScreen(secondPage, 'road-new-loading');
      await route.continue();
    },
    { times: 1 },
  );
  await setOnline(secondPage, true);
  await expect(secondPage.getByLabel('Name')).toBeVisible();

  await setOnline(secondPage, false);
  await saveRoad(secondPage, 'Larch Pass');
  await expect(getVisibleText(secondPage, /will be checked/)).toBeVisible();
  await captureScreen(secondPage, 'road-detail-offline');
});
