import { type ReactNode, useState } from 'react';

import { NavigationBar } from '../../components/common/NavigationBar';
import { AudienceStep } from '../../components/onboarding/AudienceStep';
import { CarStep } from '../../components/onboarding/CarStep';
import { LocationStep } from '../../components/onboarding/LocationStep';
import { NicknameStep } from '../../components/onboarding/NicknameStep';
import { StepIndicator } from '../../components/onboarding/StepIndicator';
import { SignOutSheet } from '../../components/settings/SignOutSheet';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useOnboardingStep } from '../../hooks/useOnboardingStep';

const STEPS = [NicknameStep, AudienceStep, LocationStep, CarStep];

export function OnboardingScreen(): ReactNode {
  const [stepIndex, openStep] = useOnboardingStep();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  function goBack() {
    if (stepIndex) openStep(stepIndex - 1);
    else setIsSignOutOpen(true);
  }
  useHardwareBack(goBack);

  if (stepIndex === null) return null;
  const Step = STEPS[stepIndex];
  return (
    <>
      <Step
        header={
          <NavigationBar onBack={goBack}>
            <StepIndicator stepNumber={stepIndex + 1} stepCount={STEPS.length} />
          </NavigationBar>
        }
        onComplete={() => openStep(stepIndex + 1)}
      />
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </>
  );
}
