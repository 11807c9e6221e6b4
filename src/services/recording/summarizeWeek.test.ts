import { summarizeWeek } from './summarizeWeek';

function createDrive(startedAt: string, flowScore: number | null = 90) {
  return { startedAt, flowScore, distanceM: 10_000, movingTimeS: 600 };
}

test('adds each drive to its day and to the totals', () => {
  const drives = [createDrive('2025-08-25T08:00:00Z'), createDrive('2025-08-31T08:00:00Z')];

  const summary = summarizeWeek(drives, '2025-08-25', 'UTC');

  expect(summary).toMatchObject({ driveCount: 2, distanceM: 20_000, movingTimeS: 1200 });
  expect(summary.days.map(({ distanceM }) => distanceM)).toEqual([10_000, 0, 0, 0, 0, 0, 10_000]);
});

test.each([
  ['Australia/Brisbane', 1],
  ['UTC', 0],
])('counts a drive on Sunday at 20:00 UTC by its day in %s', (timeZone, expectedDriveCount) => {
  const summary = summarizeWeek([createDrive('2025-08-24T20:00:00Z')], '2025-08-25', timeZone);

  expect(summary.driveCount).toBe(expectedDriveCount);
});

test('leaves unscored drives out of the average', () => {
  const drives = [80, null, 91].map((score) => createDrive('2025-08-26T08:00:00Z', score));

  expect(summarizeWeek(drives, '2025-08-25', 'UTC').avgScore).toBe(86);
});

test('has no average without a scored drive', () => {
  expect(summarizeWeek([], '2025-08-25', 'UTC').avgScore).toBeNull();
});
