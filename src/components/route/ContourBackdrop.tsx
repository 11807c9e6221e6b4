import type { ReactNode } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { images } from '../../theme/images';
import { useTheme } from '../../theme/ThemeProvider';

interface ContourBackdropProps {
  /** Fills the background with the map's land colour. */
  hasLand?: boolean;
  /** Replaces the theme's contour colour. */
  color?: string;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent with drawn contour lines. */
export function ContourBackdrop({
  hasLand = false,
  color,
  style,
}: ContourBackdropProps): ReactNode {
  const { mapColors } = useTheme();

  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        hasLand && { backgroundColor: mapColors.land },
        style,
      ]}
    >
      <Image
        source={images.contours}
        resizeMode="cover"
        tintColor={color ?? mapColors.contour}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
  image: { width: '100%', height: '100%' },
});
