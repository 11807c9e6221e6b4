import { createMotionCoverage } from '../motion/coverage';
import { decodePolyline } from '../polyline';
import { continueImmediately } from '../scheduling';
import { computeScore, isBrakingOnly, sumPointsLost } from '../score';
import { interpolateAt } from '../signal/interpolation';
import type { Moment, RoadMatch, Track, YieldControl } from '../types';
import { findTraversals, type Traversal } from './findTraversals';
import { buildSegmentIndex } from './segmentIndex';

export interface MatchableDrive {
  track: Track;
  moments: readonly Pick<Moment, 't' | 'category' | 'pointsLost'>[];
  flowScore: number | null;
}

function createRunScorer({ track, moments, flowScore }: MatchableDrive) {
  const getCoverage = createMotionCoverage(track);
  const driveCoverage = getCoverage(-Infinity, Infinity);
  return ({ startIndex, endIndex }: Traversal): Omit<RoadMatch, 'lapIndex'> => {
    const startT = interpolateAt(track.fixes.t, startIndex);
    const endT = interpolateAt(track.fixes.t, endIndex);
    // A braking-only drive has no other penalties, even where this stretch had motion samples.
    const motionCoverage = Math.min(driveCoverage, getCoverage(startT, endT));
    const isRunBrakingOnly = isBrakingOnly({ flowScore, motionCoverage });
    const penalties = moments.filter(
      ({ t, category }) => t >= startT && t < endT && (category === 'braking' || !isRunBrakingOnly),
    );
    return {
      startedAt: new Date(Math.round(startT)).toISOString(),
      durationS: Math.round((endT - startT) / 1000),
      flowScore: flowScore === null ? null : computeScore(sumPointsLost(penalties)),
      isBrakingOnly: isRunBrakingOnly,
    };
  };
}

/**
 * Returns a run for each time that the drive passes within 30 m of a road's start and then of its
 * end, with at least 90% of the road within 40 m of the drive in between.
 */
export async function matchRoads(
  roads: readonly { id: string; polyline: string }[],
  drive: MatchableDrive,
  yieldControl: YieldControl = continueImmediately,
): Promise<(RoadMatch & { roadId: string })[]> {
  const segments = await buildSegmentIndex(drive.track, yieldControl);
  const scoreRun = createRunScorer(drive);
  const matches: (RoadMatch & { roadId: string })[] = [];
  for (const road of roads) {
    await yieldControl();
    const line = decodePolyline(road.polyline);
    const traversals = await findTraversals(line, drive.track, segments, yieldControl);
    traversals.forEach((traversal, lapIndex) =>
      matches.push({ roadId: road.id, lapIndex, ...scoreRun(traversal) }),
    );
  }
  return matches;
}
