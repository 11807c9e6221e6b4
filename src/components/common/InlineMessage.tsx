import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useLiveRegion } from './useLiveRegion';

const TONES = {
  muted: { color: 'mutedText', icon: undefined },
  error: { color: 'red', icon: 'alert-circle' },
  success: { color: 'green', icon: 'checkmark-circle' },
} as const;

interface InlineMessageProps {
  text: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  style?: StyleProp<ViewStyle>;
}

export function InlineMessage({
  text,
  tone = 'muted',
  icon = TONES[tone].icon,
  style,
}: InlineMessageProps): ReactNode {
  const { color } = TONES[tone];
  useLiveRegion(tone === 'muted' ? null : text);

  return (
    <View style={[styles.row, style]}>
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText
        variant="caption"
        color={color}
        role={tone === 'error' ? 'alert' : undefined}
        aria-live={tone === 'muted' ? undefined : 'polite'}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flexShrink: 1 },
});
