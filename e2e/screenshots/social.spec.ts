import type { Page } from '@playwright/test';

import { DEMO_ACCOUNTS } from '../../dev/seed/demoAccounts';
import { signIn } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { getButton, getVisibleText, openTab, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getDriveCard, sendComment, setOnline } from '../support/social';

const { pro, friend } = DEMO_ACCOUNTS;

async function openFeed(page: Page): Promise<void> {
  await signIn(page, pro.email);
  await openTab(page, 'Feed');
  await expect(getDriveCard(page, friend).first()).toBeVisible();
}

test('feed, post and comments', async ({ page }) => {
  await openFeed(page);
  await captureScreen(page, 'feed', { isMain: true });

  await getButton(page, 'Options for mara_k’s drive').first().click();
  await page.getByRole('radio', { name: 'Unsafe driving' }).click();
  await captureScreen(page, 'report', { isMain: true });
  await pressButton(page, 'Block mara_k');
  await captureScreen(page, 'block-confirmation');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await getDriveCard(page, friend).first().click();
  await expect(getVisibleText(page, 'Twist index')).toBeVisible();
  await captureScreen(page, 'post', { isMain: true });
  await getVisibleText(page, 'Since Friday. Fresh tarmac too.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'post-scrolled');

  // The shared community must not change, so this user's writes never reach the server.
  await page.route(/\/comments\/|\/like$/, (route) => route.abort());
  await pressButton(page, 'See all');
  await sendComment(page, 'Saving this one for next Sunday.');
  await expect(getVisibleText(page, 'Not sent, tap to retry')).toBeVisible();
  await captureScreen(page, 'comments', { isMain: true });
  await pressButton(page, 'Options for alex_r’s comment');
  await captureScreen(page, 'comments-unsent-options');
  await pressButton(page, 'Discard');
  await page.getByRole('textbox', { name: 'Add a comment' }).fill('Lovely road. '.repeat(40));
  await captureScreen(page, 'comments-too-long');
  await page.getByRole('textbox', { name: 'Add a comment' }).clear();

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await getButton(page, /^(Like|Unlike), /)
    .first()
    .click();
  await expect(getVisibleText(page, 'Not sent, tap to retry')).toBeVisible();
  await captureScreen(page, 'feed-like-not-sent');
  await setOnline(page, false);
  await captureScreen(page, 'feed-offline');
});

test('leaderboards and activity', async ({ page }) => {
  await openFeed(page);
  await pressButton(page, 'Leaderboard');
  await expect(getButton(page, /^Rank 1, /)).toBeVisible();
  await captureScreen(page, 'leaderboard-weekly', { isMain: true });
  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(getButton(page, /^Rank 1, /)).toBeVisible();
  await captureScreen(page, 'leaderboard-all-time');
  await pressButton(page, 'Back');

  await pressButton(page, /^Activity/);
  await expect(getButton(page, 'Accept elena')).toBeVisible();
  await captureScreen(page, 'activity', { isMain: true });
  await pressButton(page, /So tidy through the bends/);
  await pressButton(page, 'Options for theo’s comment');
  await captureScreen(page, 'comments-owner-options');
  await pressButton(page, 'Delete comment');
  await captureScreen(page, 'comments-delete-confirmation');
  await pressButton(page, 'Cancel');
  await pressButton(page, /likes?/);
  await expect(getButton(page, /Open full drive/)).toBeVisible();
  await captureScreen(page, 'post-own');
});

test('search and other profiles', async ({ page }) => {
  await openFeed(page);
  await pressButton(page, 'Search');
  await captureScreen(page, 'search-prompt');
  await page.getByLabel('Search by nickname').fill('zz');
  await expect(getVisibleText(page, 'No one found')).toBeVisible();
  await captureScreen(page, 'search-empty');
  await page.getByLabel('Search by nickname').fill('ma');
  await expect(getButton(page, 'Follow marco_gt')).toBeVisible();
  await captureScreen(page, 'search', { isMain: true });

  await pressButton(page, /^maja, /);
  await expect(getVisibleText(page, 'This profile is private')).toBeVisible();
  await captureScreen(page, 'user-profile-private');
  await pressButton(page, 'Back');
  await pressButton(page, /^mara_k, /);
  await expect(getButton(page, /Over the ridge/)).toBeVisible();
  await captureScreen(page, 'user-profile', { isMain: true });
});

test('a friend’s cars', async ({ page }) => {
  await signIn(page, friend.email);
  await openTab(page, 'Profile');
  await pressButton(page, /^Following, /);
  await pressButton(page, 'Unfollow alex_r');
  await captureScreen(page, 'unfollow-confirmation');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^alex_r, /);
  await pressButton(page, 'Compare');
  await captureScreen(page, 'compare-user-cars');
});

test('own profile', async ({ page }) => {
  await signIn(page, pro.email);
  await openTab(page, 'Profile');
  await expect(getButton(page, 'Drives, 18')).toBeVisible();
  await captureScreen(page, 'profile', { isMain: true });

  await page.getByRole('switch', { name: 'Public profile' }).click();
  await expect(getButton(page, 'Make public')).toBeVisible();
  await captureScreen(page, 'profile-public-confirmation', { isMain: true });
  await pressButton(page, 'Stay private');

  await pressButton(page, /^Followers, /);
  await expect(getButton(page, 'Options for theo')).toBeVisible();
  await captureScreen(page, 'followers', { isMain: true });
  await pressButton(page, 'Options for theo');
  await captureScreen(page, 'followers-options');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'profile-edit');
  await pressButton(page, 'Change nickname');
  await page.getByRole('textbox').fill('mara_k');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'change-nickname');
});
