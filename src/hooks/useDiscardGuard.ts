import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface DiscardGuard {
  /** Props for a DiscardSheet. */
  sheetProps: { isOpen: boolean; onClose: () => void; onDiscard: () => void };
  /** Disables the guard. Call it after a save, before navigating away. */
  allowLeaving: () => void;
}

/** Holds back any navigation that would remove the screen while it has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setPendingAction(data.action);
    }
  });

  return {
    sheetProps: {
      isOpen: pendingAction !== null,
      onClose: () => setPendingAction(null),
      onDiscard: () => {
        setPendingAction(null);
        if (pendingAction) navigation.dispatch(pendingAction);
      },
    },
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
