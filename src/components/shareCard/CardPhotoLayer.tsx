import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { CardPhoto } from '../../hooks/shareCard/useCardPhoto';
import { darkColors } from '../../theme/colors';
import { images } from '../../theme/images';
import { CardBox } from './CardBox';
import { useCardScale, usePendingImage } from './CardContext';
import type { PhotoFrame } from './cardDesign';
import { computePhotoBox } from './photoPlacement';

interface CardPhotoLayerProps {
  photo: CardPhoto;
  frame: PhotoFrame;
  onLoad?: (aspectRatio: number) => void;
  onError?: () => void;
}

export function CardPhotoLayer({ photo, frame, onLoad, onError }: CardPhotoLayerProps): ReactNode {
  const scale = useCardScale();
  const handleDisplay = usePendingImage();
  const { uri, focus } = photo;
  const aspectRatio = photo.aspectRatio ?? frame.width / frame.height;
  // The size does not depend on the focus.
  const { width, height } = computePhotoBox(frame, aspectRatio, { x: 0, y: 0 });

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = computePhotoBox(frame, aspectRatio, focus.get());
    return { transform: [{ translateX: x * scale }, { translateY: y * scale }] };
  });

  return (
    <CardBox
      box={frame}
      style={[styles.frame, { borderRadius: (frame.cornerRadius ?? 0) * scale }]}
    >
      <Animated.View style={[{ width: width * scale, height: height * scale }, positionStyle]}>
        <Image
          key={uri}
          testID="card-image"
          source={uri === null ? images.carPlaceholder : { uri }}
          onLoad={({ source }) => onLoad?.(source.width / source.height)}
          onDisplay={handleDisplay}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </CardBox>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: darkColors.raisedSurface },
});
