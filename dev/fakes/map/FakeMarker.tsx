import { useRef, type ReactElement } from 'react';
import { Pressable, View, type GestureResponderEvent, type ViewStyle } from 'react-native';

import type { Coordinate } from '../../../src/analysis/samples';
import type { MapMarker } from '../../../src/platform/map';
import type { MapProjection } from './mapProjection';

type FakeMarkerProps = MapMarker & { projection: MapProjection };

export function FakeMarker(props: FakeMarkerProps): ReactElement {
  const { coordinate, anchor, content, accessibilityLabel, onPress, onDrag, projection } = props;
  const dragStartRef = useRef<{ coordinate: Coordinate; pageX: number; pageY: number }>(null);
  const { x, y } = projection.toPoint(coordinate);
  const style: ViewStyle = {
    position: 'absolute',
    left: 0,
    top: 0,
    zIndex: props.zIndex,
    transform: [
      { translateX: x },
      { translateY: y },
      { translateX: `${-anchor.x * 100}%` },
      { translateY: `${-anchor.y * 100}%` },
    ],
  };

  if (onPress) {
    return (
      <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress} style={style}>
        {content}
      </Pressable>
    );
  }

  const startDrag = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    dragStartRef.current = { coordinate, pageX, pageY };
  };
  const continueDrag = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    const start = dragStartRef.current;
    if (!start) return;
    const offset = { x: pageX - start.pageX, y: pageY - start.pageY };
    onDrag?.(projection.moveCoordinate(start.coordinate, offset));
  };
  const dragHandlers = onDrag && {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: startDrag,
    onResponderMove: continueDrag,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[style, { pointerEvents: onDrag ? 'auto' : 'none' }]}
      {...dragHandlers}
    >
      {content}
    </View>
  );
}
