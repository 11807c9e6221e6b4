import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

const SIZE = 124;
const CENTRE = SIZE / 2;
const RADIUS = CENTRE - 4;

interface Force {
  /** Positive to the right. */
  lateralG: number;
  /** Positive forward, which is drawn upwards. */
  longitudinalG: number;
}

interface GForcePlotProps {
  forces: Force[];
  peaks: (Force & { color: ColorName })[];
  /** The force at the outer ring. */
  limitG: number;
  accessibilityLabel: string;
}

export function GForcePlot({
  forces,
  peaks,
  limitG,
  accessibilityLabel,
}: GForcePlotProps): ReactNode {
  const { colors } = useTheme();

  function getPosition({ lateralG, longitudinalG }: Force) {
    return {
      cx: CENTRE + (lateralG / limitG) * RADIUS,
      cy: CENTRE - (longitudinalG / limitG) * RADIUS,
    };
  }

  // Round-capped strokes of almost no length draw all the dots as one native view.
  const dotsPath = forces
    .map(getPosition)
    .map(({ cx, cy }) => `M${cx.toFixed(1)} ${cy.toFixed(1)}h0.1`)
    .join('');

  return (
    <View accessible role="img" accessibilityLabel={accessibilityLabel}>
      <Svg width={SIZE} height={SIZE}>
        <Circle
          cx={CENTRE}
          cy={CENTRE}
          r={RADIUS}
          fill={colors.background}
          stroke={colors.border}
        />
        <Circle cx={CENTRE} cy={CENTRE} r={RADIUS / 2} fill="none" stroke={colors.border} />
        <Path
          d={`M${CENTRE - RADIUS} ${CENTRE}h${2 * RADIUS}M${CENTRE} ${CENTRE - RADIUS}v${2 * RADIUS}`}
          stroke={colors.border}
        />
        <Path
          d={dotsPath}
          stroke={colors.route}
          strokeOpacity={0.7}
          strokeWidth={2}
          strokeLinecap="round"
        />
        {peaks.map((peak) => (
          <Circle
            key={peak.color}
            {...getPosition(peak)}
            r={4}
            fill={colors[peak.color]}
            stroke={colors.background}
          />
        ))}
      </Svg>
    </View>
  );
}
