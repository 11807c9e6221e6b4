import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { ExportFailure } from '../../services/export/ExportError';
import { EmptyView } from '../common/EmptyView';

interface ExportFailureViewProps {
  failure: ExportFailure;
  onOpenDrive: (driveId: string) => void;
}

export function ExportFailureView({ failure, onOpenDrive }: ExportFailureViewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const common = { icon: 'alert-circle-outline', title: t('dataExport.failed.title') } as const;
  if (failure.reason !== 'track') {
    return <EmptyView {...common} message={t(`dataExport.failed.${failure.reason}`)} />;
  }

  const { drive } = failure;
  return (
    <EmptyView
      {...common}
      message={t('dataExport.failed.track', {
        title: format.driveTitle(drive),
        date: format.longDate(drive.startedAt, drive.timeZone),
      })}
      secondaryAction={{
        label: t('dataExport.failed.openDrive'),
        onPress: () => onOpenDrive(drive.id),
      }}
    />
  );
}
