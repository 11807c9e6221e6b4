import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getButton, pressButton } from './controls';

export const STYLE_NAMES = ['Classic', 'Ring', 'Print', 'Poster', 'Atlas'];
export const FORMAT_NAMES = ['Story 9:16', 'Post 4:5', 'Square 1:1'];

export function getCardPreview(page: Page): Locator {
  return page.getByRole('img', { name: / card: / });
}

/** Goes from the Record tab, through the last drive, to its share card. */
export async function openCardEditor(page: Page): Promise<void> {
  await pressButton(page, /( drive|!).* km/);
  await getButton(page, 'Share card').last().click();
  await getCardPreview(page).waitFor();
}

export async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

/** Presses the button and resolves to the PNG that the browser preview downloads. */
export async function downloadCard(page: Page, buttonName = 'Share'): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path());
}

/** Picks a photo of one colour from the library. */
export async function pickSolidPhoto(page: Page, color: string): Promise<void> {
  const dataUrl = await page.evaluate((fillStyle) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 });
    Object.assign(canvas.getContext('2d')!, { fillStyle }).fillRect(0, 0, 800, 600);
    return canvas.toDataURL();
  }, color);
  await pressButton(page, 'Photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  await (await fileChooser).setFiles({ name: `${color}.png`, mimeType: 'image/png', buffer });
  await getButton(page, 'Choose from library').waitFor({ state: 'hidden' });
}
