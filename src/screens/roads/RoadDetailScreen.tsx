import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../components/common/EmptyView';
import { ErrorView } from '../../components/common/ErrorView';
import { LoadingRows } from '../../components/common/LoadingRows';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { RoadDetail } from '../../components/roads/RoadDetail';
import { RoadsGate } from '../../components/roads/RoadsGate';
import { useRoad } from '../../hooks/roads/useRoads';
import type { ScreenProps } from '../../navigation/routes';

export function RoadDetailScreen({ route, navigation }: ScreenProps<'RoadDetail'>): ReactNode {
  const { t } = useTranslation();
  const { data: road, isError, refetch } = useRoad(route.params.roadId);

  function renderStatus() {
    if (isError) return <ErrorView onRetry={() => void refetch()} />;
    if (road === undefined) return <LoadingRows />;
    return (
      <EmptyView
        icon="trash-outline"
        title={t('roads.detail.missing.title')}
        message={t('roads.detail.missing.message')}
        action={{ label: t('common.goBack'), onPress: navigation.goBack }}
      />
    );
  }

  return (
    <RoadsGate>
      {road ? (
        <RoadDetail road={road} />
      ) : (
        <Screen header={<NavigationBar />}>{renderStatus()}</Screen>
      )}
    </RoadsGate>
  );
}
