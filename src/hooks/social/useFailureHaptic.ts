import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useDevice } from '../useDevice';

/** Vibrates when an item on the focused screen fails, and not when a failed one scrolls into view. */
export function useFailureHaptic(itemId: string, hasFailed: boolean): void {
  const { haptics } = useDevice();
  const navigation = useNavigation();
  const previous = useRef({ itemId, hasFailed });

  useEffect(() => {
    const isNewFailure =
      hasFailed && previous.current.itemId === itemId && !previous.current.hasFailed;
    previous.current = { itemId, hasFailed };
    if (isNewFailure && navigation.isFocused()) haptics.playFeedback('error');
  }, [itemId, hasFailed, haptics, navigation]);
}
