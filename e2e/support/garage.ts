import type { Page } from '@playwright/test';
import path from 'node:path';

import type { CarFields } from '../../src/models/car';
import { pressButton } from './controls';

const LEXUS: CarFields = {
  make: 'Lexus',
  model: 'RC 300',
  year: 2021,
  powerKw: 180,
  drivetrain: 'rwd',
};

/** Saves a car without its form, and resolves to its id. */
export function saveCar(page: Page, overrides: Partial<CarFields> = {}): Promise<string> {
  return page.evaluate(
    async (fields) => (await window.legato.getAccount()).cars.createCar(fields),
    { ...LEXUS, ...overrides },
  );
}

/** Presses the button and picks a picture of dev/assets in the file chooser. */
export async function pickPhoto(page: Page, buttonName: string, fileName: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(path.join(__dirname, '../../dev/assets', fileName));
}
