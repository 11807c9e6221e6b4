import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { fontFamilies } from '../../theme/typography';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

export interface MenuRowProps {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  badge?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  hasChevron?: boolean;
  onPress: () => void;
}

export function MenuRow({
  icon,
  label,
  description,
  value,
  badge,
  isDestructive = false,
  isLoading = false,
  hasChevron = true,
  onPress,
}: MenuRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <PressableScale
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon name={icon} size={21} color={isDestructive ? 'red' : 'secondaryText'} />
      <View style={styles.textGroup}>
        <AppText variant="strong" color={isDestructive ? 'red' : 'text'} style={styles.label}>
          {label}
        </AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
      </View>
      {value ? (
        <AppText color="mutedText" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {badge ? <Badge label={badge} /> : null}
      {isLoading && <ActivityIndicator aria-hidden color={colors.mutedText} />}
      {hasChevron && !isLoading && <Icon name="chevron-forward" size={16} color="mutedText" />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  textGroup: { flex: 1 },
  label: { fontFamily: fontFamilies.semiBold },
  value: { maxWidth: '40%', fontFamily: fontFamilies.medium },
});
