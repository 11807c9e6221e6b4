import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardFormat } from '../../../models/shareCard';
import { darkColors } from '../../../theme/colors';
import { images } from '../../../theme/images';
import { Icon } from '../../common/Icon';
import { CardBox } from '../CardBox';
import { useCardScale, usePendingImage } from '../CardContext';
import {
  CARD_HEIGHTS,
  type CardDesign,
  createRowBox,
  getBottom,
  type OverlayProps,
  type PhotoFrame,
  TEXT_SCRIM_OPACITY,
} from '../cardDesign';
import { CardLogo } from '../CardLogo';
import { CardScrim } from '../CardScrim';
import { CardLabel } from '../CardText';
import { AtlasProfile } from './AtlasProfile';
import { AtlasRoute } from './AtlasRoute';
import { AtlasTable, RULE_COLOR } from './AtlasTable';
import { overlayStyles } from './overlayStyles';

const MARGIN = 14;
const PADDING = 14;

const LAYOUTS = {
  story: {
    sheetY: 40,
    headerHeight: 44,
    routeEndY: 292,
    focusY: 416,
    profileY: 436,
    tableY: 496,
    rowHeight: 54,
  },
  post: {
    sheetY: 14,
    headerHeight: 36,
    routeEndY: 196,
    focusY: 296,
    profileY: 308,
    tableY: 348,
    rowHeight: 44,
  },
  square: {
    sheetY: 14,
    headerHeight: 34,
    routeEndY: 166,
    focusY: 254,
    profileY: 264,
    tableY: 300,
    rowHeight: 46,
  },
};

function getPhotoFrame(format: CardFormat): PhotoFrame {
  const { routeEndY, focusY, tableY } = LAYOUTS[format];
  const y = routeEndY - 50;
  return { ...createRowBox(y, tableY - y, 0), focusY };
}

function AtlasOverlay({ content, format }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const scale = useCardScale();
  const handleContoursDisplay = usePendingImage();
  const { sheetY, headerHeight, routeEndY, focusY, profileY, tableY, rowHeight } = LAYOUTS[format];
  const { distance, smoothness, corners, twistIndex, climb } = content;
  const photo = getPhotoFrame(format);
  const header = createRowBox(sheetY, headerHeight, MARGIN);
  const rows =
    format === 'square'
      ? [[distance, smoothness, corners]]
      : [
          [distance, smoothness],
          [corners, twistIndex],
        ];
  const table = createRowBox(tableY, rows.length * rowHeight, MARGIN);
  const caption = createRowBox(profileY, 13, MARGIN + PADDING);

  return (
    <>
      <CardScrim
        box={createRowBox(0, CARD_HEIGHTS[format], 0)}
        color={darkColors.background}
        stops={[
          [photo.y + 2, 1],
          [routeEndY - 6, TEXT_SCRIM_OPACITY],
          [routeEndY + 46, 0.1],
          [focusY - 24, 0.1],
          [profileY, TEXT_SCRIM_OPACITY],
          [getBottom(photo) - 2, 1],
        ]}
      />
      <CardBox box={createRowBox(0, routeEndY + 30, 0)} style={styles.contours}>
        <Image
          testID="card-image"
          source={images.contours}
          onDisplay={handleContoursDisplay}
          style={StyleSheet.absoluteFill}
        />
      </CardBox>
      <CardBox
        box={createRowBox(sheetY, getBottom(table) - sheetY, MARGIN)}
        style={[styles.ruled, { borderWidth: scale }]}
      />
      <CardBox
        box={header}
        style={[
          overlayStyles.spacedRow,
          styles.ruled,
          { borderBottomWidth: scale, paddingHorizontal: PADDING * scale },
        ]}
      >
        <CardLogo size={20} />
        <View style={[overlayStyles.row, { gap: 8 * scale }]}>
          <CardLabel color={darkColors.text}>{content.longDate}</CardLabel>
          <Icon name="compass-outline" size={18 * scale} />
        </View>
      </CardBox>
      <AtlasRoute
        content={content}
        box={createRowBox(getBottom(header), routeEndY - getBottom(header), MARGIN + 4)}
      />
      <CardBox box={caption}>
        <CardLabel size={9.5}>{t('shareCard.card.climbed', { climb: climb.text })}</CardLabel>
      </CardBox>
      <AtlasProfile
        points={content.elevationProfile}
        box={createRowBox(getBottom(caption), tableY - getBottom(caption) - 3, MARGIN + PADDING)}
      />
      <AtlasTable rows={rows} box={table} />
    </>
  );
}

const styles = StyleSheet.create({
  contours: { opacity: 0.13 },
  ruled: { borderColor: RULE_COLOR },
});

/** A framed survey sheet: contours, a route with distance marks, a profile and a ruled table. */
export const atlasDesign: CardDesign = {
  backgroundColor: darkColors.background,
  getPhotoFrame,
  Overlay: AtlasOverlay,
};
