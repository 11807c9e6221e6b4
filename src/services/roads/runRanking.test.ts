import type { RoadRun } from '../../models/road';
import { createRun } from '../../../dev/testing/factories';
import { compareWithEarlierRuns, rankRuns } from './runRanking';

function createRunOnDay(day: number, flowScore: number | null, fields?: Partial<RoadRun>): RoadRun {
  const startedAt = new Date(Date.UTC(2025, 5, day)).toISOString();
  return { ...createRun('road', `day ${day}`), startedAt, flowScore, ...fields };
}

const listRankedIds = (runs: RoadRun[]) => rankRuns(runs).map(({ driveId }) => driveId);

describe('rankRuns', () => {
  it('ranks a smoother run above a faster one', () => {
    const runs = [
      createRunOnDay(2, 80, { durationS: 50 }),
      createRunOnDay(1, 90, { durationS: 99 }),
    ];

    expect(listRankedIds(runs)).toEqual(['day 1', 'day 2']);
  });

  it.each([30, 90])('puts the newer run first on a tie, when it takes %i s', (durationS) => {
    const runs = [createRunOnDay(1, 90), createRunOnDay(2, 90, { durationS })];

    expect(listRankedIds(runs)).toEqual(['day 2', 'day 1']);
  });

  it('ranks fully measured runs, then braking-only runs, then unscored runs', () => {
    const runs = [
      createRunOnDay(3, null),
      createRunOnDay(2, 100, { isBrakingOnly: true }),
      createRunOnDay(1, 0),
    ];

    expect(listRankedIds(runs)).toEqual(['day 1', 'day 2', 'day 3']);
  });

  it('marks only the newest run as the latest', () => {
    const runs = rankRuns([createRunOnDay(1, 90), createRunOnDay(3, 80), createRunOnDay(2, 70)]);

    expect(runs.filter(({ isLatest }) => isLatest)).toMatchObject([{ rank: 2 }]);
  });
});

describe('compareWithEarlierRuns', () => {
  const earlierRuns = [createRunOnDay(1, 90), createRunOnDay(2, 70)];

  it.each([
    [93, 'better', 3],
    [90, 'equal', 0],
    [85, 'worse', 5],
  ])('finds %i %s against an earlier best of 90', (score, kind, differencePoints) => {
    const comparison = compareWithEarlierRuns(createRunOnDay(3, score), earlierRuns);

    expect(comparison).toEqual({ kind, differencePoints, earlierBestScore: 90 });
  });

  it('ignores later runs', () => {
    expect(compareWithEarlierRuns(earlierRuns[0], earlierRuns)).toEqual({ kind: 'first' });
  });

  it('does not compare a braking-only run with fully measured runs', () => {
    const run = createRunOnDay(3, 100, { isBrakingOnly: true });

    expect(compareWithEarlierRuns(run, earlierRuns)).toEqual({ kind: 'incomparable' });
  });

  it('does not compare an unscored run', () => {
    const run = createRunOnDay(3, null);

    expect(compareWithEarlierRuns(run, earlierRuns)).toEqual({ kind: 'unscored' });
  });
});
