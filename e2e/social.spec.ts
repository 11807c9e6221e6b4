import { signUp, synchronize } from './support/accounts';
import { getButton, getVisibleText, openTab, pressButton } from './support/controls';
import { saveDrives } from './support/drives';
import { expect, relaunchApp, test } from './support/fixtures';
import {
  getDriveCard,
  holdRequests,
  openFeedAsFollower,
  sendComment,
  setOnline,
  signUpDriver,
} from './support/social';

test('acceptance check 9: a like counts at once, before the server answers', async ({
  page,
  openSecondPhone,
}) => {
  await openFeedAsFollower(page, await signUpDriver(await openSecondPhone()));
  const releaseRequests = await holdRequests(page, /\/like$/);

  await pressButton(page, 'Like, 0 likes');

  await expect(getButton(page, 'Unlike, 1 like')).toBeVisible();
  await releaseRequests();
});

test('a like and a comment arrive live in another browser', async ({ page, openSecondPhone }) => {
  const driverPage = await openSecondPhone();
  const driver = await signUpDriver(driverPage);
  await openTab(driverPage, 'Feed');
  await expect(getDriveCard(driverPage, driver)).toBeVisible();
  await openFeedAsFollower(page, driver);
  // Without feed responses, only the socket can change the driver's card.
  await driverPage.route(/\/v1\/feed/, (route) => route.abort());

  await pressButton(page, 'Like, 0 likes');
  await expect(getButton(driverPage, 'Like, 1 like')).toBeVisible();

  await pressButton(driverPage, '0 comments');
  await expect(getVisibleText(driverPage, 'No comments yet')).toBeVisible();
  await pressButton(page, '0 comments');
  await sendComment(page, 'So tidy through the bends');
  await expect(getVisibleText(driverPage, 'So tidy through the bends')).toBeVisible();
  await expect(getVisibleText(page, /^1 comment$/)).toBeVisible();
});

test('the feed and a queued like survive an offline relaunch', async ({
  page,
  openSecondPhone,
}) => {
  const driverPage = await openSecondPhone();
  const driver = await signUpDriver(driverPage);
  await openTab(driverPage, 'Feed');
  await openFeedAsFollower(page, driver);
  await setOnline(page, false);
  await pressButton(page, 'Like, 0 likes');
  await expect(getButton(page, 'Unlike, 1 like')).toBeVisible();
  await page.route(/\/v1\//, (route) => route.abort());

  await relaunchApp(page);
  await setOnline(page, false);
  await openTab(page, 'Feed');

  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
  await expect(getDriveCard(page, driver)).toBeVisible();
  await expect(getButton(page, 'Unlike, 1 like')).toBeVisible();

  await page.unrouteAll();
  await setOnline(page, true);
  await expect(getButton(driverPage, 'Like, 1 like')).toBeVisible();
});

test('an accepted request opens a private profile and its drives', async ({
  page,
  openSecondPhone,
}) => {
  const driverPage = await openSecondPhone();
  const driver = await signUpDriver(driverPage, { isPublic: false });
  const follower = await signUp(page);
  await openTab(page, 'Feed');
  await pressButton(page, 'Find friends');
  await page.getByLabel('Search by nickname').fill(driver.nickname);
  const followResponse = page.waitForResponse(/\/follow$/);
  await pressButton(page, `Follow ${driver.nickname}`);
  await followResponse;

  await openTab(driverPage, 'Feed');
  await pressButton(driverPage, 'Activity, something new');
  await pressButton(driverPage, `Accept ${follower.nickname}`);
  await expect(getVisibleText(driverPage, 'Started following you')).toBeVisible();

  await pressButton(page, new RegExp(`^${driver.nickname}, `));
  await expect(getButton(page, `Unfollow ${driver.nickname}`)).toBeVisible();
  await expect(getButton(page, /drive.* km/)).toBeVisible();
});

test('a new drive appears in view at the top of the feed', async ({ page }) => {
  await signUp(page);
  await saveDrives(
    page,
    [1, 2, 3].map((daysAgo) => ({ daysAgo, durationS: 120 })),
  );
  await synchronize(page);
  await openTab(page, 'Feed');
  await expect(getButton(page, /^Like, /).first()).toBeVisible();

  await saveDrives(page, [{ durationS: 120, fields: { title: 'Just finished' } }]);

  await expect(getButton(page, /^Just finished by /)).toBeInViewport({ ratio: 1 });
});

test('a sent comment scrolls into view below a long thread', async ({ page }) => {
  await signUpDriver(page);
  await openTab(page, 'Feed');
  await pressButton(page, '0 comments');

  for (let number = 1; number <= 12; number += 1) await sendComment(page, `Comment ${number}`);

  await expect(getVisibleText(page, 'Comment 12')).toBeInViewport();
});
