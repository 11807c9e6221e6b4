import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Screen } from '../common/Screen';

export interface StepProps {
  header: ReactNode;
  onComplete: () => void;
}

interface StepLayoutProps {
  header: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  header,
  title,
  message,
  footer,
  children,
}: StepLayoutProps): ReactNode {
  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText>{message}</AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xl },
  introduction: { gap: spacing.sm },
});
