import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardFormat } from '../../../models/shareCard';
import { fixedColors, lightColors } from '../../../theme/colors';
import { CardBox } from '../CardBox';
import { useCardScale } from '../CardContext';
import {
  type CardDesign,
  createRowBox,
  getBottom,
  type OverlayProps,
  type PhotoFrame,
  ROUTE_SCRIM_OPACITY,
} from '../cardDesign';
import { CardLogo } from '../CardLogo';
import { CardRoute } from '../CardRoute';
import { CardScrim } from '../CardScrim';
import { CardStatisticView } from '../CardStatisticView';
import { CardText } from '../CardText';
import { fitNumeralSize } from '../fitNumeralSize';
import { overlayStyles } from './overlayStyles';
import { PrintStamp } from './PrintStamp';

const MARGIN = 22;
const PHOTO_RADIUS = 5;
const STAMP_SIZE = 80;
const TITLE_HEIGHT = 66;
/** The width of the row of statistics without their units and gaps. */
const NUMERALS_WIDTH = 150;

const LAYOUTS = {
  story: { photo: createRowBox(56, 392, MARGIN), routeHeight: 150, focusY: 398, gap: 12 },
  post: { photo: createRowBox(22, 280, MARGIN), routeHeight: 108, focusY: 268, gap: 8 },
  square: { photo: createRowBox(22, 202, MARGIN), routeHeight: 74, focusY: 198, gap: 5 },
};

/** Each fills TITLE_HEIGHT. A title that is still too long ends in an ellipsis. */
function getTitleFont({ length }: string) {
  if (length <= 25) return { size: 27, lineCount: 2 };
  if (length <= 50) return { size: 19, lineCount: 3 };
  return { size: 14, lineCount: 4 };
}

function getPhotoFrame(format: CardFormat): PhotoFrame {
  const { photo, focusY } = LAYOUTS[format];
  return { ...photo, focusY, cornerRadius: PHOTO_RADIUS };
}

function PrintOverlay({ content, format }: OverlayProps): ReactNode {
  const scale = useCardScale();
  const { photo, routeHeight, gap } = LAYOUTS[format];
  const route = createRowBox(photo.y + gap * 1.5, routeHeight, MARGIN + 20);
  const stamp = {
    x: photo.x + photo.width - STAMP_SIZE - 8,
    y: getBottom(photo) - STAMP_SIZE * 0.4,
    width: STAMP_SIZE,
    height: STAMP_SIZE,
  };
  const title = {
    ...createRowBox(getBottom(photo) + gap, TITLE_HEIGHT, MARGIN),
    width: content.score ? stamp.x - MARGIN : photo.width,
  };
  const rule = createRowBox(getBottom(title) + gap, 1.5, MARGIN);
  const statistics = [content.distance, content.corners, content.climb];
  const numeralSize = fitNumeralSize(
    statistics.map(({ value }) => value),
    NUMERALS_WIDTH,
    20,
  );

  return (
    <>
      {content.polyline.length > 0 && (
        <CardScrim
          box={photo}
          stops={[
            [photo.y, 0.6],
            [getBottom(route), ROUTE_SCRIM_OPACITY],
            [getBottom(route) + photo.height * 0.2, 0],
          ]}
          style={{ overflow: 'hidden', borderRadius: PHOTO_RADIUS * scale }}
        />
      )}
      <CardRoute polyline={content.polyline} box={route} strokeWidth={2.6} />
      {content.score && <PrintStamp score={content.score} box={stamp} />}
      <CardBox box={title} style={styles.title}>
        <CardText {...getTitleFont(content.title)} color={fixedColors.ink} lineHeightEm={1.14}>
          {content.title}
        </CardText>
      </CardBox>
      <CardBox box={rule} style={styles.rule} />
      <CardBox box={createRowBox(getBottom(rule) + gap + 2, 35, MARGIN)} style={styles.footer}>
        <View style={[overlayStyles.row, { gap: 15 * scale }]}>
          {statistics.map((statistic) => (
            <CardStatisticView
              key={statistic.label}
              statistic={statistic}
              size={numeralSize}
              labelSize={9}
              color={fixedColors.ink}
              labelColor={lightColors.secondaryText}
            />
          ))}
        </View>
        <CardLogo
          size={19}
          tileColor={fixedColors.ink}
          roadColor={fixedColors.paper}
          wordmarkColor={fixedColors.ink}
        />
      </CardBox>
    </>
  );
}

const styles = StyleSheet.create({
  title: { justifyContent: 'center' },
  rule: { backgroundColor: fixedColors.ink },
  footer: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});

/** A photo inset on paper, with the title, the figures and a score stamp. */
export const printDesign: CardDesign = {
  backgroundColor: fixedColors.paper,
  getPhotoFrame,
  Overlay: PrintOverlay,
};
