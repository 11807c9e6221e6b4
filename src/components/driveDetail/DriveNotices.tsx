import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRetryUpload } from '../../hooks/useSync';
import type { Drive } from '../../models/drive';
import { StatusBanner } from '../common/StatusBanner';
import { getRefusalReason, getRefusedPart } from '../drive/uploadRefusal';

/** Banners for what needs the owner's attention: moderation and a refused upload. */
export function DriveNotices({ drive }: { drive: Drive }): ReactNode {
  const { t } = useTranslation();
  const retryUpload = useRetryUpload();

  return (
    <>
      {drive.isHiddenByModerator && (
        <StatusBanner
          icon="eye-off-outline"
          title={t('drives.hidden.label')}
          message={t('drives.hidden.message')}
        />
      )}
      {drive.upload.status === 'refused' && (
        <StatusBanner
          tone="error"
          title={t(`drives.upload.refused.${getRefusedPart(drive.upload)}`)}
          message={t(`drives.upload.reason.${getRefusalReason(drive.upload)}`)}
          action={{ label: t('drives.upload.retry'), onPress: () => retryUpload(drive.id) }}
        />
      )}
    </>
  );
}
