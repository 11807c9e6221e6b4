import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import type { ComparedCar } from '../../utils/carComparison';
import { formatCarName } from '../../utils/formatCarName';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CarPhoto } from '../common/CarPhoto';
import { Numeral } from '../common/Numeral';
import { ScoreRing } from '../drive/ScoreRing';
import { useCarSpecification } from './useCarSpecification';

const RING_SIZE = 72;

interface ComparisonTileProps {
  car: ComparedCar;
  isSmoothest: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ComparisonTile({ car, isSmoothest, style }: ComparisonTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const specification = useCarSpecification({ year: car.year, drivetrain: car.drivetrain });
  const scoreLabel = t('garage.statistics.avgScore');
  const score = car.avgScore ?? t('garage.comparison.notScored');

  return (
    <Card
      isPadded={false}
      isSelected={isSmoothest}
      accessibilityLabel={`${formatCarName(car)}, ${specification}, ${scoreLabel}, ${score}`}
      style={style}
    >
      <CarPhoto uri={car.photoUri} style={styles.photo} />
      <View style={styles.details}>
        <AppText variant="strong" numberOfLines={1}>
          {car.model}
        </AppText>
        <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {specification}
        </AppText>
        <View style={styles.score}>
          {car.avgScore === null ? (
            <View style={styles.emptyRing}>
              <Numeral value={t('garage.statistics.none')} size={24} color="mutedText" />
            </View>
          ) : (
            <ScoreRing score={car.avgScore} size={RING_SIZE} />
          )}
        </View>
        <AppText variant="label" align="center" maxFontSizeMultiplier={1.2}>
          {scoreLabel}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: { aspectRatio: 1.34 },
  details: { alignItems: 'center', paddingVertical: spacing.md, paddingHorizontal: 6 },
  score: { marginVertical: 10 },
  emptyRing: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.pill,
    borderWidth: 5,
    borderColor: colors.border,
  },
}));
