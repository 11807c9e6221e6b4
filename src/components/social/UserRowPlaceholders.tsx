import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';

const NAME_WIDTHS = ['42%', '30%', '50%', '36%', '45%'] as const;

export function UserRowPlaceholders(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" accessibilityLabel={t('common.loading')}>
      {NAME_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <LoadingPlaceholder width={44} height={44} radius={radii.pill} />
          <View style={styles.lines}>
            <LoadingPlaceholder width={width} height={12} />
            <LoadingPlaceholder width="24%" height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
