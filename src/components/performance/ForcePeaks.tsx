import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildForcePlot } from '../../analysis/track/series';
import type { Track } from '../../analysis/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { GForcePlot } from '../charts/GForcePlot';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { Numeral } from '../common/Numeral';
import { momentAppearances } from '../moments/momentAppearance';

const RING_STEP_G = 0.25;
const MIN_RING_G = 0.5;

function createPlot(track: Track) {
  const { points, peakAccelerationG, peakBrakingG, peakLateralG } = buildForcePlot(track);
  const peakCorner = points.find(({ lateralG }) => Math.abs(lateralG) === peakLateralG);
  const largestG = Math.max(
    MIN_RING_G,
    ...points.map((point) => Math.hypot(point.lateralG, point.longitudinalG)),
  );
  const peaks = [
    {
      category: 'throttle',
      valueG: peakAccelerationG,
      lateralG: 0,
      longitudinalG: peakAccelerationG,
    },
    {
      category: 'cornering',
      valueG: peakLateralG,
      lateralG: peakCorner?.lateralG ?? peakLateralG,
      longitudinalG: 0,
    },
    { category: 'braking', valueG: peakBrakingG, lateralG: 0, longitudinalG: -peakBrakingG },
  ] as const;

  return {
    forces: points,
    peaks: peaks.map((peak) => ({ ...peak, color: momentAppearances[peak.category].color })),
    limitG: Math.ceil(largestG / RING_STEP_G) * RING_STEP_G,
  };
}

export function ForcePeaks({ track }: { track: Track }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormatters();
  const plot = useMemo(() => createPlot(track), [track]);
  if (plot.forces.length === 0) return null;

  return (
    <>
      <Divider />
      <View style={styles.section}>
        <GForcePlot {...plot} accessibilityLabel={t('drives.performance.plotDescription')} />
        <View style={styles.legend}>
          <AppText variant="label">{t('drives.performance.peaks')}</AppText>
          {plot.peaks.map(({ category, color, valueG }) => (
            <View key={category} accessible style={styles.legendRow}>
              <View style={[styles.dot, { backgroundColor: colors[color] }]} />
              <AppText variant="caption" color="secondaryText" style={styles.legendLabel}>
                {t(`common.category.${category}`)}
              </AppText>
              <Numeral
                value={format.number(valueG, 2)}
                unit={t('drives.moment.forceUnit')}
                size={15}
              />
            </View>
          ))}
          <AppText variant="footnote">
            {t('drives.performance.outerRing', { limit: format.number(plot.limitG, 2) })}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    paddingLeft: spacing.md,
  },
  legend: { flex: 1, minWidth: 140, gap: spacing.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendLabel: { flex: 1 },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
});
