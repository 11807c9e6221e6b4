import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '../../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. It shrinks and fades while pressed, or only fades with Reduce Motion. */
export function PressableScale({ style, ...props }: PressableScaleProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const scaleChange = useReducedMotion() ? 0 : 0.02;

  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * 0.25,
    transform: [{ scale: 1 - pressProgress.get() * scaleChange }],
  }));

  function animatePress(target: number) {
    pressProgress.set(withTiming(target, { duration: durationsMs.fast }));
  }

  return (
    <AnimatedPressable
      role={props.accessibilityRole ? undefined : 'button'}
      {...props}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, pressStyle]}
    />
  );
}
