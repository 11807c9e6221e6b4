import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { CARD_PHOTO_ASPECT_RATIO } from './DriveCardPhoto';

function DriveCardPlaceholder() {
  return (
    <Card isPadded={false}>
      <View style={styles.row}>
        <LoadingPlaceholder width={36} height={36} radius={radii.pill} />
        <View style={styles.lines}>
          <LoadingPlaceholder width="32%" height={12} />
          <LoadingPlaceholder width="52%" height={10} />
        </View>
      </View>
      <LoadingPlaceholder height="auto" radius={0} style={styles.photo} />
      <View style={styles.row}>
        <LoadingPlaceholder width={48} height={16} radius={radii.pill} style={styles.action} />
        <LoadingPlaceholder width={40} height={16} radius={radii.pill} />
      </View>
    </Card>
  );
}

export function DriveCardPlaceholders(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t('common.loading')}
      style={styles.list}
    >
      <DriveCardPlaceholder />
      <DriveCardPlaceholder />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
  photo: { aspectRatio: CARD_PHOTO_ASPECT_RATIO },
  action: { marginVertical: spacing.xs },
});
