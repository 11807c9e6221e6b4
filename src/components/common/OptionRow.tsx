import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDevice } from '../../hooks/useDevice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface OptionRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  badge?: string;
  badgeTone?: 'accent' | 'neutral';
  /** Takes the trailing position, and moves the radio mark to the leading one. */
  trailing?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function OptionRow({
  title,
  description,
  icon,
  leading,
  badge,
  badgeTone = 'neutral',
  trailing,
  isSelected,
  isDisabled = false,
  onPress,
}: OptionRowProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useDevice();

  const radioMark = (
    <View style={[styles.radio, isSelected && styles.selectedRadio]}>
      {isSelected && <Icon name="checkmark" size={16} color="onAccent" />}
    </View>
  );

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        haptics.playFeedback('light');
        onPress();
      }}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {trailing ? radioMark : null}
      {icon && <Icon name={icon} size={22} color={isSelected ? 'accentText' : 'secondaryText'} />}
      {leading}
      <View style={styles.textGroup}>
        <View style={styles.titleLine}>
          <AppText
            variant="strong"
            color={isDisabled ? 'mutedText' : 'text'}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          {badge ? <Badge label={badge} tone={badgeTone} /> : null}
        </View>
        {description ? <AppText variant="caption">{description}</AppText> : null}
      </View>
      {trailing ?? radioMark}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.option,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selectedRow: { borderColor: colors.accent, backgroundColor: colors.selectedSurface },
  textGroup: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  radio: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.controlStroke,
  },
  selectedRadio: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
