import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { Moment } from '../../models/drive';
import type { Quantity } from '../../utils/quantityFormatters';

/** A throttle moment measures the rate of change of the force; every other measures the force. */
export function useMomentForce({ category, valueG }: Moment): Quantity {
  const { t } = useTranslation();
  const value = useFormatters().number(valueG, 2);
  const unit = t(category === 'throttle' ? 'drives.moment.jerkUnit' : 'drives.moment.forceUnit');
  return { value, unit, text: `${value} ${unit}` };
}
