import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import type {} from '../../dev/panel/browserControls';
import { getStack } from './stack';

// Chromium logs these for every 4xx answer and for a connection that a test cuts on purpose.
const NETWORK_LOG = /Failed to load resource|WebSocket connection/;

async function prepareContext(context: BrowserContext, errors: string[]): Promise<void> {
  const { apiUrl, inboxUrl } = getStack();
  await context.addInitScript(
    (addresses) => Object.assign(window, { legatoAddresses: addresses }),
    { apiUrl, inboxUrl },
  );
  // With E2E_APP_URL the page comes from Metro, and Fast Refresh would restart it mid-test.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text()))
      errors.push(message.text());
  });
}

export async function openApp(page: Page, search = ''): Promise<void> {
  // Interception starts asynchronously with the first listener, and Chromium cancels a chooser
  // that opens before then.
  page.on('filechooser', () => undefined);
  await page.goto(getStack().appUrl + search);
  await page.waitForFunction(() => window.legato);
}

/** Kills the app and starts it again on the same storage. */
export async function relaunchApp(page: Page): Promise<void> {
  await page.evaluate(() => window.legato.device.saveSnapshot());
  await openApp(page);
}

interface Fixtures {
  appErrors: string[];
  /** Opens the app on another phone, with storage of its own. */
  openSecondPhone(): Promise<Page>;
}

/** `page` is a freshly installed app. An uncaught or logged error in any page fails the test. */
export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
  appErrors: async ({}, runTest) => {
    const errors: string[] = [];
    await runTest(errors);
    expect(errors).toEqual([]);
  },

  page: async ({ page, context, appErrors }, runTest) => {
    await prepareContext(context, appErrors);
    await openApp(page);
    await runTest(page);
  },

  openSecondPhone: async ({ browser, appErrors }, runTest) => {
    const contexts: BrowserContext[] = [];
    await runTest(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context, appErrors);
      const page = await context.newPage();
      await openApp(page);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
