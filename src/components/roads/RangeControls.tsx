import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Track } from '../../analysis/types';
import type { RoadRange } from '../../hooks/roads/useRoadRange';
import { useFormatters } from '../../hooks/useFormatters';
import { RANGE_BOUNDS } from '../../services/roads/rangeEditing';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Numeral } from '../common/Numeral';
import { RangeSlider } from './RangeSlider';

interface RangeControlsProps {
  track: Track;
  selection: RoadRange;
}

/** The selection's length, the slider, and the position of each end. */
export function RangeControls({ track, selection }: RangeControlsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <Numeral {...format.distance(selection.lengthM)} size={34} />
        <AppText variant="caption" align="right" style={styles.hint}>
          {t('roads.editor.hint')}
        </AppText>
      </View>
      <RangeSlider track={track} range={selection.range} onMove={selection.moveToDistance} />
      <View aria-hidden style={styles.row}>
        {RANGE_BOUNDS.map((bound) => (
          <AppText key={bound} variant="caption">
            {t(`roads.bound.${bound}.label`)}{' '}
            <AppText variant="strongCaption">
              {format.distanceMarker(selection.range[bound])}
            </AppText>
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  hint: { flexShrink: 1 },
});
