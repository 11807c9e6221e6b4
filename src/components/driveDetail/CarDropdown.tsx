import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCar, useSelectableCars } from '../../hooks/useCars';
import { useDriveEditor } from '../../hooks/useDriveEditor';
import type { Drive } from '../../models/drive';
import { spacing } from '../../theme/tokens';
import { formatCarName } from '../../utils/formatCarName';

import { OptionRow } from '../common/OptionRow';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { CarOptionRow } from '../garage/CarOptionRow';
import { DropdownButton } from './DropdownButton';

export function CarDropdown({ drive }: { drive: Drive }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentCar = useCar(drive.carId);
  const { cars, selectableCarIds } = useSelectableCars();
  const saveChanges = useDriveEditor(drive.id);
  const [isOpen, setIsOpen] = useState(false);
  const label = currentCar ? formatCarName(currentCar) : t('drives.car.none');
  const options = currentCar?.archivedAt ? [currentCar, ...cars] : cars;

  function selectCar(carId: string | null) {
    setIsOpen(false);
    if (carId !== drive.carId) saveChanges({ carId });
  }

  function openScreen(name: 'CarForm' | 'Paywall') {
    setIsOpen(false);
    navigation.navigate(name);
  }

  return (
    <>
      <DropdownButton
        icon="car-sport-outline"
        label={label}
        accessibilityLabel={t('drives.car.button', { name: label })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('garage.choice.title')}>
        <View role="radiogroup" style={styles.options}>
          {options.map((car) => {
            const isSelected = car.id === drive.carId;
            const needsPro = !isSelected && !selectableCarIds.includes(car.id);
            return (
              <CarOptionRow
                key={car.id}
                car={car}
                needsPro={needsPro}
                isSelected={isSelected}
                onPress={() => (needsPro ? openScreen('Paywall') : selectCar(car.id))}
              />
            );
          })}
          <OptionRow
            title={t('drives.car.none')}
            isSelected={drive.carId === null}
            onPress={() => selectCar(null)}
          />
          {cars.length === 0 && (
            <PillButton
              label={t('drives.car.add')}
              icon="add"
              variant="secondary"
              onPress={() => openScreen('CarForm')}
            />
          )}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
