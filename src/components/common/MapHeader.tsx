import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { AttributionInsetContext } from '../route/AttributionInsetContext';
import { EdgeFade } from './EdgeFade';

const BOTTOM_FADE_HEIGHT = spacing.xxl;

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
      <AttributionInsetContext value={BOTTOM_FADE_HEIGHT}>{children}</AttributionInsetContext>
      <EdgeFade edge="top" height={insets.top + spacing.xxxl} />
      <EdgeFade edge="bottom" height={BOTTOM_FADE_HEIGHT} />
    </View>
  );
}
