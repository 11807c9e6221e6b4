import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { Road } from '../../models/road';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { InlineMessage } from '../common/InlineMessage';
import { PressableScale } from '../common/PressableScale';
import { driveRowStyles } from '../drive/driveRowStyles';
import { RouteThumbnail } from '../route/RouteThumbnail';

interface LockedRoadCardProps {
  road: Road;
  onPress: () => void;
  onDelete: () => void;
}

export function LockedRoadCard({ road, onPress, onDelete }: LockedRoadCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const polyline = useMemo(() => [road.polyline], [road.polyline]);

  return (
    <Card isPadded={false} style={styles.card}>
      <PressableScale
        accessibilityLabel={t('roads.locked.label', { name: road.name })}
        onPress={() => onPress()}
        style={[driveRowStyles.row, styles.summary]}
      >
        <RouteThumbnail polyline={polyline} />
        <View style={driveRowStyles.textGroup}>
          <AppText variant="strong" color="secondaryText" numberOfLines={2}>
            {road.name}
          </AppText>
          <InlineMessage icon="lock-closed" text={format.distance(road.lengthM).text} />
        </View>
      </PressableScale>
      <IconButton
        icon="trash-outline"
        color="mutedText"
        accessibilityLabel={t('roads.locked.delete', { name: road.name })}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  summary: { flex: 1, paddingRight: 0 },
});
