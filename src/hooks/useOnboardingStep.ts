import { useEffect, useState } from 'react';

import { useAccountServices } from './useServices';

const STORAGE_KEY = 'onboardingStepIndex';

/** The step survives a relaunch. The index is null until it has been read. */
export function useOnboardingStep(): [number | null, (stepIndex: number) => void] {
  const { storage } = useAccountServices();
  const [stepIndex, setStepIndex] = useState<number | null>(null);

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(
      (storedIndex) => setStepIndex(Number(storedIndex)),
      () => setStepIndex(0),
    );
  }, [storage]);

  function openStep(newIndex: number) {
    setStepIndex(newIndex);
    // Each step saves its own answer, so a failed write only repeats a step after a relaunch.
    storage.setItem(STORAGE_KEY, String(newIndex)).catch(() => undefined);
  }

  return [stepIndex, openStep];
}
