import type { Page } from '@playwright/test';

import { DEMO_ACCOUNTS } from '../../dev/seed/demoAccounts';
import { signIn, signUp, synchronize } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { getVisibleText, pressButton } from '../support/controls';
import { expect, relaunchApp, test } from '../support/fixtures';
import {
  changeLocationSettings,
  replaySimulatedDrive,
  startRecording,
  stopRecording,
} from '../support/recording';

async function captureState(page: Page, name: string, text: string, isMain = false) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name, { isMain });
}

function setDiskFull(page: Page, isFull: boolean) {
  return page.evaluate((value) => void (window.legato.device.disk.isFull = value), isFull);
}

// The drive is never saved, because other screenshots share the demo account.
test('recording a drive', async ({ page }) => {
  await changeLocationSettings(page, { permission: 'precise' });
  await signIn(page, DEMO_ACCOUNTS.pro.email);
  await synchronize(page);
  await captureState(page, 'record', 'GPS ready', true);
  await pressButton(page, /Change car/);
  await captureState(page, 'record-car-picker', 'Which car?');
  await pressButton(page, 'Close');

  await startRecording(page);
  await replaySimulatedDrive(page, { durationS: 700 });
  await captureState(page, 'recording', 'Stop');
  await page.evaluate(() => window.legato.device.clock.advanceTimeMs(3600_000));
  await captureState(page, 'recording-gps-lost', 'GPS signal lost', true);

  await stopRecording(page);
  await captureScreen(page, 'recording-save', { isMain: true });
  await pressButton(page, 'Discard');
  await captureState(page, 'recording-discard', 'Discard this drive?');
  await pressButton(page, 'Keep it');

  await page.evaluate(async () => {
    const { drives } = await window.legato.getAccount();
    drives.saveDrive = () => new Promise(() => {});
  });
  await pressButton(page, 'Save drive');
  await captureState(page, 'recording-processing', 'Scoring your drive', true);

  await relaunchApp(page);
  await captureState(page, 'recording-recovered', 'We kept your drive', true);
  await pressButton(page, 'Close');
  await captureState(page, 'record-unsaved-drive', 'You have an unsaved drive');
});

test('a new account without location access', async ({ page }) => {
  await signUp(page);
  await captureState(page, 'record-empty', 'Record your first drive', true);
  await pressButton(page, 'Allow location');
  await captureState(page, 'location-undetermined', 'Continue');

  await changeLocationSettings(page, { permission: 'denied' });
  await captureState(page, 'location-denied', 'Location is turned off', true);
  await changeLocationSettings(page, { permission: 'approximate' });
  await captureState(page, 'location-approximate', 'Turn on precise location');
  await changeLocationSettings(page, { areServicesEnabled: false });
  await captureState(page, 'location-services-off', 'Location Services are off');
});

test('a full disk', async ({ page }) => {
  await signUp(page);
  await synchronize(page);
  await setDiskFull(page, true);
  await pressButton(page, 'Start recording');
  await captureState(page, 'record-storage-full', 'Your phone is out of space');

  await setDiskFull(page, false);
  await startRecording(page);
  await replaySimulatedDrive(page, { durationS: 20 });
  await setDiskFull(page, true);
  await replaySimulatedDrive(page, { durationS: 10 });
  await captureState(page, 'recording-storage-full', 'Your phone is out of space');
  await stopRecording(page);
  await captureState(page, 'recording-save-too-short', 'Too short to score');
  await pressButton(page, 'Save drive');
  await captureState(page, 'recording-save-failed', 'Try again');
});
