import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const TOP_THRESHOLD = 40;
/** FlashList ignores scroll events for 100 ms after it corrects the offset. */
const SCROLL_DELAY_MS = 150;

/**
 * FlashList keeps the visible item in place when others are inserted above it, which hides them
 * from a user at the top. This scrolls such a user up to them. Returns the list's `onScroll`.
 */
export function useRevealNewItems<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  firstItemId: string | undefined,
): (event: NativeSyntheticEvent<NativeScrollEvent>) => void {
  const isMotionReduced = useReducedMotion();
  const isAtTop = useRef(true);
  const previousFirstItemId = useRef(firstItemId);

  useEffect(() => {
    const isReplaced = ![undefined, firstItemId].includes(previousFirstItemId.current);
    previousFirstItemId.current = firstItemId;
    if (!isReplaced || !isAtTop.current) return;
    const scrollToTop = () => listRef.current?.scrollToTop({ animated: !isMotionReduced });
    const timer = setTimeout(scrollToTop, SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [firstItemId, isMotionReduced, listRef]);

  return ({ nativeEvent }) => {
    isAtTop.current = nativeEvent.contentOffset.y <= TOP_THRESHOLD;
  };
}
