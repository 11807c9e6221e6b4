import type { Page } from '@playwright/test';

import { receiveCode } from '../../dev/mail/inboxClient';
import { pressButton } from './controls';
import { getStack } from './stack';

export async function signInThroughScreens(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email').fill(email);
  const code = await receiveCode(getStack().inboxUrl, email, () => pressButton(page, 'Send code'));
  await page.getByLabel(/6-digit code/).fill(code);
}

export async function continueToStep(page: Page, title: string): Promise<void> {
  await pressButton(page, 'Continue');
  await page.getByRole('heading', { name: title }).waitFor();
}

export async function fillCarForm(page: Page): Promise<void> {
  await page.getByLabel('Make').fill('Lexus');
  await page.getByLabel('Model').fill('RC 300');
  await page.getByLabel('Year').fill('2021');
}
