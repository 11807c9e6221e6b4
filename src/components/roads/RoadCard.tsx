import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { RoadWithRuns } from '../../services/roads/roadQueries';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { InlineMessage } from '../common/InlineMessage';
import { ContourBackdrop } from '../route/ContourBackdrop';
import { RouteShape } from '../route/RouteShape';
import { RunScore } from './RunScore';

export const ROAD_CARD_HEIGHT = 204;
const SHAPE_HEIGHT = 134;

interface RoadCardProps {
  road: RoadWithRuns;
  onPress: () => void;
}

export function RoadCard({ road, onPress }: RoadCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const polyline = useMemo(() => [road.polyline], [road.polyline]);
  const bestRun = road.runs.at(0);
  const latestRun = road.runs.find(({ isLatest }) => isLatest);
  const runDetails = latestRun
    ? [
        t('roads.runCount', { count: road.runs.length }),
        format.day(latestRun.startedAt, latestRun.timeZone),
      ]
    : [t('roads.noRuns')];

  return (
    <Card isPadded={false} onPress={onPress}>
      <View>
        <ContourBackdrop hasLand />
        <RouteShape polyline={polyline} padding={spacing.lg} hasEnds style={styles.shape} />
      </View>
      <Divider />
      <View style={styles.footer}>
        <View style={styles.textGroup}>
          <AppText variant="subheading" numberOfLines={2}>
            {road.name}
          </AppText>
          <AppText variant="caption">
            {joinDetails([format.distance(road.lengthM).text, ...runDetails])}
          </AppText>
          {road.upload.status === 'refused' && (
            <InlineMessage tone="error" text={t('roads.upload.refused')} />
          )}
        </View>
        {bestRun && bestRun.flowScore !== null && (
          <>
            <AppText variant="label" maxFontSizeMultiplier={1.3}>
              {t('roads.best')}
            </AppText>
            <RunScore run={bestRun} />
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  shape: { height: SHAPE_HEIGHT, marginHorizontal: spacing.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 68,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: 14,
  },
  textGroup: { flex: 1, gap: 2 },
});
