import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProfilePoint } from '../../analysis/track/series';
import type { Track } from '../../analysis/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import type { Drive } from '../../models/drive';
import { spacing } from '../../theme/tokens';
import { Y_AXIS_WIDTH } from '../charts/AreaChart';
import { AxisLabels } from '../charts/AxisLabels';
import { findNearestIndex } from '../charts/chartScale';
import { Scrubber } from '../charts/Scrubber';
import { AppText } from '../common/AppText';
import { createDotMarker } from '../route/MapDot';
import { RouteMap } from '../route/RouteMap';
import { ProfileChart } from './ProfileChart';
import { createProfileSeries } from './profileSeries';

const MAP_PADDING = { top: 20, right: 24, bottom: 20, left: 24 };
const SCRUB_STEP = 0.05;

interface ProfileChartsProps {
  drive: Pick<Drive, 'polyline' | 'timeZone'>;
  track: Track;
}

/** Speed and elevation along the drive, scrubbed together with a marker on a map of the route. */
export function ProfileCharts({ drive, track }: ProfileChartsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const units = useSettings((settings) => settings.units);
  const [fraction, setFraction] = useState<number | null>(null);
  const { profile, distanceRangeM, speed, elevation } = useMemo(
    () => createProfileSeries(track, units),
    [track, units],
  );
  const lengthM = distanceRangeM.max;
  const selectedPoint =
    fraction === null ? undefined : profile[findNearestIndex(speed.points, fraction * lengthM)];
  const sharedChartProps = { xRange: distanceRangeM, cursorX: selectedPoint?.distanceM ?? null };

  function describePoint({ distanceM, t: timeMs, speedKmh, altM }: ProfilePoint) {
    const parts = [
      format.distanceMarker(distanceM),
      format.time(timeMs, drive.timeZone),
      format.speed(speedKmh).text,
    ];
    return [...parts, ...(altM === null ? [] : [format.elevation(altM).text])].join(' · ');
  }

  const readout = selectedPoint ? describePoint(selectedPoint) : t('drives.performance.scrubHint');
  const marker =
    selectedPoint &&
    createDotMarker({
      id: 'cursor',
      coordinate: { lat: selectedPoint.lat, lon: selectedPoint.lon },
      color: 'text',
      size: 18,
      accessibilityLabel: t('drives.performance.position'),
    });

  return (
    <>
      <RouteMap
        polyline={drive.polyline}
        markers={marker ? [marker] : []}
        padding={MAP_PADDING}
        hasEnds={!marker}
        hasGapLines
        style={styles.map}
      />
      <View style={styles.charts}>
        <AppText
          variant={selectedPoint ? 'strongCaption' : 'caption'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.readout}
        >
          {readout}
        </AppText>
        <Scrubber
          fraction={fraction}
          onChange={setFraction}
          step={SCRUB_STEP}
          rightInset={Y_AXIS_WIDTH}
          accessibilityLabel={t('drives.performance.scrubber')}
          accessibilityValue={readout}
        >
          <ProfileChart
            {...speed}
            {...sharedChartProps}
            label={t('drives.performance.speed')}
            note={t('drives.performance.speedNote')}
            unit={t(`common.units.${units}.speed`)}
            color="secondaryText"
          />
          {elevation.points.length > 0 && (
            <ProfileChart
              {...elevation}
              {...sharedChartProps}
              label={t('drives.performance.elevation')}
              unit={t(`common.units.${units}.elevation`)}
              color="route"
            />
          )}
          <AxisLabels
            labels={[
              format.number(0),
              format.distance(lengthM / 2).value,
              format.distance(lengthM).text,
            ]}
            style={styles.axis}
          />
        </Scrubber>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 140 },
  charts: { padding: spacing.lg, paddingTop: spacing.md },
  readout: { fontVariant: ['tabular-nums'] },
  axis: { marginRight: Y_AXIS_WIDTH },
});
