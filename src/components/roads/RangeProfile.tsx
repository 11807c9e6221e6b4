import { type ReactNode, useId, useMemo } from 'react';
import Svg, { ClipPath, Defs, Path, Rect } from 'react-native-svg';

import type { DistanceRange, Track } from '../../analysis/types';
import { useTheme } from '../../theme/ThemeProvider';
import { createSvgPath } from '../../utils/routeProjection';
import { createScale } from '../charts/chartScale';
import { createProfileSeries } from '../performance/profileSeries';

const TOP_MARGIN = 12;

interface RangeProfileProps {
  track: Track;
  range: DistanceRange;
  width: number;
  height: number;
  /** The margin for a handle at each side. The profile continues level through it. */
  inset: number;
}

/** The drive's elevation, highlighted within `range`. GPS gaps are red. */
export function RangeProfile({ track, range, width, height, inset }: RangeProfileProps): ReactNode {
  const { colors } = useTheme();
  const clipId = useId();

  const { scaleX, areaPath } = useMemo(() => {
    const { elevation, distanceRangeM } = createProfileSeries(track, 'metric');
    const scaleDistance = createScale(distanceRangeM, inset, width - inset);
    const scaleY = createScale(elevation.yRange, height, TOP_MARGIN);
    const points = elevation.points.map(({ x, y }) => ({ x: scaleDistance(x), y: scaleY(y) }));
    // A track with no altitude is drawn level.
    const outline = createSvgPath([{ x: 0, y: points.at(0)?.y ?? height / 2 }, ...points]);
    return { scaleX: scaleDistance, areaPath: `${outline}H${width}V${height}H0Z` };
  }, [track, width, height, inset]);

  function getRectangle(startM: number, endM: number) {
    return { x: scaleX(startM), width: Math.max(2, scaleX(endM) - scaleX(startM)), height };
  }

  const selection = getRectangle(range.startM, range.endM);
  const { distanceM } = track.fixes;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...selection} />
        </ClipPath>
      </Defs>
      <Path d={areaPath} fill={colors.controlStroke} fillOpacity={0.35} />
      <Rect {...selection} fill={colors.accent} fillOpacity={0.14} />
      <Path d={areaPath} fill={colors.accent} clipPath={`url(#${clipId})`} />
      {track.gapIndices.map((index) => (
        <Rect
          key={index}
          {...getRectangle(distanceM[index - 1], distanceM[index])}
          fill={colors.red}
          fillOpacity={0.7}
        />
      ))}
    </Svg>
  );
}
