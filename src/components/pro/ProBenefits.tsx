import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { fontFamilies } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const BENEFITS = [
  { name: 'history', icon: 'infinite' },
  { name: 'performance', icon: 'pulse' },
  { name: 'roads', icon: 'map-outline' },
  { name: 'styles', icon: 'images-outline' },
  { name: 'cars', icon: 'car-sport-outline' },
  { name: 'export', icon: 'download-outline' },
] as const;

export function ProBenefits(): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <Icon name={icon} size={20} color="accentText" />
          <AppText color="text" style={styles.label}>
            {t(`pro.benefits.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1, fontFamily: fontFamilies.medium },
});
