import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../hooks/useSettings';
import { RowGroup } from '../common/RowGroup';
import { ChoiceRow } from './ChoiceRow';

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation();
  const { units, theme, setUnits, setTheme } = useSettings((settings) => settings);

  return (
    <RowGroup>
      <ChoiceRow
        icon="resize-outline"
        label={t('settings.units.label')}
        options={['metric', 'imperial']}
        value={units}
        getOptionLabel={(option) => t(`settings.units.${option}`)}
        onChange={setUnits}
      />
      <ChoiceRow
        icon="contrast-outline"
        label={t('settings.theme.label')}
        options={['system', 'light', 'dark']}
        value={theme}
        getOptionLabel={(option) => t(`settings.theme.${option}`)}
        onChange={setTheme}
      />
    </RowGroup>
  );
}
