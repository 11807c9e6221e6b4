import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe, useUpdateProfile } from '../../hooks/useMe';
import { useRequestErrorMessage } from '../../hooks/useRequestErrorMessage';
import { AudienceOptions } from '../common/AudienceOptions';
import { InlineMessage } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { SlowNotice } from '../common/SlowNotice';
import { StepLayout, type StepProps } from './StepLayout';

export function AudienceStep({ header, onComplete }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { defaultAudience } = useMe();
  const [audience, setAudience] = useState(defaultAudience);
  const updateProfile = useUpdateProfile();
  const errorMessage = useRequestErrorMessage(updateProfile.error);

  function saveAudience() {
    updateProfile.mutate({ defaultAudience: audience }, { onSuccess: onComplete });
  }

  return (
    <>
      <StepLayout
        header={header}
        title={t('onboarding.audience.title')}
        message={t('onboarding.audience.message')}
        footer={
          <>
            {errorMessage ? <InlineMessage tone="error" text={errorMessage} /> : null}
            <PillButton
              label={t('onboarding.continue')}
              isLoading={updateProfile.isPending}
              onPress={saveAudience}
            />
          </>
        }
      >
        <AudienceOptions value={audience} onChange={setAudience} />
        <InlineMessage icon="lock-closed-outline" text={t('onboarding.audience.privateProfile')} />
      </StepLayout>
      {updateProfile.isPending && <SlowNotice onRetry={saveAudience} />}
    </>
  );
}
