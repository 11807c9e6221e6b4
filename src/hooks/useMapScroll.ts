import { type RefObject, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  useWindowDimensions,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MAP_SHARE_OF_WINDOW = 0.46;
const MIN_MAP_HEIGHT = 280;
const NAVIGATION_BAR_HEIGHT = 52;

interface MapScroll {
  mapHeight: number;
  /** True when the map has scrolled under the navigation bar. */
  isMapHidden: boolean;
  scrollRef: RefObject<ScrollView | null>;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToMap: () => void;
}

/** Tracks a scroll view whose content starts with a map. */
export function useMapScroll(): MapScroll {
  const mapHeight = Math.max(
    MIN_MAP_HEIGHT,
    Math.round(useWindowDimensions().height * MAP_SHARE_OF_WINDOW),
  );
  const hiddenOffset = mapHeight - useSafeAreaInsets().top - NAVIGATION_BAR_HEIGHT;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [isMapHidden, setIsMapHidden] = useState(false);

  return {
    mapHeight,
    isMapHidden,
    scrollRef,
    handleScroll: (event) => setIsMapHidden(event.nativeEvent.contentOffset.y >= hiddenOffset),
    scrollToMap: () => scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced }),
  };
}
