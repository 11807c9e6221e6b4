import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GarageCar } from '../../hooks/garage/useGarage';
import { useFormatters } from '../../hooks/useFormatters';
import { getScoreColor } from '../../theme/scoreBands';
import { ForcedTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { formatCarName } from '../../utils/formatCarName';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { CarPhoto } from '../common/CarPhoto';
import { Divider } from '../common/Divider';
import { IconButton } from '../common/IconButton';
import { PressableScale } from '../common/PressableScale';
import { StatRow } from '../common/StatRow';
import { CarUploadNotice } from './CarUploadNotice';
import { useCarSpecification } from './useCarSpecification';

interface CarCardProps {
  car: GarageCar;
  onEdit(): void;
  onOpenMenu(): void;
}

export function CarCard({ car, onEdit, onOpenMenu }: CarCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const specification = useCarSpecification(car);
  const name = formatCarName(car);
  const { avgScore, driveCount, distanceM } = car.statistics;

  return (
    <Card isPadded={false}>
      <PressableScale accessibilityLabel={t('garage.card.edit', { name })} onPress={() => onEdit()}>
        <CarPhoto uri={car.photoUri} style={styles.photo} />
      </PressableScale>
      {car.status !== 'available' && (
        <ForcedTheme scheme="dark">
          <Badge
            label={t(`garage.card.${car.status}`)}
            tone={car.status === 'current' ? 'accent' : 'neutral'}
            style={styles.badge}
          />
        </ForcedTheme>
      )}
      <View style={styles.heading}>
        <View accessible style={styles.description}>
          <View style={styles.name}>
            <AppText variant="label" numberOfLines={1}>
              {car.make}
            </AppText>
            <AppText variant="heading" numberOfLines={2}>
              {car.model}
            </AppText>
          </View>
          <AppText variant="caption" color="secondaryText" style={styles.name}>
            {specification}
          </AppText>
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          iconSize={20}
          color="mutedText"
          accessibilityLabel={t('garage.card.options', { name })}
          onPress={onOpenMenu}
        />
      </View>
      <CarUploadNotice car={car} onChangePhoto={onEdit} />
      <Divider />
      <StatRow
        statistics={[
          {
            label: t('garage.statistics.avgScore'),
            value: avgScore ?? t('garage.statistics.none'),
            color: avgScore === null ? 'mutedText' : getScoreColor(avgScore),
          },
          { label: t('garage.statistics.driveCount'), value: format.number(driveCount) },
          { label: t('garage.statistics.distance'), ...format.distance(distanceM, 0) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2.08 },
  badge: { position: 'absolute', top: 14, left: 14, pointerEvents: 'none' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  description: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: 2,
  },
  name: { maxWidth: '100%' },
});
