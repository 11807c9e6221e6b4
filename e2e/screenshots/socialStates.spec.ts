import type { Page } from '@playwright/test';

import { DEMO_ACCOUNTS } from '../../dev/seed/demoAccounts';
import { signIn, signUp } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { getButton, getVisibleText, openSettings, openTab, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  getDriveCard,
  holdRequests,
  openFeedAsFollower,
  sendComment,
  setOnline,
  signUpDriver,
} from '../support/social';

const LONGEST_NICKNAME = 'Wolfgang_Mmmmmmmmm_W';
const LARGEST_VALUES: Record<string, unknown> = {
  nickname: LONGEST_NICKNAME,
  title: 'Over the Großglockner High Alpine Road and back again before the snow closed it',
  make: 'Mercedes-Benz',
  model: 'AMG GT 63 S E Performance',
  likeCount: 12_480,
  commentCount: 1_205,
  cornerCount: 1_480,
  elevGainM: 14_320,
  distanceKm: 12_840,
  followerCount: 128_400,
  followingCount: 12_840,
};

/** Rewrites the named fields of every matching response, at any depth. */
async function replaceResponseFields(page: Page, url: RegExp, values: Record<string, unknown>) {
  await page.route(url, async (route) => {
    const response = await route.fetch();
    const text = await response.text();
    const json = text && JSON.parse(text, (key, value) => (key in values ? values[key] : value));
    await route.fulfill({ response, body: json && JSON.stringify(json) });
  });
}

async function captureAndGoBack(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, name);
  await pressButton(page, 'Back');
}

test('a new account', async ({ page }) => {
  await signUp(page);
  await openTab(page, 'Feed');
  await expect(getVisibleText(page, 'Better with company')).toBeVisible();
  await captureScreen(page, 'feed-empty', { isMain: true });
  await pressButton(page, 'Leaderboard');
  await captureAndGoBack(page, 'It takes two', 'leaderboard-empty');
  await pressButton(page, 'Activity');
  await captureAndGoBack(page, 'Nothing yet', 'activity-empty');

  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-empty');
  await pressButton(page, /^Followers/);
  await captureAndGoBack(page, 'No followers yet', 'followers-empty');
  await openSettings(page);
  await pressButton(page, /Blocked users/);
  await captureAndGoBack(page, 'No one is blocked', 'blocked-users-empty');
  await pressButton(page, 'Back');

  await setOnline(page, false);
  await captureScreen(page, 'profile-offline');
  await openTab(page, 'Feed');
  await captureScreen(page, 'feed-empty-offline');
  await pressButton(page, 'Search');
  await page.getByLabel('Search by nickname').fill('ma');
  await captureAndGoBack(page, 'Couldn’t search', 'search-offline');
});

test('slow and failing requests', async ({ page }) => {
  await signUp(page);
  const releaseRequests = await holdRequests(page, /\/v1\/(feed|leaderboards)/);
  await openTab(page, 'Feed');
  await expect(getVisibleText(page, 'This is taking a while.')).toBeVisible();
  await captureScreen(page, 'feed-loading');
  await pressButton(page, 'Leaderboard');
  await captureScreen(page, 'leaderboard-loading');
  await pressButton(page, 'Back');
  await releaseRequests();

  await page.route(/\/v1\/me\/activity$/, (route) => route.abort());
  await pressButton(page, 'Activity');
  await captureAndGoBack(page, 'Couldn’t load your activity', 'activity-error');
});

test('a deleted drive and a block', async ({ page, openSecondPhone }) => {
  const driverPage = await openSecondPhone();
  const driver = await signUpDriver(driverPage);
  await openFeedAsFollower(page, driver);
  await pressButton(page, '0 comments');
  await expect(getVisibleText(page, 'No comments yet')).toBeVisible();
  await captureScreen(page, 'comments-empty');
  await setOnline(page, false);
  await sendComment(page, 'Saving this one for next Sunday.');
  await captureAndGoBack(page, 'Sends when you’re back online', 'comments-offline');
  await getDriveCard(page, driver).click();
  await captureScreen(page, 'post-offline');

  await driverPage.evaluate(async (driveId) => {
    const { drives, sync } = await window.legato.getAccount();
    await drives.deleteDrive(driveId);
    await sync.synchronize();
  }, driver.driveId);
  await setOnline(page, true);
  await captureAndGoBack(page, 'This drive isn’t available', 'post-unavailable');
  await pressButton(page, /^Activity/);
  await captureAndGoBack(page, 'Comments not sent', 'activity-unsent');

  await pressButton(page, 'Search');
  await page.getByLabel('Search by nickname').fill(driver.nickname);
  await pressButton(page, `Options for ${driver.nickname}`);
  await pressButton(page, `Block ${driver.nickname}`);
  await pressButton(page, 'Block');
  await openSettings(page);
  await pressButton(page, /Blocked users/);
  await expect(getButton(page, `Unblock ${driver.nickname}`)).toBeVisible();
  await captureScreen(page, 'blocked-users');
  await pressButton(page, `Unblock ${driver.nickname}`);
  await captureScreen(page, 'unblock-confirmation');
});

test('the longest names and largest numbers', async ({ page }) => {
  await signIn(page, DEMO_ACCOUNTS.pro.email);
  await replaceResponseFields(
    page,
    /\/v1\/(feed|posts|users|leaderboards|me\/(activity$|follow))/,
    LARGEST_VALUES,
  );
  const capture = (name: string) => captureScreen(page, `${name}-long`, { isMain: true });
  const card = getDriveCard(page, { nickname: LONGEST_NICKNAME }).first();

  await openTab(page, 'Feed');
  await expect(card).toBeVisible();
  await capture('feed');
  await card.click();
  await capture('post');
  await getButton(page, new RegExp(`^${LONGEST_NICKNAME}, `)).click();
  await expect(getButton(page, /^Followers, /)).toBeVisible();
  await capture('user-profile');
  await pressButton(page, /^Followers, /);
  await capture('followers');
  for (let count = 0; count < 3; count += 1) await pressButton(page, 'Back');
  await pressButton(page, 'Leaderboard');
  await capture('leaderboard');
  await pressButton(page, 'Back');
  await pressButton(page, /^Activity/);
  await capture('activity');
});

test('cards without a full score or a route', async ({ page }) => {
  await signIn(page, DEMO_ACCOUNTS.pro.email);
  await page.route(/\/v1\/feed/, async (route) => {
    const response = await route.fetch();
    const [first, second] = (await response.json()).items;
    const unscored = { flowScore: null, unscoredReason: 'tooShort', distanceKm: 0, cornerCount: 0 };
    const items = [
      { ...first, ...unscored, thumbnailPolyline: [], car: null, isHiddenByModerator: true },
      { ...second, isBrakingOnly: true, source: 'imported' },
    ];
    await route.fulfill({ response, json: { items, nextCursor: null } });
  });
  await page.setViewportSize({ width: 390, height: 1120 });
  await openTab(page, 'Feed');
  await expect(getVisibleText(page, 'Braking only')).toBeVisible();
  await captureScreen(page, 'feed-unscored');
});
