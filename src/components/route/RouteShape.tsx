import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { RouteDrawing, type RouteDrawingProps } from './RouteDrawing';

interface RouteShapeProps extends Omit<RouteDrawingProps, 'width' | 'height'> {
  style?: StyleProp<ViewStyle>;
}

/** A route fitted into whatever box the layout gives it. */
export function RouteShape({ style, ...drawingProps }: RouteShapeProps): ReactNode {
  const [size, handleLayout] = useLayoutSize();

  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.box, style]}>
      <View style={StyleSheet.absoluteFill}>
        {size.width > 0 && <RouteDrawing {...drawingProps} {...size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ box: { pointerEvents: 'none' } });
