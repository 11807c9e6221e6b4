import { createNickname, synchronize } from './support/accounts';
import { getReportCard, signInAsModerator } from './support/adminPages';
import { getVisibleText, openTab, pressButton } from './support/controls';
import { expect, relaunchApp, test } from './support/fixtures';
import { openFeedAsFollower, sendComment, signUpDriver } from './support/social';

test('a reported comment reaches the queue with its markup as text, and a moderator hides it', async ({
  page,
  openSecondPhone,
}) => {
  test.slow();
  const comment = `<img src=x onerror=alert(1)> <b>${createNickname()}</b>`;
  const note = '<script>alert(2)</script> &amp; {{ 6 * 7 }}';
  const driver = await signUpDriver(page);
  const commenterPhone = await openSecondPhone();
  const commenter = await openFeedAsFollower(commenterPhone, driver);
  await pressButton(commenterPhone, '0 comments');
  await sendComment(commenterPhone, comment);
  await synchronize(commenterPhone);

  await openTab(page, 'Feed');
  await pressButton(page, '1 comment');
  await expect(getVisibleText(page, comment)).toBeVisible();
  await pressButton(page, `Options for ${commenter.nickname}’s comment`);
  await pressButton(page, 'Report or block');
  await page.getByRole('radio', { name: 'Abuse' }).click();
  await page.getByRole('textbox', { name: 'Add a note (optional)' }).fill(note);
  await pressButton(page, 'Send report');
  await expect(getVisibleText(page, 'Thanks. You won’t see this comment again.')).toBeVisible();
  await expect(getVisibleText(page, comment)).toBeHidden();

  await signInAsModerator(page);
  const card = getReportCard(page, comment);
  await expect(card).toContainText(note);
  await expect(card.locator('img, b, script')).toHaveCount(0);
  await card.getByRole('button', { name: 'Hide comment' }).click();
  await expect(page.getByRole('status')).toHaveText('The comment is hidden.');
  await expect(card).toBeHidden();

  await relaunchApp(commenterPhone);
  await openTab(commenterPhone, 'Feed');
  await pressButton(commenterPhone, '0 comments');
  await expect(getVisibleText(commenterPhone, 'Hidden by a moderator')).toBeVisible();
});
