import { useEffect, useState } from 'react';

import { useDevice } from './useDevice';

/** Whole seconds until `deadlineMs`. It reads the clock, because timers stop in the background. */
export function useCountdown(deadlineMs: number): number {
  const { clock } = useDevice();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  const remainingS = Math.max(0, Math.ceil((deadlineMs - timeMs) / 1000));
  const isRunning = remainingS > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setTimeMs(clock.getTimeMs()), 1000);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  return remainingS;
}
