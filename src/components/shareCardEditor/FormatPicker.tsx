import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { CARD_FORMATS, type CardFormat } from '../../models/shareCard';
import type { IconName } from '../../theme/icons';
import { SegmentedControl } from '../common/SegmentedControl';

const FORMAT_ICONS: Record<CardFormat, IconName> = {
  story: 'phone-portrait-outline',
  post: 'tablet-portrait-outline',
  square: 'square-outline',
};

interface FormatPickerProps {
  value: CardFormat;
  onChange: (format: CardFormat) => void;
}

export function FormatPicker({ value, onChange }: FormatPickerProps): ReactNode {
  const { t } = useTranslation();
  const hasIcons = !useIsNarrowScreen();

  return (
    <SegmentedControl
      accessibilityLabel={t('shareCard.format.label')}
      options={CARD_FORMATS.map((format) => ({
        value: format,
        label: t(`shareCard.format.${format}`),
        icon: hasIcons ? FORMAT_ICONS[format] : undefined,
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
