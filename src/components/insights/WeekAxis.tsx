import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { Week } from '../../services/insights/weeks';
import { AxisLabels } from '../charts/AxisLabels';

export function WeekAxis({
  weeks,
  style,
}: {
  weeks: Week[];
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  // A date without a time parses as midnight UTC.
  return (
    <AxisLabels
      labels={[format.shortDate(weeks[0].startDate, 'UTC'), t('insights.thisWeek')]}
      style={style}
    />
  );
}
