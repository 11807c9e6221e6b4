import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type LayoutSize, useLayoutSize } from '../../hooks/useLayoutSize';
import { darkColors } from '../../theme/colors';
import { images } from '../../theme/images';
import { durationsMs } from '../../theme/tokens';

const PLACEHOLDER = { width: 1080, height: 1920, tyreLineY: 1440 };

interface CarPhotoProps {
  /** An absolute URI. The placeholder artwork shows without one, and when it fails to load. */
  uri: string | null | undefined;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the photo. */
  children?: ReactNode;
  onLoad?: () => void;
}

/** Positions the artwork so that the car stands in the lower part of a frame of any shape. */
function getPlaceholderFrame({ width, height }: LayoutSize) {
  const scale = Math.max(width / PLACEHOLDER.width, height / PLACEHOLDER.height);
  const tyreLineFraction = width / height > 4 / 3 ? 0.88 : 0.75;
  return {
    left: (width - PLACEHOLDER.width * scale) / 2,
    top: height * tyreLineFraction - PLACEHOLDER.tyreLineY * scale,
    width: PLACEHOLDER.width * scale,
    height: PLACEHOLDER.height * scale,
  };
}

export function CarPhoto({ uri, style, children, onLoad }: CarPhotoProps): ReactNode {
  const [size, handleLayout] = useLayoutSize();
  const [failedUri, setFailedUri] = useState<string | null>(null);

  return (
    <View onLayout={handleLayout} style={[styles.frame, style]}>
      {uri && uri !== failedUri ? (
        <Image
          aria-hidden
          source={{ uri }}
          recyclingKey={uri}
          // Cars usually stand below the middle of a photo.
          contentPosition={{ top: '60%', left: '50%' }}
          transition={durationsMs.fast}
          onLoad={onLoad}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Image
          aria-hidden
          source={images.carPlaceholder}
          onLoad={onLoad}
          style={[styles.placeholder, getPlaceholderFrame(size)]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: darkColors.raisedSurface },
  placeholder: { position: 'absolute' },
});
