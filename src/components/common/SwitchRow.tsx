import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, Switch, View, type ViewStyle } from 'react-native';

import { fixedColors } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SwitchRow({
  icon,
  label,
  description,
  value,
  onChange,
  isDisabled = false,
  style,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={21} color="secondaryText" />
      <View style={styles.textGroup}>
        <AppText variant="strong">{label}</AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
      </View>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={spacing.md}
        thumbColor={fixedColors.white}
        trackColor={{ false: colors.controlStroke, true: colors.accent }}
        ios_backgroundColor={colors.controlStroke}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 62,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  textGroup: { flex: 1 },
});
