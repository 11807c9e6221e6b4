import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { runServerTool } from '../../dev/scripts/flaskServer';
import { createNickname } from './accounts';
import { pressButton } from './controls';
import { getStack } from './stack';

export async function openWebPage(page: Page, path: string): Promise<void> {
  await page.goto(getStack().apiUrl + path);
}

/** Creates a moderator with the operator's command, and signs in to the moderation pages. */
export async function signInAsModerator(page: Page): Promise<void> {
  const username = createNickname('moderator');
  const password = randomUUID();
  runServerTool(['flask', '--app', 'dev.wsgi', 'moderators', 'create', username], {
    ...getStack().serverEnvironment,
    MODERATOR_PASSWORD: password,
  });

  await openWebPage(page, '/admin/');
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password').fill(password);
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Reports', exact: true })).toBeVisible();
}

export function getReportCard(page: Page, text: string): Locator {
  return page.getByRole('article').filter({ hasText: text });
}
