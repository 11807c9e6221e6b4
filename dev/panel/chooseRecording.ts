import type { Recording } from '../../src/analysis/samples';
import { chooseFiles } from '../fakes/browser/fileDialogs';
import { parseRecordingCsv } from '../simulator/parseRecordingCsv';

/** Asks for the files of a recording directory. Resolves to null when the chooser is cancelled. */
export async function chooseRecording(): Promise<Recording | null> {
  const files = await chooseFiles({ accept: '.csv', multiple: true });
  if (files.length === 0) return null;

  const readFile = (fileName: string) => files.find(({ name }) => name === fileName)?.text();
  const locationsCsv = await readFile('locations.csv');
  if (locationsCsv === undefined) throw new Error('The chosen files must include locations.csv');
  return parseRecordingCsv(locationsCsv, await readFile('motion.csv'));
}
