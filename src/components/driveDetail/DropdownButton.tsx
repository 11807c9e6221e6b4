import type { ReactNode } from 'react';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';

interface DropdownButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

export function DropdownButton({
  icon,
  label,
  accessibilityLabel,
  onPress,
}: DropdownButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <PressableScale accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={17} color="mutedText" />
      <AppText variant="strongCaption" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-down" size={14} color="mutedText" />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  label: { flex: 1 },
}));
