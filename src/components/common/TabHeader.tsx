import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Badge } from './Badge';

interface TabHeaderProps {
  title: string;
  badge?: string;
  /** Actions, aligned to the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, badge, children }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titleGroup}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
        {badge ? <Badge label={badge} /> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.gutter,
  },
  titleGroup: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flexShrink: 1 },
});
