import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriveEditor } from '../../hooks/useDriveEditor';
import { useMe } from '../../hooks/useMe';
import type { Audience, Drive } from '../../models/drive';
import { audienceIcons, AudienceOptions } from '../common/AudienceOptions';
import { Sheet } from '../common/Sheet';
import { DropdownButton } from './DropdownButton';

export function AudienceDropdown({ drive }: { drive: Drive }): ReactNode {
  const { t } = useTranslation();
  const { defaultAudience } = useMe();
  const saveChanges = useDriveEditor(drive.id);
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`common.audience.${drive.audience}.title`);

  function selectAudience(audience: Audience) {
    setIsOpen(false);
    if (audience !== drive.audience) saveChanges({ audience });
  }

  return (
    <>
      <DropdownButton
        icon={audienceIcons[drive.audience]}
        label={label}
        accessibilityLabel={t('drives.audience.button', { audience: label })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('common.audience.label')}>
        <AudienceOptions
          value={drive.audience}
          defaultAudience={defaultAudience}
          onChange={selectAudience}
        />
      </Sheet>
    </>
  );
}
