import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { spacing } from '../../theme/tokens';
import { LegalLinks } from '../app/LegalLinks';
import { AppText } from '../common/AppText';
import { Screen } from '../common/Screen';
import { SignInHero } from './SignInHero';

interface SignInLayoutProps {
  children: ReactNode;
  submitButton: ReactNode;
}

export function SignInLayout({ children, submitButton }: SignInLayoutProps): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <Screen
      isEdgeToEdge
      footer={
        <>
          {submitButton}
          {!isKeyboardVisible && (
            <View style={styles.legal}>
              <AppText variant="caption" align="center">
                {t('auth.promise')}
              </AppText>
              <AppText variant="caption" align="center">
                {t('auth.agreement')}
              </AppText>
              <LegalLinks pages={['terms', 'privacy', 'support']} />
            </View>
          )}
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
  legal: { paddingTop: spacing.xs },
});
