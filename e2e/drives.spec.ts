import { signUp, synchronize } from './support/accounts';
import { getButton, getVisibleText, pressButton } from './support/controls';
import { saveDrives } from './support/drives';
import { expect, test } from './support/fixtures';

test('a 0.5 g stop appears in cost points and opens its moment', async ({ page }) => {
  await signUp(page);
  await page.evaluate(() => {
    const { saveDrive, simulator } = window.legato;
    return saveDrive(simulator.simulateHardStop({ decelerationG: 0.5 }), {
      title: 'One hard stop',
    });
  });

  await pressButton(page, /One hard stop/);
  await pressButton(page, /Hard braking.*−3/);

  await expect(page.getByRole('dialog')).toContainText('Hardest braking');
});

test('a free account with 16 drives has the oldest locked and can still record', async ({
  page,
}) => {
  await signUp(page);
  await saveDrives(
    page,
    Array.from({ length: 16 }, (_, index) => ({
      daysAgo: 16 - index,
      durationS: 90,
      fields: { title: `Drive ${index + 1}` },
    })),
  );
  await synchronize(page);

  await pressButton(page, 'All drives');
  await getButton(page, /^Drive 14/).hover();
  await page.mouse.wheel(0, 2000);
  await expect(getButton(page, /locked$/)).toHaveAccessibleName(/^Drive 1,/);

  await pressButton(page, 'Back');
  await page.evaluate(() => window.legato.device.location.updateState({ permission: 'precise' }));
  await pressButton(page, /^Start/);
  await expect(getButton(page, /^Stop/)).toBeVisible();
});

test('an edited title reaches a second phone', async ({ page, openSecondPhone }) => {
  const me = await signUp(page);
  await saveDrives(page, [{ durationS: 90, fields: { title: 'Untitled' } }]);
  await pressButton(page, /Untitled/);
  await pressButton(page, 'More options');
  await pressButton(page, 'Edit title');
  await page.getByRole('textbox', { name: 'Title' }).fill('Larch Pass');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await synchronize(page);

  const secondPhone = await openSecondPhone();
  await secondPhone.evaluate((email) => window.legato.signIn(email), me.email);

  await expect(getVisibleText(secondPhone, 'Larch Pass')).toBeVisible();
});

test('dragging along the charts moves a marker on the map', async ({ page }) => {
  await signUp(page, { isPro: true });
  await saveDrives(page, [{ durationS: 180, fields: { title: 'Larch Pass' } }]);
  await pressButton(page, /Larch Pass/);
  const scrubber = page.getByRole('slider', { name: 'Position along the drive' });

  await scrubber.hover({ position: { x: 40, y: 60 } });
  await page.mouse.down();
  await scrubber.hover({ position: { x: 100, y: 60 } });
  await scrubber.hover({ position: { x: 200, y: 60 } });
  await page.mouse.up();

  await expect(scrubber).toHaveAttribute('aria-valuetext', /km\/h/);
  await expect(page.getByLabel('Selected position')).toBeVisible();
});

test('a sheet closes on a press outside it and on a swipe down', async ({ page }) => {
  await signUp(page);
  await saveDrives(page, [{ durationS: 90, fields: { title: 'Larch Pass' } }]);
  await pressButton(page, /Larch Pass/);
  const sheet = page.getByRole('dialog');

  await pressButton(page, 'More options');
  await getButton(page, 'Edit title').hover();
  await page.mouse.click(195, 200);
  await expect(sheet).toHaveCount(0);

  await pressButton(page, /^Who can see it/);
  await sheet.getByRole('heading').hover();
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 10 });
  await page.mouse.up();
  await expect(sheet).toHaveCount(0);
});
