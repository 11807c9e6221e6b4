import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getScoreColor } from '../../theme/scoreBands';
import { spacing } from '../../theme/tokens';
import { type ComparedCar, getShortCarName } from '../../utils/carComparison';
import { formatCarName } from '../../utils/formatCarName';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CarPhoto } from '../common/CarPhoto';
import { Numeral } from '../common/Numeral';

const MIN_TILE_WIDTH = 108;
/** With more cars than fit, this much of the next tile shows that the row scrolls. */
const PARTIAL_TILE_FRACTION = 0.3;

interface CarTilesProps {
  cars: ComparedCar[];
  onPress: (carId: string) => void;
}

/** Fills a screen's width and expects the screen's gutter around it. */
export function CarTiles({ cars, onPress }: CarTilesProps): ReactNode {
  const { t } = useTranslation();
  const rowWidth = useWindowDimensions().width - 2 * spacing.gutter + spacing.sm;
  const fittingCount = Math.floor(rowWidth / (MIN_TILE_WIDTH + spacing.sm));
  const tileCount = Math.min(cars.length, fittingCount + PARTIAL_TILE_FRACTION);
  const isSingleCar = cars.length === 1;

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.tiles}
    >
      {cars.map((car) => (
        <Card
          key={car.id}
          isPadded={false}
          accessibilityLabel={
            car.avgScore === null
              ? formatCarName(car)
              : t('profile.cars.open', { name: formatCarName(car), score: car.avgScore })
          }
          onPress={() => onPress(car.id)}
          style={{ width: rowWidth / tileCount - spacing.sm }}
        >
          <CarPhoto uri={car.photoUri} style={isSingleCar ? styles.widePhoto : styles.photo} />
          <View style={styles.caption}>
            <AppText variant="strongCaption" numberOfLines={1} style={styles.name}>
              {isSingleCar ? formatCarName(car) : getShortCarName(car, cars)}
            </AppText>
            {car.avgScore !== null && (
              <Numeral value={car.avgScore} size={15} color={getScoreColor(car.avgScore)} />
            )}
          </View>
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  photo: { aspectRatio: 5 / 3 },
  widePhoto: { aspectRatio: 7 / 3 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: 10,
  },
  name: { flex: 1 },
});
