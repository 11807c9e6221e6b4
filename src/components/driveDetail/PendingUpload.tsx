import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useRetryUpload, useSyncStatus } from '../../hooks/useSync';
import type { Drive } from '../../models/drive';
import { StatusBanner } from '../common/StatusBanner';

/** Explains an upload that is held up. One that is simply in progress shows nothing. */
export function PendingUpload({ drive }: { drive: Drive }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { hasFailed } = useSyncStatus();
  const retryUpload = useRetryUpload();
  if (drive.upload.status !== 'pending' || (isOnline && !hasFailed)) return null;

  return (
    <StatusBanner
      tone="info"
      icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
      title={t('drives.upload.pending')}
      message={t(isOnline ? 'drives.upload.pendingUnreachable' : 'drives.upload.pendingOffline')}
      action={
        isOnline
          ? { label: t('drives.upload.retry'), onPress: () => retryUpload(drive.id) }
          : undefined
      }
    />
  );
}
