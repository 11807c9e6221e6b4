import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { Drive } from '../../models/drive';
import { Card } from '../common/Card';
import { StatGrid } from '../common/StatGrid';

export function DriveStatistics({ drive }: { drive: Drive }): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();

  return (
    <Card isPadded={false}>
      <StatGrid
        rows={[
          [
            { label: t('drives.statistics.movingTime'), value: format.timer(drive.movingTimeS) },
            { label: t('drives.statistics.avgSpeed'), ...format.speed(drive.avgSpeedKmh) },
            { label: t('drives.statistics.topSpeed'), ...format.speed(drive.topSpeedKmh) },
          ],
          [
            { label: t('drives.statistics.elevGain'), ...format.elevation(drive.elevGainM) },
            { label: t('drives.statistics.corners'), value: format.number(drive.cornerCount) },
            { label: t('drives.statistics.twistIndex'), ...format.twistIndex(drive.twistIndex) },
          ],
        ]}
      />
    </Card>
  );
}
