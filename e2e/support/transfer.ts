import type { Page } from '@playwright/test';

import { openSettings, pressButton } from './controls';

export async function openExport(page: Page): Promise<void> {
  await openSettings(page);
  await pressButton(page, 'Export my data');
}

/** Opens Import from the Record tab of an account that has a drive. */
export async function openImport(page: Page): Promise<void> {
  await pressButton(page, 'All drives');
  await pressButton(page, 'Import GPX files');
}

/** Answers the file picker with `textsByName`. */
export async function chooseFiles(page: Page, textsByName: Record<string, string>): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (more )?files$/);
  const files = Object.entries(textsByName).map(([name, text]) => ({
    name,
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(text),
  }));
  await (await fileChooser).setFiles(files);
}
