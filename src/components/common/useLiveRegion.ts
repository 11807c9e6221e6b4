import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each new `text` with VoiceOver, because only Android implements `aria-live`. */
export function useLiveRegion(text: string | null): void {
  useEffect(() => {
    if (Platform.OS !== 'ios' || !text) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
