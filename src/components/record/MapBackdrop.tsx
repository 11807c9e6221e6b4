import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme/tokens';
import { EdgeFade } from '../common/EdgeFade';
import { ContourBackdrop } from '../route/ContourBackdrop';

/** Full-bleed contours that take the screen's spare height and fade into it. */
export function MapBackdrop({ children, style, onLayout }: ViewProps): ReactNode {
  return (
    <View aria-hidden onLayout={onLayout} style={[styles.backdrop, style]}>
      <ContourBackdrop hasLand />
      <EdgeFade edge="top" height="25%" />
      <EdgeFade edge="bottom" height="30%" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, minHeight: 200, marginHorizontal: -spacing.gutter },
});
