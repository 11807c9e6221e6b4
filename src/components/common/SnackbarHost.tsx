import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useSnackbarStore } from '../../hooks/useSnackbar';
import { Snackbar } from './Snackbar';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar or a screen's footer button. */
const BOTTOM_OFFSET = 80;

export function SnackbarHost(): ReactNode {
  const { content, hideSnackbar } = useStore(useSnackbarStore());
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(
      hideSnackbar,
      content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [content, hideSnackbar]);

  if (!content) return null;

  const { action } = content;
  const dismissingAction = action && {
    label: action.label,
    onPress: () => {
      hideSnackbar();
      action.onPress();
    },
  };
  return <Snackbar {...content} action={dismissingAction} bottom={insets.bottom + BOTTOM_OFFSET} />;
}
