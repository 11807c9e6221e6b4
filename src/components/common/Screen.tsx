import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False gives a plain flex box with no gutter, for a list that scrolls itself. */
  isScrollable?: boolean;
  /** Lets the content extend under the status bar. */
  isEdgeToEdge?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  refreshControl?: ScrollViewProps['refreshControl'];
  onScroll?: ScrollViewProps['onScroll'];
  /** Positioned absolutely over the content, as a MapTopBar is. */
  overlay?: ReactNode;
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  isEdgeToEdge = false,
  contentStyle,
  refreshControl,
  onScroll,
  overlay,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const contentBottomInset = footer ? 0 : bottomInset;
  const footerBottomPadding = Math.max(isKeyboardVisible ? 0 : bottomInset, spacing.md);

  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, !isEdgeToEdge && { paddingTop: topInset }]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          onScroll={onScroll}
          scrollEventThrottle={32}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: contentBottomInset + spacing.lg },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, { paddingBottom: contentBottomInset }, contentStyle]}>
          {children}
        </View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: footerBottomPadding }]}>{footer}</View>
      ) : null}
      {overlay}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  fixedContent: { flex: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
}));
