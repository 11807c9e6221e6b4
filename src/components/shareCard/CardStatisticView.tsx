import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CardStatistic } from '../../models/shareCard';
import { darkColors } from '../../theme/colors';
import { useCardScale } from './CardContext';
import { CardNumeral } from './CardNumeral';
import { CardLabel, CardText } from './CardText';

const PHRASE_SIZE = 12;

interface CardStatisticViewProps {
  statistic: CardStatistic;
  size: number;
  labelSize?: number;
  color?: string;
  labelColor?: string;
  /** Centres the statistic, with its label below the value. */
  isCentred?: boolean;
}

export function CardStatisticView({
  statistic: { label, value, unit, isPhrase },
  size,
  labelSize,
  color,
  labelColor = darkColors.secondaryText,
  isCentred = false,
}: CardStatisticViewProps): ReactNode {
  const scale = useCardScale();

  return (
    <View
      style={{
        flexDirection: isCentred ? 'column-reverse' : 'column',
        alignItems: isCentred ? 'center' : 'flex-start',
        gap: size * 0.12 * scale,
      }}
    >
      <CardLabel size={labelSize} color={labelColor}>
        {label}
      </CardLabel>
      <View style={{ height: size * scale, justifyContent: 'center' }}>
        {isPhrase ? (
          <CardText size={PHRASE_SIZE} color={color} weight="bold" trackingEm={0}>
            {value}
          </CardText>
        ) : (
          <CardNumeral value={value} unit={unit} size={size} color={color} unitColor={labelColor} />
        )}
      </View>
    </View>
  );
}
