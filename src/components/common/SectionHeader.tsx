import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { TextLink } from './TextLink';

interface SectionHeaderProps {
  title: string;
  variant?: 'heading' | 'label';
  badge?: string;
  action?: { label: string; onPress: () => void };
  caption?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  variant = 'heading',
  badge,
  action,
  caption,
  style,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.row, styles[variant], style]}>
      <View style={styles.titleGroup}>
        <AppText
          role="heading"
          variant={variant === 'heading' ? 'subheading' : 'label'}
          style={styles.text}
        >
          {title}
        </AppText>
        {badge ? <Badge label={badge} /> : null}
      </View>
      {caption ? (
        <AppText variant="caption" align="right" style={styles.text}>
          {caption}
        </AppText>
      ) : null}
      {action && <TextLink {...action} hasChevron />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  heading: { minHeight: MIN_TOUCH_SIZE, marginTop: spacing.xs },
  label: { marginTop: spacing.xl, marginBottom: 10 },
  titleGroup: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
