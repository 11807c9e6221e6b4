import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';

/** The centred title and sentence under the artwork of a full-screen state. */
export function Explanation({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View aria-live="polite" style={styles.explanation}>
      <AppText role="heading" variant="title" align="center" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <AppText align="center">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: spacing.sm, marginTop: spacing.sm, marginBottom: spacing.xxl },
});
