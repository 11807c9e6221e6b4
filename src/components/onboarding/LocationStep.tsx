import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationAccess } from '../../hooks/useLocationAccess';
import { DescriptionRow } from '../common/DescriptionRow';
import { PillButton } from '../common/PillButton';
import { RowGroup } from '../common/RowGroup';
import { StepLayout, type StepProps } from './StepLayout';

const EXPLANATIONS = [
  { name: 'precise', icon: 'locate' },
  { name: 'background', icon: 'phone-portrait-outline' },
  { name: 'control', icon: 'shield-checkmark-outline' },
] as const;

/** The disclosure that the stores require before the system asks for background location. */
export function LocationStep({ header, onComplete }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { requestAccess, requestBackgroundAccess } = useLocationAccess();
  const [isRequesting, setIsRequesting] = useState(false);

  // A refusal does not stop onboarding: the Record screen explains it and offers the fix.
  async function requestPermissions() {
    setIsRequesting(true);
    try {
      const problem = await requestAccess();
      if (!problem) await requestBackgroundAccess();
    } finally {
      onComplete();
    }
  }

  return (
    <StepLayout
      header={header}
      title={t('onboarding.location.title')}
      message={t('onboarding.location.message')}
      footer={
        <PillButton
          label={t('onboarding.continue')}
          isLoading={isRequesting}
          onPress={() => void requestPermissions()}
        />
      }
    >
      <RowGroup>
        {EXPLANATIONS.map(({ name, icon }) => (
          <DescriptionRow
            key={name}
            icon={icon}
            title={t(`onboarding.location.${name}.title`)}
            description={t(`onboarding.location.${name}.message`)}
          />
        ))}
      </RowGroup>
    </StepLayout>
  );
}
