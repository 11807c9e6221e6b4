import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoadRange } from '../../hooks/roads/useRoadRange';
import type { MapMarker } from '../../platform/map';
import { RANGE_BOUNDS, type RangeBound } from '../../services/roads/rangeEditing';
import { applyOpacity } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { RouteMap } from '../route/RouteMap';
import { boundAppearances } from './boundAppearances';

const SELECTION_WIDTH = 4.5;
const PADDING = { top: 32, right: 36, bottom: 32, left: 36 };

function MapHandle({ bound }: { bound: RangeBound }): ReactNode {
  const { colors, mapColors } = useTheme();
  const { icon, color } = boundAppearances[bound];

  return (
    <View
      style={[styles.circle, styles.halo, { backgroundColor: applyOpacity(colors[color], 0.2) }]}
    >
      <View
        style={[
          styles.circle,
          styles.disc,
          { backgroundColor: colors[color], borderColor: mapColors.land },
        ]}
      >
        <Icon name={icon} size={13} color="background" />
      </View>
    </View>
  );
}

interface RangeMapProps {
  polyline: string[];
  selection: RoadRange;
}

/** A drive's route with the selected part highlighted between two draggable handles. */
export function RangeMap({ polyline, selection }: RangeMapProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = selection.problem ? colors.red : colors.route;
  const markers = RANGE_BOUNDS.map((bound): MapMarker => ({
    id: bound,
    coordinate: selection.getBoundCoordinate(bound),
    anchor: { x: 0.5, y: 0.5 },
    zIndex: 2,
    accessibilityLabel: t(`roads.bound.${bound}.pin`),
    content: <MapHandle bound={bound} />,
    onDrag: (coordinate) => selection.moveToCoordinate(bound, coordinate),
  }));

  return (
    <RouteMap
      polyline={polyline}
      color="controlStroke"
      lines={[{ id: 'selection', coordinates: selection.line, color, width: SELECTION_WIDTH }]}
      markers={markers}
      padding={PADDING}
      hasGapLines
      isInteractive
    />
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  halo: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  disc: { width: 30, height: 30, borderWidth: 2 },
});
