import type { ReactNode } from 'react';

import { fixedColors } from '../../theme/colors';
import { RouteDrawing } from '../route/RouteDrawing';
import { CardBox } from './CardBox';
import { useCardScale } from './CardContext';
import type { Box } from './cardDesign';

interface CardRouteProps {
  polyline: string[];
  box: Box;
  color?: string;
  strokeWidth?: number;
  padding?: number;
}

export function CardRoute({
  polyline,
  box,
  color = fixedColors.white,
  strokeWidth = 3,
  padding = strokeWidth * 2,
}: CardRouteProps): ReactNode {
  const scale = useCardScale();

  return (
    <CardBox box={box}>
      <RouteDrawing
        hasEnds
        polyline={polyline}
        color={color}
        width={box.width * scale}
        height={box.height * scale}
        strokeWidth={strokeWidth * scale}
        padding={padding * scale}
      />
    </CardBox>
  );
}
