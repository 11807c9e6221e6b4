import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CarPhoto } from '../../components/common/CarPhoto';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { EmptyView } from '../../components/common/EmptyView';
import { ErrorView } from '../../components/common/ErrorView';
import { IconButton } from '../../components/common/IconButton';
import { PillButton } from '../../components/common/PillButton';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { TabHeader } from '../../components/common/TabHeader';
import { UpgradePrompt } from '../../components/common/UpgradePrompt';
import { ArchivedCarRow } from '../../components/garage/ArchivedCarRow';
import { CarCard } from '../../components/garage/CarCard';
import { CarMenu } from '../../components/garage/CarMenu';
import { GaragePlaceholder } from '../../components/garage/GaragePlaceholder';
import { RemoveCarSheet } from '../../components/garage/RemoveCarSheet';
import { useCarActions } from '../../hooks/garage/useCarActions';
import { useGarage } from '../../hooks/garage/useGarage';
import type { Car } from '../../models/car';
import type { ScreenProps } from '../../navigation/routes';
import { radii, spacing } from '../../theme/tokens';

type OpenSheet = { kind: 'menu' | 'remove'; car: Car } | { kind: 'upsell' } | null;

export function GarageScreen({ navigation }: ScreenProps<'Garage'>): ReactNode {
  const { t } = useTranslation();
  const garage = useGarage();
  const { activateCar, restoreCar } = useCarActions();
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const hasCars = garage.cars.length > 0;

  const closeSheet = () => setSheet(null);
  const editCar = (car: Car) => navigation.navigate('CarForm', { carId: car.id });
  const addCar = () => runWithinCarLimit(() => navigation.navigate('CarForm'));

  function runWithinCarLimit(action: () => void) {
    if (garage.canAddCar) action();
    else setSheet({ kind: 'upsell' });
  }

  function openPaywall() {
    closeSheet();
    navigation.navigate('Paywall');
  }

  function renderCars() {
    if (garage.isLoading) return <GaragePlaceholder />;
    if (garage.isError) return <ErrorView onRetry={garage.reload} />;
    if (!hasCars) {
      return (
        <EmptyView
          artwork={<CarPhoto uri={null} style={styles.artwork} />}
          title={t('garage.empty.title')}
          message={t('garage.empty.message')}
          action={{ label: t('garage.addCar'), icon: 'add', onPress: addCar }}
        />
      );
    }
    return garage.cars.map((car) => (
      <CarCard
        key={car.id}
        car={car}
        onEdit={() => editCar(car)}
        onOpenMenu={() => setSheet({ kind: 'menu', car })}
      />
    ));
  }

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <TabHeader title={t('garage.title')}>
          {garage.canCompare && (
            <PillButton
              label={t('garage.compare')}
              icon="stats-chart"
              variant="secondary"
              size="small"
              onPress={() => navigation.navigate('CompareCars')}
            />
          )}
          {hasCars && (
            <IconButton
              icon="add"
              variant="accent"
              size={36}
              iconSize={24}
              accessibilityLabel={t('garage.addCar')}
              onPress={addCar}
            />
          )}
        </TabHeader>
      }
    >
      {garage.hasInactiveCars && (
        <UpgradePrompt
          title={t('garage.upsell.downgradeTitle')}
          message={t('garage.upsell.downgradeMessage')}
          onPress={openPaywall}
        />
      )}
      {renderCars()}
      {garage.archivedCars.length > 0 && (
        <View>
          <SectionHeader variant="label" title={t('garage.archived.title')} />
          <RowGroup>
            {garage.archivedCars.map((car) => (
              <ArchivedCarRow
                key={car.id}
                car={car}
                onOpenMenu={() => setSheet({ kind: 'menu', car })}
              />
            ))}
          </RowGroup>
        </View>
      )}

      {sheet?.kind === 'menu' && (
        <CarMenu
          car={sheet.car}
          isInactive={garage.cars.some(
            ({ id, status }) => id === sheet.car.id && status === 'inactive',
          )}
          onClose={closeSheet}
          onEdit={() => editCar(sheet.car)}
          onActivate={() => activateCar(sheet.car)}
          onRestore={() => runWithinCarLimit(() => restoreCar(sheet.car))}
          onRemove={() => setSheet({ kind: 'remove', car: sheet.car })}
        />
      )}
      {sheet?.kind === 'remove' && <RemoveCarSheet car={sheet.car} onClose={closeSheet} />}
      <ConfirmSheet
        isOpen={sheet?.kind === 'upsell'}
        isDestructive={false}
        icon="car-sport"
        title={t('garage.upsell.title')}
        message={t('garage.upsell.message')}
        confirmLabel={t('common.seePro')}
        cancelLabel={t('common.notNow')}
        onConfirm={openPaywall}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  artwork: { aspectRatio: 1.65, borderRadius: radii.card },
});
