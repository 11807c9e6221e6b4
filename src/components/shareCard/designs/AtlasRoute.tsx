import { Fragment, type ReactNode } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

import { decodeRoute } from '../../../analysis/polyline';
import type { CardContent } from '../../../models/shareCard';
import { darkColors, fixedColors } from '../../../theme/colors';
import { createProjection } from '../../../utils/routeProjection';
import { CardBox } from '../CardBox';
import type { Box } from '../cardDesign';
import { CardRoute } from '../CardRoute';
import { CardText } from '../CardText';
import { overlayStyles } from './overlayStyles';
import { positionMarkLabels } from './positionMarkLabels';

const PADDING = 16;
const LABEL_SIZE = { width: 32, height: 14 };
/** The leader line stops at this fraction of the way to the centre of its label. */
const LEADER_FRACTION = 0.55;

export function AtlasRoute({ content, box }: { content: CardContent; box: Box }): ReactNode {
  const { polyline, distanceMarks } = content;
  const coordinates = decodeRoute(polyline).flat();
  const projectCoordinate = createProjection(coordinates, { ...box, padding: PADDING });
  const marks = distanceMarks.map(({ coordinate }) => projectCoordinate(coordinate));
  const labels = positionMarkLabels(marks, coordinates.map(projectCoordinate), box);

  return (
    <>
      <CardRoute polyline={polyline} box={box} color={darkColors.route} padding={PADDING} />
      <CardBox box={box}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${box.width} ${box.height}`}>
          {marks.map(({ x, y }, index) => (
            <Fragment key={distanceMarks[index].distance}>
              <Line
                x1={x}
                y1={y}
                x2={x + (labels[index].x - x) * LEADER_FRACTION}
                y2={y + (labels[index].y - y) * LEADER_FRACTION}
                stroke={darkColors.secondaryText}
                strokeWidth={0.8}
              />
              <Circle
                cx={x}
                cy={y}
                r={2.8}
                fill={fixedColors.white}
                stroke={darkColors.background}
              />
            </Fragment>
          ))}
        </Svg>
        {labels.map(({ x, y }, index) => (
          <CardBox
            key={distanceMarks[index].distance}
            box={{ ...LABEL_SIZE, x: x - LABEL_SIZE.width / 2, y: y - LABEL_SIZE.height / 2 }}
            style={overlayStyles.centred}
          >
            <CardText size={10} weight="bold" trackingEm={0}>
              {distanceMarks[index].distance}
            </CardText>
          </CardBox>
        ))}
      </CardBox>
    </>
  );
}
