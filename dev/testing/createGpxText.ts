import { simulateDrive, type DriveOptions } from '../simulator/simulateDrive';
import { analyzeDrive } from '../../src/analysis/analyzeDrive';
import { writeGpx } from '../../src/analysis/gpx/writeGpx';

/** A GPX file with speeds, of a simulated drive that is long enough to score. */
export async function createGpxText(
  name = 'Larch Pass',
  options: DriveOptions = {},
): Promise<string> {
  const { track } = await analyzeDrive(
    simulateDrive({ durationS: 120, hasMotion: false, ...options }),
  );
  return writeGpx(track, { name, description: null });
}

export function createGpxFile(name: string, text: string) {
  return { name, bytes: new TextEncoder().encode(text) };
}
