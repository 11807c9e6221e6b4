import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ForcedTheme, useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { useSheetRegistration } from './SheetProvider';

interface SheetModalProps {
  children: ReactNode;
  /** Called for a swipe down, a press on the scrim and Android's back button. */
  onCloseRequest: () => void;
  onOpened?: () => void;
  isSwipeEnabled: boolean;
  hasScrim?: boolean;
  maxHeight?: number;
}

/** A bottom sheet that is open for as long as it is mounted, and slides away when it unmounts. */
export function SheetModal({
  children,
  onCloseRequest,
  onOpened,
  isSwipeEnabled,
  hasScrim = true,
  maxHeight,
}: SheetModalProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  // The library reports every dismissal, so the handler is cleared for the one that follows unmounting.
  const closeHandlerRef = useRef<(() => void) | null>(null);
  const requestClose = useCallback(() => closeHandlerRef.current?.(), []);
  useLayoutEffect(() => {
    closeHandlerRef.current = onCloseRequest;
    return () => {
      closeHandlerRef.current = null;
    };
  }, [onCloseRequest]);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  useHardwareBack(onCloseRequest);
  useSheetRegistration();

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={hasScrim ? 1 : 0}
        // Index 0 keeps the sheet open, which leaves the decision to `onCloseRequest`.
        pressBehavior={0}
        onPress={requestClose}
        style={[props.style, styles.scrim]}
      />
    ),
    [hasScrim, requestClose, styles.scrim],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide the controls in it from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={t('common.sheet')}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      maxDynamicContentSize={maxHeight}
      enablePanDownToClose={isSwipeEnabled}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onChange={(index) => index === 0 && onOpened?.()}
      onDismiss={requestClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          onAccessibilityEscape={requestClose}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
        >
          {/* The content renders in a portal, outside the caller's theme. */}
          <ForcedTheme scheme={scheme}>{children}</ForcedTheme>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  background: {
    marginHorizontal: -1,
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  handle: { width: 36, height: 5, opacity: 0.6, backgroundColor: colors.controlStroke },
  content: { paddingHorizontal: spacing.gutter },
}));
