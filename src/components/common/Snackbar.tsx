import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { SnackbarContent } from '../../stores/snackbarStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { durationsMs, radii, spacing } from '../../theme/tokens';
import { fontFamilies } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextLink } from './TextLink';

interface SnackbarProps extends SnackbarContent {
  /** The distance from the bottom of the parent. */
  bottom: number;
}

export function Snackbar({ message, icon, action, bottom }: SnackbarProps): ReactNode {
  const styles = useStyles();

  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.normal)}
      style={[styles.snackbar, !action && styles.passive, { bottom }]}
    >
      {icon && <Icon name={icon} color="background" />}
      <AppText role="alert" variant="strong" color="background" style={styles.message}>
        {message}
      </AppText>
      {action && <TextLink {...action} color="background" />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  snackbar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.option,
    backgroundColor: colors.text,
  },
  // A snackbar with nothing to press must not block the controls under it.
  passive: { pointerEvents: 'none' },
  message: {
    flex: 1,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.semiBold,
    fontSize: 14,
  },
}));
