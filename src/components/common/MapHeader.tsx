import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { EdgeFade } from './EdgeFade';

/** Blends a map into the top of a screen, under the status bar. */
export function MapHeader({
  children,
  height,
}: {
  children: ReactNode;
  height: number;
}): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View style={{ height }}>
      {children}
      <EdgeFade edge="top" height={insets.top + spacing.xxxl} />
      {/* Short, because the map provider's attribution is near this edge. */}
      <EdgeFade edge="bottom" height={spacing.xxl} />
    </View>
  );
}
