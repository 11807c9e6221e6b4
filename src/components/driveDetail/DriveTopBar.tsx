import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isBrakingOnly } from '../../analysis/score';
import { useFormatters } from '../../hooks/useFormatters';
import type { Drive } from '../../models/drive';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { durationsMs } from '../../theme/tokens';
import { FloatingBar } from '../common/FloatingBar';
import { IconButton } from '../common/IconButton';
import { NavigationBar } from '../common/NavigationBar';

interface DriveTopBarProps {
  drive: Drive;
  /** True once the map has scrolled away, which turns the floating buttons into a navigation bar. */
  isSolid: boolean;
  onExpandMap?: () => void;
  onShare: () => void;
  onOpenMenu: () => void;
}

export function DriveTopBar({
  drive,
  isSolid,
  onExpandMap,
  onShare,
  onOpenMenu,
}: DriveTopBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormatters();
  const insets = useSafeAreaInsets();
  const distance = format.distance(drive.distanceM).text;

  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      variant={isSolid ? 'plain' : 'blurred'}
      accessibilityLabel={t('common.moreOptions')}
      onPress={onOpenMenu}
    />
  );

  if (!isSolid) {
    return (
      <FloatingBar
        trailing={
          <>
            {onExpandMap && (
              <IconButton
                icon="expand-outline"
                variant="blurred"
                accessibilityLabel={t('drives.detail.expandMap')}
                onPress={onExpandMap}
              />
            )}
            {menuButton}
          </>
        }
      />
    );
  }

  const scoreKey = isBrakingOnly(drive)
    ? 'drives.detail.brakingOnlySubtitle'
    : 'drives.detail.scoredSubtitle';
  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.fast)}
      style={[styles.bar, { paddingTop: insets.top }]}
    >
      <NavigationBar
        title={format.shortDriveTitle(drive)}
        subtitle={
          drive.flowScore === null ? distance : t(scoreKey, { distance, score: drive.flowScore })
        }
        hasDivider
        trailing={
          <>
            <IconButton
              icon="share-outline"
              accessibilityLabel={t('drives.detail.shareCard')}
              onPress={onShare}
            />
            {menuButton}
          </>
        }
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.background },
}));
