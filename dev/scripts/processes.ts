import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

const STOP_TIMEOUT_MS = 5000;

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function waitForExit(child: ChildProcess): Promise<number | null> {
  if (!hasExited(child)) await once(child, 'exit');
  return child.exitCode;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  child.kill('SIGINT');
  const hasStopped = await Promise.race([
    waitForExit(child).then(() => true),
    sleep(STOP_TIMEOUT_MS, false, { ref: false }),
  ]);
  if (!hasStopped) child.kill('SIGKILL');
  await waitForExit(child);
}

/** Runs the Expo CLI on the development project. */
export function spawnExpo(parameters: string[], options: SpawnOptions = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...parameters], {
    cwd: DEV_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
    ...options,
  });
}
