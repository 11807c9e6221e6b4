import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: 'accent' | 'neutral';
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'accent', style }: BadgeProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.badge, styles[tone], style]}>
      <AppText
        variant="badge"
        color={tone === 'accent' ? 'onAccent' : 'secondaryText'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: { paddingHorizontal: 6, borderRadius: radii.badge },
  accent: { backgroundColor: colors.accent },
  neutral: { backgroundColor: colors.border },
}));
