import { type ReactNode, useMemo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { decodeRoute } from '../../analysis/polyline';
import { useTheme } from '../../theme/ThemeProvider';
import { createProjection, createRoundedSvgPath } from '../../utils/routeProjection';

/** A thumbnail polyline has few points, which looks jagged at the size of a card. */
const CORNER_RADIUS = 8;

export interface RouteDrawingProps {
  polyline: string[];
  width: number;
  height: number;
  /** A colour value; the theme's route colour by default. */
  color?: string;
  endColor?: string;
  strokeWidth?: number;
  padding?: number;
  /** Marks the start with a ring and the end with a dot. */
  hasEnds?: boolean;
}

/** A route fitted into a box of known size. */
export function RouteDrawing({
  polyline,
  width,
  height,
  color,
  endColor = color,
  strokeWidth = 2.5,
  padding = strokeWidth * 3,
  hasEnds = false,
}: RouteDrawingProps): ReactNode {
  const { colors } = useTheme();

  const { path, start, end } = useMemo(() => {
    const route = decodeRoute(polyline);
    const projectCoordinate = createProjection(route.flat(), { width, height, padding });
    const lines = route.map((line) => line.map(projectCoordinate));
    return {
      path: lines.map((line) => createRoundedSvgPath(line, CORNER_RADIUS)).join(''),
      start: lines.at(0)?.at(0),
      end: lines.at(-1)?.at(-1),
    };
  }, [polyline, width, height, padding]);

  if (!start || !end) return null;

  return (
    <Svg width={width} height={height}>
      <Path
        d={path}
        fill="none"
        stroke={color ?? colors.route}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {hasEnds && (
        <>
          <Circle cx={end.x} cy={end.y} r={strokeWidth * 1.7} fill={endColor ?? colors.text} />
          <Circle
            cx={start.x}
            cy={start.y}
            r={strokeWidth * 1.4}
            fill={colors.background}
            stroke={endColor ?? colors.text}
            strokeWidth={strokeWidth * 0.8}
          />
        </>
      )}
    </Svg>
  );
}
