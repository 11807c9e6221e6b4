import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { type ComparedCar, findSmoothestCar, getShortCarName } from '../../utils/carComparison';
import { formatCarName } from '../../utils/formatCarName';
import { AppText } from '../common/AppText';
import { ComparisonBars } from './ComparisonBars';
import { ComparisonTile } from './ComparisonTile';

/** With more cars than fit, part of the next tile shows that the row scrolls. */
const MAX_FITTING_TILE_COUNT = 3;
const SCROLLING_TILE_COUNT = 2.6;

interface CarComparisonProps {
  cars: ComparedCar[];
  /** Whether the cars are the user's own. */
  isOwn?: boolean;
}

/** Fills a screen's width and expects the screen's gutter around it. */
export function CarComparison({ cars, isOwn = false }: CarComparisonProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const rowWidth = useWindowDimensions().width - 2 * spacing.gutter + spacing.sm;
  const tileCount = cars.length > MAX_FITTING_TILE_COUNT ? SCROLLING_TILE_COUNT : cars.length;
  const tileStyle = { width: rowWidth / tileCount - spacing.sm };
  const smoothestCar = findSmoothestCar(cars);
  const getBarLabel = (car: ComparedCar) => ({ id: car.id, label: getShortCarName(car, cars) });

  return (
    <View style={styles.comparison}>
      <View accessible style={styles.heading}>
        <AppText variant="label">
          {t(isOwn ? 'garage.comparison.ownLeader' : 'garage.comparison.leader')}
        </AppText>
        <AppText variant="title" numberOfLines={2}>
          {smoothestCar ? formatCarName(smoothestCar) : t('garage.comparison.noLeader')}
        </AppText>
      </View>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.tileScroller}
        contentContainerStyle={styles.tiles}
      >
        {cars.map((car) => (
          <ComparisonTile
            key={car.id}
            car={car}
            isSmoothest={car === smoothestCar}
            style={tileStyle}
          />
        ))}
      </ScrollView>
      <ComparisonBars
        title={t('garage.statistics.driveCount')}
        bars={cars.map((car) => ({
          ...getBarLabel(car),
          amount: car.driveCount,
          value: format.number(car.driveCount),
        }))}
      />
      <ComparisonBars
        title={t('garage.statistics.distance')}
        bars={cars.map((car) => ({
          ...getBarLabel(car),
          ...format.distance(car.distanceM, 0),
          amount: car.distanceM,
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: spacing.md },
  heading: { gap: spacing.xs, marginTop: spacing.sm },
  tileScroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
