import { useState } from 'react';

interface AsyncAction {
  isRunning: boolean;
  errorMessage: string | null;
  runAction(action: () => Promise<void>): void;
}

export function useAsyncAction(): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runAction(action: () => Promise<void>): void {
    setIsRunning(true);
    setErrorMessage(null);
    action()
      .catch((error: unknown) => setErrorMessage(String(error)))
      .finally(() => setIsRunning(false));
  }

  return { isRunning, errorMessage, runAction };
}
