import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { createSvgPath, type Point } from '../../utils/routeProjection';
import { createScale, findNearestIndex, getRange } from './chartScale';

const VERTICAL_PADDING = 8;
/** Keeps a calm trace flat, where fitting it to the height would magnify its noise. */
const MIN_RANGE_G = 0.25;

interface GForceTraceProps {
  /** Seconds from the moment, and force in g. Not empty. */
  points: Point[];
  halfWindowS: number;
  color: ColorName;
  height: number;
  /** The part of the trace above it is drawn in `color`. */
  thresholdG?: number;
  accessibilityLabel: string;
}

export function GForceTrace({
  points,
  halfWindowS,
  color,
  height,
  thresholdG = 0,
  accessibilityLabel,
}: GForceTraceProps): ReactNode {
  const { colors } = useTheme();
  const clipId = useId();
  const [{ width }, handleLayout] = useLayoutSize();
  const rangeG = getRange([0, MIN_RANGE_G, thresholdG, ...points.map(({ y }) => y)]);
  const scaleX = createScale({ min: -halfWindowS, max: halfWindowS }, 0, width);
  const scaleY = createScale(rangeG, height - VERTICAL_PADDING, VERTICAL_PADDING);
  const positions = points.map(({ x, y }) => ({ x: scaleX(x), y: scaleY(y) }));
  const linePath = createSvgPath(positions);
  const areaPath = `${linePath}V${scaleY(0)}H${positions[0].x}Z`;
  const momentPosition = positions[findNearestIndex(points, 0)];
  const guideY = scaleY(thresholdG);
  const line = { d: linePath, fill: 'none', strokeWidth: 1.8, strokeLinejoin: 'round' } as const;

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      onLayout={handleLayout}
      style={{ height }}
    >
      <Svg width={width} height={height} style={styles.plot}>
        <Path d={areaPath} fill={colors.secondaryText} fillOpacity={0.08} />
        <Line
          x1={0}
          x2={width}
          y1={guideY}
          y2={guideY}
          stroke={colors.controlStroke}
          strokeDasharray={[4, 4]}
        />
        <Path {...line} stroke={colors.secondaryText} />
        {thresholdG > 0 && (
          <>
            <Defs>
              <ClipPath id={clipId}>
                <Rect width={width} height={guideY} />
              </ClipPath>
            </Defs>
            <G clipPath={`url(#${clipId})`}>
              <Path d={areaPath} fill={colors[color]} fillOpacity={0.3} />
              <Path {...line} stroke={colors[color]} strokeWidth={2.2} />
            </G>
          </>
        )}
        <Circle
          cx={momentPosition.x}
          cy={momentPosition.y}
          r={5}
          fill={colors[color]}
          stroke={colors.background}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute' },
});
