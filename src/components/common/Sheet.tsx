import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { DiscardSheet } from './DiscardSheet';
import { IconButton } from './IconButton';
import { SheetModal } from './SheetModal';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Called when the sheet has slid into view, which is the time to focus a field in it. */
  onOpened?: () => void;
  title?: string;
  titleVariant?: 'heading' | 'title';
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the close button. */
  trailing?: ReactNode;
  /** Asks before closing. */
  hasUnsavedText?: boolean;
  isDismissible?: boolean;
  hasScrim?: boolean;
  /** Taller content scrolls. By default the sheet can reach the status bar. */
  maxHeight?: number;
  /** Rendered in a portal, outside the screen's navigation context. */
  children: ReactNode;
}

export function Sheet({ isOpen, ...props }: SheetProps): ReactNode {
  return isOpen && <OpenSheet {...props} />;
}

function OpenSheet({
  onClose,
  onOpened,
  title,
  titleVariant = 'heading',
  subtitle,
  leading,
  trailing,
  hasUnsavedText = false,
  isDismissible = true,
  hasScrim,
  maxHeight,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (hasUnsavedText) setIsConfirmingDiscard(true);
    else if (isDismissible) onClose();
  }

  const closeButton = isDismissible && (
    <IconButton
      icon="close"
      variant="filled"
      accessibilityLabel={t('common.close')}
      onPress={requestClose}
    />
  );

  return (
    <>
      <SheetModal
        onCloseRequest={requestClose}
        isSwipeEnabled={isDismissible && !hasUnsavedText}
        hasScrim={hasScrim}
        maxHeight={maxHeight}
        onOpened={onOpened}
      >
        {title ? (
          <View style={styles.header}>
            {leading}
            <View style={styles.titleGroup}>
              <AppText role="heading" variant={titleVariant} numberOfLines={2}>
                {title}
              </AppText>
              {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
            </View>
            {trailing ?? closeButton}
          </View>
        ) : null}
        {children}
      </SheetModal>
      <DiscardSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onDiscard={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.lg },
  titleGroup: { flex: 1 },
});
