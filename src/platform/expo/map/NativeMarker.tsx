import { useEffect, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { Marker, type MarkerDragStartEndEvent } from 'react-native-maps';

import type { MapMarker } from '../../map';
import { toCoordinate, toLatLng } from './latLng';

/** Long enough for the icon font to draw after the first layout. */
const RASTERISATION_DURATION_MS = 500;

export function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { anchor, onDrag } = marker;
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const [isRasterised, setIsRasterised] = useState(false);

  useEffect(() => {
    if (!layout) return undefined;
    const timeout = setTimeout(() => setIsRasterised(true), RASTERISATION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [layout]);

  // Apple Maps ignores `anchor`, and takes the offset of the view's centre in points.
  const centerOffset = {
    x: (0.5 - anchor.x) * (layout?.width ?? 0),
    y: (0.5 - anchor.y) * (layout?.height ?? 0),
  };
  const reportDrag = ({ nativeEvent }: Pick<MarkerDragStartEndEvent, 'nativeEvent'>) =>
    onDrag?.(toCoordinate(nativeEvent.coordinate));

  return (
    <Marker
      coordinate={toLatLng(marker.coordinate)}
      anchor={anchor}
      centerOffset={centerOffset}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      accessibilityRole={marker.onPress ? 'button' : 'image'}
      tracksViewChanges={!isRasterised}
      onPress={marker.onPress}
      draggable={onDrag !== undefined}
      onDrag={reportDrag}
      onDragEnd={reportDrag}
    >
      <View collapsable={false} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
        {marker.content}
      </View>
    </Marker>
  );
}
