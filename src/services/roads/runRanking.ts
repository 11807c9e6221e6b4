import type { RoadRun } from '../../models/road';

export interface RankedRun extends RoadRun {
  /** From 1. */
  rank: number;
  isLatest: boolean;
}

export type RunComparison =
  | { kind: 'first' | 'unscored' | 'incomparable' }
  | { kind: 'better' | 'equal' | 'worse'; earlierBestScore: number; differencePoints: number };

/** Scores compare only within a group: a braking-only score lacks two kinds of penalty. */
function getGroupIndex({ flowScore, isBrakingOnly }: RoadRun): number {
  if (flowScore === null) return 2;
  return isBrakingOnly ? 1 : 0;
}

function compareNewestFirst(first: RoadRun, second: RoadRun): number {
  return Date.parse(second.startedAt) - Date.parse(first.startedAt);
}

/** Fully measured, braking-only, then unscored; by score within each; newest first on ties. */
export function rankRuns(runs: readonly RoadRun[]): RankedRun[] {
  const [latestRun] = [...runs].sort(compareNewestFirst);
  return [...runs]
    .sort(
      (first, second) =>
        getGroupIndex(first) - getGroupIndex(second) ||
        (second.flowScore ?? 0) - (first.flowScore ?? 0) ||
        compareNewestFirst(first, second),
    )
    .map((run, index) => ({ ...run, rank: index + 1, isLatest: run === latestRun }));
}

/** Compares `run` with the best run of an earlier drive that was measured in the same way. */
export function compareWithEarlierRuns(run: RoadRun, roadRuns: readonly RoadRun[]): RunComparison {
  const earlierRuns = roadRuns.filter(
    (other) => other.driveId !== run.driveId && compareNewestFirst(other, run) > 0,
  );
  if (earlierRuns.length === 0) return { kind: 'first' };
  if (run.flowScore === null) return { kind: 'unscored' };

  const comparableRuns = earlierRuns.filter((other) => getGroupIndex(other) === getGroupIndex(run));
  const earlierBestScore = rankRuns(comparableRuns).at(0)?.flowScore ?? null;
  if (earlierBestScore === null) return { kind: 'incomparable' };

  const scores = { earlierBestScore, differencePoints: Math.abs(run.flowScore - earlierBestScore) };
  if (run.flowScore === earlierBestScore) return { kind: 'equal', ...scores };
  return { kind: run.flowScore > earlierBestScore ? 'better' : 'worse', ...scores };
}
