import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDriveRoads } from '../../hooks/roads/useRoads';
import { useEntitlements } from '../../hooks/useEntitlements';
import type { DriveRoad } from '../../services/roads/roadQueries';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { driveRowStyles } from '../drive/driveRowStyles';
import { RouteThumbnail } from '../route/RouteThumbnail';
import { RunScore } from './RunScore';

function DriveRoadRow({ road, run, lapCount, comparison }: DriveRoad): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const polyline = useMemo(() => [road.polyline], [road.polyline]);
  const comparisonText =
    'differencePoints' in comparison
      ? t(`roads.drive.comparison.${comparison.kind}`, {
          differencePoints: comparison.differencePoints,
          earlierBestScore: comparison.earlierBestScore,
        })
      : t(`roads.drive.comparison.${comparison.kind}`);

  return (
    <PressableScale
      onPress={() => navigation.navigate('RoadDetail', { roadId: road.id })}
      style={driveRowStyles.row}
    >
      <RouteThumbnail polyline={polyline} />
      <View style={driveRowStyles.textGroup}>
        <AppText variant="strong" numberOfLines={2}>
          {road.name}
        </AppText>
        <AppText variant="caption" color={comparison.kind === 'better' ? 'green' : 'mutedText'}>
          {comparisonText}
        </AppText>
        {lapCount > 1 && (
          <AppText variant="caption">{t('roads.drive.bestOfLaps', { count: lapCount })}</AppText>
        )}
      </View>
      <RunScore run={run} />
    </PressableScale>
  );
}

/** The section of Drive Detail that compares the drive's runs with earlier ones. */
export function DriveRoads({ driveId }: { driveId: string }): ReactNode {
  const { t } = useTranslation();
  const { canUseRoads } = useEntitlements();
  const driveRoads = useDriveRoads(driveId).data;
  if (!canUseRoads || !driveRoads?.length) return null;

  return (
    <View>
      <SectionHeader title={t('roads.drive.title')} />
      <RowGroup>
        {driveRoads.map((driveRoad) => (
          <DriveRoadRow key={driveRoad.road.id} {...driveRoad} />
        ))}
      </RowGroup>
    </View>
  );
}
