import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PostCard } from '../../api/socialTypes';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { radii, spacing } from '../../theme/tokens';
import { formatCarName } from '../../utils/formatCarName';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CarPhoto } from '../common/CarPhoto';

export function PostCarCard({ car }: { car: NonNullable<PostCard['car']> }): ReactNode {
  const resolveMediaUrl = useMediaUrl();
  return (
    <Card isPadded={false} accessibilityLabel={formatCarName(car)} style={styles.card}>
      <CarPhoto uri={resolveMediaUrl(car.photoUrl)} style={styles.photo} />
      <View style={styles.name}>
        <AppText variant="label">{car.make}</AppText>
        <AppText variant="subheading">{car.model}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: 10 },
  photo: { width: 120, height: 72, borderRadius: radii.thumbnail },
  name: { flex: 1, gap: 2 },
});
