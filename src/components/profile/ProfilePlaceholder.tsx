import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { LoadingRows } from '../common/LoadingRows';
import { PROFILE_AVATAR_SIZE } from './ProfileHeader';

export function ProfilePlaceholder(): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <LoadingPlaceholder
          width={PROFILE_AVATAR_SIZE}
          height={PROFILE_AVATAR_SIZE}
          radius={radii.pill}
        />
        <LoadingPlaceholder height={36} radius={radii.thumbnail} style={styles.counts} />
      </View>
      <LoadingPlaceholder height={48} radius={radii.pill} />
      <LoadingPlaceholder height={92} radius={radii.card} />
      <LoadingRows rowCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingTop: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
  counts: { flex: 1 },
});
