import { useEffect, useState } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const easeOut = Easing.out(Easing.cubic);

/**
 * Rises from 0 to 1, starting `delayMs` after mounting. It re-renders on each frame, for content
 * such as text that a style cannot animate. It is always 1 when disabled and with Reduce Motion.
 */
export function useEntranceProgress(isEnabled: boolean, durationMs: number, delayMs = 0): number {
  const isAnimated = !useReducedMotion() && isEnabled;
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (!isAnimated) return;
    const startTimeMs = performance.now() + delayMs;
    let frameId = requestAnimationFrame(function advanceFrame() {
      const elapsedFraction = Math.min(1, (performance.now() - startTimeMs) / durationMs);
      setProgress(easeOut(Math.max(0, elapsedFraction)));
      if (elapsedFraction < 1) frameId = requestAnimationFrame(advanceFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isAnimated, durationMs, delayMs]);

  return isAnimated ? progress : 1;
}
