import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useRetryUpload, useSyncStatus } from '../../hooks/useSync';
import type { Road } from '../../models/road';
import { InlineMessage } from '../common/InlineMessage';
import { StatusBanner } from '../common/StatusBanner';

/** Shows a refusal, and a pending upload only while it is delayed, so a save does not flicker. */
export function RoadUploadNotice({ road }: { road: Road }): ReactNode {
  const { t } = useTranslation();
  const retryUpload = useRetryUpload();
  const isOnline = useIsOnline();
  const { hasFailed } = useSyncStatus();
  const { status, errorCode } = road.upload;

  if (status === 'refused') {
    return (
      <StatusBanner
        tone="error"
        title={t('roads.upload.refused')}
        message={t(
          errorCode === 'pro_required' ? 'roads.upload.proRequired' : 'roads.upload.other',
        )}
        action={{ label: t('roads.upload.retry'), onPress: () => retryUpload(road.id) }}
      />
    );
  }
  if (status === 'uploaded' || (isOnline && !hasFailed)) return null;
  return <InlineMessage icon="cloud-upload-outline" text={t('roads.upload.pending')} />;
}
