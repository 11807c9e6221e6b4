import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Takeaway } from '../../services/insights/insights';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { ContourBackdrop } from '../route/ContourBackdrop';

const APPEARANCES = {
  improved: { icon: 'sparkles', color: 'green' },
  practise: { icon: 'bulb', color: 'accentText' },
  flawless: { icon: 'ribbon', color: 'green' },
} as const;

export function TakeawayCard({ takeaway }: { takeaway: Takeaway }): ReactNode {
  const { t } = useTranslation();
  const { icon, color } = APPEARANCES[takeaway.kind];

  function getSentence() {
    switch (takeaway.kind) {
      case 'improved':
        return t(`insights.takeaway.improved.${takeaway.category}`, { percent: takeaway.percent });
      case 'practise':
        return t(`insights.takeaway.practise.${takeaway.category}`);
      case 'flawless':
        return t('insights.takeaway.flawless');
    }
  }

  return (
    <Card style={styles.card}>
      <ContourBackdrop style={styles.backdrop} />
      <View style={styles.heading}>
        <IconCircle name={icon} color={color} size={32} />
        <AppText variant="label" color={color}>
          {t(`insights.takeaway.${takeaway.kind}Label`)}
        </AppText>
      </View>
      <AppText variant="heading">{getSentence()}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  backdrop: { opacity: 0.6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
