import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { hasExited, ROOT_DIRECTORY, stopProcess } from './processes';

export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const READY_TIMEOUT_MS = 120_000;

export type ServerEnvironment = Record<string, string>;

export interface FlaskServer {
  url: string;
  processes: ChildProcess[];
  stop(): Promise<void>;
}

function getToolPath(name: string): string {
  const toolPath = path.join(SERVER_DIRECTORY, '.venv', 'bin', name);
  if (!existsSync(toolPath)) {
    throw new Error("The server's packages are missing. Run: poetry -C server install");
  }
  return toolPath;
}

function getSpawnOptions(environment: ServerEnvironment) {
  return { cwd: SERVER_DIRECTORY, env: { ...process.env, LOG_LEVEL: 'WARNING', ...environment } };
}

/** Runs a program of the server's virtual environment, and throws its output when it fails. */
export function runServerTool(
  [name, ...parameters]: string[],
  environment: ServerEnvironment,
): string {
  const { status, stdout, stderr } = spawnSync(getToolPath(name), parameters, {
    ...getSpawnOptions(environment),
    encoding: 'utf8',
  });
  if (status !== 0) throw new Error((stderr || stdout).trim());
  return stdout;
}

export function spawnServerTool(
  [name, ...parameters]: string[],
  environment: ServerEnvironment,
): ChildProcess {
  return spawn(getToolPath(name), parameters, {
    ...getSpawnOptions(environment),
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

async function waitUntilReady(url: string, api: ChildProcess): Promise<void> {
  const deadlineMs = Date.now() + READY_TIMEOUT_MS;
  while (Date.now() < deadlineMs && !hasExited(api)) {
    const response = await fetch(`${url}/health/ready`).catch(() => null);
    if (response?.ok) return;
    await sleep(200);
  }
  throw new Error(`The API at ${url} did not become ready`);
}

/** Creates and migrates the database, then starts the API and the worker. */
export async function startFlaskServer(
  { host, port }: { host: string; port: number },
  environment: ServerEnvironment,
): Promise<FlaskServer> {
  runServerTool(['python', '-m', 'dev.database'], environment);
  const api = spawnServerTool(
    [
      'gunicorn',
      '-c',
      'python:legato.gunicorn_config',
      '--log-level',
      'warning',
      '-b',
      `${host}:${port}`,
      'dev.wsgi:app',
    ],
    environment,
  );
  const worker = spawnServerTool(
    ['celery', '--quiet', '-A', 'dev.worker', 'worker', '--pool', 'solo'],
    environment,
  );
  const url = `http://127.0.0.1:${port}`;
  const processes = [api, worker];
  const stop = async () => void (await Promise.all(processes.map(stopProcess)));

  await waitUntilReady(url, api).catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return { url, processes, stop };
}
