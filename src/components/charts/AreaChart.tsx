import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { createSvgPath, type Point } from '../../utils/routeProjection';
import { AppText } from '../common/AppText';
import { createScale, findNearestIndex, getRange, type ValueRange } from './chartScale';

/** The column of tick labels, to the right of the plot. */
export const Y_AXIS_WIDTH = 36;
const VERTICAL_PADDING = 6;
const TICK_LABEL_HEIGHT = 14;

interface AreaChartProps {
  /** In ascending `x`. */
  points: Point[];
  color: ColorName;
  height: number;
  accessibilityLabel: string;
  /** Dashed grid lines with labels. Passing a list, even an empty one, reserves the label column. */
  yTicks?: { value: number; label: string }[];
  /** The range of the points by default. */
  xRange?: ValueRange;
  yRange?: ValueRange;
  /** Marks the nearest point. */
  cursorX?: number | null;
  hasDots?: boolean;
}

export function AreaChart({
  points,
  color,
  height,
  accessibilityLabel,
  yTicks,
  xRange = getRange(points.map(({ x }) => x)),
  yRange = getRange(points.map(({ y }) => y)),
  cursorX = null,
  hasDots = false,
}: AreaChartProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const [size, handleLayout] = useLayoutSize();
  const width = Math.max(0, size.width - (yTicks ? Y_AXIS_WIDTH : 0));
  const horizontalPadding = hasDots ? VERTICAL_PADDING : 0;
  const scaleX = createScale(xRange, horizontalPadding, width - horizontalPadding);
  const scaleY = createScale(yRange, height - VERTICAL_PADDING, VERTICAL_PADDING);
  const positions = points.map(({ x, y }) => ({ x: scaleX(x), y: scaleY(y) }));
  const linePath = createSvgPath(positions);
  const cursor = cursorX === null ? undefined : positions[findNearestIndex(points, cursorX)];

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      onLayout={handleLayout}
      style={{ height }}
    >
      {width > 0 && points.length > 0 && (
        <Svg width={width} height={height} style={styles.plot}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors[color]} stopOpacity={0.3} />
              <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {yTicks?.map(({ value }) => (
            <Line
              key={value}
              x1={0}
              x2={width}
              y1={scaleY(value)}
              y2={scaleY(value)}
              stroke={colors.border}
              strokeDasharray={[3, 3]}
            />
          ))}
          <Path d={`${linePath}V${height}H${positions[0].x}Z`} fill={`url(#${gradientId})`} />
          <Path
            d={linePath}
            fill="none"
            stroke={colors[color]}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {hasDots &&
            positions.map(({ x, y }) => (
              <Circle key={x} cx={x} cy={y} r={2.5} fill={colors[color]} />
            ))}
          {cursor && (
            <>
              <Line x1={cursor.x} x2={cursor.x} y1={0} y2={height} stroke={colors.controlStroke} />
              <Circle
                cx={cursor.x}
                cy={cursor.y}
                r={4.5}
                fill={colors[color]}
                stroke={colors.card}
                strokeWidth={2}
              />
            </>
          )}
        </Svg>
      )}
      {yTicks?.map(({ value, label }) => (
        <AppText
          key={value}
          variant="tab"
          color="mutedText"
          allowFontScaling={false}
          style={[styles.tickLabel, { top: scaleY(value) - TICK_LABEL_HEIGHT / 2 }]}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute' },
  tickLabel: { position: 'absolute', right: 0, lineHeight: TICK_LABEL_HEIGHT },
});
