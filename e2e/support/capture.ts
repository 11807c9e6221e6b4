import type { Page } from '@playwright/test';

const SMALL_PHONE = { width: 320, height: 568 };
/** Longer than any entrance animation. */
const ANIMATION_WAIT_MS = 900;
const LAYOUT_WAIT_MS = 400;

async function writeScreenshot(page: Page, path: string, waitMs: number): Promise<void> {
  await page.waitForTimeout(waitMs);
  await page.screenshot({ path: `screenshots/${path}.png` });
}

/** Writes screenshots/{dark,light}/NAME.png, and screenshots/small/NAME.png for a main screen. */
export async function captureScreen(
  page: Page,
  name: string,
  { isMain = false } = {},
): Promise<void> {
  await writeScreenshot(page, `dark/${name}`, ANIMATION_WAIT_MS);
  await page.emulateMedia({ colorScheme: 'light' });
  await writeScreenshot(page, `light/${name}`, LAYOUT_WAIT_MS);
  await page.emulateMedia({ colorScheme: 'dark' });
  if (!isMain) return;

  const viewport = page.viewportSize()!;
  await page.setViewportSize(SMALL_PHONE);
  await writeScreenshot(page, `small/${name}`, ANIMATION_WAIT_MS);
  await page.setViewportSize(viewport);
}
