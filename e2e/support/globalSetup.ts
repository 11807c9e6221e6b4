import express from 'express';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listenOnPort } from '../../dev/listen';
import { startInbox } from '../../dev/mail/inbox';
import { runServerTool, startFlaskServer } from '../../dev/scripts/flaskServer';
import { spawnExpo, waitForExit } from '../../dev/scripts/processes';
import { publishStack } from './stack';

// Every test signs in from the same client address.
const RAISED_RATE_LIMITS = ['CODE_PER_ADDRESS', 'CODE_PER_CLIENT', 'SIGN_IN', 'REFRESH', 'WRITE'];

type Cleanup = () => unknown;

function createTemporaryDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///legato');
  url.pathname = `/legato_e2e_${randomBytes(4).toString('hex')}`;
  return url.href;
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnPort(server);
  await new Promise((resolve) => server.close(resolve));
  return port;
}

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

  const inbox = await startInbox();
  cleanups.push(inbox.stop);

  const serverEnvironment = {
    DATABASE_URL: createTemporaryDatabaseUrl(),
    MEDIA_DIRECTORY: path.join(directory, 'media'),
    SMTP_PORT: String(inbox.smtpPort),
    ...Object.fromEntries(
      RAISED_RATE_LIMITS.map((name) => [`RATE_LIMIT_${name}`, '100000 per minute']),
    ),
  };
  cleanups.push(() => runServerTool(['python', '-m', 'dev.database', '--drop'], serverEnvironment));
  const address = { host: '127.0.0.1', port: await findFreePort() };
  const server = await startFlaskServer(address, serverEnvironment);
  cleanups.push(server.stop);

  publishStack({ appUrl, apiUrl: server.url, inboxUrl: inbox.url, serverEnvironment });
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
