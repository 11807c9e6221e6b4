import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { LoadingPlaceholder } from './LoadingPlaceholder';
import { RowGroup } from './RowGroup';

interface LoadingRowsProps {
  rowCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function LoadingRows({ rowCount = 5, style }: LoadingRowsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" accessibilityLabel={t('common.loading')} style={style}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <LoadingPlaceholder width={48} height={48} radius={radii.thumbnail} />
            <View style={styles.lines}>
              <LoadingPlaceholder width="60%" height={12} />
              <LoadingPlaceholder width="35%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
