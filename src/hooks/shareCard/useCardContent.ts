import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getScoreBand, isBrakingOnly } from '../../analysis/score';
import type { GpsTrack, PenaltyCategory } from '../../analysis/types';
import type { Drive } from '../../models/drive';
import type { CardContent, CardStatistic } from '../../models/shareCard';
import {
  buildVisibleProfile,
  findDistanceMarks,
  getVisiblePolyline,
} from '../../services/shareCards/visibleRoute';
import { formatCarName } from '../../utils/formatCarName';
import { useCar } from '../useCars';
import { useFormatters } from '../useFormatters';
import { useSettings } from '../useSettings';

/** Without `track`, the elevation profile is empty. */
export function useCardContent(drive: Drive, track: GpsTrack | undefined): CardContent {
  const { t } = useTranslation();
  const format = useFormatters();
  const units = useSettings((settings) => settings.units);
  const car = useCar(drive.carId);

  return useMemo(() => {
    function describeSmoothness(): CardStatistic {
      const label = t(`common.score.${isBrakingOnly(drive) ? 'brakingOnly' : 'smoothness'}`);
      return drive.flowScore === null
        ? {
            label,
            value: t(`common.unscored.${drive.unscoredReason ?? 'tooShort'}`),
            isPhrase: true,
          }
        : { label, value: format.number(drive.flowScore), unit: t('shareCard.card.scoreUnit') };
    }

    function describeCategory(category: PenaltyCategory, score: number | null): CardStatistic {
      const label = t(`common.category.${category}`);
      return score === null
        ? { label, value: t('common.score.notMeasured'), isPhrase: true }
        : { label, value: format.number(score) };
    }

    const { flowScore, startedAt, timeZone } = drive;
    const polyline = getVisiblePolyline(drive);
    return {
      title: format.driveTitle(drive),
      longDate: format.longDate(startedAt, timeZone),
      weekdayDate: format.weekdayDate(startedAt, timeZone),
      carName: car && formatCarName(car),
      polyline,
      distanceMarks: findDistanceMarks(polyline, units),
      elevationProfile:
        track && polyline.length > 0 ? buildVisibleProfile(track, drive.showRouteEnds) : [],
      distance: { label: t('shareCard.card.distance'), ...format.distance(drive.distanceM, 1) },
      distanceUnitName: t(`shareCard.card.unitName.${units}`),
      corners: { label: t('shareCard.card.corners'), value: format.number(drive.cornerCount) },
      cornerCount: drive.cornerCount,
      climb: { label: t('shareCard.card.climb'), ...format.elevation(drive.elevGainM) },
      twistIndex: { label: t('shareCard.card.twistIndex'), ...format.twistIndex(drive.twistIndex) },
      smoothness: describeSmoothness(),
      score:
        flowScore === null
          ? null
          : {
              value: flowScore,
              band: getScoreBand(flowScore),
              isBrakingOnly: isBrakingOnly(drive),
            },
      categoryScores: [
        describeCategory('braking', drive.brakeScore),
        describeCategory('throttle', drive.throttleScore),
        describeCategory('cornering', drive.cornerScore),
      ],
    };
  }, [drive, track, car, format, units, t]);
}
