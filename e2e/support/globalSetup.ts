import express from 'express';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listenOnPort } from '../../dev/listen';
import { spawnExpo, waitForExit } from '../../dev/scripts/processes';
import { type Cleanup, startTemporaryServer } from '../../dev/scripts/temporaryServer';
import { publishStack } from './stack';

async function servePreviewBuild(outputDirectory: string, cleanups: Cleanup[]): Promise<string> {
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if ((await waitForExit(expo)) !== 0) throw new Error('Exporting the browser preview failed');
  const server = createServer(
    express().use(express.static(outputDirectory, { dotfiles: 'allow' })),
  );
  cleanups.push(() => server.close());
  return `http://127.0.0.1:${await listenOnPort(server)}`;
}

async function startStack(cleanups: Cleanup[]): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'legato-e2e-'));
  cleanups.push(() => rmSync(directory, { recursive: true }));
  const appUrl =
    process.env.E2E_APP_URL ?? (await servePreviewBuild(path.join(directory, 'app'), cleanups));

  publishStack({ appUrl, ...(await startTemporaryServer(cleanups)) });
}

export default async function setUpStack(): Promise<Cleanup> {
  const cleanups: Cleanup[] = [];
  async function stopStack() {
    for (const cleanup of cleanups.reverse()) await cleanup();
  }

  await startStack(cleanups).catch(async (error: unknown) => {
    await stopStack().catch(() => undefined);
    throw error;
  });
  return stopStack;
}
