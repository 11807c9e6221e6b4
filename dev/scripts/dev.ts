import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { API_PORT } from '../ports';
import { SERVER_DIRECTORY, spawnServerTool, startFlaskServer } from './flaskServer';
import { runPreview } from './preview';

void runPreview(async ({ host, inbox }) => {
  const environment = { SMTP_PORT: String(inbox.smtpPort) };
  const { url, processes } = await startFlaskServer({ host, port: API_PORT }, environment);
  mkdirSync(path.join(SERVER_DIRECTORY, 'var'), { recursive: true });
  const scheduler = spawnServerTool(
    ['celery', '--quiet', '-A', 'dev.worker', 'beat', '--schedule', 'var/schedule'],
    environment,
  );
  return { url, processes: [...processes, scheduler] };
});
