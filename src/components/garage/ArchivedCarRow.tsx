import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CarWithPhoto } from '../../hooks/useCars';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, spacing } from '../../theme/tokens';
import { formatCarName } from '../../utils/formatCarName';
import { AppText } from '../common/AppText';
import { CarPhoto } from '../common/CarPhoto';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';

interface ArchivedCarRowProps {
  car: CarWithPhoto;
  onOpenMenu(): void;
}

export function ArchivedCarRow({ car, onOpenMenu }: ArchivedCarRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const name = formatCarName(car);
  const { driveCount, distanceM } = car.statistics;
  const drives = t('garage.archived.driveCount', { count: driveCount });

  return (
    <PressableScale
      accessibilityLabel={t('garage.card.options', { name })}
      onPress={() => onOpenMenu()}
      style={styles.row}
    >
      <CarPhoto uri={car.thumbnailUri} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption">{`${drives} · ${format.distance(distanceM, 0).text}`}</AppText>
      </View>
      <Icon name="ellipsis-horizontal" size={20} color="mutedText" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  thumbnail: { width: 72, height: 48, borderRadius: radii.thumbnail },
  text: { flex: 1 },
});
