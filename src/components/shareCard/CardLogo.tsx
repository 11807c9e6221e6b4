import type { ComponentProps, ReactNode } from 'react';

import { fixedColors } from '../../theme/colors';
import { Logo } from '../common/Logo';
import { useCardScale } from './CardContext';

/** `size` is in card units. */
export function CardLogo({ size = 22, ...props }: ComponentProps<typeof Logo>): ReactNode {
  return <Logo wordmarkColor={fixedColors.white} {...props} size={size * useCardScale()} />;
}
