import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { getCardAspectRatio } from '../../services/shareCards/cardOptions';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';
import type { Point } from '../../utils/routeProjection';
import { CARD_WIDTH } from '../shareCard/cardDesign';
import { cardDesigns } from '../shareCard/designs/cardDesigns';
import { moveFocus } from '../shareCard/photoPlacement';
import { type CardSpecification, ShareCard } from '../shareCard/ShareCard';

/** Screen reader actions that replace the drag, in card units. */
const MOVE_ACTIONS = [
  { name: 'left', translation: { x: -24, y: 0 } },
  { name: 'right', translation: { x: 24, y: 0 } },
  { name: 'up', translation: { x: 0, y: -24 } },
  { name: 'down', translation: { x: 0, y: 24 } },
] as const;

interface CardPreviewProps {
  card: CardSpecification;
  onPhotoLoad: (aspectRatio: number) => void;
  onPhotoError: () => void;
}

/** The card at the largest size that fits. Dragging it moves its photo. */
export function CardPreview({ card, onPhotoLoad, onPhotoError }: CardPreviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [area, handleLayout] = useLayoutSize();
  const width = Math.floor(Math.min(area.width, area.height * getCardAspectRatio(card.format)));
  const frame = cardDesigns[card.style].getPhotoFrame(card.format);
  const { aspectRatio, focus } = card.photo;
  const { title, distance } = card.content;

  function movePhoto(translation: Point) {
    'worklet';
    if (aspectRatio !== null) focus.set(moveFocus(frame, aspectRatio, focus.get(), translation));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) movePhoto(action.translation);
  }

  const unitsPerPoint = CARD_WIDTH / width;
  const drag = Gesture.Pan()
    .minDistance(0)
    .onChange(({ changeX, changeY }) => {
      movePhoto({ x: changeX * unitsPerPoint, y: changeY * unitsPerPoint });
    });

  return (
    <View testID="card-preview-area" onLayout={handleLayout} style={styles.area}>
      {width > 0 && (
        <GestureDetector gesture={drag}>
          <View
            accessible
            role="img"
            accessibilityLabel={t('shareCard.preview', {
              style: t(`shareCard.style.${card.style}`),
              title,
              distance: distance.text,
            })}
            accessibilityActions={MOVE_ACTIONS.map(({ name }) => ({
              name,
              label: t(`shareCard.photo.move.${name}`),
            }))}
            onAccessibilityAction={handleAccessibilityAction}
            collapsable={false}
            style={styles.card}
          >
            <ShareCard
              card={card}
              width={width}
              onPhotoLoad={onPhotoLoad}
              onPhotoError={onPhotoError}
            />
            <View style={[StyleSheet.absoluteFill, styles.outline]} />
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that the card's size cannot change the area that it is measured against.
  card: { position: 'absolute', overflow: 'hidden', borderRadius: radii.option },
  outline: { borderRadius: radii.option, borderWidth: 1, borderColor: colors.border },
}));
