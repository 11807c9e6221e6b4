import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { PressableScale } from './PressableScale';

interface CardProps {
  children: ReactNode;
  isPadded?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  isPadded = true,
  isSelected = false,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, isSelected && styles.selected, style];

  return onPress ? (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </PressableScale>
  ) : (
    <View
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      style={cardStyle}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.lg },
  selected: { borderColor: colors.accent, backgroundColor: colors.selectedSurface },
}));
