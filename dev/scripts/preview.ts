import type { ChildProcess } from 'node:child_process';
import { createServer } from 'node:net';
import { parseArgs } from 'node:util';

import { listenOnPort } from '../listen';
import { type Inbox, startInbox } from '../mail/inbox';
import { API_PORT, INBOX_PORT, SMTP_PORT } from '../ports';
import { seedCommunity } from '../seed/seedCommunity';
import { spawnExpo, stopProcess, waitForExit } from './processes';

interface PreviewServer {
  url: string;
  processes: ChildProcess[];
}

type ServerStarter = (options: { host: string; inbox: Inbox }) => Promise<PreviewServer>;

async function requireFreePort(port: number): Promise<void> {
  const server = createServer();
  await listenOnPort(server, port).catch(() => {
    throw new Error(`Port ${port} is in use. Is Legato already running?`);
  });
  await new Promise((resolve) => server.close(resolve));
}

/** Starts the inbox, a server and Expo. When one of them exits, or on Ctrl-C, all of them stop. */
export async function runPreview(startServer: ServerStarter): Promise<void> {
  const children: ChildProcess[] = [];

  async function exit(exitCode: number): Promise<void> {
    await Promise.all(children.map(stopProcess));
    process.exit(exitCode);
  }

  function supervise(child: ChildProcess): void {
    children.push(child);
    void waitForExit(child).then((exitCode) => exit(exitCode ?? 0));
  }

  process.on('SIGINT', () => void exit(0)).on('SIGTERM', () => void exit(0));
  try {
    const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
    const host = isLan ? '0.0.0.0' : '127.0.0.1';
    for (const port of [API_PORT, INBOX_PORT, SMTP_PORT]) await requireFreePort(port);

    let isSeeded = false;
    const inbox = await startInbox({
      host,
      httpPort: INBOX_PORT,
      smtpPort: SMTP_PORT,
      onCode: ({ email, code }) => isSeeded && console.log(`Sign-in code for ${email}: ${code}`),
    });
    const server = await startServer({ host, inbox });
    server.processes.forEach(supervise);

    console.log(`The API is at ${server.url}. Preparing the demo community…`);
    await seedCommunity({ apiUrl: server.url, inboxUrl: inbox.url });
    isSeeded = true;
    supervise(spawnExpo(['start', isLan ? '--lan' : '--localhost']));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    await exit(1);
  }
}
