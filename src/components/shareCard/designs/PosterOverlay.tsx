import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardFormat } from '../../../models/shareCard';
import { darkColors } from '../../../theme/colors';
import { CardBox } from '../CardBox';
import { useCardScale } from '../CardContext';
import {
  type Box,
  CARD_HEIGHTS,
  type CardDesign,
  createRowBox,
  getBottom,
  type OverlayProps,
  type PhotoFrame,
  TEXT_SCRIM_OPACITY,
} from '../cardDesign';
import { CardLogo } from '../CardLogo';
import { CardNumeral } from '../CardNumeral';
import { CardRoute } from '../CardRoute';
import { CardScrim } from '../CardScrim';
import { CardLabel, CardText } from '../CardText';
import { fitNumeralSize } from '../fitNumeralSize';
import { chooseRouteBox } from './chooseRouteBox';
import { overlayStyles } from './overlayStyles';

const MARGIN = 20;
const { accent: ORANGE, onAccent: INK } = darkColors;
/** Keeps the black route at a contrast of 3 on a black photo. */
const ROUTE_ORANGE_OPACITY = 0.66;

const LAYOUTS = {
  story: {
    headerY: 50,
    numeralSize: 138,
    lineSize: 25,
    photoY: 380,
    routeEndY: 436,
    focusY: 562,
    logoY: 584,
  },
  post: {
    headerY: 20,
    numeralSize: 112,
    lineSize: 21,
    photoY: 220,
    routeEndY: 296,
    focusY: 400,
    logoY: 416,
  },
  square: {
    headerY: 16,
    numeralSize: 90,
    lineSize: 17,
    photoY: 176,
    routeEndY: 224,
    focusY: 316,
    logoY: 329,
  },
};

function getPhotoFrame(format: CardFormat): PhotoFrame {
  const { photoY, focusY } = LAYOUTS[format];
  return { ...createRowBox(photoY, CARD_HEIGHTS[format] - photoY, 0), focusY };
}

function PosterOverlay({ content, format }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const scale = useCardScale();
  const { headerY, numeralSize, lineSize, photoY, routeEndY, focusY, logoY } = LAYOUTS[format];
  const { distance, corners, score } = content;
  const card = createRowBox(0, CARD_HEIGHTS[format], 0);
  const header = createRowBox(headerY, 14, MARGIN);
  const size = fitNumeralSize([distance.value], header.width + 6, numeralSize);
  const numeral = createRowBox(getBottom(header) + 8, size * 0.84, MARGIN - 4);
  // A comma descends below the digits.
  const descent = distance.value.includes(',') ? size * 0.17 : 0;
  const lines = {
    x: MARGIN,
    y: getBottom(numeral) + descent + 4,
    width: lineSize * 7.2,
    height: lineSize * 4.5,
  };
  const linesEndY = lines.y + lineSize * (score?.isBrakingOnly ? 4.5 : 3.8);
  const routeX = lines.x + lines.width;
  const routeBoxes: Box[] = [
    { x: routeX, y: lines.y, width: header.width - lines.width + 4, height: routeEndY - lines.y },
    createRowBox(linesEndY, routeEndY - linesEndY, MARGIN),
  ];
  const lineFont = { size: lineSize, color: INK, lineHeightEm: 1.14 };

  return (
    <>
      <CardScrim
        box={card}
        stops={[
          [focusY - 20, 0],
          [logoY + 4, TEXT_SCRIM_OPACITY],
        ]}
      />
      <CardScrim
        box={card}
        color={ORANGE}
        stops={[
          [photoY + 2, 1],
          [routeEndY, ROUTE_ORANGE_OPACITY],
          [focusY - 36, 0],
        ]}
      />
      <CardBox box={header} style={[overlayStyles.spacedRow, { gap: 16 * scale }]}>
        <CardLabel color={INK} weight="extraBold" style={styles.date}>
          {content.weekdayDate}
        </CardLabel>
        <CardLabel color={INK} weight="extraBold" style={styles.carName}>
          {content.carName}
        </CardLabel>
      </CardBox>
      <CardBox box={numeral} style={styles.numeral}>
        <CardNumeral value={distance.value} size={size} color={INK} />
      </CardBox>
      <CardBox box={lines} style={styles.lines}>
        <CardText {...lineFont}>{content.distanceUnitName}</CardText>
        <CardText {...lineFont}>
          {t('shareCard.card.cornerCount', { count: content.cornerCount, value: corners.value })}
        </CardText>
        {score && (
          <View
            style={[
              styles.score,
              { marginTop: 4 * scale, paddingHorizontal: 7 * scale, paddingVertical: 2 * scale },
            ]}
          >
            <CardText size={lineSize * 0.96} color={ORANGE}>
              {t('shareCard.card.score', { score: score.value })}
            </CardText>
            {score.isBrakingOnly && (
              <CardLabel size={lineSize * 0.44} color={ORANGE} weight="extraBold">
                {t('common.score.brakingOnly')}
              </CardLabel>
            )}
          </View>
        )}
      </CardBox>
      <CardRoute
        polyline={content.polyline}
        box={chooseRouteBox(content.polyline, routeBoxes)}
        color={INK}
        strokeWidth={lineSize * 0.17}
      />
      <CardBox box={createRowBox(logoY, 22, MARGIN)} style={overlayStyles.row}>
        <CardLogo size={format === 'story' ? 22 : 19} />
      </CardBox>
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexShrink: 0 },
  carName: { flexShrink: 1 },
  numeral: { justifyContent: 'center' },
  lines: { alignItems: 'flex-start' },
  score: { backgroundColor: INK },
});

/** Solid orange that fades into the photo, a very large distance and a thick black route. */
export const posterDesign: CardDesign = {
  backgroundColor: ORANGE,
  getPhotoFrame,
  Overlay: PosterOverlay,
};
