import type { LocationFix, Recording } from '../samples';
import { forEachChunk } from '../scheduling';
import type { YieldControl } from '../types';
import { dropPositionJumps } from './dropPositionJumps';

const MAX_ACCURACY_M = 30;
/** The filters that follow count fixes, so faster receivers are thinned to about 1 Hz. */
const MIN_INTERVAL_MS = 700;

export function isAccurateFix({ accuracyM }: Pick<LocationFix, 'accuracyM'>): boolean {
  return accuracyM === null || accuracyM <= MAX_ACCURACY_M;
}

/** Latitude 0, longitude 0 is what receivers report when they have no position. */
function hasValidPosition({ lat, lon }: LocationFix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

function sortByTime(fixes: LocationFix[]): LocationFix[] {
  const isSorted = fixes.every((fix, index) => index === 0 || fixes[index - 1].t <= fix.t);
  return isSorted ? fixes : fixes.sort((first, second) => first.t - second.t);
}

function thinFixes(fixes: readonly LocationFix[]): LocationFix[] {
  const kept: LocationFix[] = [];
  let keptT = -Infinity;
  for (const fix of fixes) {
    if (fix.t - keptT < MIN_INTERVAL_MS) continue;
    kept.push(fix);
    keptT = fix.t;
  }
  // Ending on the final fix keeps the whole distance.
  const finalFix = fixes[fixes.length - 1];
  if (kept.length > 1 && finalFix.t > keptT) kept[kept.length - 1] = finalFix;
  return kept;
}

/** Returns the usable fixes of `recording`, in strictly increasing time. */
export async function dropBadFixes(
  { fixes, startedAt, endedAt }: Omit<Recording, 'motion'>,
  yieldControl: YieldControl,
): Promise<LocationFix[]> {
  const usable: LocationFix[] = [];
  await forEachChunk(fixes.length, yieldControl, ({ start, end }) => {
    for (const fix of fixes.slice(start, end)) {
      const isInRecording = fix.t >= startedAt && fix.t <= endedAt;
      if (isInRecording && isAccurateFix(fix) && hasValidPosition(fix)) usable.push(fix);
    }
  });
  return dropPositionJumps(thinFixes(sortByTime(usable)), yieldControl);
}
