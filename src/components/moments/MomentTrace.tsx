import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BRAKING_THRESHOLD_G } from '../../analysis/events/detectEvents';
import { getForceTrace, TRACE_RADIUS_MS } from '../../analysis/track/series';
import type { Track } from '../../analysis/types';
import { useTrack } from '../../hooks/useDrives';
import { useFormatters } from '../../hooks/useFormatters';
import type { Drive, Moment } from '../../models/drive';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { AxisLabels } from '../charts/AxisLabels';
import { getRange } from '../charts/chartScale';
import { GForceTrace } from '../charts/GForceTrace';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { TrackStatus } from '../drive/TrackStatus';
import { getMomentType, momentAppearances } from './momentAppearance';

const HALF_WINDOW_S = TRACE_RADIUS_MS / 1000;
const TRACE_HEIGHT = 92;
const CONTENT_HEIGHT = 111;

interface MomentTraceProps {
  drive: Pick<Drive, 'id' | 'timeZone'>;
  moment: Moment;
}

/** Returns the trace with the moment's own force pointing up. */
function getTracePoints(track: Track, moment: Moment) {
  const type = getMomentType(moment);
  return getForceTrace(track, moment).map(({ offsetS, valueG }) => {
    if (type === 'braking') return { x: offsetS, y: Math.max(0, -valueG) };
    return { x: offsetS, y: type === 'peakCorner' ? Math.abs(valueG) : valueG };
  });
}

export function MomentTrace({ drive, moment }: MomentTraceProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormatters();
  const trackQuery = useTrack(drive.id);
  const type = getMomentType(moment);
  const label = t(`drives.moment.${type}.trace`);
  const points = trackQuery.data && getTracePoints(trackQuery.data, moment);
  const isBraking = type === 'braking';

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="label">{label}</AppText>
        {isBraking && (
          <AppText variant="footnote" color="secondaryText">
            {t('drives.moment.smoothLimit', { limit: format.number(BRAKING_THRESHOLD_G, 2) })}
          </AppText>
        )}
      </View>
      {!points && <TrackStatus query={trackQuery} height={CONTENT_HEIGHT} />}
      {points?.length === 0 && <AppText variant="caption">{t('drives.moment.noTrace')}</AppText>}
      {points && points.length > 0 && (
        <>
          <GForceTrace
            points={points}
            halfWindowS={HALF_WINDOW_S}
            color={momentAppearances[type].color}
            height={TRACE_HEIGHT}
            thresholdG={isBraking ? BRAKING_THRESHOLD_G : undefined}
            accessibilityLabel={t('drives.moment.traceDescription', {
              label,
              peak: format.number(getRange(points.map(({ y }) => Math.abs(y))).max, 2),
            })}
          />
          <AxisLabels
            labels={[
              t('drives.moment.secondsBefore', { seconds: HALF_WINDOW_S }),
              format.timeWithSeconds(moment.t, drive.timeZone),
              t('drives.moment.secondsAfter', { seconds: HALF_WINDOW_S }),
            ]}
          />
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: spacing.md, backgroundColor: colors.background },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
}));
