import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectableCars } from '../../hooks/useCars';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { CarTiles } from './CarTiles';

export function OwnCars(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cars, isLoading } = useSelectableCars();
  if (isLoading) return null;

  const comparison = {
    label: t('profile.cars.compare'),
    onPress: () => navigation.navigate('CompareCars'),
  };
  return (
    <>
      <SectionHeader
        title={t('profile.cars.title')}
        action={cars.length > 1 ? comparison : undefined}
      />
      {cars.length > 0 ? (
        <CarTiles
          cars={cars.map((car) => ({ ...car, ...car.statistics }))}
          onPress={(carId) => navigation.navigate('CarForm', { carId })}
        />
      ) : (
        <RowGroup>
          <MenuRow
            icon="car-sport-outline"
            label={t('profile.cars.add')}
            description={t('profile.cars.addDescription')}
            onPress={() => navigation.navigate('CarForm')}
          />
        </RowGroup>
      )}
    </>
  );
}
