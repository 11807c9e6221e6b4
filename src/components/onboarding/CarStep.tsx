import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCarForm } from '../../hooks/garage/useCarForm';
import { type CarWithPhoto, useCars } from '../../hooks/useCars';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useUpdateProfile } from '../../hooks/useMe';
import { useRequestErrorMessage } from '../../hooks/useRequestErrorMessage';
import { InlineMessage } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { SlowNotice } from '../common/SlowNotice';
import { CarForm } from '../garage/CarForm';
import { StepLayout, type StepProps } from './StepLayout';

type CarStepProps = Pick<StepProps, 'header'>;

function FirstCarForm({ header, car }: CarStepProps & { car: CarWithPhoto | null }): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const updateProfile = useUpdateProfile();
  const errorMessage = useRequestErrorMessage(updateProfile.error);
  const completeOnboarding = () => updateProfile.mutate({ onboardingCompleted: true });
  const form = useCarForm({ car, onSaved: completeOnboarding });

  return (
    <>
      <StepLayout
        header={header}
        title={t('onboarding.car.title')}
        message={t('onboarding.car.message')}
        footer={
          <>
            {errorMessage ? <InlineMessage tone="error" text={errorMessage} /> : null}
            <PillButton
              label={t('garage.form.save')}
              isLoading={form.isSaving || updateProfile.isPending}
              onPress={form.submit}
            />
            {!isKeyboardVisible && (
              <PillButton
                variant="ghost"
                size="medium"
                label={t('onboarding.car.skip')}
                onPress={completeOnboarding}
              />
            )}
          </>
        }
      >
        <CarForm state={form} />
      </StepLayout>
      {updateProfile.isPending && <SlowNotice onRetry={completeOnboarding} />}
    </>
  );
}

/** The last step. A car that was saved before an interruption is edited, never added twice. */
export function CarStep({ header }: CarStepProps): ReactNode {
  const { data: cars, isPending } = useCars();
  return !isPending && <FirstCarForm header={header} car={cars?.at(0) ?? null} />;
}
