import type { Locator, Page } from '@playwright/test';

import { getButton, openTab, pressButton } from './controls';
import { expect } from './fixtures';

/** `driveIndex` counts from 0 at the newest drive. */
export async function openRoadEditor(page: Page, driveIndex = 0): Promise<void> {
  await openTab(page, 'Roads');
  await pressButton(page, 'New from drive');
  await getButton(page, / drive.* km/)
    .nth(driveIndex)
    .click();
}

export async function saveRoad(page: Page, name: string): Promise<void> {
  await page.getByLabel('Name').fill(name);
  await pressButton(page, 'Save road');
  await expect(getButton(page, 'Directions to start')).toBeVisible();
}

export function getRunRows(page: Page): Locator {
  return getButton(page, /^Rank \d/);
}

export function getSliderHandle(page: Page, bound: 'Start' | 'End'): Locator {
  return page.getByRole('slider', { name: `${bound} position` });
}

export async function dragElement(element: Locator, offsetX: number, offsetY = 0): Promise<void> {
  const { mouse } = element.page();
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 12 });
  await mouse.up();
}
