import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { isAccurateFix } from '../../analysis/fixes/dropBadFixes';
import { useDevice } from '../useDevice';
import { useIsForeground } from '../useIsForeground';

export type GpsQuality = 'searching' | 'weak' | 'ready';

/** Watches the position only while the screen is in view, which also warms the receiver up. */
export function useGpsQuality(hasAccess: boolean): GpsQuality {
  const { location } = useDevice();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [quality, setQuality] = useState<GpsQuality>('searching');

  useEffect(() => {
    if (!hasAccess || !isFocused || !isForeground) return undefined;
    const unsubscribe = location.watchPosition((fix) =>
      setQuality(isAccurateFix(fix) ? 'ready' : 'weak'),
    );
    return () => {
      unsubscribe();
      setQuality('searching');
    };
  }, [hasAccess, isFocused, isForeground, location]);

  return quality;
}
