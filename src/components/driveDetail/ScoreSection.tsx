import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isBrakingOnly } from '../../analysis/score';
import { MIN_SCORED_DISTANCE_M } from '../../analysis/statistics/computeStatistics';
import { useFormatters } from '../../hooks/useFormatters';
import type { Drive } from '../../models/drive';
import { InlineMessage } from '../common/InlineMessage';
import { StatusBanner } from '../common/StatusBanner';
import { ScoreBreakdown } from '../drive/ScoreBreakdown';

/** The breakdown and how much of the drive it measured, or the reason that there is no score. */
export function ScoreSection({ drive }: { drive: Drive }): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();

  if (drive.flowScore === null) {
    const reason = drive.unscoredReason ?? 'tooShort';
    return (
      <StatusBanner
        tone="info"
        title={t(`common.unscored.${reason}`)}
        message={t(`drives.score.unscored.${reason}`, {
          distance: format.distance(MIN_SCORED_DISTANCE_M).text,
        })}
      />
    );
  }

  const coverage = t('drives.score.coverage', { percent: Math.floor(drive.motionCoverage * 100) });
  return (
    <>
      <ScoreBreakdown drive={drive} />
      <InlineMessage
        icon="pulse-outline"
        text={isBrakingOnly(drive) ? `${coverage} ${t('drives.score.brakingOnly')}` : coverage}
      />
    </>
  );
}
