import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextLink } from './TextLink';
import { useLiveRegion } from './useLiveRegion';

const TONES = {
  warning: { color: 'amber', surface: 'warningSurface', icon: 'warning' },
  error: { color: 'red', surface: 'card', icon: 'alert-circle' },
  info: { color: 'text', surface: 'card', icon: 'information-circle-outline' },
} as const;

interface StatusBannerProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
  /** Goes below the message, as a progress bar does. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function StatusBanner({
  title,
  message,
  tone = 'warning',
  icon = TONES[tone].icon,
  action,
  children,
  style,
}: StatusBannerProps): ReactNode {
  const { colors } = useTheme();
  const { color, surface } = TONES[tone];
  const borderColor = tone === 'info' ? colors.border : applyOpacity(colors[color], 0.35);
  useLiveRegion(tone === 'info' ? null : title);

  return (
    <View style={[styles.banner, { borderColor, backgroundColor: colors[surface] }, style]}>
      <Icon name={icon} size={22} color={color} />
      <View
        accessible
        role={tone === 'info' ? undefined : 'alert'}
        aria-live="polite"
        style={styles.textGroup}
      >
        <AppText variant="strong" color={color}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="caption" color="secondaryText">
            {message}
          </AppText>
        ) : null}
        {children}
      </View>
      {action && <TextLink {...action} color="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.option,
    borderWidth: 1,
  },
  textGroup: { flex: 1 },
});
