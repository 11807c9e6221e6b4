import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { simulateCruise, simulateManoeuvres } from '../../dev/simulator/scenarios';
import { simulateDrive } from '../../dev/simulator/simulateDrive';
import { analyzeDrive } from '../../src/analysis/analyzeDrive';
import type { Recording } from '../../src/analysis/samples';
import { NO_SCORES } from '../../src/analysis/score';
import type { DriveSummary } from '../../src/analysis/types';
import type { NewDrive } from '../../src/services/drives/driveService';
import { signUp } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { getButton, getVisibleText, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { pickPhoto, saveCar } from '../support/garage';
import {
  chooseOption,
  downloadCard,
  FORMAT_NAMES,
  getCardPreview,
  openCardEditor,
  pickSolidPhoto,
  STYLE_NAMES,
} from '../support/shareCards';

interface Scenario {
  createRecording(): Recording;
  title?: string;
  carModel?: string;
  summary?: Partial<DriveSummary>;
}

const WINDING_DRIVE: Scenario = {
  createRecording: () => simulateDrive({ style: 'smooth', durationS: 900 }),
};

const EDGE_CASES: Record<string, Scenario> = {
  'straight-long': {
    createRecording: () => simulateCruise({ durationS: 1500, speedKmh: 100, headingDeg: 0 }),
    title: 'The long way home over Großglockner, with every hairpin and a stop for coffee!!!',
    carModel: 'LC 500 Convertible Inspiration Series',
    summary: { distanceM: 1_234_500, cornerCount: 1480, elevGainM: 12_340 },
  },
  'unscored-long': {
    createRecording: () => simulateDrive({ routeIndex: 3 }),
    summary: { ...NO_SCORES, unscoredReason: 'noSpeedData', distanceM: 1_234_500 },
  },
  'loop-braking-only': {
    createRecording: () =>
      simulateManoeuvres([{ startS: 0, durationS: 1100, leftG: 0.01 }], {
        durationS: 1100,
        hasMotion: false,
      }),
  },
  'no-route-unscored': { createRecording: () => simulateCruise({ durationS: 40, speedKmh: 30 }) },
};

async function openScenario(page: Page, scenario: Scenario, isPro = true) {
  await signUp(page, { isPro });
  const analysis = await analyzeDrive(scenario.createRecording());
  const drive: NewDrive = {
    id: randomUUID(),
    analysis: { ...analysis, summary: { ...analysis.summary, ...scenario.summary } },
    carId: await saveCar(page, { model: scenario.carModel ?? 'RC 300' }),
    title: scenario.title ?? null,
    audience: 'private',
    timeZone: 'Europe/Berlin',
    source: 'recorded',
  };
  await page.evaluate(
    async (newDrive) => (await window.legato.getAccount()).drives.saveDrive(newDrive),
    drive,
  );
  await openCardEditor(page);
}

/** Writes screenshots/cards/NAME.png, with one column per style and one row per format. */
async function writeContactSheet(page: Page, name: string, renderCard: () => Promise<Buffer>) {
  const imageTags = [];
  for (const formatName of FORMAT_NAMES) {
    await chooseOption(page, formatName);
    for (const styleName of STYLE_NAMES) {
      await chooseOption(page, styleName);
      await expect(getButton(page, 'Share')).toBeEnabled();
      const base64 = (await renderCard()).toString('base64');
      imageTags.push(`<img width="360" src="data:image/png;base64,${base64}">`);
    }
  }
  const sheet = await page.context().newPage();
  await sheet.setContent(
    `<body style="display:grid;grid-template-columns:repeat(5,360px);gap:16px;width:max-content;padding:16px;background:#444">${imageTags.join('')}</body>`,
  );
  await sheet.locator('body').screenshot({ path: `screenshots/cards/${name}.png`, scale: 'css' });
  await sheet.close();
}

test.describe('contact sheet', () => {
  // Tall enough for a preview at the size of the design.
  test.use({ viewport: { width: 400, height: 1100 } });
  test.slow();

  test('exported images', async ({ page }) => {
    await openScenario(page, WINDING_DRIVE);
    await writeContactSheet(page, 'exported', () => downloadCard(page));
  });

  test('library photo', async ({ page }) => {
    await openScenario(page, { createRecording: () => simulateDrive({ routeIndex: 2 }) });
    await pressButton(page, 'Photo');
    await pickPhoto(page, 'Choose from library', 'green-hatch.jpg');
    await writeContactSheet(page, 'library-photo', () => getCardPreview(page).screenshot());
  });

  for (const [name, scenario] of Object.entries(EDGE_CASES)) {
    test(name, async ({ page }) => {
      const capturePreview = () => getCardPreview(page).screenshot();
      await openScenario(page, scenario);
      await writeContactSheet(page, `${name}-artwork`, capturePreview);
      for (const color of ['white', 'black']) {
        await pickSolidPhoto(page, color);
        await writeContactSheet(page, `${name}-${color}`, capturePreview);
      }
    });
  }
});

test('share card editor', async ({ page }) => {
  await openScenario(page, WINDING_DRIVE, false);
  await captureScreen(page, 'share-card', { isMain: true });

  await chooseOption(page, 'Poster');
  await chooseOption(page, 'Post 4:5');
  await captureScreen(page, 'share-card-locked');

  await chooseOption(page, 'Print');
  await pressButton(page, 'Photo');
  await pickPhoto(page, 'Choose from library', 'red-wagon.jpg');
  await downloadCard(page, 'Save to photos');
  await expect(getVisibleText(page, 'Saved to your photos')).toBeVisible();
  await captureScreen(page, 'share-card-saved');

  await pressButton(page, 'Photo');
  await captureScreen(page, 'share-card-photos');
  await chooseOption(page, 'Legato artwork');

  await page.evaluate(() => (window.legato.device.photos.isLibraryAccessDenied = true));
  await pressButton(page, 'Save to photos');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'share-card-denied');
});
