import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { decodePolyline } from '../../analysis/polyline';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Road } from '../../models/road';
import { RANGE_BOUNDS } from '../../services/roads/rangeEditing';
import { choosePinSides } from '../../utils/pinPlacement';
import { createProjection } from '../../utils/routeProjection';
import { createPinMarker } from '../route/MapPin';
import { RouteMap } from '../route/RouteMap';
import { boundAppearances } from './boundAppearances';

/** Room for a pin's pill around the road. */
const MARGIN = 56;
const BUTTON_ROW_HEIGHT = 48;
/** Also keeps a pin out of the header's fade. */
const BOTTOM_MARGIN = 68;

/** A road with a pin at each end. It fills a MapHeader. */
export function RoadMap({ road }: { road: Road }): ReactNode {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const top = useSafeAreaInsets().top + BUTTON_ROW_HEIGHT + MARGIN;
  const polyline = useMemo(() => [road.polyline], [road.polyline]);
  const line = useMemo(() => decodePolyline(road.polyline), [road.polyline]);

  const ends = [
    { lat: road.startLat, lon: road.startLon },
    { lat: road.endLat, lon: road.endLon },
  ];
  const frame = {
    width: size.width - 2 * MARGIN,
    height: size.height - top - BOTTOM_MARGIN,
    padding: 0,
  };
  const projectCoordinate = createProjection(line, frame);
  const sides = choosePinSides(ends.map(projectCoordinate), line.map(projectCoordinate));
  const markers = RANGE_BOUNDS.map((bound, index) =>
    createPinMarker({
      ...boundAppearances[bound],
      id: bound,
      coordinate: ends[index],
      label: t(`roads.bound.${bound}.label`),
      accessibilityLabel: t(`roads.bound.${bound}.pin`),
      variant: 'solid',
      side: sides[index],
    }),
  );

  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <RouteMap
        polyline={polyline}
        markers={markers}
        padding={{ top, right: MARGIN, bottom: BOTTOM_MARGIN, left: MARGIN }}
        hasEnds={false}
      />
    </View>
  );
}
