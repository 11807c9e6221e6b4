import { useTranslation } from 'react-i18next';

import type { LeaderboardEntry } from '../../api/socialTypes';
import { useFormatSharedDistance } from '../../hooks/social/useSharedDistance';

/** Returns a function that gives an entry's text equivalent for screen readers. */
export function useDescribeEntry(): (entry: LeaderboardEntry) => string {
  const { t } = useTranslation();
  const formatDistance = useFormatSharedDistance();
  return ({ rank, user: { nickname }, totals: { distanceKm, avgScore } }) => {
    if (avgScore === null) return t('social.leaderboard.entryWithoutDrives', { nickname });
    const distance = formatDistance(distanceKm).text;
    return t('social.leaderboard.entry', { rank, nickname, distance, score: avgScore });
  };
}
