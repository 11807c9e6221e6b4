import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../components/common/EmptyView';
import { ErrorView } from '../../components/common/ErrorView';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { CarComparison } from '../../components/garage/CarComparison';
import { GaragePlaceholder } from '../../components/garage/GaragePlaceholder';
import { useGarage } from '../../hooks/garage/useGarage';

export function CompareCarsScreen(): ReactNode {
  const { t } = useTranslation();
  const { cars, archivedCars, canCompare, isLoading, isError, reload } = useGarage();

  function renderContent() {
    if (isLoading) return <GaragePlaceholder />;
    if (isError) return <ErrorView onRetry={reload} />;
    if (!canCompare) {
      return (
        <EmptyView
          icon="stats-chart"
          title={t('garage.comparison.emptyTitle')}
          message={t('garage.comparison.emptyMessage')}
        />
      );
    }
    const comparedCars = [...cars, ...archivedCars].map((car) => ({
      ...car,
      ...car.statistics,
      photoUri: car.thumbnailUri,
    }));
    return <CarComparison isOwn cars={comparedCars} />;
  }

  return (
    <Screen header={<NavigationBar title={t('garage.comparison.title')} />}>
      {renderContent()}
    </Screen>
  );
}
