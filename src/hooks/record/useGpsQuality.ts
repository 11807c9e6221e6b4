import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { isAccurateFix } from '../../analysis/fixes/dropBadFixes';
import { useDevice } from '../useDevice';
import { useIsForeground } from '../useIsForeground';

export type GpsQuality = 'searching' | 'weak' | 'ready';

const SIGNAL_TIMEOUT_MS = 10_000;

/** Watches the position only while the screen is in view, which also warms the receiver up. */
export function useGpsQuality(hasAccess: boolean): GpsQuality {
  const { location } = useDevice();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [quality, setQuality] = useState<GpsQuality>('searching');

  useEffect(() => {
    if (!hasAccess || !isFocused || !isForeground) return undefined;
    let signalTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = location.watchPosition((fix) => {
      setQuality(isAccurateFix(fix) ? 'ready' : 'weak');
      clearTimeout(signalTimer);
      signalTimer = setTimeout(() => setQuality('searching'), SIGNAL_TIMEOUT_MS);
    });
    return () => {
      clearTimeout(signalTimer);
      unsubscribe();
      setQuality('searching');
    };
  }, [hasAccess, isFocused, isForeground, location]);

  return quality;
}
