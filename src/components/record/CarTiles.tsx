import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
// React Native's own ScrollView loses its gestures to the bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import type { CarChoice } from '../../hooks/record/useCarChoice';
import { useDevice } from '../../hooks/useDevice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { formatCarName } from '../../utils/formatCarName';
import { AppText } from '../common/AppText';
import { CarPhoto } from '../common/CarPhoto';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';

export function CarTiles({ choice }: { choice: CarChoice }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const styles = useStyles();
  const cars = choice.cars.filter(({ id }) => choice.selectableCarIds.includes(id));

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel={t('record.car.label')}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    >
      {cars.map((car) => {
        const isSelected = car.id === choice.carId;
        return (
          <PressableScale
            key={car.id}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={formatCarName(car)}
            onPress={() => {
              haptics.playFeedback('light');
              choice.selectCar(car.id);
            }}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <CarPhoto uri={car.thumbnailUri} style={styles.photo} />
            <View style={styles.caption}>
              <AppText variant="strongCaption" numberOfLines={1} style={styles.name}>
                {car.model}
              </AppText>
              {isSelected && <Icon name="checkmark-circle" size={20} color="accentText" />}
            </View>
          </PressableScale>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { marginHorizontal: -spacing.gutter },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  tile: {
    width: 111,
    overflow: 'hidden',
    borderRadius: radii.option,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.selectedSurface },
  photo: { height: 62 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 36,
    paddingLeft: 10,
    paddingRight: spacing.sm,
  },
  name: { flex: 1 },
}));
