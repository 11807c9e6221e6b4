import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useCardScale } from './CardContext';
import type { Box } from './cardDesign';

interface CardBoxProps {
  box: Box;
  /** Lengths in `style` are points, not card units. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function CardBox({ box, style, children }: CardBoxProps): ReactNode {
  const scale = useCardScale();
  const position: ViewStyle = {
    position: 'absolute',
    left: box.x * scale,
    top: box.y * scale,
    width: box.width * scale,
    height: box.height * scale,
  };
  return <View style={[position, style]}>{children}</View>;
}
