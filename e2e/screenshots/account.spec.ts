import { createNickname, signIn, signUp } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { getVisibleText, openSettings, pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { continueToStep, fillCarForm } from '../support/onboarding';
import { queryDatabase } from '../support/stack';

test('sign-in', async ({ page }) => {
  await page.getByLabel('Email').fill('alex@');
  await pressButton(page, 'Send code');
  await getVisibleText(page, /doesn’t look like/).waitFor();
  await captureScreen(page, 'sign-in-email-invalid');
  await page.getByLabel('Email').fill('robin@example.com');
  await captureScreen(page, 'sign-in-email', { isMain: true });
  await pressButton(page, 'Send code');
  await page.getByLabel(/6-digit code/).fill('4817');
  await captureScreen(page, 'sign-in-code', { isMain: true });
  await page.getByLabel(/6-digit code/).fill('481700');
  await getVisibleText(page, /not the code/).waitFor();
  await captureScreen(page, 'sign-in-code-incorrect');
});

test('onboarding', async ({ page, openSecondPhone }) => {
  await signUp(await openSecondPhone(), { nickname: 'robin' });
  await signIn(page, `${createNickname()}@example.com`);
  await page.getByLabel('Nickname').fill('robin');
  await getVisibleText(page, /taken/).waitFor();
  await captureScreen(page, 'onboarding-nickname', { isMain: true });
  await page.getByLabel('Nickname').fill('robin_t');
  await continueToStep(page, 'Who sees your drives?');
  await captureScreen(page, 'onboarding-audience');
  await continueToStep(page, 'Allow location');
  await captureScreen(page, 'onboarding-location', { isMain: true });
  await continueToStep(page, 'Add your car');
  await fillCarForm(page);
  await captureScreen(page, 'onboarding-car', { isMain: true });
});

test('settings', async ({ page }) => {
  const { id } = await signUp(page);
  await openSettings(page);
  await captureScreen(page, 'settings', { isMain: true });
  for (const [row, name, closeButton] of [
    [/Default audience/, 'audience', 'Close'],
    [/Theme/, 'theme', 'Close'],
    [/Sign out/, 'sign-out', 'Stay signed in'],
    [/Delete account/, 'delete-account', 'Keep my account'],
  ] as const) {
    await pressButton(page, row);
    await captureScreen(page, `settings-${name}`);
    await page.getByRole('button', { name: closeButton }).last().click();
  }

  const statement = 'UPDATE users SET suspended_at = now(), suspension_reason = %s WHERE id = %s';
  queryDatabase(statement, 'Comments that encourage racing on public roads.', id);
  await page.evaluate(async () => (await window.legato.getAccount()).profile.refresh());
  await captureScreen(page, 'suspended');
});

test('subscription', async ({ page }) => {
  await signUp(page);
  await openSettings(page);
  await pressButton(page, /Subscription/);
  await captureScreen(page, 'subscription-free');
  await pressButton(page, 'See Legato Pro');
  await captureScreen(page, 'paywall', { isMain: true });

  await page.evaluate(() => (window.legato.device.billing.nextOutcome = 'invalid'));
  await pressButton(page, 'Start 7-day free trial');
  await getVisibleText(page, /couldn’t verify/)
    .first()
    .waitFor();
  await captureScreen(page, 'paywall-refused');

  await page.evaluate(() => window.legato.device.network.setOnline(false));
  await pressButton(page, 'Start 7-day free trial');
  await captureScreen(page, 'paywall-checking');
  await page.evaluate(() => window.legato.device.network.setOnline(true));
  await getVisibleText(page, 'Pro is on').waitFor();
  await captureScreen(page, 'paywall-active');
  await pressButton(page, 'Done');
  await captureScreen(page, 'subscription-pro');
});

test('paywall without a store adapter', async ({ page }) => {
  await signUp(page);
  await page.evaluate(() => void Object.assign(window.legato.device, { billing: null }));
  await openSettings(page);
  await pressButton(page, /Export my data/);
  await captureScreen(page, 'paywall-unavailable');
});
