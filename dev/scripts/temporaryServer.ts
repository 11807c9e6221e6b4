import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listenOnPort } from '../listen';
import { startInbox } from '../mail/inbox';
import { runServerTool, type ServerEnvironment, startFlaskServer } from './flaskServer';

// Every test signs in from the same client address.
const RAISED_RATE_LIMITS = ['CODE_PER_ADDRESS', 'CODE_PER_CLIENT', 'SIGN_IN', 'REFRESH', 'WRITE'];

export type Cleanup = () => unknown;

export interface TemporaryServer {
  apiUrl: string;
  inboxUrl: string;
  serverEnvironment: ServerEnvironment;
}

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

/**
 * Starts the real API and worker on a new database, with a mail inbox. The caller runs `cleanups`
 * in reverse order, also when this rejects.
 */
export async function startTemporaryServer(cleanups: Cleanup[]): Promise<TemporaryServer> {
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'legato-media-'));
  cleanups.push(() => rmSync(mediaDirectory, { recursive: true }));
  const inbox = await startInbox();
  cleanups.push(inbox.stop);

  const serverEnvironment = {
    DATABASE_URL: createTemporaryDatabaseUrl(),
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_PORT: String(inbox.smtpPort),
    ...Object.fromEntries(
      RAISED_RATE_LIMITS.map((name) => [`RATE_LIMIT_${name}`, '100000 per minute']),
    ),
  };
  cleanups.push(() => runServerTool(['python', '-m', 'dev.database', '--drop'], serverEnvironment));
  const address = { host: '127.0.0.1', port: await findFreePort() };
  const server = await startFlaskServer(address, serverEnvironment);
  cleanups.push(server.stop);

  return { apiUrl: server.url, inboxUrl: inbox.url, serverEnvironment };
}
