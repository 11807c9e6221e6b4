import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import type { CardContent } from '../../../models/shareCard';
import { applyOpacity, darkColors, fixedColors } from '../../../theme/colors';
import { getScoreColor } from '../../../theme/scoreBands';
import { CardBox } from '../CardBox';
import { useCardScale } from '../CardContext';
import type { Box } from '../cardDesign';
import { CardNumeral } from '../CardNumeral';
import { CardRoute } from '../CardRoute';
import { CardLabel } from '../CardText';
import { fitNumeralSize } from '../fitNumeralSize';
import { overlayStyles } from './overlayStyles';

// In a view box of 100 × 100.
const RADIUS = 47.8;
const STROKE_WIDTH = 4.2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: 50, cy: 50, r: RADIUS, fill: 'none' };
const TRACK_COLOR = applyOpacity(fixedColors.white, 0.2);

/** An unscored drive has a thin outline, with its distance and the reason inside. */
export function RingDial({ content, box }: { content: CardContent; box: Box }): ReactNode {
  const scale = useCardScale();
  const { score, smoothness, distance, polyline } = content;
  const diameter = box.width;
  const color = score ? darkColors[getScoreColor(score.value)] : darkColors.secondaryText;
  const hasRoute = polyline.length > 0;
  const numeralSize = score
    ? fitNumeralSize([smoothness.value], diameter * 0.66, diameter * 0.38)
    : fitNumeralSize([distance.value], diameter * 0.58, diameter * 0.3);

  /** A centred box, from fractions of the diameter. */
  function createInnerBox(top: number, width: number, height: number): Box {
    return {
      x: box.x + (diameter * (1 - width)) / 2,
      y: box.y + diameter * top,
      width: diameter * width,
      height: diameter * height,
    };
  }

  return (
    <>
      <CardBox box={box} style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Circle {...CIRCLE} stroke={TRACK_COLOR} strokeWidth={score ? STROKE_WIDTH : 0.8} />
          {score && (
            <Circle
              {...CIRCLE}
              stroke={color}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * score.value) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </CardBox>
      <CardBox
        box={createInnerBox(hasRoute ? 0.13 : 0.22, 0.88, 0.48)}
        style={[overlayStyles.centred, { gap: diameter * 0.04 * scale }]}
      >
        <CardLabel size={Math.max(9, diameter * 0.04)} color={color} weight="bold">
          {score ? smoothness.label : smoothness.value}
        </CardLabel>
        <CardNumeral
          value={score ? smoothness.value : distance.value}
          unit={score ? undefined : distance.unit}
          size={numeralSize}
        />
      </CardBox>
      <CardRoute polyline={polyline} box={createInnerBox(0.6, 0.56, 0.26)} strokeWidth={2} />
    </>
  );
}
