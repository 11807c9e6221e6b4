import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { useDevice } from '../../hooks/useDevice';
import { CARD_PIXEL_SIZES } from '../../services/shareCards/cardOptions';
import { type CardSpecification, ShareCard } from '../shareCard/ShareCard';

const IMAGE_TIMEOUT_MS = 15_000;

interface CardCaptureProps {
  card: CardSpecification;
  onCaptured: (uri: string) => void;
  onError: () => void;
}

/**
 * Lays `card` out at its pixel size and captures it once its images are displayed. Mount it under
 * an opaque view: the native capture needs a view that is in the window and not transparent.
 */
export function CardCapture({ card, onCaptured, onError }: CardCaptureProps): ReactNode {
  const { photos } = useDevice();
  const viewRef = useRef<View>(null);
  const [isReady, setIsReady] = useState(false);
  const size = CARD_PIXEL_SIZES[card.format];

  const reportTimeout = useEffectEvent(onError);
  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => reportTimeout(), IMAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  function captureCard() {
    setIsReady(true);
    photos.captureView(viewRef, size).then(onCaptured, onError);
  }

  return (
    <View style={styles.clip}>
      <View ref={viewRef} testID="card-capture" collapsable={false} style={styles.card}>
        <ShareCard
          card={card}
          width={size.width / PixelRatio.get()}
          onReady={captureCard}
          onPhotoError={onError}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  card: { position: 'absolute', top: 0, left: 0 },
});
