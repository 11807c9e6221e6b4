import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardFormat } from '../../../models/shareCard';
import { applyOpacity, fixedColors } from '../../../theme/colors';
import { CardBox } from '../CardBox';
import { useCardScale } from '../CardContext';
import {
  CARD_HEIGHTS,
  CARD_WIDTH,
  type CardDesign,
  createRowBox,
  getBottom,
  type OverlayProps,
  type PhotoFrame,
  ROUTE_SCRIM_OPACITY,
  TEXT_SCRIM_OPACITY,
} from '../cardDesign';
import { CardLogo } from '../CardLogo';
import { CardScrim } from '../CardScrim';
import { CardStatisticView } from '../CardStatisticView';
import { overlayStyles } from './overlayStyles';
import { RingDial } from './RingDial';

const LAYOUTS = {
  story: { logoY: 48, dialY: 90, diameter: 288, photoY: 150, focusY: 520, statisticsY: 552 },
  post: { logoY: 18, dialY: 52, diameter: 228, photoY: 110, focusY: 372, statisticsY: 392 },
  square: { logoY: 12, dialY: 42, diameter: 184, photoY: 70, focusY: 296, statisticsY: 310 },
};

function getPhotoFrame(format: CardFormat): PhotoFrame {
  const { photoY, focusY } = LAYOUTS[format];
  return { ...createRowBox(photoY, CARD_HEIGHTS[format] - photoY, 0), focusY };
}

function RingOverlay({ content, format }: OverlayProps): ReactNode {
  const scale = useCardScale();
  const { logoY, dialY, diameter, photoY, focusY, statisticsY } = LAYOUTS[format];
  const dial = createRowBox(dialY, diameter, (CARD_WIDTH - diameter) / 2);
  const statistics = content.score
    ? content.categoryScores
    : [content.corners, content.climb, content.twistIndex];

  return (
    <>
      <CardScrim
        box={createRowBox(0, CARD_HEIGHTS[format], 0)}
        stops={[
          [photoY, 1],
          [dialY + diameter * 0.66, TEXT_SCRIM_OPACITY],
          [getBottom(dial) - 8, ROUTE_SCRIM_OPACITY],
          [focusY - 34, 0.15],
          [statisticsY, TEXT_SCRIM_OPACITY],
          [CARD_HEIGHTS[format], 0.92],
        ]}
      />
      <CardBox box={createRowBox(logoY, 24)} style={overlayStyles.centred}>
        <CardLogo size={format === 'story' ? 22 : 19} />
      </CardBox>
      <RingDial content={content} box={dial} />
      <CardBox box={createRowBox(statisticsY, 40, 20)} style={overlayStyles.row}>
        {statistics.map((statistic, index) => (
          <Fragment key={statistic.label}>
            {index > 0 && <View style={[styles.divider, { width: scale }]} />}
            <View style={styles.column}>
              <CardStatisticView isCentred statistic={statistic} size={22} />
            </View>
          </Fragment>
        ))}
      </CardBox>
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  divider: { height: '70%', backgroundColor: applyOpacity(fixedColors.white, 0.25) },
});

/** The score and the route inside a large ring, over a darkened photo. */
export const ringDesign: CardDesign = {
  backgroundColor: fixedColors.black,
  getPhotoFrame,
  Overlay: RingOverlay,
};
