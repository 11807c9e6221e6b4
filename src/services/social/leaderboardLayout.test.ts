import type { LeaderboardEntry } from '../../api/socialTypes';
import { layOutLeaderboard } from './leaderboardLayout';
import { createUser } from '../../../dev/testing/socialFactories';

function createEntry(rank: number, driveCount = 1): LeaderboardEntry {
  const totals = { driveCount, distanceKm: driveCount * 10, avgScore: driveCount > 0 ? 90 : null };
  return { rank, user: createUser(`driver_${rank}`), totals };
}

const listRanks = (entries: LeaderboardEntry[]) => entries.map(({ rank }) => rank);

test('puts the first three on the podium and lists the rest', () => {
  const entries = [1, 2, 3, 4].map((rank) => createEntry(rank));

  const { topEntries, otherEntries } = layOutLeaderboard({ entries, viewerEntry: entries[0] });

  expect([listRanks(topEntries), listRanks(otherEntries)]).toEqual([[1, 2, 3], [4]]);
});

test('keeps a member with no drive off the podium', () => {
  const entries = [createEntry(1), createEntry(2, 0)];

  const { topEntries } = layOutLeaderboard({ entries, viewerEntry: entries[0] });

  expect(listRanks(topEntries)).toEqual([1]);
});

test('appends the viewer when their rank is past the listed entries', () => {
  const entries = [1, 2, 3, 4].map((rank) => createEntry(rank));

  const { otherEntries } = layOutLeaderboard({ entries, viewerEntry: createEntry(140) });

  expect(listRanks(otherEntries)).toEqual([4, 140]);
});
