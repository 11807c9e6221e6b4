import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useSnackbarStore } from '../../hooks/useSnackbar';
import { Snackbar } from './Snackbar';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar or a screen's footer button. */
const BOTTOM_OFFSET = 80;

export function SnackbarHost(): ReactNode {
  const { content, hideSnackbar } = useStore(useSnackbarStore());
  const insets = useSafeAreaInsets();
  const bottom = (useIsKeyboardVisible() ? 0 : insets.bottom) + BOTTOM_OFFSET;

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(
      hideSnackbar,
      content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [content, hideSnackbar]);

  const action = content?.action;
  const dismissingAction = action && {
    label: action.label,
    onPress: () => {
      hideSnackbar();
      action.onPress();
    },
  };
  return (
    // It stays mounted, because it learns the keyboard's height only when the keyboard opens.
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <View style={styles.area}>
        {content && <Snackbar {...content} action={dismissingAction} bottom={bottom} />}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  area: { flex: 1, pointerEvents: 'box-none' },
});
