import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriveListItem } from '../../models/drive';
import { InlineMessage } from '../common/InlineMessage';
import { getRefusedPart } from '../drive/uploadRefusal';

/** The one most important thing to know about a drive in the list, if there is any. */
export function DriveRowStatus({ drive }: { drive: DriveListItem }): ReactNode {
  const { t } = useTranslation();

  if (drive.upload.status === 'refused') {
    return (
      <InlineMessage
        tone="error"
        text={t(`drives.upload.refused.${getRefusedPart(drive.upload)}`)}
      />
    );
  }
  if (drive.isHiddenByModerator)
    return <InlineMessage icon="eye-off-outline" text={t('drives.hidden.label')} />;
  if (drive.upload.status === 'pending')
    return <InlineMessage icon="cloud-upload-outline" text={t('drives.upload.pending')} />;
  return (
    drive.source === 'imported' && (
      <InlineMessage icon="download-outline" text={t('drives.imported')} />
    )
  );
}
