import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '../../analysis/units';
import { useLayoutSize } from '../../hooks/useLayoutSize';

const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  /** The selected position from 0 to 1, or null before the first touch. */
  fraction: number | null;
  onChange: (fraction: number) => void;
  /** The change of `fraction` for one screen reader step. */
  step: number;
  /** Width at the right edge that is not part of the plot. */
  rightInset?: number;
  accessibilityLabel: string;
  accessibilityValue: string;
  children: ReactNode;
}

/** Selects a horizontal position on the charts in it. A vertical drag still scrolls the screen. */
export function Scrubber({
  fraction,
  onChange,
  step,
  rightInset = 0,
  accessibilityLabel,
  accessibilityValue,
  children,
}: ScrubberProps): ReactNode {
  const [{ width }, handleLayout] = useLayoutSize();

  function selectPosition({ x }: { x: number }) {
    onChange(clamp(x / Math.max(1, width - rightInset), 0, 1));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const change = nativeEvent.actionName === 'increment' ? step : -step;
    onChange(clamp((fraction ?? 0) + change, 0, 1));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(selectPosition);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectPosition);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={accessibilityLabel}
        aria-valuetext={accessibilityValue}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        collapsable={false}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
