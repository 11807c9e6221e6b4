import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function IconCircle({ name, color = 'accentText', size = 44 }: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  // The light theme's accentText is dark enough for text, which makes its tint brown.
  const backgroundColor = applyOpacity(colors[color === 'accentText' ? 'accent' : color], 0.14);

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size / 2)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
