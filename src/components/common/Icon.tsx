import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { useTheme } from '../../theme/ThemeProvider';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
