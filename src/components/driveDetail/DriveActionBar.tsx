import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { durationsMs, spacing } from '../../theme/tokens';
import { PillButton } from '../common/PillButton';

/** Without the bottom inset. */
export const ACTION_BAR_HEIGHT = 77;

interface DriveActionBarProps {
  /** Absent for a drive with no route. */
  onMakeRoad?: () => void;
  onShare: () => void;
}

export function DriveActionBar({ onMakeRoad, onShare }: DriveActionBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.fast)}
      exiting={FadeOut.duration(durationsMs.fast)}
      style={[styles.bar, { paddingBottom: Math.max(bottomInset, spacing.md) }]}
    >
      {onMakeRoad && (
        <PillButton
          label={t('drives.detail.makeRoad')}
          icon="map-outline"
          variant="secondary"
          size="medium"
          onPress={onMakeRoad}
          style={styles.button}
        />
      )}
      <PillButton
        label={t('drives.detail.shareCard')}
        icon="share-outline"
        size="medium"
        onPress={onShare}
        style={styles.button}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  button: { flex: 1, minHeight: 52, paddingHorizontal: spacing.sm },
}));
