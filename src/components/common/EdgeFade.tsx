import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';

import { applyOpacity } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  height: DimensionValue;
}

/** Blends one edge of the parent into the screen's background. */
export function EdgeFade({ edge, height }: EdgeFadeProps): ReactNode {
  const opaque = useTheme().colors.background;
  const transparent = applyOpacity(opaque, 0);

  return (
    <LinearGradient
      colors={edge === 'top' ? [opaque, transparent] : [transparent, opaque]}
      style={[styles.fade, { [edge]: 0, height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
