import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { simulateDrive } from '../dev/simulator/simulateDrive';
import { getMotionSample } from '../src/analysis/samples';
import { signUp, synchronize } from './support/accounts';
import { getButton, getVisibleText, pressButton } from './support/controls';
import { expect, openApp, relaunchApp, test } from './support/fixtures';
import {
  changeLocationSettings,
  replaySimulatedDrive,
  saveRecording,
  startRecording,
  stopRecording,
} from './support/recording';
import { queryDatabase } from './support/stack';

async function recordShortDrive(page: Page) {
  await startRecording(page);
  await replaySimulatedDrive(page, { durationS: 90 });
  await stopRecording(page);
}

function writeSimulatedRecording(directory: string): string {
  const { fixes, motion } = simulateDrive({ style: 'rough', durationS: 300 });
  const locationRows = fixes.map((fix) =>
    [fix.t, fix.lat, fix.lon, fix.altM, fix.speedMs, fix.headingDeg, fix.accuracyM].join(),
  );
  const motionRows = Array.from(motion.t, (_, index) =>
    Object.values(getMotionSample(motion, index)).join(),
  );
  const locationHeader =
    'timestamp_ms,latitude,longitude,altitude_m,speed_ms,heading_deg,accuracy_m';
  const motionHeader = 'timestamp_ms,accel_x,accel_y,accel_z,gyro_x,gyro_y,gyro_z';
  mkdirSync(directory, { recursive: true });
  writeFileSync(
    path.join(directory, 'locations.csv'),
    [locationHeader, ...locationRows].join('\n'),
  );
  writeFileSync(path.join(directory, 'motion.csv'), [motionHeader, ...motionRows].join('\n'));
  return directory;
}

async function replayThroughPanel(page: Page, directory: string) {
  await pressButton(page, 'Dev panel');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /Replay locations.csv/);
  await (
    await fileChooser
  ).setFiles(readdirSync(directory).map((name) => path.join(directory, name)));
  await expect(page.getByText('Replay finished')).toBeVisible({ timeout: 120_000 });
  await pressButton(page, 'Dev panel');
}

test('Start with location denied explains why and creates no drive', async ({ page }) => {
  await changeLocationSettings(page, { permission: 'denied' });
  await signUp(page);

  await pressButton(page, 'Start recording');
  await pressButton(page, 'Open Settings');

  await expect(getVisibleText(page, 'Location is turned off')).toBeVisible();
  expect(await page.evaluate(() => window.legato.device.links.openedSettings)).toEqual(['app']);
  await relaunchApp(page);
  await expect(getVisibleText(page, 'Record your first drive')).toBeVisible();
});

test('a second drive takes the default audience, not the last one', async ({ page }) => {
  const me = await signUp(page, { defaultAudience: 'followers' });
  await recordShortDrive(page);
  await page.getByRole('radio', { name: /Everyone/ }).click();
  await saveRecording(page);
  await pressButton(page, 'Back');

  await recordShortDrive(page);
  await saveRecording(page);

  await synchronize(page);
  expect(
    queryDatabase('SELECT audience FROM drives WHERE owner_id = %s ORDER BY started_at', me.id),
  ).toEqual([{ audience: 'everyone' }, { audience: 'followers' }]);
});

test('a 0.5 g stop costs points', async ({ page }) => {
  await signUp(page);
  await startRecording(page);
  await page.evaluate(() =>
    window.legato.replay(window.legato.simulator.simulateHardStop({ decelerationG: 0.5 })),
  );
  await stopRecording(page);

  await saveRecording(page);

  await expect(getVisibleText(page, 'Cost points')).toBeVisible();
  await expect(getButton(page, /Hard braking/)).toContainText(/−3/);
});

test('a drive survives a kill and can be resumed and saved', async ({ page }) => {
  await signUp(page);
  await startRecording(page);
  await replaySimulatedDrive(page, { durationS: 120 });

  await relaunchApp(page);
  await pressButton(page, 'Resume');
  await stopRecording(page);
  await saveRecording(page);

  await expect(page.getByLabel(/Smoothness \d+ out of 100/).last()).toBeVisible();
});

// Set RECORDING_DIRECTORY to run this on a real recording.
test('a replayed recording reaches the server with the numbers of the analyze command', async ({
  page,
}, testInfo) => {
  const directory =
    process.env.RECORDING_DIRECTORY ?? writeSimulatedRecording(testInfo.outputPath('recording'));
  const analyzeArguments = ['run', '--silent', 'analyze', '--', directory];
  const { startedAt, endedAt, moments, ...expectedSummary } = JSON.parse(
    execFileSync('npm', analyzeArguments, { encoding: 'utf8' }),
  );
  await openApp(page, '?panel');
  const me = await signUp(page);

  await startRecording(page);
  await replayThroughPanel(page, directory);
  await stopRecording(page);
  await saveRecording(page);
  await synchronize(page);

  const savedDrive = await page.evaluate(async () => {
    const { drives } = await window.legato.getAccount();
    const [{ id }] = await drives.listDrives({ limit: 1 });
    return { ...(await drives.getDrive(id)), momentCount: (await drives.listMoments(id)).length };
  });
  expect(savedDrive).toMatchObject({ ...expectedSummary, momentCount: moments.length });
  await expect(page.getByLabel(`Corners, ${expectedSummary.cornerCount}`)).toBeVisible();
  const storedDrives = queryDatabase(
    `SELECT distance_m, flow_score, media.kind FROM drives JOIN media ON media.id = track_id
     WHERE drives.owner_id = %s`,
    me.id,
  );
  expect(storedDrives).toEqual([
    { distance_m: expectedSummary.distanceM, flow_score: expectedSummary.flowScore, kind: 'track' },
  ]);
});
