import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Leaderboard } from '../../hooks/social/useLeaderboard';
import { useFormatters } from '../../hooks/useFormatters';
import { layOutLeaderboard } from '../../services/social/leaderboardLayout';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { EmptyView } from '../common/EmptyView';
import { RowGroup } from '../common/RowGroup';
import { LeaderboardTopThree } from './LeaderboardTopThree';
import { RankHeaderRow, RankRow } from './RankRow';
import { StaggeredEntrance } from './StaggeredEntrance';

export function LeaderboardStandings({ leaderboard }: { leaderboard: Leaderboard }): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const navigation = useNavigation();
  const { topEntries, otherEntries, hasOtherMembers } = layOutLeaderboard(leaderboard);
  // The bounds are calendar dates, which parse as midnight UTC.
  const weekText =
    'weekStart' in leaderboard &&
    format.dateRange(leaderboard.weekStart, leaderboard.weekEnd, 'UTC');

  return (
    <>
      <AppText variant="caption" align="center" style={styles.scope}>
        {[weekText, t('social.leaderboard.scope')].filter(Boolean).join(' · ')}
      </AppText>
      {topEntries.length > 0 && <LeaderboardTopThree entries={topEntries} />}
      {hasOtherMembers && otherEntries.length > 0 && (
        <RowGroup>
          <RankHeaderRow />
          {otherEntries.map((entry, index) => (
            <StaggeredEntrance key={entry.user.id} index={topEntries.length + index}>
              <RankRow entry={entry} />
            </StaggeredEntrance>
          ))}
        </RowGroup>
      )}
      {!hasOtherMembers && (
        <EmptyView
          icon={topEntries.length === 0 ? 'podium-outline' : undefined}
          title={t('social.leaderboard.alone.title')}
          message={t('social.leaderboard.alone.message')}
          action={{
            label: t('feed.findFriends'),
            icon: 'search',
            onPress: () => navigation.navigate('Search'),
          }}
        />
      )}
      <AppText variant="caption" align="center" style={styles.rules}>
        {t('social.leaderboard.rules')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  scope: { marginBottom: spacing.lg },
  rules: { marginTop: spacing.lg, paddingHorizontal: spacing.md },
});
