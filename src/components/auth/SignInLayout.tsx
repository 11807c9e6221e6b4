import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { spacing } from '../../theme/tokens';
import { Screen } from '../common/Screen';
import { SignInHero } from './SignInHero';

interface SignInLayoutProps {
  children: ReactNode;
  submitButton: ReactNode;
  footnote: ReactNode;
}

export function SignInLayout({ children, submitButton, footnote }: SignInLayoutProps): ReactNode {
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <Screen
      isEdgeToEdge
      footer={
        <>
          {submitButton}
          {!isKeyboardVisible && <View style={styles.footnote}>{footnote}</View>}
        </>
      }
    >
      <StatusBar style="light" />
      <SignInHero />
      <View style={styles.form}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  footnote: { paddingTop: spacing.xs },
});
