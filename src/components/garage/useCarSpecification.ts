import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { CarFields } from '../../models/car';

type Specification = Pick<CarFields, 'year' | 'drivetrain'> & Partial<Pick<CarFields, 'powerKw'>>;

/** "2021 · 180 kW · RWD", without the parts that are not set. */
export function useCarSpecification({ year, powerKw, drivetrain }: Specification): string {
  const { t } = useTranslation();
  const format = useFormatters();
  const power = powerKw && format.power(powerKw).text;
  return [year, power, drivetrain && t(`garage.drivetrain.${drivetrain}`)]
    .filter(Boolean)
    .join(' · ');
}
