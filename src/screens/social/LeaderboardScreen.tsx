import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { NavigationBar } from '../../components/common/NavigationBar';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { LeaderboardStandings } from '../../components/leaderboard/LeaderboardStandings';
import { RemoteFallback } from '../../components/social/RemoteFallback';
import { useRefreshControl } from '../../components/social/useRefreshControl';
import { type LeaderboardPeriod, useLeaderboard } from '../../hooks/social/useLeaderboard';
import { spacing } from '../../theme/tokens';

const PERIODS = ['weekly', 'allTime'] as const;

export function LeaderboardScreen(): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<LeaderboardPeriod>('weekly');
  const { data: leaderboard, ...state } = useLeaderboard(period);
  const refreshControl = useRefreshControl(state);

  return (
    <Screen isScrollable={false} header={<NavigationBar title={t('social.leaderboard.title')} />}>
      <SegmentedControl
        accessibilityLabel={t('social.leaderboard.period')}
        options={PERIODS.map((value) => ({ value, label: t(`social.leaderboard.${value}`) }))}
        value={period}
        onChange={setPeriod}
        style={styles.periods}
      />
      {leaderboard ? (
        <ScrollView
          key={period}
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        >
          <OfflineBanner style={styles.banner} />
          <LeaderboardStandings leaderboard={leaderboard} />
        </ScrollView>
      ) : (
        <RemoteFallback state={state} errorTitle={t('social.leaderboard.error')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, marginBottom: spacing.md },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  banner: { marginBottom: spacing.md },
});
