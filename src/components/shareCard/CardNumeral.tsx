import type { ReactNode } from 'react';

import { darkColors } from '../../theme/colors';
import { useCardScale } from './CardContext';
import { CardText } from './CardText';

/** Removes most of the font's leading. A smaller line height would clip the digits on iOS. */
const LEADING_TRIM_EM = 0.2;
const MIN_UNIT_SIZE = 10;

interface CardNumeralProps {
  value: string;
  unit?: string;
  size: number;
  color?: string;
  unitColor?: string;
}

export function CardNumeral({
  value,
  unit,
  size,
  color,
  unitColor = darkColors.secondaryText,
}: CardNumeralProps): ReactNode {
  const marginVertical = -LEADING_TRIM_EM * size * useCardScale();

  return (
    <CardText
      size={size}
      color={color}
      trackingEm={-0.01}
      style={{ marginVertical, fontVariant: ['tabular-nums'] }}
    >
      {value}
      {unit ? (
        <CardText
          size={Math.max(MIN_UNIT_SIZE, Math.min(17, size * 0.44))}
          color={unitColor}
          weight="semiBold"
          trackingEm={0}
        >{` ${unit}`}</CardText>
      ) : null}
    </CardText>
  );
}
