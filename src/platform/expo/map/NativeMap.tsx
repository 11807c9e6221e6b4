import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { getCoordinatesToFit, type MapLine, type MapProps } from '../../map';
import { toLatLng } from './latLng';
import { createMapStyle } from './mapStyle';
import { NativeMarker } from './NativeMarker';

const DASH_PATTERN = [2, 8];

export function NativeMap(props: MapProps): ReactElement {
  const { lines, markers, viewport, colorScheme, colors, isInteractive, style } = props;
  const { attributionInset = 0 } = props;
  const mapRef = useRef<MapView>(null);
  const hasFittedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  const mapStyle = useMemo(() => createMapStyle(colors), [colors]);

  useEffect(() => {
    // Fitting does nothing before the map is ready, and throws on Android with no coordinates.
    if (!isReady || height === 0 || viewport.coordinates.length === 0) return;
    mapRef.current?.fitToCoordinates(getCoordinatesToFit(viewport).map(toLatLng), {
      // Both platforms add `mapPadding` to this.
      edgePadding: {
        ...viewport.padding,
        bottom: Math.max(0, viewport.padding.bottom - attributionInset),
      },
      animated: hasFittedRef.current && !isMotionReduced,
    });
    hasFittedRef.current = true;
  }, [isReady, height, viewport, attributionInset, isMotionReduced]);

  return (
    <MapView
      ref={mapRef}
      style={style}
      onMapReady={() => setIsReady(true)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      // Android throws when the padding is set before the map is ready.
      mapPadding={
        isReady && attributionInset > 0
          ? { top: 0, right: 0, bottom: attributionInset, left: 0 }
          : undefined
      }
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      customMapStyle={mapStyle}
      userInterfaceStyle={colorScheme}
      loadingEnabled
      loadingBackgroundColor={colors.land}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
    >
      {lines.map((line, index) => (
        <NativeLine key={line.id} line={line} zIndex={index} />
      ))}
      {markers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}

function NativeLine({ line, zIndex }: { line: MapLine; zIndex: number }): ReactElement {
  // A new array makes the native view rebuild the whole line.
  const coordinates = useMemo(() => line.coordinates.map(toLatLng), [line.coordinates]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineDashPattern={line.isDashed ? DASH_PATTERN : undefined}
      lineCap="round"
      lineJoin="round"
      zIndex={zIndex}
    />
  );
}
