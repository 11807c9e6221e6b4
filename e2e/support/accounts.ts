import { expect, type Page } from '@playwright/test';
import { randomBytes } from 'node:crypto';

import type { ProfileChanges } from '../../src/api/me';
import type { Me } from '../../src/api/types';

export function createNickname(prefix = 'driver'): string {
  return `${prefix}_${randomBytes(3).toString('hex')}`;
}

export async function signIn(page: Page, email: string): Promise<void> {
  await page.evaluate((address) => window.legato.signIn(address), email);
}

function getMe(page: Page): Promise<Me> {
  return page.evaluate(async () => (await window.legato.getAccount()).profile.getMe());
}

export async function upgradeToPro(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { subscription } = await window.legato.getAccount();
    await subscription.purchaseProduct('legato.pro.annual');
  });
  await expect.poll(async () => (await getMe(page)).tier).toBe('pro');
}

/** Creates an account through the mailed code and completes onboarding without its screens. */
export async function signUp(
  page: Page,
  { isPro = false, ...changes }: ProfileChanges & { isPro?: boolean } = {},
): Promise<Me & { nickname: string }> {
  const nickname = changes.nickname ?? createNickname();
  await signIn(page, `${nickname.toLowerCase()}@example.com`);
  await page.evaluate(
    async (body) => void (await (await window.legato.getAccount()).profile.update(body)),
    { onboardingCompleted: true, ...changes, nickname },
  );
  if (isPro) await upgradeToPro(page);
  return { ...(await getMe(page)), nickname };
}

/** Resolves once pending changes are uploaded and the server's changes are pulled. */
export async function synchronize(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { outbox, sync } = await window.legato.getAccount();
    await sync.synchronize();
    await outbox.flush();
    await sync.synchronize();
  });
}
