import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { EdgeFade } from './EdgeFade';
import { FloatingBar } from './FloatingBar';

interface MapHeaderProps {
  /** The map. */
  children: ReactNode;
  height: number;
  trailing?: ReactNode;
}

export function MapHeader({ children, height, trailing }: MapHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View style={{ height }}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
      <EdgeFade edge="top" height={insets.top + spacing.huge} />
      <EdgeFade edge="bottom" height={spacing.huge} />
      <FloatingBar trailing={trailing} />
    </View>
  );
}
