import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CarChoice } from '../../hooks/record/useCarChoice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { formatCarName } from '../../utils/formatCarName';
import { AppText } from '../common/AppText';
import { CarPhoto } from '../common/CarPhoto';
import { Icon } from '../common/Icon';

import { PillButton } from '../common/PillButton';
import { PressableScale } from '../common/PressableScale';
import { Sheet } from '../common/Sheet';
import { CarOptionRow } from '../garage/CarOptionRow';

const PILL_HEIGHT = 52;

interface CarPickerProps {
  choice: CarChoice;
  onAddCar: () => void;
  onUpgrade: () => void;
}

export function CarPicker({ choice, onAddCar, onUpgrade }: CarPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedCar = choice.cars.find(({ id }) => id === choice.carId);

  if (choice.isLoading) return <View style={styles.placeholder} />;
  if (!selectedCar) {
    return (
      <PillButton
        label={t('record.car.add')}
        icon="add"
        variant="secondary"
        size="medium"
        onPress={onAddCar}
      />
    );
  }

  return (
    <>
      <PressableScale
        accessibilityLabel={t('record.car.change', { name: formatCarName(selectedCar) })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.pill}
      >
        <CarPhoto uri={selectedCar.thumbnailUri} style={styles.pillPhoto} />
        <AppText variant="strong" numberOfLines={1} style={styles.name}>
          {formatCarName(selectedCar)}
        </AppText>
        <Icon name="chevron-down" size={16} color="mutedText" />
      </PressableScale>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('garage.choice.title')}
      >
        <View role="radiogroup" accessibilityLabel={t('record.car.label')} style={styles.options}>
          {choice.cars.map((car) => {
            const needsPro = !choice.selectableCarIds.includes(car.id);
            return (
              <CarOptionRow
                key={car.id}
                car={car}
                needsPro={needsPro}
                isSelected={car.id === choice.carId}
                onPress={() => {
                  setIsSheetOpen(false);
                  if (needsPro) onUpgrade();
                  else choice.selectCar(car.id);
                }}
              />
            );
          })}
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: { height: PILL_HEIGHT },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    minHeight: PILL_HEIGHT,
    paddingLeft: 5,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  pillPhoto: { width: 64, height: 40, borderRadius: radii.pill },
  name: { flexShrink: 1 },
  options: { gap: spacing.sm },
}));
