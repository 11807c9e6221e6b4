import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsSignalLost, useWriteFailure } from '../../hooks/record/useRecording';
import { StatusBanner } from '../common/StatusBanner';

/** Shows at most one problem, and offers no action: the user is driving. */
export function RecordingBanner(): ReactNode {
  const { t } = useTranslation();
  const writeFailure = useWriteFailure();
  const isSignalLost = useIsSignalLost();

  if (writeFailure) {
    return (
      <StatusBanner
        tone="error"
        title={t(`record.active.writeFailedTitle.${writeFailure}`)}
        message={t('record.active.writeFailedMessage')}
      />
    );
  }
  return (
    isSignalLost && (
      <StatusBanner
        title={t('record.active.signalLostTitle')}
        message={t('record.active.signalLostMessage')}
      />
    )
  );
}
