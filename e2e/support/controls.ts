import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

/** Screens lower in a stack stay in the document, so text is matched among visible elements. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function openTab(
  page: Page,
  name: 'Record' | 'Feed' | 'Roads' | 'Garage' | 'Profile',
): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function openSettings(page: Page): Promise<void> {
  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');
}
