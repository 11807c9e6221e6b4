import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { InlineMessage } from './InlineMessage';
import { PillButton } from './PillButton';
import { SheetModal } from './SheetModal';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Does not close the sheet, so that it can show progress and an error. */
  onConfirm: () => void;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  onConfirm,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  isLoading = false,
  error,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  if (!isOpen) return null;

  return (
    <SheetModal onCloseRequest={onClose} isSwipeEnabled={!isLoading}>
      <View style={styles.explanation}>
        <IconCircle name={icon} size={64} color={isDestructive ? 'red' : 'accentText'} />
        <AppText role="heading" variant="smallTitle" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText align="center">{message}</AppText>
        {children}
        {error ? <InlineMessage tone="error" text={error} /> : null}
      </View>
      <View style={styles.actions}>
        <PillButton
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <PillButton
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={onClose}
        />
      </View>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  title: { marginTop: spacing.sm },
  actions: { gap: spacing.sm, marginTop: spacing.xxl },
});
