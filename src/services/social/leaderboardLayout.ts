import type { AllTimeLeaderboard, LeaderboardEntry } from '../../api/socialTypes';

const PODIUM_SIZE = 3;

export interface LeaderboardLayout {
  /** Up to three entries, best first. A member with no drive is never on the podium. */
  topEntries: LeaderboardEntry[];
  /** The rest, ending with the viewer when their rank is past the last listed entry. */
  otherEntries: LeaderboardEntry[];
  /** False when the viewer has no mutual followers. */
  hasOtherMembers: boolean;
}

export function layOutLeaderboard({ entries, viewerEntry }: AllTimeLeaderboard): LeaderboardLayout {
  const isViewerListed = entries.some(({ user }) => user.id === viewerEntry.user.id);
  const allEntries = isViewerListed ? entries : [...entries, viewerEntry];
  const topEntries = allEntries.slice(0, PODIUM_SIZE).filter(({ totals }) => totals.driveCount > 0);
  return {
    topEntries,
    otherEntries: allEntries.filter((entry) => !topEntries.includes(entry)),
    hasOtherMembers: allEntries.length > 1,
  };
}
