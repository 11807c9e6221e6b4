import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { decodeRoute } from '../../analysis/polyline';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { createProjection, createSvgPath } from '../../utils/routeProjection';
import { IconCircle } from '../common/IconCircle';
import { MapBackdrop } from './MapBackdrop';

interface RouteProgressProps {
  polyline: string[] | undefined;
  /** The share of the route that is drawn in colour, from 0 to 1. */
  progress: number;
}

export function RouteProgress({ polyline, progress }: RouteProgressProps): ReactNode {
  const { colors } = useTheme();
  const topInset = useSafeAreaInsets().top + spacing.xxl;
  const [{ width, height }, handleLayout] = useLayoutSize();

  const points = useMemo(() => {
    const coordinates = decodeRoute(polyline ?? []).flat();
    const frame = { width, height: height - topInset, padding: spacing.huge };
    return coordinates.map(createProjection(coordinates, frame));
  }, [polyline, width, height, topInset]);
  const finishedPoints = points.slice(0, Math.max(1, Math.round(points.length * progress)));
  const [start, tip] = [finishedPoints.at(0), finishedPoints.at(-1)];

  return (
    <MapBackdrop onLayout={handleLayout} style={styles.backdrop}>
      {polyline?.length === 0 && <IconCircle name="car-sport-outline" size={88} />}
      {start && tip && width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <G
            transform={`translate(0 ${topInset})`}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d={createSvgPath(points)} stroke={colors.controlStroke} strokeWidth={3} />
            <Path d={createSvgPath(finishedPoints)} stroke={colors.route} strokeWidth={4} />
            <Circle
              cx={start.x}
              cy={start.y}
              r={5}
              fill={colors.background}
              stroke={colors.text}
              strokeWidth={3}
            />
            <Circle cx={tip.x} cy={tip.y} r={16} fill={colors.text} opacity={0.18} />
            <Circle cx={tip.x} cy={tip.y} r={6} fill={colors.text} />
          </G>
        </Svg>
      )}
    </MapBackdrop>
  );
}

const styles = StyleSheet.create({ backdrop: { alignItems: 'center', justifyContent: 'center' } });
