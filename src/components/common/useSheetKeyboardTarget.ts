import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { BlurEvent, FocusEvent } from 'react-native';

interface SheetKeyboardTarget {
  handleFocus(event: FocusEvent): void;
  handleBlur(event: BlurEvent): void;
}

/**
 * A sheet moves above the keyboard only for an input that has registered with it, as the library
 * documents for custom inputs. Outside a sheet the handlers do nothing.
 */
export function useSheetKeyboardTarget(): SheetKeyboardTarget {
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  return {
    handleFocus(event) {
      keyboardState?.set({ ...keyboardState.get(), target: event.nativeEvent.target });
    },
    handleBlur(event) {
      if (keyboardState && keyboardState.get().target === event.nativeEvent.target) {
        keyboardState.set({ ...keyboardState.get(), target: undefined });
      }
    },
  };
}
