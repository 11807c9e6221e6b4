import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormatters, type DateFormatters } from '../utils/dateFormatters';
import { createQuantityFormatters, type QuantityFormatters } from '../utils/quantityFormatters';
import { useDevice } from './useDevice';
import { useSettings } from './useSettings';

type Formatters = QuantityFormatters & DateFormatters;

/** Formats values in the user's units, with the app's language and the device region's conventions. */
export function useFormatters(): Formatters {
  const { clock, locale } = useDevice();
  const units = useSettings((settings) => settings.units);
  const { t, i18n } = useTranslation();
  const localeTag = locale.regionCode ? `${i18n.language}-${locale.regionCode}` : i18n.language;

  return useMemo(
    () => ({
      ...createQuantityFormatters({ t, localeTag, units }),
      ...createDateFormatters({ t, localeTag, clock }),
    }),
    [t, localeTag, units, clock],
  );
}
