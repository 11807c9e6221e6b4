import { type ReactNode, useEffect, useEffectEvent, useMemo, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardPhoto } from '../../hooks/shareCard/useCardPhoto';
import type { CardContent, CardFormat, CardStyle } from '../../models/shareCard';
import { ForcedTheme } from '../../theme/ThemeProvider';
import { CardContext } from './CardContext';
import { CARD_HEIGHTS, CARD_WIDTH } from './cardDesign';
import { CardPhotoLayer } from './CardPhotoLayer';
import { cardDesigns } from './designs/cardDesigns';

export interface CardSpecification {
  style: CardStyle;
  format: CardFormat;
  content: CardContent;
  photo: CardPhoto;
}

interface ShareCardProps {
  card: CardSpecification;
  /** In points. The card is laid out at this size, because a scale transform would blur it. */
  width: number;
  onPhotoLoad?: (aspectRatio: number) => void;
  onPhotoError?: () => void;
  /** Called when every image of the card is on screen. */
  onReady?: () => void;
}

/** The count is null until the first image has mounted. */
const addToCount = (count: number | null, change: number) => (count ?? 0) + change;

export function ShareCard({
  card: { style, format, content, photo },
  width,
  onPhotoLoad,
  onPhotoError,
  onReady,
}: ShareCardProps): ReactNode {
  const { backgroundColor, getPhotoFrame, Overlay } = cardDesigns[style];
  const scale = width / CARD_WIDTH;
  const [pendingImageCount, addPendingImages] = useReducer(addToCount, null);
  const hasArtwork = photo.uri === null;
  const context = useMemo(() => ({ scale, hasArtwork, addPendingImages }), [scale, hasArtwork]);
  const overlay = useMemo(
    () => <Overlay content={content} format={format} />,
    [Overlay, content, format],
  );

  const reportReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    if (pendingImageCount === 0) reportReady();
  }, [pendingImageCount]);

  return (
    <View
      aria-hidden
      style={[styles.card, { width, height: CARD_HEIGHTS[format] * scale, backgroundColor }]}
    >
      <CardContext value={context}>
        <ForcedTheme scheme="dark">
          <CardPhotoLayer
            photo={photo}
            frame={getPhotoFrame(format)}
            onLoad={onPhotoLoad}
            onError={onPhotoError}
          />
          {overlay}
        </ForcedTheme>
      </CardContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', pointerEvents: 'none', userSelect: 'none' },
});
