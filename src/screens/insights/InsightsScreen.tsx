import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyView } from '../../components/common/EmptyView';
import { ErrorView } from '../../components/common/ErrorView';
import { LoadingRows } from '../../components/common/LoadingRows';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { TakeawayCard } from '../../components/insights/TakeawayCard';
import { TrendCard } from '../../components/insights/TrendCard';
import { WeeklyDistanceCard } from '../../components/insights/WeeklyDistanceCard';
import { RouteArtwork } from '../../components/route/RouteArtwork';
import { useInsights } from '../../hooks/useInsights';
import { useOpenRecordScreen } from '../../hooks/useOpenRecordScreen';
import type { Insights } from '../../services/insights/insights';
import { WEEK_COUNT } from '../../services/insights/weeks';
import { spacing } from '../../theme/tokens';

function TooFewDrives({ insights }: { insights: Insights }) {
  const { t } = useTranslation();
  const openRecordScreen = useOpenRecordScreen();
  const hasDrives = insights.driveCount > 0;

  return (
    <>
      {hasDrives && <WeeklyDistanceCard insights={insights} />}
      <EmptyView
        artwork={hasDrives ? undefined : <RouteArtwork />}
        title={t('insights.tooFew.title')}
        message={t('insights.tooFew.message', { count: insights.missingDriveCount })}
        action={{
          label: t('drives.list.empty.action'),
          icon: 'radio-button-on',
          onPress: openRecordScreen,
        }}
      />
    </>
  );
}

function InsightSections({ insights }: { insights: Insights }) {
  const { t } = useTranslation();

  return (
    <>
      <TakeawayCard takeaway={insights.takeaway} />
      <SectionHeader title={t('insights.distance.title')} style={styles.sectionHeader} />
      <WeeklyDistanceCard insights={insights} />
      <SectionHeader
        title={t('insights.trends.title')}
        caption={t('insights.trends.caption')}
        style={styles.sectionHeader}
      />
      <View style={styles.trends}>
        {insights.trends.map((trend) => (
          <TrendCard key={trend.category} trend={trend} weeks={insights.weeks} />
        ))}
      </View>
    </>
  );
}

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: insights, isError, refetch } = useInsights();

  function renderContent() {
    if (!insights) return isError ? <ErrorView onRetry={() => void refetch()} /> : <LoadingRows />;
    return insights.missingDriveCount > 0 ? (
      <TooFewDrives insights={insights} />
    ) : (
      <InsightSections insights={insights} />
    );
  }

  return (
    <Screen
      header={
        <NavigationBar
          title={t('insights.title')}
          subtitle={t('insights.period', { count: WEEK_COUNT })}
          hasDivider
        />
      }
      contentStyle={styles.content}
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  sectionHeader: { marginTop: spacing.md },
  trends: { gap: spacing.md },
});
