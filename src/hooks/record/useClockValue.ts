import { useEffect, useState } from 'react';

import { useDevice } from '../useDevice';
import { useIsForeground } from '../useIsForeground';

const POLL_INTERVAL_MS = 250;

/**
 * Derives a value from the clock, and renders again only when that value changes. Nothing counts
 * ticks, because timers stop while the screen is off. `deriveValue` must be memoised.
 */
export function useClockValue<Value extends string | number | boolean>(
  deriveValue: (nowMs: number) => Value,
): Value {
  const { clock } = useDevice();
  const isForeground = useIsForeground();
  const [value, setValue] = useState(() => deriveValue(clock.getTimeMs()));

  useEffect(() => {
    if (!isForeground) return undefined;
    const interval = setInterval(() => {
      const newValue = deriveValue(clock.getTimeMs());
      if (newValue !== value) setValue(newValue);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock, deriveValue, isForeground, value]);

  return value;
}
