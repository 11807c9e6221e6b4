import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEV_DIRECTORY, ROOT_DIRECTORY, spawnExpo, waitForExit } from './processes';

const DEV_MODULE = /^\/(dev|e2e|benchmarks)\/|^\/node_modules\/sql\.js\//;
// Hermes has no compiler for Linux on Arm.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

/** Exports a project for both phones and resolves to the modules of each bundle. */
async function exportBundles(projectDirectory: string): Promise<string[][]> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'legato-export-'));
  try {
    const parameters = ['export', '-p', 'ios', '-p', 'android', '--source-maps'];
    if (!CAN_COMPILE_BYTECODE) parameters.push('--no-bytecode');
    const expo = spawnExpo([...parameters, '--output-dir', outputDirectory], {
      cwd: projectDirectory,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, LEGATO_API_URL: 'https://api.legato.example' },
    });
    if ((await waitForExit(expo)) !== 0) throw new Error(`Exporting ${projectDirectory} failed`);
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith('.map'))
      .map((name) => JSON.parse(readFileSync(path.join(outputDirectory, name), 'utf8')).sources);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

async function checkBundles(): Promise<void> {
  const bundles = await exportBundles(ROOT_DIRECTORY);
  if (bundles.filter((modules) => modules.includes('/src/App.tsx')).length !== 2) {
    throw new Error('Expected /src/App.tsx in one iOS and one Android source map');
  }
  const devModules = bundles.flat().filter((name) => DEV_MODULE.test(name));
  if (devModules.length > 0) {
    throw new Error(`The production bundles contain dev modules: ${devModules.join(', ')}`);
  }
  console.log('The production bundles for iOS and Android contain no dev code.');

  await exportBundles(DEV_DIRECTORY);
  console.log('The development project bundles for iOS and Android.');
}

checkBundles().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
