import { expect, type Page } from '@playwright/test';

import type { Me } from '../../src/api/types';
import { signUp, synchronize } from './accounts';
import { getButton, openTab } from './controls';
import { saveDrives } from './drives';

export interface Driver extends Me {
  nickname: string;
  driveId: string;
}

/** Signs up a user with one uploaded drive. */
export async function signUpDriver(page: Page, { isPublic = true } = {}): Promise<Driver> {
  const me = await signUp(page, { isPublic });
  const [driveId] = await saveDrives(page, [{ durationS: 300 }]);
  await synchronize(page);
  return { ...me, driveId };
}

async function followUser(page: Page, userId: string): Promise<void> {
  await page.evaluate(async (id) => {
    const { api } = await window.legato.getAccount();
    await api.put('/v1/users/{userId}/follow', { path: { userId: id } });
  }, userId);
}

/** Signs up a user who follows `driver`, and opens the feed at the driver's card. */
export async function openFeedAsFollower(
  page: Page,
  driver: Driver,
): Promise<Me & { nickname: string }> {
  const me = await signUp(page);
  await followUser(page, driver.id);
  await openTab(page, 'Feed');
  await expect(getDriveCard(page, driver)).toBeVisible();
  return me;
}

export function getDriveCard(page: Page, { nickname }: { nickname: string }) {
  return getButton(page, new RegExp(` by ${nickname}, `));
}

export async function sendComment(page: Page, body: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Add a comment' }).fill(body);
  await getButton(page, 'Send comment').click();
}

export function setOnline(page: Page, isOnline: boolean): Promise<void> {
  return page.evaluate((value) => window.legato.device.network.setOnline(value), isOnline);
}

/** Holds matching requests until the returned function is called. */
export async function holdRequests(page: Page, url: RegExp): Promise<() => Promise<void>> {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, async (route) => {
    await released;
    await route.continue();
  });
  return () => {
    release();
    return page.unrouteAll({ behavior: 'wait' });
  };
}
