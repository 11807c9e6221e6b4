import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../components/common/EmptyView';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { CarComparison } from '../../components/garage/CarComparison';
import { GaragePlaceholder } from '../../components/garage/GaragePlaceholder';
import { RemoteFallback } from '../../components/social/RemoteFallback';
import { useComparedCars } from '../../hooks/social/useComparedCars';
import { useProfile } from '../../hooks/social/useUsers';
import type { ScreenProps } from '../../navigation/routes';

export function CompareUserCarsScreen({ route }: ScreenProps<'CompareUserCars'>): ReactNode {
  const { t } = useTranslation();
  const { data: profile, ...state } = useProfile(route.params.userId);
  const cars = useComparedCars(profile?.details?.cars ?? []);
  const title = t(cars.length === 1 ? 'profile.cars.singleTitle' : 'garage.comparison.title');
  const header = <NavigationBar title={title} subtitle={profile?.nickname} />;

  if (!profile) {
    return (
      <Screen isScrollable={false} header={header}>
        <RemoteFallback
          state={state}
          errorTitle={t('profile.error')}
          unavailable={t('profile.unavailable', { returnObjects: true })}
          placeholder={<GaragePlaceholder />}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {cars.length > 0 ? (
        <CarComparison cars={cars} />
      ) : (
        <EmptyView
          icon="car-sport-outline"
          title={t('profile.cars.empty.title')}
          message={t('profile.cars.empty.message', { nickname: profile.nickname })}
        />
      )}
    </Screen>
  );
}
