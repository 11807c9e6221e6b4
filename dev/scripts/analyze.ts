// Prints one JSON line for each recording directory or GPX file: the drive's summary and moments,
// or {"error": message}. Exits with 1 if any path failed.
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { analyzeDrive } from '../../src/analysis/analyzeDrive';
import { assertGpxSize, readGpx } from '../../src/analysis/gpx/readGpx';
import type { Recording } from '../../src/analysis/samples';
import { parseRecordingCsv } from '../simulator/parseRecordingCsv';

async function loadRecording(inputPath: string): Promise<Recording> {
  const stats = statSync(inputPath);
  if (!stats.isDirectory()) {
    assertGpxSize(stats.size);
    return (await readGpx(readFileSync(inputPath))).recording;
  }
  const motionPath = path.join(inputPath, 'motion.csv');
  return parseRecordingCsv(
    readFileSync(path.join(inputPath, 'locations.csv'), 'utf8'),
    existsSync(motionPath) ? readFileSync(motionPath, 'utf8') : undefined,
  );
}

async function analyzePaths(inputPaths: string[]): Promise<void> {
  if (inputPaths.length === 0) {
    console.error('Usage: npm run --silent analyze -- PATH...');
    process.exitCode = 2;
  }
  // npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();
  for (const inputPath of inputPaths) {
    try {
      const recording = await loadRecording(path.resolve(baseDirectory, inputPath));
      const { summary, moments } = await analyzeDrive(recording);
      console.log(JSON.stringify({ ...summary, moments }));
    } catch (error) {
      console.log(
        JSON.stringify({ error: error instanceof Error ? error.message : String(error) }),
      );
      process.exitCode = 1;
    }
  }
}

void analyzePaths(process.argv.slice(2));
