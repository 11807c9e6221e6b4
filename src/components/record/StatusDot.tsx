import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

export function StatusDot({ color, size }: { color: ColorName; size: number }): ReactNode {
  const backgroundColor = useTheme().colors[color];
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}
