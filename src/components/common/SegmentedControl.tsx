import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useDevice } from '../../hooks/useDevice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { haptics } = useDevice();

  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onAccent' : 'secondaryText';
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => {
              haptics.playFeedback('light');
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon name={option.icon} size={14} color={color} />}
            <AppText variant="strongCaption" color={color} align="center" style={styles.label}>
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.raisedSurface,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 38,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  selectedSegment: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
