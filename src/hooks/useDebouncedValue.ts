import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** The latest value that stayed unchanged for a pause in typing. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [settledValue, setSettledValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return settledValue;
}
