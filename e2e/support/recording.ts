import { expect, type Page } from '@playwright/test';

import type { FakeLocationState } from '../../dev/fakes/FakeLocationService';
import type { DriveOptions } from '../../dev/simulator/simulateDrive';
import { getButton, getVisibleText, pressButton } from './controls';

/** Changes the phone's settings while the app is in the background. */
export async function changeLocationSettings(page: Page, changes: Partial<FakeLocationState>) {
  await page.evaluate((locationState) => {
    const { lifecycle, location } = window.legato.device;
    lifecycle.setForeground(false);
    location.updateState(locationState);
    lifecycle.setForeground(true);
  }, changes);
}

export async function startRecording(page: Page): Promise<void> {
  await pressButton(page, 'Start recording');
  await expect(getButton(page, 'Stop recording')).toBeVisible();
}

export async function replaySimulatedDrive(page: Page, options: DriveOptions): Promise<void> {
  await page.evaluate(
    (driveOptions) => window.legato.replay(window.legato.simulator.simulateDrive(driveOptions)),
    options,
  );
}

export async function stopRecording(page: Page): Promise<void> {
  await pressButton(page, 'Stop recording');
  await expect(getVisibleText(page, 'Save your drive')).toBeVisible();
}

export async function saveRecording(page: Page): Promise<void> {
  await pressButton(page, 'Save drive');
  await expect(getVisibleText(page, /^Moving time$/)).toBeVisible();
}
