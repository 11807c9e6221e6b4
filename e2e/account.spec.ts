import { createNickname, signUp, synchronize } from './support/accounts';
import { getVisibleText, openSettings, pressButton } from './support/controls';
import { expect, relaunchApp, test } from './support/fixtures';
import { continueToStep, fillCarForm, signInThroughScreens } from './support/onboarding';
import { queryDatabase } from './support/stack';

test('a new user goes from a mailed code through onboarding to Record', async ({ page }) => {
  const nickname = createNickname();

  await signInThroughScreens(page, `${nickname}@example.com`);
  await page.getByLabel('Nickname').fill(nickname);
  await continueToStep(page, 'Who sees your drives?');
  await continueToStep(page, 'Allow location');
  await continueToStep(page, 'Add your car');
  await fillCarForm(page);
  await pressButton(page, 'Save car');

  await expect(getVisibleText(page, 'Lexus RC 300')).toBeVisible();
  await synchronize(page);
  const query = 'SELECT make FROM cars JOIN users ON users.id = owner_id WHERE nickname = %s';
  expect(queryDatabase(query, nickname)).toEqual([{ make: 'Lexus' }]);
});

test('a signed-in user reaches Record with the server unreachable', async ({ page }) => {
  await signUp(page);
  await page.route('**/v1/**', (route) => route.abort());

  await relaunchApp(page);

  await expect(getVisibleText(page, /Start while parked/)).toBeVisible();
});

test('a purchase that the server verifies switches Pro on', async ({ page }) => {
  await signUp(page);
  await openSettings(page);

  await pressButton(page, /Subscription/);
  await pressButton(page, 'See Legato Pro');
  await pressButton(page, 'Start 7-day free trial');

  await expect(getVisibleText(page, 'Pro is on')).toBeVisible();
});

test('acceptance check 12: after deletion, signing in starts onboarding with no data', async ({
  page,
}) => {
  const { id, email } = await signUp(page);
  await page.evaluate(() => window.legato.saveDrive(window.legato.simulator.simulateHardStop()));
  await synchronize(page);
  await openSettings(page);

  await pressButton(page, /Delete account/);
  await pressButton(page, 'Confirm');
  await expect(getVisibleText(page, 'Your account is deleted')).toBeVisible();
  await signInThroughScreens(page, email);

  await expect(page.getByLabel('Nickname')).toHaveValue('');
  expect(queryDatabase('SELECT id FROM drives WHERE owner_id = %s', id)).toEqual([]);
  const localDrives = await page.evaluate(() =>
    window.legato.device.sql.selectRows('SELECT id FROM drives'),
  );
  expect(localDrives).toEqual([]);
});
