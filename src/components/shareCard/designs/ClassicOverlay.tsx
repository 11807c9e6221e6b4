import type { ReactNode } from 'react';

import type { CardFormat } from '../../../models/shareCard';
import { darkColors, fixedColors } from '../../../theme/colors';
import { CardBox } from '../CardBox';
import {
  CARD_HEIGHTS,
  type CardDesign,
  createRowBox,
  getBottom,
  type OverlayProps,
  type PhotoFrame,
  ROUTE_SCRIM_OPACITY,
  TEXT_SCRIM_OPACITY,
} from '../cardDesign';
import { CardLogo } from '../CardLogo';
import { CardRoute } from '../CardRoute';
import { CardScrim, type ScrimStop } from '../CardScrim';
import { CardStatisticView } from '../CardStatisticView';
import { CardLabel } from '../CardText';
import { fitNumeralSize } from '../fitNumeralSize';
import { overlayStyles } from './overlayStyles';

const LAYOUTS = {
  story: { headerY: 54, route: createRowBox(108, 168, 32), focusY: 478, statisticsY: 524 },
  post: { headerY: 22, route: createRowBox(58, 134, 32), focusY: 344, statisticsY: 378 },
  square: { headerY: 18, route: createRowBox(48, 100, 32), focusY: 260, statisticsY: 290 },
};
/** The width of the row of statistics without their units and gaps. */
const NUMERALS_WIDTH = 215;

function getPhotoFrame(format: CardFormat): PhotoFrame {
  return { ...createRowBox(0, CARD_HEIGHTS[format], 0), focusY: LAYOUTS[format].focusY };
}

function ClassicOverlay({ content, format }: OverlayProps): ReactNode {
  const { headerY, route, focusY, statisticsY } = LAYOUTS[format];
  const header = createRowBox(headerY, 24);
  const frame = getPhotoFrame(format);
  const statistics = [
    content.distance,
    content.corners,
    content.score ? content.smoothness : content.climb,
  ];
  const numeralSize = fitNumeralSize(
    statistics.map(({ value }) => value),
    NUMERALS_WIDTH,
    34,
  );
  const routeStops: ScrimStop[] =
    content.polyline.length > 0 ? [[getBottom(route), ROUTE_SCRIM_OPACITY]] : [];

  return (
    <>
      <CardScrim
        box={frame}
        stops={[
          [getBottom(header) - 6, TEXT_SCRIM_OPACITY],
          ...routeStops,
          [getBottom(route) + frame.height * 0.14, 0],
          [focusY - 30, 0],
          [statisticsY, TEXT_SCRIM_OPACITY],
          [frame.height, 0.92],
        ]}
      />
      <CardBox box={header} style={overlayStyles.spacedRow}>
        <CardLogo />
        <CardLabel color={darkColors.text}>{content.longDate}</CardLabel>
      </CardBox>
      <CardRoute polyline={content.polyline} box={route} />
      <CardBox box={createRowBox(statisticsY, 52)} style={overlayStyles.spacedRow}>
        {statistics.map((statistic) => (
          <CardStatisticView
            key={statistic.label}
            statistic={statistic}
            size={numeralSize}
            labelColor={darkColors.text}
          />
        ))}
      </CardBox>
    </>
  );
}

/** A full-bleed photo, a white route above the car and three figures below it. */
export const classicDesign: CardDesign = {
  backgroundColor: fixedColors.black,
  getPhotoFrame,
  Overlay: ClassicOverlay,
};
