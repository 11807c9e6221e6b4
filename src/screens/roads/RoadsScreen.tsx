import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyView } from '../../components/common/EmptyView';
import { ErrorView } from '../../components/common/ErrorView';
import { LoadingPlaceholder } from '../../components/common/LoadingPlaceholder';
import { PillButton } from '../../components/common/PillButton';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { ROAD_CARD_HEIGHT } from '../../components/roads/RoadCard';
import { RoadList } from '../../components/roads/RoadList';
import { RoadsUpsell } from '../../components/roads/RoadsUpsell';
import { RouteArtwork } from '../../components/route/RouteArtwork';
import { useRoads } from '../../hooks/roads/useRoads';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useSynchronize, useSyncStatus } from '../../hooks/useSync';
import type { ScreenProps } from '../../navigation/routes';
import { radii, spacing } from '../../theme/tokens';

export function RoadsScreen({ navigation }: ScreenProps<'Roads'>): ReactNode {
  const { t } = useTranslation();
  const { canUseRoads } = useEntitlements();
  const { data: roads, isError, refetch } = useRoads();
  const { isRestored, isSyncing } = useSyncStatus();
  const synchronize = useSynchronize();
  const hasRoads = roads !== undefined && roads.length > 0;
  const newRoadAction = {
    label: t('roads.newFromDrive'),
    icon: 'add',
    onPress: () => navigation.navigate('RoadDrivePicker'),
  } as const;

  function renderContent() {
    if (hasRoads) return <RoadList roads={roads} isLocked={!canUseRoads} />;
    if (isError) return <ErrorView onRetry={() => void refetch()} />;
    if (roads && !canUseRoads) return <RoadsUpsell />;
    if (!roads || (!isRestored && isSyncing)) {
      return (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.loading}>
          <LoadingPlaceholder height={ROAD_CARD_HEIGHT} radius={radii.card} />
          <LoadingPlaceholder height={ROAD_CARD_HEIGHT} radius={radii.card} />
        </View>
      );
    }
    if (!isRestored) {
      return (
        <ErrorView
          title={t('roads.restoreFailed.title')}
          message={t('roads.restoreFailed.message')}
          onRetry={() => void synchronize()}
        />
      );
    }
    return (
      <EmptyView
        artwork={<RouteArtwork variant="road" />}
        title={t('roads.empty.title')}
        message={t('roads.empty.message')}
        action={newRoadAction}
      />
    );
  }

  const header = (
    <TabHeader title={t('roads.title')} badge={canUseRoads ? undefined : t('common.pro')}>
      {canUseRoads && hasRoads && <PillButton {...newRoadAction} size="small" />}
    </TabHeader>
  );

  return (
    <Screen header={header} isScrollable={!hasRoads}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ loading: { gap: spacing.md } });
