import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { METRES_PER_DEGREE } from '../../analysis/geo';
import { decodeRoute } from '../../analysis/polyline';
import type { Coordinate } from '../../analysis/samples';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Moment } from '../../models/drive';
import type { MapViewport } from '../../platform/map';
import { getLandmarkMoments } from '../../utils/moments';
import { choosePinSides } from '../../utils/pinPlacement';
import { createProjection } from '../../utils/routeProjection';
import { createPinMarker } from '../route/MapPin';
import { RouteMap } from '../route/RouteMap';
import { getMomentType, momentAppearances } from './momentAppearance';

const FOCUS_RADIUS_DEG = 250 / METRES_PER_DEGREE;

interface MomentMapProps {
  polyline: string[];
  moments: Moment[];
  selectedMoment: Moment | null;
  onSelect: (moment: Moment) => void;
  padding: MapViewport['padding'];
  isInteractive?: boolean;
  isAnimated?: boolean;
}

function createFocus({ lat, lon }: Coordinate): Coordinate[] {
  return [
    { lat: lat - FOCUS_RADIUS_DEG, lon: lon - FOCUS_RADIUS_DEG },
    { lat: lat + FOCUS_RADIUS_DEG, lon: lon + FOCUS_RADIUS_DEG },
  ];
}

/** The owner's map: the whole route with its landmark pins, or a close view of the selected moment. */
export function MomentMap({
  polyline,
  moments,
  selectedMoment,
  onSelect,
  padding,
  isInteractive,
  isAnimated,
}: MomentMapProps): ReactNode {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const width = size.width - padding.left - padding.right;
  const height = size.height - padding.top - padding.bottom;
  const focus = useMemo(
    () => (selectedMoment ? createFocus(selectedMoment) : undefined),
    [selectedMoment],
  );

  const landmarkPins = useMemo(() => {
    const coordinates = decodeRoute(polyline).flat();
    const projectCoordinate = createProjection(coordinates, { width, height, padding: 0 });
    const landmarks = getLandmarkMoments(moments);
    const sides = choosePinSides(
      landmarks.map(projectCoordinate),
      coordinates.map(projectCoordinate),
    );
    return landmarks.map((moment, index) => ({ moment, side: sides[index] }));
  }, [polyline, moments, width, height]);

  const pins = selectedMoment ? [{ moment: selectedMoment, side: 'above' as const }] : landmarkPins;
  const markers = pins.map(({ moment, side }) => {
    const type = getMomentType(moment);
    return createPinMarker({
      ...momentAppearances[type],
      id: moment.id,
      coordinate: { lat: moment.lat, lon: moment.lon },
      label: t(`drives.moment.${type}.pin`),
      side,
      isSelected: moment === selectedMoment,
      onPress: () => onSelect(moment),
    });
  });

  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <RouteMap
        polyline={polyline}
        markers={markers}
        focus={focus}
        padding={padding}
        isInteractive={isInteractive}
        isAnimated={isAnimated}
        hasGapLines
      />
    </View>
  );
}
