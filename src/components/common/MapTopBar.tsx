import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { durationsMs } from '../../theme/tokens';
import { FloatingBar } from './FloatingBar';
import { NavigationBar } from './NavigationBar';

interface MapTopBarProps {
  /** True once the map has scrolled away, which turns the floating buttons into a navigation bar. */
  isSolid: boolean;
  title: string;
  subtitle?: string;
  /** Receives the IconButton variant that suits the bar. */
  trailing?: (variant: 'plain' | 'blurred') => ReactNode;
}

/** Lies over a scroll view whose content starts with a MapHeader. Render it after that view. */
export function MapTopBar({ isSolid, title, subtitle, trailing }: MapTopBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!isSolid) return <FloatingBar trailing={trailing?.('blurred')} />;

  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.fast)}
      style={[styles.bar, { paddingTop: insets.top }]}
    >
      <NavigationBar title={title} subtitle={subtitle} trailing={trailing?.('plain')} hasDivider />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.background },
}));
