import { type ReactNode, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ElevationPoint } from '../../../models/shareCard';
import { darkColors } from '../../../theme/colors';
import { createSvgPath } from '../../../utils/routeProjection';
import { createScale, getRange } from '../../charts/chartScale';
import { CardBox } from '../CardBox';
import type { Box } from '../cardDesign';

const INSET = 2;
/** Keeps the GPS noise of a flat drive from filling the height. */
const MIN_ALTITUDE_SPAN_M = 60;

export function AtlasProfile({ points, box }: { points: ElevationPoint[]; box: Box }): ReactNode {
  const gradientId = useId();
  if (points.length < 2) return null;

  const { width, height } = box;
  const { min, max } = getRange(points.map(({ altM }) => altM));
  const altitudeRange = { min, max: Math.max(max, min + MIN_ALTITUDE_SPAN_M) };
  const scaleX = createScale(getRange(points.map(({ distanceM }) => distanceM)), 0, width);
  const scaleY = createScale(altitudeRange, height - INSET, INSET);
  const linePath = createSvgPath(
    points.map(({ distanceM, altM }) => ({ x: scaleX(distanceM), y: scaleY(altM) })),
  );

  return (
    <CardBox box={box}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={darkColors.route} stopOpacity={0.35} />
            <Stop offset="1" stopColor={darkColors.route} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${linePath}V${height}H0Z`} fill={`url(#${gradientId})`} />
        <Path
          d={linePath}
          fill="none"
          stroke={darkColors.route}
          strokeWidth={1.6}
          strokeLinejoin="round"
        />
      </Svg>
    </CardBox>
  );
}
