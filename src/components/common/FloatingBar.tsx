import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { BackButton } from './BackButton';

interface FloatingBarProps {
  backIcon?: 'back' | 'close';
  onBack?: () => void;
  trailing?: ReactNode;
}

/** Navigation buttons over a map or a photo that extends under the status bar. */
export function FloatingBar({ backIcon, onBack, trailing }: FloatingBarProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { top: insets.top + spacing.xs }]}>
      <BackButton icon={backIcon} variant="blurred" onPress={onBack} />
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  trailing: { flexDirection: 'row', gap: spacing.sm },
});
