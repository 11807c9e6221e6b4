import { getButton, getVisibleText, openTab, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getDriveCard, openFeedAsFollower, signUpDriver } from './support/social';

test('acceptance check 10: a block hides the drives from A, and A from B’s search', async ({
  page,
  openSecondPhone,
}) => {
  const blockedPage = await openSecondPhone();
  const blocked = await signUpDriver(blockedPage);
  const blocker = await openFeedAsFollower(page, blocked);
  await openTab(blockedPage, 'Feed');
  await pressButton(blockedPage, 'Search');
  const searchField = blockedPage.getByLabel('Search by nickname');
  await searchField.fill(blocker.nickname.slice(0, -1));
  await expect(getButton(blockedPage, `Follow ${blocker.nickname}`)).toBeVisible();

  await pressButton(page, `Options for ${blocked.nickname}’s drive`);
  await pressButton(page, `Block ${blocked.nickname}`);
  await pressButton(page, 'Block');

  await expect(getVisibleText(page, 'Better with company')).toBeVisible();
  await expect(getDriveCard(page, blocked)).toBeHidden();
  await searchField.fill(blocker.nickname);
  await expect(getVisibleText(blockedPage, 'No one found')).toBeVisible();
});
