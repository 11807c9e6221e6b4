import type { Page } from '@playwright/test';

import type { ReportSubmission } from '../../src/api/safety';
import { createNickname, signUp, synchronize } from '../support/accounts';
import { getReportCard, openWebPage, signInAsModerator } from '../support/adminPages';
import { captureScreen } from '../support/capture';
import { pressButton } from '../support/controls';
import { saveDrives } from '../support/drives';
import { test } from '../support/fixtures';

const DESKTOP = { width: 1200, height: 1100 };
const DRIVE_TITLE = 'Race you to the top';

async function createOffender(page: Page): Promise<ReportSubmission[]> {
  const user = await signUp(page, { isPublic: true, nickname: createNickname('turbo') });
  const [driveId] = await saveDrives(page, [
    { durationS: 300, fields: { title: DRIVE_TITLE, audience: 'everyone' } },
  ]);
  await synchronize(page);
  const commentId = await page.evaluate(async (id) => {
    const { api } = await window.legato.getAccount();
    const { comment } = await api.put('/v1/posts/{driveId}/comments/{commentId}', {
      path: { driveId: id, commentId: crypto.randomUUID() },
      body: {
        body: 'Anyone slower than me should hand in their licence. Sunday, 6 am, no limits.',
      },
    });
    return comment.id;
  }, driveId);
  return [
    { targetType: 'comment', targetId: commentId, reason: 'abuse', note: 'On every post I make.' },
    { targetType: 'drive', targetId: driveId, reason: 'unsafeDriving' },
    { targetType: 'user', targetId: user.id, reason: 'spam' },
  ];
}

async function openSection(page: Page, name: string): Promise<void> {
  await page.getByRole('link', { name, exact: true }).click();
}

test('public pages', async ({ page }) => {
  for (const name of ['terms', 'privacy', 'support']) {
    await openWebPage(page, `/${name}`);
    await captureScreen(page, `web-${name}`, { isMain: true });
  }
});

test('moderation pages', async ({ page, openSecondPhone }) => {
  test.slow();
  const reports = await createOffender(await openSecondPhone());
  await signUp(page);
  await page.evaluate(async (bodies) => {
    const { api } = await window.legato.getAccount();
    for (const body of bodies) await api.post('/v1/reports', { body });
  }, reports);

  await page.setViewportSize(DESKTOP);
  await openWebPage(page, '/admin/');
  await captureScreen(page, 'admin-sign-in');
  await signInAsModerator(page);
  await captureScreen(page, 'admin-queue', { isMain: true });
  await getReportCard(page, DRIVE_TITLE).getByRole('button', { name: 'Hide drive' }).click();
  await getReportCard(page, 'On every post').getByRole('link', { name: 'Suspend' }).click();
  await captureScreen(page, 'admin-account', { isMain: true });
  await page.getByLabel('Reason').fill('Organising street races.');
  await pressButton(page, 'Suspend account');
  await captureScreen(page, 'admin-account-suspended');
  await openSection(page, 'Accounts');
  await captureScreen(page, 'admin-accounts');
  await openSection(page, 'Blocked terms');
  await captureScreen(page, 'admin-terms-empty');
  await page.getByLabel('Terms, one per line').fill('street race\ntailgat*');
  await pressButton(page, 'Block terms');
  await captureScreen(page, 'admin-terms');
  await openSection(page, 'Log');
  await captureScreen(page, 'admin-log');
});
