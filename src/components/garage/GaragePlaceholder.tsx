import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';

export function GaragePlaceholder(): ReactNode {
  const { t } = useTranslation();

  return (
    <Card isPadded={false} accessibilityLabel={t('common.loading')}>
      <LoadingPlaceholder height={168} radius={0} />
      <View style={styles.text}>
        <LoadingPlaceholder width={64} height={11} />
        <LoadingPlaceholder width={140} height={20} />
        <LoadingPlaceholder height={44} style={styles.statistics} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm, padding: spacing.lg },
  statistics: { marginTop: spacing.md },
});
