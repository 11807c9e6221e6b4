import { useSyncExternalStore } from 'react';

import type { Instant } from '../utils/calendar';
import { useFormatters } from './useFormatters';

const CHECK_INTERVAL_MS = 30_000;

function subscribeToInterval(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** "2 h ago", or "2 h" in the short style. The caller re-renders only when the text changes. */
export function useRelativeTime(instant: Instant, style: 'long' | 'short' = 'long'): string {
  const format = useFormatters();
  const formatInstant = style === 'long' ? format.relativeTime : format.shortRelativeTime;
  return useSyncExternalStore(subscribeToInterval, () => formatInstant(instant));
}
