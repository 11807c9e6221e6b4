import { type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs, spacing } from '../../theme/tokens';

const STAGGER_MS = 50;
/** Later rows are off screen, and would still be invisible when the user scrolls to them. */
const MAX_STAGGER_INDEX = 8;

/** Fades in and rises after the items before it. Reanimated skips this with Reduce Motion. */
export function StaggeredEntrance({
  index,
  children,
}: {
  index: number;
  children: ReactNode;
}): ReactNode {
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.sm }],
  }));

  useEffect(() => {
    const delayMs = Math.min(index, MAX_STAGGER_INDEX) * STAGGER_MS;
    progress.set(withDelay(delayMs, withTiming(1, { duration: durationsMs.normal })));
  }, [index, progress]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
