import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isBrakingOnly } from '../../analysis/score';
import { useFormatters } from '../../hooks/useFormatters';
import type { Drive } from '../../models/drive';
import { IconButton } from '../common/IconButton';
import { MapTopBar } from '../common/MapTopBar';

interface DriveTopBarProps {
  drive: Drive;
  isSolid: boolean;
  /** Absent for a drive with no route. */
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
  const format = useFormatters();
  const distance = format.distance(drive.distanceM).text;
  const scoreKey = isBrakingOnly(drive)
    ? 'drives.detail.brakingOnlySubtitle'
    : 'drives.detail.scoredSubtitle';

  return (
    <MapTopBar
      isSolid={isSolid}
      title={format.shortDriveTitle(drive)}
      subtitle={
        drive.flowScore === null ? distance : t(scoreKey, { distance, score: drive.flowScore })
      }
      trailing={(variant) => (
        <>
          {isSolid && (
            <IconButton
              icon="share-outline"
              accessibilityLabel={t('drives.detail.shareCard')}
              onPress={onShare}
            />
          )}
          {!isSolid && onExpandMap && (
            <IconButton
              icon="expand-outline"
              variant={variant}
              accessibilityLabel={t('drives.detail.expandMap')}
              onPress={onExpandMap}
            />
          )}
          <IconButton
            icon="ellipsis-horizontal"
            variant={variant}
            accessibilityLabel={t('common.moreOptions')}
            onPress={onOpenMenu}
          />
        </>
      )}
    />
  );
}
